import { createShop } from "@test/functions/shop";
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
  const { context } = await createShop();
  const request = { method, path, headers: {}, rawBody: Buffer.alloc(0) };
  expect(await handlePaymentCallback(context, request)).toBe(expectedStatus);
});

test("rejects a callback on the path of another operator", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder({ operator: "orange" });
  expect(await shop.sendCallback(orderId, shop.context, "mtn")).toBe(401);
  expect(shop.script.queriedOrderIds).toEqual([]);
});

test("leaves the order pending when the status query fails", async () => {
  const shop = await createShop();
  shop.script.isAvailable = false;
  const { orderId } = await shop.buyTickets();
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "pending" });
});

test("queries the operator for at most 10 callbacks a minute per order", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  await Promise.all(Array.from({ length: 12 }, () => shop.sendCallback(orderId)));
  expect(shop.script.queriedOrderIds).toHaveLength(10);
});
