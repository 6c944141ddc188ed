import { createTestCaller } from "@test/functions/context";
import { createShop } from "@test/functions/shop";
import { getDayKey, MINUTE_MS, ORDER_TIMEOUT_MS } from "@tamani/domain";
import { expireOrders } from "./expireOrders";
import { getOrders } from "./orderDocument";
import { settleOrder } from "./settleOrder";

async function createExpiredOrder(capacity) {
  const shop = await createShop({ capacity });
  const { orderId } = await shop.startOrder();
  shop.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(shop.context);
  shop.clock.now += MINUTE_MS;
  shop.approvePayment(orderId);
  return { shop, orderId };
}

test("issues one valid ticket per unit to the buyer", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.buyTickets({ quantity: 2, payerPhone: "+2250500000001" });
  const expectedTicket = {
    orderId,
    status: "valid",
    ownerKey: caller.ownerKey,
    holderName: "Awa Koné",
    holderPhone: "+2250500000001",
    event: { title: shop.event.title },
  };
  expect(await shop.readTickets()).toMatchObject([expectedTicket, expectedTicket]);
});

test("adds the sale to every breakdown of the totals", async () => {
  const shop = await createShop();
  await Promise.all([shop.buyTickets({ quantity: 2 }), shop.buyTickets()]);
  const total = { soldCount: 3, grossXof: 15_000, refundedXof: 0 };
  expect(await shop.readTotals()).toEqual({
    ...total,
    organizerId: shop.event.organizerId,
    byItem: { standard: total },
    byOperator: { mtn: total },
    byDay: { [getDayKey(shop.clock.now, shop.event.timeZone)]: total },
  });
});

test("delivers once when the success callback arrives three times, twice concurrently", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder({ quantity: 2 });
  shop.approvePayment(orderId);
  const concurrentAnswers = await Promise.all([
    shop.sendCallback(orderId),
    shop.sendCallback(orderId, shop.createInstance()),
  ]);
  // Both deliveries found the payment open, so they raced to settle it.
  expect(shop.script.queriedOrderIds).toEqual([orderId, orderId]);
  expect([...concurrentAnswers, await shop.sendCallback(orderId)]).toEqual([200, 200, 200]);
  expect(await shop.readTickets()).toHaveLength(2);
  expect(await shop.readTotals()).toMatchObject({ soldCount: 2, grossXof: 10_000 });
});

test("keeps an order paid when a failure is reported afterwards", async () => {
  const shop = await createShop();
  const { order } = await shop.buyTickets();
  await settleOrder(shop.context, order, { state: "failed", failureCode: "DECLINED" });
  expect(await shop.readOrder(order.id)).toMatchObject({ status: "paid", failureCode: null });
  expect(await shop.readAllocatedCount()).toBe(1);
});

test("fails the order and releases its stock when the payer declines", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  shop.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
  await shop.sendCallback(orderId);
  expect(await shop.readOrder(orderId)).toMatchObject({
    status: "failed",
    failureCode: "DECLINED",
  });
  expect(await shop.readAllocatedCount()).toBe(0);
});

test("issues the tickets to the new owner of an order that moved while pending", async () => {
  const shop = await createShop();
  const { order } = await shop.startOrder();
  const { userId, ownerKey } = createTestCaller("member");
  await getOrders(shop.context.firestore).doc(order.id).update({ userId, ownerKey });
  await settleOrder(shop.context, order, { state: "succeeded", transactionId: null });
  expect(await shop.readTickets()).toMatchObject([{ holderUserId: userId, ownerKey }]);
});

describe("a payment confirmed after expiry", () => {
  test("gets its ticket when stock remains", async () => {
    const { shop, orderId } = await createExpiredOrder(1);
    await shop.sendCallback(orderId);
    expect(await shop.readOrder(orderId)).toMatchObject({ status: "paid" });
    expect(await shop.readTickets()).toMatchObject([{ orderId }]);
    expect(await shop.readAllocatedCount()).toBe(1);
  });

  test("is marked for refund when another buyer took the last ticket", async () => {
    const { shop, orderId } = await createExpiredOrder(1);
    const otherPurchase = await shop.buyTickets();
    await shop.sendCallback(orderId);
    expect(await shop.readOrder(orderId)).toMatchObject({
      status: "refund_pending",
      refundReason: "LATE_PAYMENT",
    });
    expect(await shop.readTickets()).toMatchObject([{ orderId: otherPurchase.orderId }]);
    expect(await shop.readAllocatedCount()).toBe(1);
  });

  test("is marked for refund when its ticket type was deleted", async () => {
    const { shop, orderId } = await createExpiredOrder(1);
    await shop.ticketTypeReference.delete();
    await shop.sendCallback(orderId);
    expect(await shop.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  });

  test("is marked for refund when the event has ended", async () => {
    const { shop, orderId } = await createExpiredOrder(1);
    shop.clock.now = shop.event.endsAt;
    await shop.sendCallback(orderId);
    expect(await shop.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
    expect(await shop.readTickets()).toEqual([]);
  });
});
