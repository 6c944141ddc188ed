import { createTestCaller } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { getDayKey, MINUTE_MS, ORDER_TIMEOUT_MS } from "@tamani/domain";
import { expireOrders } from "./expireOrders";
import { getOrders } from "./orderDocument";
import { settleOrder } from "./settleOrder";

async function createExpiredOrder(capacity) {
  const harness = await createPurchaseHarness({ capacity });
  const { orderId } = await harness.startOrder();
  harness.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(harness.context);
  harness.clock.now += MINUTE_MS;
  harness.approvePayment(orderId);
  return { harness, orderId };
}

test("issues one valid ticket per unit to the buyer", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.buyTickets({
    quantity: 2,
    payerPhone: "+2250500000001",
  });
  const expectedTicket = {
    orderId,
    status: "valid",
    ownerKey: caller.ownerKey,
    holderName: "Awa Koné",
    holderPhone: "+2250500000001",
    event: { title: harness.event.title },
  };
  expect(await harness.readTickets()).toMatchObject([expectedTicket, expectedTicket]);
});

test("adds the sale to every breakdown of the totals", async () => {
  const harness = await createPurchaseHarness();
  await Promise.all([harness.buyTickets({ quantity: 2 }), harness.buyTickets()]);
  const total = { soldCount: 3, grossXof: 15_000, refundedXof: 0 };
  expect(await harness.readTotals()).toEqual({
    ...total,
    organizerId: harness.event.organizerId,
    byItem: { standard: total },
    byOperator: { mtn: total },
    byDay: { [getDayKey(harness.clock.now, harness.event.timeZone)]: total },
  });
});

test("delivers once when the success callback arrives three times, twice concurrently", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder({ quantity: 2 });
  harness.approvePayment(orderId);
  const concurrentAnswers = await Promise.all([
    harness.sendCallback(orderId),
    harness.sendCallback(orderId, harness.createInstance()),
  ]);
  // Both deliveries found the payment open, so they raced to settle it.
  expect(harness.script.queriedOrderIds).toEqual([orderId, orderId]);
  expect([...concurrentAnswers, await harness.sendCallback(orderId)]).toEqual([200, 200, 200]);
  expect(await harness.readTickets()).toHaveLength(2);
  expect(await harness.readTotals()).toMatchObject({ soldCount: 2, grossXof: 10_000 });
});

test("keeps an order paid when a failure is reported afterwards", async () => {
  const harness = await createPurchaseHarness();
  const { order } = await harness.buyTickets();
  await settleOrder(harness.context, order, { state: "failed", failureCode: "DECLINED" });
  expect(await harness.readOrder(order.id)).toMatchObject({ status: "paid", failureCode: null });
  expect(await harness.readAllocatedCount()).toBe(1);
});

test("fails the order and releases its stock when the payer declines", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  harness.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
  await harness.sendCallback(orderId);
  expect(await harness.readOrder(orderId)).toMatchObject({
    status: "failed",
    failureCode: "DECLINED",
  });
  expect(await harness.readAllocatedCount()).toBe(0);
});

test("issues the tickets to the new owner of an order that moved while pending", async () => {
  const harness = await createPurchaseHarness();
  const { order } = await harness.startOrder();
  const { userId, ownerKey } = createTestCaller("member");
  await getOrders(harness.context.firestore).doc(order.id).update({ userId, ownerKey });
  await settleOrder(harness.context, order, { state: "succeeded", transactionId: null });
  expect(await harness.readTickets()).toMatchObject([{ holderUserId: userId, ownerKey }]);
});

describe("a payment confirmed after expiry", () => {
  test("gets its ticket when stock remains", async () => {
    const { harness, orderId } = await createExpiredOrder(1);
    await harness.sendCallback(orderId);
    expect(await harness.readOrder(orderId)).toMatchObject({ status: "paid" });
    expect(await harness.readTickets()).toMatchObject([{ orderId }]);
    expect(await harness.readAllocatedCount()).toBe(1);
  });

  test("is marked for refund when another buyer took the last ticket", async () => {
    const { harness, orderId } = await createExpiredOrder(1);
    const otherPurchase = await harness.buyTickets();
    await harness.sendCallback(orderId);
    expect(await harness.readOrder(orderId)).toMatchObject({
      status: "refund_pending",
      refundReason: "LATE_PAYMENT",
    });
    expect(await harness.readTickets()).toMatchObject([{ orderId: otherPurchase.orderId }]);
    expect(await harness.readAllocatedCount()).toBe(1);
  });

  test("is marked for refund when its ticket type was deleted", async () => {
    const { harness, orderId } = await createExpiredOrder(1);
    await harness.ticketTypeReference.delete();
    await harness.sendCallback(orderId);
    expect(await harness.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  });

  test("is marked for refund when the event has ended", async () => {
    const { harness, orderId } = await createExpiredOrder(1);
    harness.clock.now = harness.event.endsAt;
    await harness.sendCallback(orderId);
    expect(await harness.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
    expect(await harness.readTickets()).toEqual([]);
  });
});
