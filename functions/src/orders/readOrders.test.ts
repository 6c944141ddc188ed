import { buildOrder, START_TIME } from "@test/builders";
import { createTestCaller } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { startPayment } from "../payments/startPayment";
import { getOrders } from "./orderDocument";
import { getReceipt, listOrders } from "./readOrders";
import { refreshOrder } from "./refreshOrder";

test("lists only the caller's orders, newest first, across pages", async () => {
  const harness = await createPurchaseHarness();
  await harness.placeOrder();
  const caller = createTestCaller();
  const orders = Array.from({ length: 31 }, (_, index) => ({
    ...buildOrder({ createdAt: START_TIME - index }),
    ownerKey: caller.ownerKey,
  }));
  await Promise.all(
    orders.map((each) => getOrders(harness.context.firestore).doc(each.id).set(each)),
  );
  const firstPage = await listOrders(harness.context, caller, { cursor: null });
  const lastPage = await listOrders(harness.context, caller, { cursor: firstPage.nextCursor });
  expect([...firstPage.orders, ...lastPage.orders]).toEqual(orders);
  expect(lastPage.nextCursor).toBeNull();
});

test("returns the payer phone and the operator's reference on a receipt", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.buyTickets({ payerPhone: "+2250500000001" });
  expect(await getReceipt(harness.context, caller, { orderId })).toMatchObject({
    payerPhone: "+2250500000001",
    operatorReference: `TX${orderId}`,
  });
});

test("lets a guest who has since signed in on the same device continue an order", async () => {
  const harness = await createPurchaseHarness();
  const { caller, orderId } = await harness.placeOrder();
  const member = { ...createTestCaller("member"), deviceOwnerKey: caller.deviceOwnerKey };
  const { order } = await startPayment(harness.context, member, { orderId });
  expect(order.isPaymentStarted).toBe(true);
});

test.each(Object.entries({ getReceipt, refreshOrder, startPayment }))(
  "%s refuses another caller's order",
  async (_name, handler) => {
    const harness = await createPurchaseHarness();
    const { order, orderId } = await harness.placeOrder();
    await expect(
      handler(harness.context, createTestCaller("other"), { orderId }),
    ).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await harness.readOrder(orderId)).toEqual(order);
  },
);
