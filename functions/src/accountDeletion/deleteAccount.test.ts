import { DAY_MS, HOUR_MS, MINUTE_MS, ORDER_TIMEOUT_MS } from "@tamani/domain";
import {
  createDeletionScenario,
  insertPersonalData,
  PAST,
  queueSms,
} from "@test/functions/accountDeletion";
import { createTestCaller, insertEvent, insertUser } from "@test/functions/context";
import { insertCompetition } from "@test/functions/insertCompetition";
import { insertTickets } from "@test/functions/insertTickets";
import { searchDatabase } from "@test/functions/searchDatabase";
import { BUYER_PHONE, createTransferScenario, FRIEND_PHONE } from "@test/functions/transfers";
import { createVoteHarness } from "@test/functions/voteHarness";
import { registerMember } from "../accounts/registerMember";
import { getSmsOutbox } from "../notifications/smsOutbox";
import { cancelOrder } from "../orders/cancelOrder";
import { expireOrders } from "../orders/expireOrders";
import { reconcilePayments } from "../payments/reconcilePayments";
import { deleteAccount } from "./deleteAccount";
import { releaseRetainedPayments } from "./retainedPayments";

describe("after a deletion", () => {
  test("the only personal data in the database is the payer phone of a refundable payment", async () => {
    const scenario = await createDeletionScenario();
    const orderId = await insertPersonalData(scenario);
    expect((await scenario.findPersonalData()).length).toBeGreaterThan(15);
    await scenario.deleteOwnAccount();
    expect(await scenario.findPersonalData()).toEqual([`payments/${orderId}: payerPhone`]);
  });

  test("the jobs leave neither personal data nor the user id once the event is over", async () => {
    const scenario = await createDeletionScenario();
    await insertPersonalData(scenario);
    await scenario.deleteOwnAccount();
    await scenario.runJobsAfter(8 * DAY_MS);
    expect(await scenario.findPersonalData()).toEqual([]);
    expect(await searchDatabase(scenario.context.firestore, RegExp(scenario.user.id))).toEqual([]);
  });

  test("the Auth user is gone", async () => {
    const { context, user, deleteOwnAccount } = await createDeletionScenario();
    await deleteOwnAccount();
    await expect(context.auth.getUser(user.id)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  test("a paid order and the sales totals stay", async () => {
    const scenario = await createDeletionScenario();
    const { orderId } = await scenario.buyTickets(scenario.buyer);
    await scenario.deleteOwnAccount();
    await scenario.runJobsAfter(2 * DAY_MS);
    expect(await scenario.readOrder(orderId)).toMatchObject({ status: "paid", amountXof: 5000 });
    expect(await scenario.readTotals()).toMatchObject({ soldCount: 1, grossXof: 5000 });
  });

  test("a cancelled event still refunds the payer, whose phone is then erased", async () => {
    const scenario = await createDeletionScenario();
    const { context, script } = scenario;
    const { orderId } = await scenario.buyTickets(scenario.buyer);
    await scenario.deleteOwnAccount();
    await scenario.closeSales();
    await scenario.runJobsAfter(8 * DAY_MS);
    await cancelOrder(context, await scenario.readOrder(orderId));
    await reconcilePayments(context);
    await scenario.runJobsAfter(DAY_MS);
    expect(script.refundRequests).toMatchObject([{ orderId }]);
    expect(await scenario.findPersonalData()).toEqual([]);
  });

  test("a vote still counts, and its payer phone goes once the competition is over", async () => {
    const harness = await createVoteHarness();
    const { context, clock, competition } = harness;
    const { caller } = await insertUser(context);
    const { orderId } = await harness.startOrder({
      caller,
      payerPhone: BUYER_PHONE,
      selection: harness.selectVotes(),
    });
    await deleteAccount(context, caller, { displayedTicketCount: 0 });
    await harness.confirmPayment(orderId);
    clock.now = competition.endsAt + DAY_MS;
    await releaseRetainedPayments(context);
    expect((await harness.readCompetition()).voteCount).toBe(10);
    expect(await searchDatabase(context.firestore, /0501234567|voterKey/)).toEqual([]);
  });

  test("a queued SMS stays if another holder has the same phone", async () => {
    const scenario = await createDeletionScenario();
    await scenario.buyTickets(scenario.buyer);
    await scenario.buyTickets({ payerPhone: BUYER_PHONE });
    await queueSms(scenario);
    await scenario.deleteOwnAccount();
    expect((await getSmsOutbox(scenario.context.firestore).get()).size).toBe(1);
  });

  test("more tickets than fit one page are anonymized", async () => {
    const { context, caller, deleteOwnAccount, readTickets } = await createDeletionScenario();
    await insertTickets(context, { ownerKey: caller.ownerKey }, 101);
    await deleteOwnAccount();
    expect((await readTickets()).filter(({ holderName }) => holderName === "")).toHaveLength(101);
  });

  test("an unclaimed transfer can still be claimed", async () => {
    const { context, sender, sendTransfer, claimTransfer } = await createTransferScenario();
    await sendTransfer(FRIEND_PHONE);
    await deleteAccount(context, sender.caller, { displayedTicketCount: 0 });
    expect(await claimTransfer()).toEqual({ ticketCount: 1 });
  });

  test("the account's remaining token cannot claim a ticket", async () => {
    const { context, friend, sendTransfer, claimTransfer, readValidTickets } =
      await createTransferScenario();
    await sendTransfer(FRIEND_PHONE);
    await deleteAccount(context, friend.caller, { displayedTicketCount: 0 });
    await expect(claimTransfer(friend.caller)).rejects.toMatchObject({ code: "SIGN_IN_REQUIRED" });
    expect(await readValidTickets()).toMatchObject([{ ownerKey: null }]);
  });
});

describe("a payment confirmed after the deletion", () => {
  async function expectRefund(scenario, orderId) {
    await reconcilePayments(scenario.context);
    await scenario.runJobsAfter(HOUR_MS);
    expect(await scenario.readOrder(orderId)).toMatchObject({ status: "refunded" });
    expect(await scenario.readTickets()).toMatchObject([{ status: "cancelled" }]);
    expect(await scenario.readAllocatedCount()).toBe(0);
    expect(await scenario.findPersonalData()).toEqual([]);
  }

  test.each([
    ["pending", 0],
    ["expired", ORDER_TIMEOUT_MS],
  ])("is refunded when its order was %s, and copies no personal data", async (_status, delayMs) => {
    const scenario = await createDeletionScenario();
    const { orderId } = await scenario.startOrder(scenario.buyer);
    scenario.clock.now += delayMs;
    await expireOrders(scenario.context);
    await scenario.deleteOwnAccount();
    scenario.approvePayment(orderId);
    await scenario.sendCallback(orderId);
    expect(await scenario.findPersonalData()).toEqual([`payments/${orderId}: payerPhone`]);
    await scenario.runJobsAfter(5 * MINUTE_MS);
    await expectRefund(scenario, orderId);
  });

  test("is refunded when the account's remaining token placed the order", async () => {
    const scenario = await createDeletionScenario();
    await scenario.deleteOwnAccount();
    await scenario.runJobsAfter(30 * MINUTE_MS);
    const { orderId } = await scenario.buyTickets(scenario.buyer);
    await scenario.runJobsAfter(HOUR_MS);
    await expectRefund(scenario, orderId);
  });
});

describe("an interrupted deletion", () => {
  async function interruptDeletion(service = "auth", method = "deleteUser") {
    const scenario = await createDeletionScenario();
    const orderId = await insertPersonalData(scenario);
    jest.spyOn(scenario.context[service], method).mockRejectedValueOnce(new Error("Unavailable"));
    await expect(scenario.deleteOwnAccount()).rejects.toThrow("Unavailable");
    return { ...scenario, orderId };
  }

  test.each([
    ["a retry", (scenario) => scenario.deleteOwnAccount()],
    ["the job", (scenario) => scenario.runJobsAfter(5 * MINUTE_MS)],
  ])("is finished by %s", async (_finisher, finish) => {
    const scenario = await interruptDeletion();
    await finish(scenario);
    expect(await scenario.findPersonalData()).toEqual([`payments/${scenario.orderId}: payerPhone`]);
  });

  test("is finished by the job when the Auth user is already gone", async () => {
    const scenario = await interruptDeletion("firestore", "recursiveDelete");
    await scenario.runJobsAfter(5 * MINUTE_MS);
    expect(await scenario.findPersonalData()).toEqual([`payments/${scenario.orderId}: payerPhone`]);
  });

  test("is not undone by a sign-in", async () => {
    const { context, caller, user } = await interruptDeletion();
    const preferences = { locale: "fr", theme: "dark", notificationsEnabled: true };
    await expect(registerMember(context, caller, preferences)).rejects.toMatchObject({
      code: "SIGN_IN_REQUIRED",
    });
    expect((await context.firestore.doc(`users/${user.id}`).get()).exists).toBe(false);
  });
});

test("a repeat after a lost response succeeds and refunds nothing", async () => {
  const scenario = await createDeletionScenario();
  const { orderId } = await scenario.buyTickets(scenario.buyer);
  await scenario.deleteOwnAccount();
  await scenario.deleteOwnAccount();
  expect(await scenario.readOrder(orderId)).toMatchObject({ status: "paid" });
});

test("the preview counts only valid tickets of events that are not over", async () => {
  const { context, caller, event, previewDeletion } = await createDeletionScenario();
  const { ownerKey } = caller;
  await insertTickets(context, { ownerKey }, 2);
  await insertTickets(context, { ownerKey, status: "transferred" });
  await insertTickets(context, { ownerKey, event: { ...event, ...PAST } });
  expect(await previewDeletion()).toMatchObject({
    upcomingTicketCount: 2,
    hasPendingTicketOrder: false,
  });
});

describe("refuses, and deletes nothing, for", () => {
  test.each([
    [
      "an event on sale",
      "ACCOUNT_HAS_OPEN_SALES",
      ({ context, user }) => insertEvent(context, { organizerId: user.id }),
    ],
    [
      "an open competition",
      "ACCOUNT_HAS_OPEN_SALES",
      ({ context, user }) => insertCompetition(context, { organizerId: user.id }),
    ],
    [
      "a ticket that the member was not shown",
      "TICKET_COUNT_CHANGED",
      ({ buyTickets, buyer }) => buyTickets(buyer),
    ],
  ])("%s", async (_condition, code, arrange) => {
    const scenario = await createDeletionScenario();
    const { context, caller, user } = scenario;
    await arrange(scenario);
    const dataBefore = await scenario.findPersonalData();
    await expect(deleteAccount(context, caller, { displayedTicketCount: 0 })).rejects.toMatchObject(
      { code },
    );
    await scenario.runJobsAfter(HOUR_MS);
    expect(await scenario.findPersonalData()).toEqual(dataBefore);
    expect((await context.auth.getUser(user.id)).email).toBe(user.email);
  });

  test("a guest", async () => {
    const { context } = await createDeletionScenario();
    const deletion = deleteAccount(context, createTestCaller(), { displayedTicketCount: 0 });
    await expect(deletion).rejects.toMatchObject({ code: "SIGN_IN_REQUIRED" });
    expect((await context.firestore.collection("accountDeletions").get()).empty).toBe(true);
  });
});
