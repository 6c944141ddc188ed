import { CLAIM_CODE_LIFETIMES_MS, claimCodeSchema } from "@tamani/domain";
import { createTestCaller } from "../../../test/functions/context";
import { insertTickets } from "../../../test/functions/insertTickets";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { getReceipt, listOrders } from "../orders/readOrders";
import { getClaimCodeReference } from "./claimCodeDocument";
import { claimTickets } from "./claimTickets";
import { sendClaimCode } from "./sendClaimCode";
import { getTickets } from "./ticketDocument";

const PHONE = "+2250501234567";

/** A guest has bought two tickets with `PHONE`, which has received a recovery code. */
async function createScenario() {
  const harness = await createPurchaseHarness();
  const { context } = harness;
  const { caller: buyer, orderId } = await harness.buyTickets({ quantity: 2, payerPhone: PHONE });
  const claimant = createTestCaller();

  async function sendCode(purpose, phone = PHONE) {
    await sendClaimCode(context, { phone, purpose, locale: "fr" });
    return claimCodeSchema.parse(harness.sentSms.at(-1).text);
  }
  const code = await sendCode("recovery");
  const submitCode = (typedCode, caller = claimant) =>
    claimTickets(context, caller, { phone: PHONE, code: typedCode });
  const claimWithWrongCode = () => submitCode(code === "00000000" ? "00000001" : "00000000");

  async function expectRefusal(attempt) {
    const ticketsBefore = await harness.readTickets();
    await expect(attempt()).rejects.toMatchObject({ code: "INVALID_CLAIM_CODE" });
    expect(await harness.readTickets()).toEqual(ticketsBefore);
  }
  const readTicket = async (id) => (await getTickets(context.firestore).doc(id).get()).data();

  return {
    ...harness,
    buyer,
    orderId,
    claimant,
    code,
    sendCode,
    submitCode,
    claimWithWrongCode,
    expectRefusal,
    readTicket,
  };
}

describe("recovery", () => {
  test("changes only the owner and the update time of the tickets", async () => {
    const { submitCode, code, claimant, clock, readTickets } = await createScenario();
    const ticketsBefore = await readTickets();
    clock.now += 1000;
    expect(await submitCode(code)).toEqual({ ticketCount: 2 });
    expect(await readTickets()).toEqual(
      ticketsBefore.map((ticket) => ({
        ...ticket,
        ownerKey: claimant.ownerKey,
        updatedAt: clock.now,
      })),
    );
  });

  test("brings the order's history row and receipt to the new phone", async () => {
    const { context, submitCode, code, claimant, orderId } = await createScenario();
    await submitCode(code);
    expect((await listOrders(context, claimant, { cursor: null })).orders).toMatchObject([
      { id: orderId },
    ]);
    expect(await getReceipt(context, claimant, { orderId })).toMatchObject({
      operatorReference: `TX${orderId}`,
    });
  });

  test("gives the tickets and the order to a member who claims them", async () => {
    const { submitCode, code, orderId, readOrder, readTickets } = await createScenario();
    await submitCode(code, createTestCaller("awa"));
    const memberTicket = { ownerKey: "user:awa", holderUserId: "awa" };
    expect(await readTickets()).toMatchObject([memberTicket, memberTicket]);
    expect(await readOrder(orderId)).toMatchObject({ ownerKey: "user:awa", userId: "awa" });
  });

  test.each([
    ["a member's ticket", { ownerKey: "user:awa", holderUserId: "awa" }],
    ["an unclaimed transfer", { ownerKey: null }],
  ])("leaves %s with the same phone number", async (_condition, overrides) => {
    const { context, submitCode, code, readTicket } = await createScenario();
    const [ticket] = await insertTickets(context, { holderPhone: PHONE, ...overrides });
    expect(await submitCode(code)).toEqual({ ticketCount: 2 });
    expect(await readTicket(ticket.id)).toEqual(ticket);
  });

  test("leaves the sender's order when a received ticket is recovered", async () => {
    const { context, submitCode, code, buyer, buyTickets, readOrder } = await createScenario();
    const { orderId } = await buyTickets({ caller: createTestCaller("sender") });
    await insertTickets(context, { orderId, holderPhone: PHONE, ownerKey: buyer.ownerKey });
    expect(await submitCode(code)).toEqual({ ticketCount: 3 });
    expect(await readOrder(orderId)).toMatchObject({ ownerKey: "user:sender" });
  });
});

