import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { listFlaggedPayments, resolvePayment } from "../admin/payments";
import { cancelOrder } from "../orders/cancelOrder";
import { reconcilePayments } from "./reconcilePayments";

function runJobAfter(harness, delayMs) {
  harness.clock.now += delayMs;
  return reconcilePayments(harness.context);
}

async function createQueuedRefund(refundResult) {
  const harness = await createPurchaseHarness();
  const { order } = await harness.buyTickets();
  await cancelOrder(harness.context, order);
  harness.script.refundResult = refundResult;
  return { harness, orderId: order.id };
}

test("settles every due payment when they fill more than one page", async () => {
  const harness = await createPurchaseHarness({ capacity: 101 });
  const purchases = await Promise.all(Array.from({ length: 101 }, () => harness.startOrder()));
  purchases.forEach(({ orderId }) => harness.approvePayment(orderId));
  await reconcilePayments(harness.context);
  expect(await harness.readTickets()).toHaveLength(101);
});

test("settles the other payments when one check throws", async () => {
  const harness = await createPurchaseHarness();
  const purchases = await Promise.all([harness.startOrder(), harness.startOrder()]);
  purchases.forEach(({ orderId }) => harness.approvePayment(orderId));
  jest.spyOn(harness.adapter, "getPaymentStatus").mockRejectedValueOnce(new Error("Adapter fault"));
  await reconcilePayments(harness.context);
  expect(await harness.readTickets()).toHaveLength(1);
});

test("queries less often as a payment ages", async () => {
  const harness = await createPurchaseHarness();
  await harness.startOrder();
  await runJobAfter(harness, HOUR_MS);
  await runJobAfter(harness, 14 * MINUTE_MS);
  expect(harness.script.queriedOrderIds).toHaveLength(1);
  await runJobAfter(harness, MINUTE_MS);
  expect(harness.script.queriedOrderIds).toHaveLength(2);
});

test("flags a payment that is still unresolved after 24 hours", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  await runJobAfter(harness, DAY_MS);
  expect(await harness.readPayment(orderId)).toMatchObject({
    state: "unresolved",
    nextCheckAt: null,
  });
});

describe("a failed payment", () => {
  async function createFailedPayment() {
    const harness = await createPurchaseHarness();
    harness.script.createResult = { outcome: "refused", failureCode: "DECLINED" };
    const { orderId } = await harness.startOrder();
    return { harness, orderId };
  }

  test("is delivered when a debit follows without a callback", async () => {
    const { harness, orderId } = await createFailedPayment();
    harness.approvePayment(orderId);
    await runJobAfter(harness, 15 * MINUTE_MS);
    expect(await harness.readOrder(orderId)).toMatchObject({ status: "paid", failureCode: null });
  });

  test.each(["unavailable", "pending"])("is queried again after the answer %s", async (state) => {
    const { harness, orderId } = await createFailedPayment();
    harness.script.statuses.set(orderId, { state });
    await runJobAfter(harness, 15 * MINUTE_MS);
    harness.approvePayment(orderId);
    await runJobAfter(harness, 15 * MINUTE_MS);
    expect(await harness.readOrder(orderId)).toMatchObject({ status: "paid" });
  });

  test.each(["failed", "not_found"])("is not queried after the answer %s", async (state) => {
    const { harness, orderId } = await createFailedPayment();
    harness.script.statuses.set(orderId, { state, failureCode: "DECLINED" });
    await runJobAfter(harness, HOUR_MS);
    await runJobAfter(harness, DAY_MS);
    expect(harness.script.queriedOrderIds).toHaveLength(1);
  });

  test("is still queried after an early callback that repeats the failure", async () => {
    const { harness, orderId } = await createFailedPayment();
    harness.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
    await harness.sendCallback(orderId);
    harness.approvePayment(orderId);
    await runJobAfter(harness, 15 * MINUTE_MS);
    expect(await harness.readOrder(orderId)).toMatchObject({ status: "paid" });
  });

  test("is flagged after 24 hours without a definite answer", async () => {
    const { harness, orderId } = await createFailedPayment();
    await runJobAfter(harness, DAY_MS);
    expect(await listFlaggedPayments(harness.context)).toMatchObject([{ orderId }]);
  });

  test("is not flagged again once the administrator has found it unpaid", async () => {
    const { harness, orderId } = await createFailedPayment();
    await runJobAfter(harness, DAY_MS);
    await resolvePayment(harness.context, { orderId, note: "Not in the statement" }, "unpaid");
    await runJobAfter(harness, DAY_MS);
    expect(await listFlaggedPayments(harness.context)).toEqual([]);
  });
});

test("repeats a pending refund with the same reference until it succeeds", async () => {
  const { harness, orderId } = await createQueuedRefund("pending");
  await runJobAfter(harness, 0);
  harness.script.refundResult = "succeeded";
  await runJobAfter(harness, MINUTE_MS);
  const [firstRequest] = harness.script.refundRequests;
  expect(harness.script.refundRequests).toEqual([firstRequest, firstRequest]);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "refunded" });
});

test("passes a refund that the operator refuses to the administrator", async () => {
  const { harness, orderId } = await createQueuedRefund("failed");
  await runJobAfter(harness, 0);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  expect(await harness.readPayment(orderId)).toMatchObject({ state: "refund_manual" });
});

test("flags a refund that is still unconfirmed after 24 hours", async () => {
  const { harness, orderId } = await createQueuedRefund("pending");
  await runJobAfter(harness, DAY_MS);
  expect(await harness.readPayment(orderId)).toMatchObject({ state: "refund_unresolved" });
});
