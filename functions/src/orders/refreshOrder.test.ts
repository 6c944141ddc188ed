import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { ORDER_TIMEOUT_MS } from "@tamani/domain";
import { refreshOrder } from "./refreshOrder";

test("settles a payment whose callback was lost", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.startOrder();
  harness.approvePayment(orderId);
  const { order } = await refreshOrder(harness.context, caller, { orderId });
  expect(order.status).toBe("paid");
});

test("queries the operator once for repeated requests", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.startOrder();
  await refreshOrder(harness.context, caller, { orderId });
  await refreshOrder(harness.createInstance(), caller, { orderId });
  expect(harness.script.queriedOrderIds).toEqual([orderId]);
});

test("expires an overdue order without waiting for the job", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.startOrder();
  harness.clock.now += ORDER_TIMEOUT_MS;
  const { order } = await refreshOrder(harness.context, caller, { orderId });
  expect(order.status).toBe("expired");
});
