import { createTestCaller } from "@test/functions/context";
import { createShop } from "@test/functions/shop";
import { cancelOrder } from "./cancelOrder";

test("marks a paid order for refund and updates stock and totals once", async () => {
  const shop = await createShop();
  const { order } = await shop.buyTickets({ quantity: 2 });
  await cancelOrder(shop.context, order);
  await cancelOrder(shop.context, order);
  expect(await shop.readOrder(order.id)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
  expect(await shop.readAllocatedCount()).toBe(0);
  expect(await shop.readTotals()).toMatchObject({
    soldCount: 0,
    grossXof: 10_000,
    refundedXof: 10_000,
  });
});

test("closes a free order without a refund", async () => {
  const shop = await createShop({ priceXof: 0 });
  const { order } = await shop.placeOrder({ caller: createTestCaller("member"), quantity: 2 });
  await cancelOrder(shop.context, order);
  expect(await shop.readOrder(order.id)).toMatchObject({ status: "refunded", amountXof: 0 });
  expect(await shop.readPayment(order.id)).toMatchObject({
    refundReference: null,
    nextCheckAt: null,
  });
});

test("records the cancellation on a pending order", async () => {
  const shop = await createShop();
  const { order } = await shop.startOrder();
  await cancelOrder(shop.context, order);
  expect(await shop.readOrder(order.id)).toMatchObject({
    status: "expired",
    refundReason: "CANCELLED",
  });
});

test("refunds a debit that is confirmed after its pending order was cancelled", async () => {
  const shop = await createShop();
  const { order } = await shop.startOrder();
  await shop.closeSales();
  await cancelOrder(shop.context, order);
  shop.approvePayment(order.id);
  await shop.sendCallback(order.id);
  expect(await shop.readOrder(order.id)).toMatchObject({ status: "refund_pending" });
  expect(await shop.readTickets()).toEqual([]);
});

test("refunds a debit that is confirmed before the cancellation reaches its order", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  await shop.closeSales();
  shop.approvePayment(orderId);
  await shop.sendCallback(orderId);
  expect(await shop.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
  expect(await shop.readAllocatedCount()).toBe(0);
});
