import { MINUTE_MS } from "@tamani/domain";
import { readNotifications } from "@test/functions/audience";
import { createTestCaller } from "@test/functions/context";
import { createShop } from "@test/functions/shop";
import { recordRefund } from "../admin/payments";
import { cancelOrder } from "../orders/cancelOrder";
import { createOrder } from "../orders/createOrder";
import { reconcilePayments } from "../payments/reconcilePayments";

const caller = createTestCaller("member");

async function readKinds({ context }) {
  return (await readNotifications(context)).map(({ kind }) => kind);
}

async function cancelPaidOrder(operator) {
  const shop = await createShop();
  const { order } = await shop.buyTickets({ caller, operator });
  shop.clock.now += MINUTE_MS;
  await cancelOrder(shop.context, order);
  shop.clock.now += 10 * MINUTE_MS;
  return { shop, orderId: order.id };
}

test("three success callbacks, two of them concurrent, give one notification", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder({ caller, quantity: 2 });
  shop.approvePayment(orderId);
  await Promise.all([
    shop.sendCallback(orderId),
    shop.sendCallback(orderId, shop.createInstance()),
  ]);
  // Both deliveries found the payment open, so they raced to settle it.
  expect(shop.script.queriedOrderIds).toEqual([orderId, orderId]);
  await shop.sendCallback(orderId);
  expect(await readNotifications(shop.context)).toMatchObject([
    { kind: "order_paid", userId: "member", orderId, quantity: 2, amountXof: 10_000 },
  ]);
});

test("a guest's order gives no notification", async () => {
  const shop = await createShop();
  await shop.buyTickets();
  expect(await readKinds(shop)).toEqual([]);
});

test("a refund through the operator is announced when queued and when done", async () => {
  const { shop } = await cancelPaidOrder("mtn");
  await reconcilePayments(shop.context);
  expect(await readKinds(shop)).toEqual(["order_paid", "refund_pending", "refund_done"]);
});

test("a manual refund is announced when the administrator records it", async () => {
  const { shop, orderId } = await cancelPaidOrder("orange");
  await recordRefund(shop.context, { orderId, note: "Transfer 42" });
  expect(await readKinds(shop)).toEqual(["order_paid", "refund_pending", "refund_done"]);
});

test("a cancelled free order announces no refund", async () => {
  const shop = await createShop({ priceXof: 0 });
  const request = shop.buildRequest();
  const item = { ...request.item, holderPhone: "+2250700000001" };
  const { order } = await createOrder(shop.context, caller, { ...request, item });
  await cancelOrder(shop.context, order);
  expect(await readKinds(shop)).toEqual(["order_paid"]);
});
