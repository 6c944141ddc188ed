import { START_TIME } from "@test/builders";
import { createTestCaller } from "@test/functions/context";
import { createShop } from "@test/functions/shop";
import { MINUTE_MS, UNSTARTED_ORDER_TIMEOUT_MS } from "@tamani/domain";
import { createOrder } from "./createOrder";

const PAYER_PHONE = "+2250500000001";

function runConcurrently(count, action) {
  return Promise.allSettled(Array.from({ length: count }, action));
}

function getErrorCodes(results) {
  return results.filter(({ status }) => status === "rejected").map(({ reason }) => reason.code);
}

async function expectRefusal(shop, request, expectedError) {
  await expect(createOrder(shop.context, createTestCaller(), request)).rejects.toMatchObject(
    expectedError,
  );
  expect(await shop.readOrders()).toEqual([]);
  expect(await shop.readAllocatedCount()).toBe(0);
}

test("prices the order on the server and reserves its stock", async () => {
  const shop = await createShop();
  const { order } = await shop.placeOrder({ quantity: 2 });
  expect(order).toMatchObject({
    id: expect.stringMatching(/^[A-Z0-9]{26}$/),
    status: "pending",
    amountXof: 10_000,
    expiresAt: shop.clock.now + UNSTARTED_ORDER_TIMEOUT_MS,
  });
  expect(await shop.readAllocatedCount()).toBe(2);
});

test("stores no name or phone number on the order", async () => {
  const shop = await createShop();
  await shop.buyTickets({ payerPhone: PAYER_PHONE });
  expect(JSON.stringify(await shop.readOrders())).not.toMatch(/0500000001|Awa/);
});

test("gives the ticket the holder's own phone when someone else pays", async () => {
  const shop = await createShop();
  const request = shop.buildRequest({ payerPhone: PAYER_PHONE });
  request.item.holderPhone = "+2250700000002";
  const { order } = await createOrder(shop.context, createTestCaller(), request);
  expect(await shop.readPayment(order.id)).toMatchObject({
    payerPhone: PAYER_PHONE,
    holderPhone: "+2250700000002",
  });
});

test("accepts exactly 10 of 12 concurrent orders for 10 tickets", async () => {
  const shop = await createShop({ capacity: 10 });
  const commitSpy = jest.spyOn(shop.context.firestore, "batch");
  const results = await runConcurrently(12, () => shop.placeOrder({}, shop.createInstance()));
  // More commits than orders means that some lost the race and were retried.
  expect(commitSpy.mock.calls.length).toBeGreaterThan(10);
  expect(getErrorCodes(results)).toEqual(["SOLD_OUT", "SOLD_OUT"]);
  expect(await shop.readOrders()).toMatchObject(Array(10).fill({ status: "pending" }));
  expect(await shop.readAllocatedCount()).toBe(10);
});

test("reserves once for concurrent repeats of one request", async () => {
  const shop = await createShop();
  const [caller, request] = [createTestCaller(), shop.buildRequest()];
  const instances = [shop.context, shop.context, shop.createInstance()];
  const responses = await Promise.all(instances.map((each) => createOrder(each, caller, request)));
  expect(new Set(responses.map(({ order }) => order.id)).size).toBe(1);
  expect(await shop.readAllocatedCount()).toBe(1);
});

test("returns the same order for a repeat after it took the last ticket", async () => {
  const shop = await createShop({ capacity: 1 });
  const [caller, request] = [createTestCaller(), shop.buildRequest()];
  const response = await createOrder(shop.context, caller, request);
  expect(await createOrder(shop.context, caller, request)).toEqual(response);
});

test("creates separate orders for two callers with the same idempotency key", async () => {
  const shop = await createShop();
  const request = shop.buildRequest();
  await runConcurrently(2, () => createOrder(shop.context, createTestCaller(), request));
  expect(await shop.readOrders()).toHaveLength(2);
});

