import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { handlePaymentCallback } from "./paymentCallback";

test.each([
  ["GET", "/mtn/CI/ORDER", 405],
  ["POST", "/moov/CI/ORDER", 404],
  ["POST", "/mtn/FR/ORDER", 404],
  ["POST", "/mtn/CI/ORDER/extra", 404],
  ["POST", "/mtn/CI", 401],
  ["POST", "/mtn/CI/ORDER", 200],
  ["PUT", "/paymentCallback/mtn/CI/ORDER", 200],
])("answers %s %s with %i", async (method, path, expectedStatus) => {
  const { context } = await createPurchaseHarness();
  const request = { method, path, headers: {}, rawBody: Buffer.alloc(0) };
  expect(await handlePaymentCallback(context, request)).toBe(expectedStatus);
});

test("rejects a callback on the path of another operator", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder({ operator: "orange" });
  expect(await harness.sendCallback(orderId, harness.context, "mtn")).toBe(401);
  expect(harness.script.queriedOrderIds).toEqual([]);
});

test("leaves the order pending when the status query fails", async () => {
  const harness = await createPurchaseHarness();
  harness.script.isAvailable = false;
  const { orderId } = await harness.buyTickets();
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "pending" });
});

test("queries the operator for at most 10 callbacks a minute per order", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  await Promise.all(Array.from({ length: 12 }, () => harness.sendCallback(orderId)));
  expect(harness.script.queriedOrderIds).toHaveLength(10);
});
