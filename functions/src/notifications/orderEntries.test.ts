import { MINUTE_MS } from "@tamani/domain";
import { readNotifications } from "@test/functions/audience";
import { createTestCaller } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { recordRefund } from "../admin/payments";
import { cancelOrder } from "../orders/cancelOrder";
import { createOrder } from "../orders/createOrder";
import { reconcilePayments } from "../payments/reconcilePayments";

const caller = createTestCaller("member");

async function readKinds({ context }) {
  return (await readNotifications(context)).map(({ kind }) => kind);
}

async function cancelPaidOrder(operator) {
  const harness = await createPurchaseHarness();
  const { order } = await harness.buyTickets({ caller, operator });
  harness.clock.now += MINUTE_MS;
  await cancelOrder(harness.context, order);
  harness.clock.now += 10 * MINUTE_MS;
  return { harness, orderId: order.id };
}

test("three success callbacks, two of them concurrent, give one notification", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder({ caller, quantity: 2 });
  harness.approvePayment(orderId);
  await Promise.all([
    harness.sendCallback(orderId),
    harness.sendCallback(orderId, harness.createInstance()),
  ]);
  // Both deliveries found the payment open, so they raced to settle it.
  expect(harness.script.queriedOrderIds).toEqual([orderId, orderId]);
  await harness.sendCallback(orderId);
  expect(await readNotifications(harness.context)).toMatchObject([
    { kind: "order_paid", userId: "member", orderId, quantity: 2, amountXof: 10_000 },
  ]);
});

test("a guest's order gives no notification", async () => {
  const harness = await createPurchaseHarness();
  await harness.buyTickets();
  expect(await readKinds(harness)).toEqual([]);
});

test("a refund through the operator is announced when queued and when done", async () => {
  const { harness } = await cancelPaidOrder("mtn");
  await reconcilePayments(harness.context);
  expect(await readKinds(harness)).toEqual(["order_paid", "refund_pending", "refund_done"]);
});

test("a manual refund is announced when the administrator records it", async () => {
  const { harness, orderId } = await cancelPaidOrder("orange");
  await recordRefund(harness.context, { orderId, note: "Transfer 42" });
  expect(await readKinds(harness)).toEqual(["order_paid", "refund_pending", "refund_done"]);
});

test("a cancelled free order announces no refund", async () => {
  const harness = await createPurchaseHarness({ priceXof: 0 });
  const request = harness.buildRequest();
  const item = { ...request.item, holderPhone: "+2250700000001" };
  const { order } = await createOrder(harness.context, caller, { ...request, item });
  await cancelOrder(harness.context, order);
  expect(await readKinds(harness)).toEqual(["order_paid"]);
});
