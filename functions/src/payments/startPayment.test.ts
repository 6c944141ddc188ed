import { createShop } from "@test/functions/shop";
import { UNSTARTED_ORDER_TIMEOUT_MS } from "@tamani/domain";
import { startPayment } from "./startPayment";

const SESSION = { sessionId: "cos-1", paymentUrl: "https://pay.example/cos-1", tokens: {} };

test("requests one debit for concurrent calls on two instances", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.placeOrder();
  const instances = [shop.context, shop.context, shop.createInstance()];
  await Promise.all(instances.map((instance) => startPayment(instance, caller, { orderId })));
  expect(shop.script.debitRequests).toMatchObject([{ orderId, amountXof: 5000 }]);
});

test("returns the stored payment page on a repeat", async () => {
  const shop = await createShop();
  shop.script.createResult = { outcome: "accepted", session: SESSION };
  const { caller, orderId } = await shop.startOrder();
  const { paymentUrl } = await startPayment(shop.context, caller, { orderId });
  expect(paymentUrl).toBe(SESSION.paymentUrl);
  expect(shop.script.debitRequests).toHaveLength(1);
});

test("fails the order and releases its stock on a definite refusal", async () => {
  const shop = await createShop();
  shop.script.createResult = { outcome: "refused", failureCode: "OPERATOR_UNAVAILABLE" };
  const { order } = await shop.startOrder();
  expect(order).toMatchObject({ status: "failed", failureCode: "OPERATOR_UNAVAILABLE" });
  expect(await shop.readAllocatedCount()).toBe(0);
});

test("keeps the order pending and never resends after an unknown outcome", async () => {
  const shop = await createShop();
  shop.script.createResult = { outcome: "unknown" };
  const { caller, orderId } = await shop.startOrder();
  const { order } = await startPayment(shop.context, caller, { orderId });
  expect(order.status).toBe("pending");
  expect(shop.script.debitRequests).toHaveLength(1);
});

test("requests no debit for an order past its timeout", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.placeOrder();
  shop.clock.now += UNSTARTED_ORDER_TIMEOUT_MS;
  const { order } = await startPayment(shop.context, caller, { orderId });
  expect(order.status).toBe("expired");
  expect(shop.script.debitRequests).toEqual([]);
});

test("requests no debit once the event is cancelled", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.placeOrder();
  await shop.closeSales();
  const { order } = await startPayment(shop.context, caller, { orderId });
  expect(order).toMatchObject({ status: "expired", refundReason: "CANCELLED" });
  expect(shop.script.debitRequests).toEqual([]);
});
