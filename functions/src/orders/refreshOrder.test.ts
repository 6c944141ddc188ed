import { createShop } from "@test/functions/shop";
import { ORDER_TIMEOUT_MS } from "@tamani/domain";
import { refreshOrder } from "./refreshOrder";

test("settles a payment whose callback was lost", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.startOrder();
  shop.approvePayment(orderId);
  const { order } = await refreshOrder(shop.context, caller, { orderId });
  expect(order.status).toBe("paid");
});

test("queries the operator once for repeated requests", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.startOrder();
  await refreshOrder(shop.context, caller, { orderId });
  await refreshOrder(shop.createInstance(), caller, { orderId });
  expect(shop.script.queriedOrderIds).toEqual([orderId]);
});

test("expires an overdue order without waiting for the job", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.startOrder();
  shop.clock.now += ORDER_TIMEOUT_MS;
  const { order } = await refreshOrder(shop.context, caller, { orderId });
  expect(order.status).toBe("expired");
});
