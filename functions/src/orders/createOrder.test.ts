import { START_TIME } from "@test/builders";
import { createTestCaller } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { MINUTE_MS, UNSTARTED_ORDER_TIMEOUT_MS } from "@tamani/domain";
import { createOrder } from "./createOrder";

const PAYER_PHONE = "+2250500000001";

function runConcurrently(count, action) {
  return Promise.allSettled(Array.from({ length: count }, action));
}

function getErrorCodes(results) {
  return results.filter(({ status }) => status === "rejected").map(({ reason }) => reason.code);
}

async function expectRefusal(harness, request, expectedError) {
  await expect(createOrder(harness.context, createTestCaller(), request)).rejects.toMatchObject(
    expectedError,
  );
  expect(await harness.readOrders()).toEqual([]);
  expect(await harness.readAllocatedCount()).toBe(0);
}

test("prices the order on the server and reserves its stock", async () => {
  const harness = await createPurchaseHarness();
  const { order } = await harness.placeOrder({ quantity: 2 });
  expect(order).toMatchObject({
    id: expect.stringMatching(/^[A-Z0-9]{26}$/),
    status: "pending",
    amountXof: 10_000,
    expiresAt: harness.clock.now + UNSTARTED_ORDER_TIMEOUT_MS,
  });
  expect(await harness.readAllocatedCount()).toBe(2);
});

test("stores no name or phone number on the order", async () => {
  const harness = await createPurchaseHarness();
  await harness.buyTickets({ payerPhone: PAYER_PHONE });
  expect(JSON.stringify(await harness.readOrders())).not.toMatch(/0500000001|Awa/);
});

test("gives the ticket the holder's own phone when someone else pays", async () => {
  const harness = await createPurchaseHarness();
  const request = harness.buildRequest({ payerPhone: PAYER_PHONE });
  request.item.holderPhone = "+2250700000002";
  const { order } = await createOrder(harness.context, createTestCaller(), request);
  expect(await harness.readPayment(order.id)).toMatchObject({
    payerPhone: PAYER_PHONE,
    holderPhone: "+2250700000002",
  });
});

test("accepts exactly 10 of 12 concurrent orders for 10 tickets", async () => {
  const harness = await createPurchaseHarness({ capacity: 10 });
  const commitSpy = jest.spyOn(harness.context.firestore, "batch");
  const results = await runConcurrently(12, () => harness.placeOrder({}, harness.createInstance()));
  // More commits than orders means that some lost the race and were retried.
  expect(commitSpy.mock.calls.length).toBeGreaterThan(10);
  expect(getErrorCodes(results)).toEqual(["SOLD_OUT", "SOLD_OUT"]);
  expect(await harness.readOrders()).toMatchObject(Array(10).fill({ status: "pending" }));
  expect(await harness.readAllocatedCount()).toBe(10);
});

test("reserves once for concurrent repeats of one request", async () => {
  const harness = await createPurchaseHarness();
  const [caller, request] = [createTestCaller(), harness.buildRequest()];
  const instances = [harness.context, harness.context, harness.createInstance()];
  const responses = await Promise.all(instances.map((each) => createOrder(each, caller, request)));
  expect(new Set(responses.map(({ order }) => order.id)).size).toBe(1);
  expect(await harness.readAllocatedCount()).toBe(1);
});

test("returns the same order for a repeat after it took the last ticket", async () => {
  const harness = await createPurchaseHarness({ capacity: 1 });
  const [caller, request] = [createTestCaller(), harness.buildRequest()];
  const response = await createOrder(harness.context, caller, request);
  expect(await createOrder(harness.context, caller, request)).toEqual(response);
});

test("creates separate orders for two callers with the same idempotency key", async () => {
  const harness = await createPurchaseHarness();
  const request = harness.buildRequest();
  await runConcurrently(2, () => createOrder(harness.context, createTestCaller(), request));
  expect(await harness.readOrders()).toHaveLength(2);
});

