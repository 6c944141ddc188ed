import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { cancelOrder } from "../orders/cancelOrder";
import { runCommand } from "./commands";

async function createManualRefund() {
  const harness = await createPurchaseHarness();
  const { order } = await harness.buyTickets({ operator: "orange", payerPhone: "+2250700000001" });
  await cancelOrder(harness.context, order);
  return { harness, orderId: order.id };
}

async function createMismatch() {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  harness.script.statuses.set(orderId, { state: "mismatch", field: "amount", reportedValue: "50" });
  await harness.sendCallback(orderId);
  const resolvePayment = (outcome) =>
    runCommand(harness.context, ["resolve-payment", orderId, outcome, "Statement 12"]);
  return { harness, orderId, resolvePayment };
}

test("lists a manual refund with its payer and amount", async () => {
  const { harness, orderId } = await createManualRefund();
  expect(await runCommand(harness.context, ["list-refunds"])).toMatch(
    new RegExp(`\n${orderId},refund_manual,.*,orange,CI,'\\+2250700000001,5000,`),
  );
});

test("records a manual refund, whatever the letter case of the order id", async () => {
  const { harness, orderId } = await createManualRefund();
  await runCommand(harness.context, ["record-refund", orderId.toLowerCase(), "Transfer 42"]);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "refunded" });
  expect(await harness.readPayment(orderId)).toMatchObject({ administratorNotes: ["Transfer 42"] });
  expect(await runCommand(harness.context, ["list-refunds"])).toBe("No payment is waiting.");
});

test("refuses to record a refund for a paid order", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.buyTickets();
  await expect(runCommand(harness.context, ["record-refund", orderId, "Typo"])).rejects.toThrow(
    'is "succeeded"',
  );
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "paid" });
});

test("lists a mismatch with the value that the operator reported", async () => {
  const { harness, orderId } = await createMismatch();
  expect(await runCommand(harness.context, ["list-flagged"])).toMatch(
    new RegExp(`\n${orderId},mismatch,.*,amount,50$`),
  );
});

test.each([
  ["paid", "paid", 1],
  ["unpaid", "failed", 0],
  ["refunded", "refunded", 0],
])("resolving a mismatch as %s leaves the order %s", async (outcome, status, ticketCount) => {
  const { harness, orderId, resolvePayment } = await createMismatch();
  await resolvePayment(outcome);
  expect(await harness.readOrder(orderId)).toMatchObject({ status, isUnderReview: false });
  expect(await harness.readTickets()).toHaveLength(ticketCount);
  expect(await harness.readAllocatedCount()).toBe(ticketCount);
});

test("does not flag a resolved mismatch again when its callback repeats", async () => {
  const { harness, orderId, resolvePayment } = await createMismatch();
  await resolvePayment("unpaid");
  await harness.sendCallback(orderId);
  expect(await harness.readPayment(orderId)).toMatchObject({ state: "failed" });
});

test("prints the usage for an unknown command", async () => {
  const harness = await createPurchaseHarness();
  await expect(runCommand(harness.context, ["refund-all"])).rejects.toThrow("Usage:");
});
