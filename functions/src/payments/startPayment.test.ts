import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { UNSTARTED_ORDER_TIMEOUT_MS } from "@tamani/domain";
import { startPayment } from "./startPayment";

const SESSION = { sessionId: "cos-1", paymentUrl: "https://pay.example/cos-1", tokens: {} };

test("requests one debit for concurrent calls on two instances", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.placeOrder();
  const instances = [harness.context, harness.context, harness.createInstance()];
  await Promise.all(instances.map((instance) => startPayment(instance, caller, { orderId })));
  expect(harness.script.debitRequests).toMatchObject([{ orderId, amountXof: 5000 }]);
});

test("returns the stored payment page on a repeat", async () => {
  const harness = await createPurchaseHarness();
  harness.script.createResult = { outcome: "accepted", session: SESSION };
  const { caller, orderId } = await harness.startOrder();
  const { paymentUrl } = await startPayment(harness.context, caller, { orderId });
  expect(paymentUrl).toBe(SESSION.paymentUrl);
  expect(harness.script.debitRequests).toHaveLength(1);
});

test("fails the order and releases its stock on a definite refusal", async () => {
  const harness = await createPurchaseHarness();
  harness.script.createResult = { outcome: "refused", failureCode: "OPERATOR_UNAVAILABLE" };
  const { order } = await harness.startOrder();
  expect(order).toMatchObject({ status: "failed", failureCode: "OPERATOR_UNAVAILABLE" });
  expect(await harness.readAllocatedCount()).toBe(0);
});

test("keeps the order pending and never resends after an unknown outcome", async () => {
  const harness = await createPurchaseHarness();
  harness.script.createResult = { outcome: "unknown" };
  const { caller, orderId } = await harness.startOrder();
  const { order } = await startPayment(harness.context, caller, { orderId });
  expect(order.status).toBe("pending");
  expect(harness.script.debitRequests).toHaveLength(1);
});

test("requests no debit for an order past its timeout", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.placeOrder();
  harness.clock.now += UNSTARTED_ORDER_TIMEOUT_MS;
  const { order } = await startPayment(harness.context, caller, { orderId });
  expect(order.status).toBe("expired");
  expect(harness.script.debitRequests).toEqual([]);
});

test("requests no debit once the event is cancelled", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.placeOrder();
  await harness.closeSales();
  const { order } = await startPayment(harness.context, caller, { orderId });
  expect(order).toMatchObject({ status: "expired", refundReason: "CANCELLED" });
  expect(harness.script.debitRequests).toEqual([]);
});