describe("refuses and writes nothing", () => {
  test("when fewer tickets remain than requested", async () => {
    const harness = await createPurchaseHarness({ capacity: 2 });
    const expectedError = { code: "SOLD_OUT", details: { remainingCount: 2 } };
    await expectRefusal(harness, harness.buildRequest({ quantity: 3 }), expectedError);
  });

  test("when the price differs from the displayed one", async () => {
    const harness = await createPurchaseHarness();
    const request = { ...harness.buildRequest(), displayedAmountXof: 0 };
    await expectRefusal(harness, request, { code: "PRICE_CHANGED", details: { amountXof: 5000 } });
  });

  test("when sales have ended", async () => {
    const harness = await createPurchaseHarness({ salesEndAt: START_TIME });
    await expectRefusal(harness, harness.buildRequest(), { code: "SALES_ENDED" });
  });

  test("when the event is cancelled", async () => {
    const harness = await createPurchaseHarness();
    await harness.closeSales();
    await expectRefusal(harness, harness.buildRequest(), { code: "EVENT_CANCELLED" });
  });

  test("when the ticket type does not exist", async () => {
    const harness = await createPurchaseHarness();
    const request = harness.buildRequest();
    request.item.ticketTypeId = "missing";
    await expectRefusal(harness, request, { code: "NOT_FOUND" });
  });

  test("when the operator is not enabled in the payer's country", async () => {
    const harness = await createPurchaseHarness();
    const request = harness.buildRequest({ payerPhone: "+221771234567" });
    await expectRefusal(harness, request, { code: "OPERATOR_NOT_ENABLED" });
  });

  test("when a priced order has no payment", async () => {
    const harness = await createPurchaseHarness();
    const request = { ...harness.buildRequest(), payment: null };
    await expectRefusal(harness, request, { code: "INVALID_REQUEST" });
  });

  test("when a guest orders free tickets", async () => {
    const harness = await createPurchaseHarness({ priceXof: 0 });
    await expectRefusal(harness, harness.buildRequest(), { code: "SIGN_IN_REQUIRED" });
  });
});

describe("limits", () => {
  test("allows one caller 3 pending orders, also across instances", async () => {
    const harness = await createPurchaseHarness();
    const caller = createTestCaller();
    const results = await runConcurrently(4, () =>
      harness.placeOrder({ caller }, harness.createInstance()),
    );
    expect(getErrorCodes(results)).toEqual(["TOO_MANY_PENDING_ORDERS"]);
    expect(await harness.readAllocatedCount()).toBe(3);
  });

  test("allows one phone 5 unanswered prompts", async () => {
    const harness = await createPurchaseHarness();
    const results = await runConcurrently(6, () => harness.startOrder({ payerPhone: PAYER_PHONE }));
    expect(getErrorCodes(results)).toEqual(["TOO_MANY_PROMPTS"]);
    expect(harness.script.debitRequests).toHaveLength(5);
  });

  test("prompts a phone again after 10 minutes", async () => {
    const harness = await createPurchaseHarness();
    await runConcurrently(5, () => harness.startOrder({ payerPhone: PAYER_PHONE }));
    harness.clock.now += 10 * MINUTE_MS;
    await harness.startOrder({ payerPhone: PAYER_PHONE });
    expect(harness.script.debitRequests).toHaveLength(6);
  });

  test("does not count paid orders against the caller or the phone", async () => {
    const harness = await createPurchaseHarness();
    const options = { caller: createTestCaller(), payerPhone: PAYER_PHONE };
    for (let index = 0; index < 6; index++) await harness.buyTickets(options);
    expect(await harness.readTickets()).toHaveLength(6);
  });
});

describe("a free order", () => {
  test("is delivered at once, without an operator", async () => {
    const harness = await createPurchaseHarness({ priceXof: 0 });
    const { order } = await harness.startOrder({ caller: createTestCaller("member"), quantity: 2 });
    expect(order).toMatchObject({ status: "paid", operator: null });
    expect(await harness.readTickets()).toMatchObject(Array(2).fill({ holderUserId: "member" }));
    expect(harness.script.debitRequests).toEqual([]);
  });

  test("is capped at 10 tickets per member and event, from any device", async () => {
    const harness = await createPurchaseHarness({ priceXof: 0 });
    await harness.placeOrder({ caller: createTestCaller("member"), quantity: 8 });
    await expect(
      harness.placeOrder({ caller: createTestCaller("member"), quantity: 3 }),
    ).rejects.toMatchObject({ code: "FREE_TICKET_LIMIT", details: { remainingCount: 2 } });
    expect(await harness.readTickets()).toHaveLength(8);
  });
});
