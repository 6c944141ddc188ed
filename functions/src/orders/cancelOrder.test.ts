import { createTestCaller } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { cancelOrder } from "./cancelOrder";

test("marks a paid order for refund and updates stock and totals once", async () => {
  const harness = await createPurchaseHarness();
  const { order } = await harness.buyTickets({ quantity: 2 });
  await cancelOrder(harness.context, order);
  await cancelOrder(harness.context, order);
  expect(await harness.readOrder(order.id)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
  expect(await harness.readAllocatedCount()).toBe(0);
  expect(await harness.readTotals()).toMatchObject({
    soldCount: 0,
    grossXof: 10_000,
    refundedXof: 10_000,
  });
});

test("closes a free order without a refund", async () => {
  const harness = await createPurchaseHarness({ priceXof: 0 });
  const { order } = await harness.placeOrder({ caller: createTestCaller("member"), quantity: 2 });
  await cancelOrder(harness.context, order);
  expect(await harness.readOrder(order.id)).toMatchObject({ status: "refunded", amountXof: 0 });
  expect(await harness.readPayment(order.id)).toMatchObject({
    refundReference: null,
    nextCheckAt: null,
  });
});

test("records the cancellation on a pending order", async () => {
  const harness = await createPurchaseHarness();
  const { order } = await harness.startOrder();
  await cancelOrder(harness.context, order);
  expect(await harness.readOrder(order.id)).toMatchObject({
    status: "expired",
    refundReason: "CANCELLED",
  });
});

test("refunds a debit that is confirmed after its pending order was cancelled", async () => {
  const harness = await createPurchaseHarness();
  const { order } = await harness.startOrder();
  await harness.closeSales();
  await cancelOrder(harness.context, order);
  harness.approvePayment(order.id);
  await harness.sendCallback(order.id);
  expect(await harness.readOrder(order.id)).toMatchObject({ status: "refund_pending" });
  expect(await harness.readTickets()).toEqual([]);
});

test("refunds a debit that is confirmed before the cancellation reaches its order", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  await harness.closeSales();
  harness.approvePayment(orderId);
  await harness.sendCallback(orderId);
  expect(await harness.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
  expect(await harness.readAllocatedCount()).toBe(0);
});
