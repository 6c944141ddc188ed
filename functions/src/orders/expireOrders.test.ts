import { createShop } from "@test/functions/shop";
import { ORDER_TIMEOUT_MS, UNSTARTED_ORDER_TIMEOUT_MS } from "@tamani/domain";
import { expireOrders } from "./expireOrders";

test("keeps a started order until its tenth minute", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  shop.clock.now += ORDER_TIMEOUT_MS - 1;
  await expireOrders(shop.context);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "pending" });
});

test("expires an order whose payment never started after 2 minutes", async () => {
  const shop = await createShop();
  const { orderId } = await shop.placeOrder();
  shop.clock.now += UNSTARTED_ORDER_TIMEOUT_MS;
  await expireOrders(shop.context);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "expired" });
  expect(await shop.readAllocatedCount()).toBe(0);
});

test("releases stock once when expiry runs twice and a failure callback follows", async () => {
  const shop = await createShop({ capacity: 5 });
  const { orderId } = await shop.startOrder({ quantity: 3 });
  shop.clock.now += ORDER_TIMEOUT_MS;
  await Promise.all([expireOrders(shop.context), expireOrders(shop.createInstance())]);
  // Both runs found the order pending.
  expect(shop.script.queriedOrderIds).toEqual([orderId, orderId]);
  shop.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
  await shop.sendCallback(orderId);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "expired" });
  expect(await shop.readAllocatedCount()).toBe(0);
});

test("settles an order that the last status query finds paid", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  shop.approvePayment(orderId);
  shop.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(shop.context);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "paid" });
});

test("expires an order whose operator never answers, and keeps its payment open", async () => {
  const shop = await createShop();
  const { orderId } = await shop.startOrder();
  shop.adapter.getPaymentStatus = () => new Promise(() => {});
  shop.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(shop.context);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "expired" });
  expect(await shop.readPayment(orderId)).toMatchObject({ state: "open" });
});
