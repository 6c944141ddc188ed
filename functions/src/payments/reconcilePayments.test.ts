import { createShop } from "@test/functions/shop";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { listFlaggedPayments, resolvePayment } from "../admin/payments";
import { cancelOrder } from "../orders/cancelOrder";
import { reconcilePayments } from "./reconcilePayments";

function runJobAfter(shop, delayMs) {
  shop.clock.now += delayMs;
  return reconcilePayments(shop.context);
}

async function createQueuedRefund(refundResult) {
  const shop = await createShop();
  const { order } = await shop.buyTickets();
  await cancelOrder(shop.context, order);
  shop.script.refundResult = refundResult;
  return { shop, orderId: order.id };
}

test("settles every due payment when they fill more than one page", async () => {
  const shop = await createShop({ capacity: 101 });
  const purchases = await Promise.all(Array.from({ length: 101 }, () => shop.startOrder()));
  purchases.forEach(({ orderId }) => shop.approvePayment(orderId));
  await reconcilePayments(shop.context);
  expect(await shop.readTickets()).toHaveLength(101);
});

test("settles the other payments when one check throws", async () => {
  const shop = await createShop();
  const purchases = await Promise.all([shop.startOrder(), shop.startOrder()]);
  purchases.forEach(({ orderId }) => shop.approvePayment(orderId));
  jest.spyOn(shop.adapter, "getPaymentStatus").mockRejectedValueOnce(new Error("Adapter fault"));
  await reconcilePayments(shop.context);
  expect(await shop.readTickets()).toHaveLength(1);
});

test("queries less often as a payment ages", async () => {
  const shop = await createShop();
  await shop.startOrder();
  await runJobAfter(shop, HOUR_MS);
  await runJobAfter(shop, 14 * MINUTE_MS);
  expect(shop.script.queriedOrderIds).toHaveLength(1);
  await runJobAfter(shop, MINUTE_MS);
  expect(shop.script.queriedOrderIds).toHaveLength(2);
});

test("flags a payment that is still unresolved after 24 hours", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  await runJobAfter(shop, DAY_MS);
  expect(await shop.readPayment(orderId)).toMatchObject({ state: "unresolved", nextCheckAt: null });
});

describe("a failed payment", () => {
  async function createFailedPayment() {
    const shop = await createShop();
    shop.script.createResult = { outcome: "refused", failureCode: "DECLINED" };
    const { orderId } = await shop.startOrder();
    return { shop, orderId };
  }

  test("is delivered when a debit follows without a callback", async () => {
    const { shop, orderId } = await createFailedPayment();
    shop.approvePayment(orderId);
    await runJobAfter(shop, 15 * MINUTE_MS);
    expect(await shop.readOrder(orderId)).toMatchObject({ status: "paid", failureCode: null });
  });

  test.each(["unavailable", "pending"])("is queried again after the answer %s", async (state) => {
    const { shop, orderId } = await createFailedPayment();
    shop.script.statuses.set(orderId, { state });
    await runJobAfter(shop, 15 * MINUTE_MS);
    shop.approvePayment(orderId);
    await runJobAfter(shop, 15 * MINUTE_MS);
    expect(await shop.readOrder(orderId)).toMatchObject({ status: "paid" });
  });

  test.each(["failed", "not_found"])("is not queried after the answer %s", async (state) => {
    const { shop, orderId } = await createFailedPayment();
    shop.script.statuses.set(orderId, { state, failureCode: "DECLINED" });
    await runJobAfter(shop, HOUR_MS);
    await runJobAfter(shop, DAY_MS);
    expect(shop.script.queriedOrderIds).toHaveLength(1);
  });

  test("is still queried after an early callback that repeats the failure", async () => {
    const { shop, orderId } = await createFailedPayment();
    shop.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
    await shop.sendCallback(orderId);
    shop.approvePayment(orderId);
    await runJobAfter(shop, 15 * MINUTE_MS);
    expect(await shop.readOrder(orderId)).toMatchObject({ status: "paid" });
  });

  test("is flagged after 24 hours without a definite answer", async () => {
    const { shop, orderId } = await createFailedPayment();
    await runJobAfter(shop, DAY_MS);
    expect(await listFlaggedPayments(shop.context)).toMatchObject([{ orderId }]);
  });

  test("is not flagged again once the administrator has found it unpaid", async () => {
    const { shop, orderId } = await createFailedPayment();
    await runJobAfter(shop, DAY_MS);
    await resolvePayment(shop.context, { orderId, note: "Not in the statement" }, "unpaid");
    await runJobAfter(shop, DAY_MS);
    expect(await listFlaggedPayments(shop.context)).toEqual([]);
  });
});

test("repeats a pending refund with the same reference until it succeeds", async () => {
  const { shop, orderId } = await createQueuedRefund("pending");
  await runJobAfter(shop, 0);
  shop.script.refundResult = "succeeded";
  await runJobAfter(shop, MINUTE_MS);
  const [firstRequest] = shop.script.refundRequests;
  expect(shop.script.refundRequests).toEqual([firstRequest, firstRequest]);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "refunded" });
});

test("passes a refund that the operator refuses to the administrator", async () => {
  const { shop, orderId } = await createQueuedRefund("failed");
  await runJobAfter(shop, 0);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  expect(await shop.readPayment(orderId)).toMatchObject({ state: "refund_manual" });
});

test("flags a refund that is still unconfirmed after 24 hours", async () => {
  const { shop, orderId } = await createQueuedRefund("pending");
  await runJobAfter(shop, DAY_MS);
  expect(await shop.readPayment(orderId)).toMatchObject({ state: "refund_unresolved" });
});
