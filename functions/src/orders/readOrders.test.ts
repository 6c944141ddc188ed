import { buildOrder, START_TIME } from "@test/builders";
import { createTestCaller } from "@test/functions/context";
import { createShop } from "@test/functions/shop";
import { startPayment } from "../payments/startPayment";
import { getOrders } from "./orderDocument";
import { getReceipt, listOrders } from "./readOrders";
import { refreshOrder } from "./refreshOrder";

test("lists only the caller's orders, newest first, across pages", async () => {
  const shop = await createShop();
  await shop.placeOrder();
  const caller = createTestCaller();
  const orders = Array.from({ length: 31 }, (_, index) => ({
    ...buildOrder({ createdAt: START_TIME - index }),
    ownerKey: caller.ownerKey,
  }));
  await Promise.all(orders.map((each) => getOrders(shop.context.firestore).doc(each.id).set(each)));
  const firstPage = await listOrders(shop.context, caller, { cursor: null });
  const lastPage = await listOrders(shop.context, caller, { cursor: firstPage.nextCursor });
  expect([...firstPage.orders, ...lastPage.orders]).toEqual(orders);
  expect(lastPage.nextCursor).toBeNull();
});

test("returns the payer phone and the operator's reference on a receipt", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.buyTickets({ payerPhone: "+2250500000001" });
  expect(await getReceipt(shop.context, caller, { orderId })).toMatchObject({
    payerPhone: "+2250500000001",
    operatorReference: `TX${orderId}`,
  });
});

test("lets a guest who has since signed in on the same device continue an order", async () => {
  const shop = await createShop();
  const { caller, orderId } = await shop.placeOrder();
  const member = { ...createTestCaller("member"), deviceOwnerKey: caller.deviceOwnerKey };
  const { order } = await startPayment(shop.context, member, { orderId });
  expect(order.isPaymentStarted).toBe(true);
});

test.each(Object.entries({ getReceipt, refreshOrder, startPayment }))(
  "%s refuses another caller's order",
  async (_name, handler) => {
    const shop = await createShop();
    const { order, orderId } = await shop.placeOrder();
    await expect(
      handler(shop.context, createTestCaller("other"), { orderId }),
    ).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await shop.readOrder(orderId)).toEqual(order);
  },
);