describe("transfer", () => {
  test("moves only the tickets that await a claim", async () => {
    const { context, submitCode, sendCode, claimant, readTicket } = await createScenario();
    const [ticket] = await insertTickets(context, { holderPhone: PHONE });
    expect(await submitCode(await sendCode("transfer"))).toEqual({ ticketCount: 1 });
    expect(await readTicket(ticket.id)).toEqual({ ...ticket, ownerKey: claimant.ownerKey });
  });

  test("moves nothing once the transfer is withdrawn", async () => {
    const { submitCode, sendCode } = await createScenario();
    expect(await submitCode(await sendCode("transfer"))).toEqual({ ticketCount: 0 });
  });
});

describe("the code", () => {
  test("is refused once it has expired", async () => {
    const { submitCode, code, clock, expectRefusal } = await createScenario();
    clock.now += CLAIM_CODE_LIFETIMES_MS.recovery;
    await expectRefusal(() => submitCode(code));
  });

  test("is refused when it was sent to another phone", async () => {
    const { submitCode, sendCode, expectRefusal } = await createScenario();
    const otherCode = await sendCode("recovery", "+2250700000001");
    await expectRefusal(() => submitCode(otherCode));
  });

  test("is refused once a newer one was sent", async () => {
    const { submitCode, code, sendCode, expectRefusal } = await createScenario();
    await sendCode("recovery");
    await expectRefusal(() => submitCode(code));
  });

  test("is refused to a second caller", async () => {
    const { submitCode, code, expectRefusal } = await createScenario();
    await submitCode(code);
    await expectRefusal(() => submitCode(code, createTestCaller()));
  });

  test("repeats its answer to the same caller and moves nothing more", async () => {
    const { context, submitCode, code, buyer, readTicket } = await createScenario();
    await submitCode(code);
    const [laterTicket] = await insertTickets(context, {
      holderPhone: PHONE,
      ownerKey: buyer.ownerKey,
    });
    expect(await submitCode(code)).toEqual({ ticketCount: 2 });
    expect(await readTicket(laterTicket.id)).toEqual(laterTicket);
  });

  test("works at the fifth attempt", async () => {
    const { submitCode, code, claimWithWrongCode, expectRefusal } = await createScenario();
    for (let index = 0; index < 4; index++) await expectRefusal(claimWithWrongCode);
    expect(await submitCode(code)).toEqual({ ticketCount: 2 });
  });

  test("is refused after five wrong attempts", async () => {
    const { submitCode, code, claimWithWrongCode, expectRefusal } = await createScenario();
    for (let index = 0; index < 5; index++) await expectRefusal(claimWithWrongCode);
    await expectRefusal(() => submitCode(code));
  });
});

describe("concurrent attempts", () => {
  /** Counts runs of transaction bodies: more runs than calls prove that the calls collided. */
  function countTransactionRuns({ firestore }) {
    const counter = { runCount: 0 };
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, "runTransaction").mockImplementation((body) =>
      runTransaction((transaction) => {
        counter.runCount++;
        return body(transaction);
      }),
    );
    return counter;
  }

  test("count as exactly five", async () => {
    const { context, claimWithWrongCode, expectRefusal } = await createScenario();
    for (let index = 0; index < 3; index++) await expectRefusal(claimWithWrongCode);
    const counter = countTransactionRuns(context);
    await Promise.allSettled(Array.from({ length: 4 }, claimWithWrongCode));
    expect(counter.runCount).toBeGreaterThan(4);
    const storedCode = await getClaimCodeReference(context, PHONE, "recovery").get();
    expect(storedCode.data().failedAttemptCount).toBe(5);
  });

  test("with the right code have one winner", async () => {
    const { context, submitCode, code, readTickets } = await createScenario();
    const callers = [createTestCaller(), createTestCaller()];
    const counter = countTransactionRuns(context);
    const results = await Promise.allSettled(callers.map((caller) => submitCode(code, caller)));
    const winners = callers.filter((_caller, index) => results[index].status === "fulfilled");
    expect(counter.runCount).toBeGreaterThan(2);
    expect(winners).toHaveLength(1);
    const { ownerKey } = winners[0];
    expect(await readTickets()).toMatchObject([{ ownerKey }, { ownerKey }]);
  });
});