describe("refuses and writes nothing", () => {
  test("when fewer tickets remain than requested", async () => {
    const shop = await createShop({ capacity: 2 });
    const expectedError = { code: "SOLD_OUT", details: { remainingCount: 2 } };
    await expectRefusal(shop, shop.buildRequest({ quantity: 3 }), expectedError);
  });

  test("when the price differs from the displayed one", async () => {
    const shop = await createShop();
    const request = { ...shop.buildRequest(), displayedAmountXof: 0 };
    await expectRefusal(shop, request, { code: "PRICE_CHANGED", details: { amountXof: 5000 } });
  });

  test("when sales have ended", async () => {
    const shop = await createShop({ salesEndAt: START_TIME });
    await expectRefusal(shop, shop.buildRequest(), { code: "SALES_ENDED" });
  });

  test("when the event is cancelled", async () => {
    const shop = await createShop();
    await shop.closeSales();
    await expectRefusal(shop, shop.buildRequest(), { code: "EVENT_CANCELLED" });
  });

  test("when the ticket type does not exist", async () => {
    const shop = await createShop();
    const request = shop.buildRequest();
    request.item.ticketTypeId = "missing";
    await expectRefusal(shop, request, { code: "NOT_FOUND" });
  });

  test("when the operator is not enabled in the payer's country", async () => {
    const shop = await createShop();
    const request = shop.buildRequest({ payerPhone: "+221771234567" });
    await expectRefusal(shop, request, { code: "OPERATOR_NOT_ENABLED" });
  });

  test("when a priced order has no payment", async () => {
    const shop = await createShop();
    const request = { ...shop.buildRequest(), payment: null };
    await expectRefusal(shop, request, { code: "INVALID_REQUEST" });
  });

  test("when a guest orders free tickets", async () => {
    const shop = await createShop({ priceXof: 0 });
    await expectRefusal(shop, shop.buildRequest(), { code: "SIGN_IN_REQUIRED" });
  });
});

describe("limits", () => {
  test("allows one caller 3 pending orders, also across instances", async () => {
    const shop = await createShop();
    const caller = createTestCaller();
    const results = await runConcurrently(4, () =>
      shop.placeOrder({ caller }, shop.createInstance()),
    );
    expect(getErrorCodes(results)).toEqual(["TOO_MANY_PENDING_ORDERS"]);
    expect(await shop.readAllocatedCount()).toBe(3);
  });

  test("allows one phone 5 unanswered prompts", async () => {
    const shop = await createShop();
    const results = await runConcurrently(6, () => shop.startOrder({ payerPhone: PAYER_PHONE }));
    expect(getErrorCodes(results)).toEqual(["TOO_MANY_PROMPTS"]);
    expect(shop.script.debitRequests).toHaveLength(5);
  });

  test("prompts a phone again after 10 minutes", async () => {
    const shop = await createShop();
    await runConcurrently(5, () => shop.startOrder({ payerPhone: PAYER_PHONE }));
    shop.clock.now += 10 * MINUTE_MS;
    await shop.startOrder({ payerPhone: PAYER_PHONE });
    expect(shop.script.debitRequests).toHaveLength(6);
  });

  test("does not count paid orders against the caller or the phone", async () => {
    const shop = await createShop();
    const options = { caller: createTestCaller(), payerPhone: PAYER_PHONE };
    for (let index = 0; index < 6; index++) await shop.buyTickets(options);
    expect(await shop.readTickets()).toHaveLength(6);
  });
});

describe("a free order", () => {
  test("is delivered at once, without an operator", async () => {
    const shop = await createShop({ priceXof: 0 });
    const { order } = await shop.startOrder({ caller: createTestCaller("member"), quantity: 2 });
    expect(order).toMatchObject({ status: "paid", operator: null });
    expect(await shop.readTickets()).toMatchObject(Array(2).fill({ holderUserId: "member" }));
    expect(shop.script.debitRequests).toEqual([]);
  });

  test("is capped at 10 tickets per member and event, from any device", async () => {
    const shop = await createShop({ priceXof: 0 });
    await shop.placeOrder({ caller: createTestCaller("member"), quantity: 8 });
    await expect(
      shop.placeOrder({ caller: createTestCaller("member"), quantity: 3 }),
    ).rejects.toMatchObject({ code: "FREE_TICKET_LIMIT", details: { remainingCount: 2 } });
    expect(await shop.readTickets()).toHaveLength(8);
  });
});
