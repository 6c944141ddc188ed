import { createShop } from "@test/functions/shop";
import { cancelOrder } from "../orders/cancelOrder";
import { runCommand } from "./commands";

async function createManualRefund() {
  const shop = await createShop();
  const { order } = await shop.buyTickets({ operator: "orange", payerPhone: "+2250700000001" });
  await cancelOrder(shop.context, order);
  return { shop, orderId: order.id };
}

async function createMismatch() {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  shop.script.statuses.set(orderId, { state: "mismatch", field: "amount", reportedValue: "50" });
  await shop.sendCallback(orderId);
  const resolve = (outcome) =>
    runCommand(shop.context, ["resolve-payment", orderId, outcome, "Statement 12"]);
  return { shop, orderId, resolve };
}

test("lists a manual refund with its payer and amount", async () => {
  const { shop, orderId } = await createManualRefund();
  expect(await runCommand(shop.context, ["list-refunds"])).toMatch(
    new RegExp(`\n${orderId},refund_manual,.*,orange,CI,'\\+2250700000001,5000,`),
  );
});

test("records a manual refund, whatever the letter case of the order id", async () => {
  const { shop, orderId } = await createManualRefund();
  await runCommand(shop.context, ["record-refund", orderId.toLowerCase(), "Transfer 42"]);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "refunded" });
  expect(await shop.readPayment(orderId)).toMatchObject({ administratorNotes: ["Transfer 42"] });
  expect(await runCommand(shop.context, ["list-refunds"])).toBe("No payment is waiting.");
});

test("refuses to record a refund for a paid order", async () => {
  const shop = await createShop();
  const { orderId } = await shop.buyTickets();
  await expect(runCommand(shop.context, ["record-refund", orderId, "Typo"])).rejects.toThrow(
    'is "succeeded"',
  );
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "paid" });
});

test("lists a mismatch with the value that the operator reported", async () => {
  const { shop, orderId } = await createMismatch();
  expect(await runCommand(shop.context, ["list-flagged"])).toMatch(
    new RegExp(`\n${orderId},mismatch,.*,amount,50$`),
  );
});

test.each([
  ["paid", "paid", 1],
  ["unpaid", "failed", 0],
  ["refunded", "refunded", 0],
])("resolving a mismatch as %s leaves the order %s", async (outcome, status, ticketCount) => {
  const { shop, orderId, resolve } = await createMismatch();
  await resolve(outcome);
  expect(await shop.readOrder(orderId)).toMatchObject({ status, isUnderReview: false });
  expect(await shop.readTickets()).toHaveLength(ticketCount);
  expect(await shop.readAllocatedCount()).toBe(ticketCount);
});

test("does not flag a resolved mismatch again when its callback repeats", async () => {
  const { shop, orderId, resolve } = await createMismatch();
  await resolve("unpaid");
  await shop.sendCallback(orderId);
  expect(await shop.readPayment(orderId)).toMatchObject({ state: "failed" });
});

test("prints the usage for an unknown command", async () => {
  const shop = await createShop();
  await expect(runCommand(shop.context, ["refund-all"])).rejects.toThrow("Usage:");
});
