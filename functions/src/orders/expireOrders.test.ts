import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { ORDER_TIMEOUT_MS, UNSTARTED_ORDER_TIMEOUT_MS } from "@tamani/domain";
import { expireOrders } from "./expireOrders";

test("keeps a started order until its tenth minute", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  harness.clock.now += ORDER_TIMEOUT_MS - 1;
  await expireOrders(harness.context);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "pending" });
});

test("expires an order whose payment never started after 2 minutes", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.placeOrder();
  harness.clock.now += UNSTARTED_ORDER_TIMEOUT_MS;
  await expireOrders(harness.context);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "expired" });
  expect(await harness.readAllocatedCount()).toBe(0);
});

test("releases stock once when expiry runs twice and a failure callback follows", async () => {
  const harness = await createPurchaseHarness({ capacity: 5 });
  const { orderId } = await harness.startOrder({ quantity: 3 });
  harness.clock.now += ORDER_TIMEOUT_MS;
  await Promise.all([expireOrders(harness.context), expireOrders(harness.createInstance())]);
  // Both runs found the order pending.
  expect(harness.script.queriedOrderIds).toEqual([orderId, orderId]);
  harness.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
  await harness.sendCallback(orderId);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "expired" });
  expect(await harness.readAllocatedCount()).toBe(0);
});

test("settles an order that the last status query finds paid", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  harness.approvePayment(orderId);
  harness.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(harness.context);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "paid" });
});

test("expires an order whose operator never answers, and keeps its payment open", async () => {
  const harness = await createPurchaseHarness();
  const { orderId } = await harness.startOrder();
  harness.adapter.getPaymentStatus = () => new Promise(() => {});
  harness.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(harness.context);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "expired" });
  expect(await harness.readPayment(orderId)).toMatchObject({ state: "open" });
});
