import { DAY_MS } from "@tamani/domain";
import { readNotifications } from "@test/functions/audience";
import { createTestCaller } from "@test/functions/context";
import {
  BUYER_PHONE,
  createTransferScenario,
  FRIEND_EMAIL,
  FRIEND_PHONE,
  raceNextCommit,
} from "@test/functions/transfers";
import { getUsers } from "../accounts/collections";
import { getEvents } from "../events/collections";
import { consumeRateLimit } from "../runtime/rateLimit";
import { listTickets } from "../tickets/listTickets";
import { requestClaimCode } from "../tickets/requestClaimCode";
import { consumeClaimCodeLimits } from "../tickets/sendClaimCode";
import { getTickets } from "../tickets/ticketDocument";
import { getTransfers } from "./transferDocument";
import { TRANSFER_LIMIT } from "./transferTicket";

async function readState({ context, readTickets, sentSms }) {
  return {
    tickets: await readTickets(),
    transferCount: (await getTransfers(context.firestore).get()).size,
    notifications: await readNotifications(context),
    smsCount: sentSms.length,
  };
}

async function expectRefusal(scenario, code, attempt = () => scenario.sendTransfer(FRIEND_EMAIL)) {
  const stateBefore = await readState(scenario);
  await expect(attempt()).rejects.toMatchObject({ code });
  expect(await readState(scenario)).toEqual(stateBefore);
}

async function exhaustTransferLimit({ context, sender }) {
  while (await consumeRateLimit(context, TRANSFER_LIMIT, sender.caller.ownerKey));
}

function assignTicketToGuest({ context, ticket }, ownerKey) {
  return getTickets(context.firestore).doc(ticket.id).update({ ownerKey, holderUserId: null });
}

describe("to an e-mail", () => {
  test("moves the seat from the sender's wallet to the recipient's, with a new secret", async () => {
    const { context, sendTransfer, ticket, sender, friend } = await createTransferScenario();
    await sendTransfer(FRIEND_EMAIL);
    const listOwnTickets = async ({ caller }) =>
      (await listTickets(context, caller, { cursor: null })).tickets;
    expect(await listOwnTickets(sender)).toEqual([]);
    const [newTicket] = await listOwnTickets(friend);
    expect(newTicket).toMatchObject({
      status: "valid",
      holderName: "Moussa Diop",
      holderPhone: null,
    });
    expect(newTicket.qrSecret).not.toBe(ticket.qrSecret);
  });

  test("a sold-out event keeps one sale and one attendee, and the old code is invalid", async () => {
    const scenario = await createTransferScenario();
    await scenario.sendTransfer(FRIEND_EMAIL);
    const validTickets = await scenario.readValidTickets();
    expect(validTickets).toHaveLength(1);
    expect((await scenario.readTotals()).soldCount).toBe(1);
    expect(await scenario.readAllocatedCount()).toBe(1);
    expect(await scenario.scanEntryCode(scenario.ticket)).toMatchObject({
      outcome: "invalid",
      reason: "transferred",
    });
    expect(await scenario.scanEntryCode(validTickets[0])).toMatchObject({ outcome: "admitted" });
  });

  test("notifies the recipient", async () => {
    const { context, sendTransfer, friend, readValidTickets } = await createTransferScenario();
    await sendTransfer(FRIEND_EMAIL);
    const [{ id: ticketId }] = await readValidTickets();
    expect(await readNotifications(context)).toContainEqual(
      expect.objectContaining({ kind: "ticket_received", userId: friend.user.id, ticketId }),
    );
  });

  test("leaves the ticket unnamed when the recipient has no name", async () => {
    const { context, sendTransfer, friend, readValidTickets } = await createTransferScenario();
    await getUsers(context.firestore).doc(friend.user.id).update({ displayName: "" });
    await sendTransfer(FRIEND_EMAIL);
    expect(await readValidTickets()).toMatchObject([{ holderName: "", searchTokens: [] }]);
  });
});

describe("to a phone", () => {
  test("issues an unnamed ticket that nobody holds, and sends one SMS", async () => {
    const { sendTransfer, readValidTickets, sentSms } = await createTransferScenario();
    await sendTransfer(FRIEND_PHONE);
    expect(await readValidTickets()).toMatchObject([
      { ownerKey: null, holderUserId: null, holderName: "", holderPhone: FRIEND_PHONE.identifier },
    ]);
    expect(sentSms).toMatchObject([{ phone: FRIEND_PHONE.identifier }]);
  });

  test("six transfers send one code, which claims them all", async () => {
    const { sendTransfer, claimTransfer, sender, readTickets, sentSms } =
      await createTransferScenario(6);
    for (const { id } of await readTickets()) await sendTransfer(FRIEND_PHONE, sender.caller, id);
    expect(sentSms).toHaveLength(1);
    expect(await claimTransfer()).toEqual({ ticketCount: 6 });
  });

  test.each([
    ["used", ({ claimTransfer }) => claimTransfer()],
    ["expired", ({ clock }) => (clock.now += DAY_MS)],
  ])("sends a new code when the previous one is %s", async (_condition, invalidateCode) => {
    const scenario = await createTransferScenario(2);
    const { sendTransfer, sender, sentSms } = scenario;
    const [first, second] = await scenario.readTickets();
    await sendTransfer(FRIEND_PHONE, sender.caller, first.id);
    await invalidateCode(scenario);
    await sendTransfer(FRIEND_PHONE, sender.caller, second.id);
    expect(sentSms).toHaveLength(2);
  });

  test("the ticket takes the name of the member who claims it", async () => {
    const { sendTransfer, claimTransfer, friend, readValidTickets } =
      await createTransferScenario();
    await sendTransfer(FRIEND_PHONE);
    await claimTransfer(friend.caller);
    expect(await readValidTickets()).toMatchObject([
      {
        holderUserId: friend.user.id,
        holderName: "Moussa Diop",
        searchTokens: expect.arrayContaining(["diop"]),
      },
    ]);
  });
});

describe.each([FRIEND_EMAIL, FRIEND_PHONE])("to a recipient of kind $kind", (recipient) => {
  test("a retry succeeds and changes nothing, even past the limit and the start", async () => {
    const scenario = await createTransferScenario();
    await scenario.sendTransfer(recipient);
    const stateBefore = await readState(scenario);
    scenario.clock.now = scenario.event.startsAt;
    await exhaustTransferLimit(scenario);
    await scenario.sendTransfer(recipient);
    expect(await readState(scenario)).toEqual(stateBefore);
  });

  test("the guest who bought the ticket cannot recover it by SMS afterwards", async () => {
    const scenario = await createTransferScenario();
    const { context, sender, sentSms } = scenario;
    await assignTicketToGuest(scenario, sender.caller.deviceOwnerKey);
    await scenario.sendTransfer(recipient);
    const request = { phone: BUYER_PHONE, purpose: "recovery", locale: "fr" };
    await requestClaimCode(context, createTestCaller(), request);
    expect(sentSms.filter(({ phone }) => phone === BUYER_PHONE)).toEqual([]);
  });
});

describe("refuses, and changes nothing, for", () => {
  test.each([
    ["an unknown e-mail", "nobody@example.com", "RECIPIENT_NOT_FOUND"],
    ["the sender's own e-mail", "awa@example.com", "RECIPIENT_IS_SENDER"],
  ])("%s", async (_condition, identifier, code) => {
    const scenario = await createTransferScenario();
    await expectRefusal(scenario, code, () => scenario.sendTransfer({ kind: "email", identifier }));
  });

  test("a guest", async () => {
    const scenario = await createTransferScenario();
    const guest = createTestCaller();
    await assignTicketToGuest(scenario, guest.ownerKey);
    await expectRefusal(scenario, "SIGN_IN_REQUIRED", () =>
      scenario.sendTransfer(FRIEND_EMAIL, guest),
    );
  });

  test.each([
    [
      "another device's ticket",
      "TICKET_NOT_HELD",
      (scenario) => assignTicketToGuest(scenario, "device:other"),
    ],
    [
      "a ticket sent to someone else",
      "TICKET_NOT_HELD",
      ({ sendTransfer }) => sendTransfer(FRIEND_PHONE),
    ],
    ["a used ticket", "TICKET_ALREADY_USED", ({ scanEntryCode, ticket }) => scanEntryCode(ticket)],
    [
      "an event that has started",
      "TRANSFER_PERIOD_ENDED",
      ({ clock, event }) => (clock.now = event.startsAt),
    ],
    [
      "an earlier start that has not reached the ticket",
      "TRANSFER_PERIOD_ENDED",
      ({ context, event, clock }) =>
        getEvents(context.firestore).doc(event.id).update({ startsAt: clock.now }),
    ],
    [
      "a cancellation that has not reached the ticket",
      "EVENT_CANCELLED",
      ({ closeSales }) => closeSales(),
    ],
    ["a sender past the limit", "TOO_MANY_TRANSFERS", exhaustTransferLimit],
  ])("%s", async (_condition, code, arrange) => {
    const scenario = await createTransferScenario();
    await arrange(scenario);
    await expectRefusal(scenario, code);
  });

  test("a phone that has received too many codes", async () => {
    const scenario = await createTransferScenario();
    for (let index = 0; index < 5; index++)
      await consumeClaimCodeLimits(
        scenario.context,
        createTestCaller(),
        FRIEND_PHONE.identifier,
        "TOO_MANY_CLAIM_CODES",
      );
    await expectRefusal(scenario, "TOO_MANY_TRANSFER_SMS", () =>
      scenario.sendTransfer(FRIEND_PHONE),
    );
  });
});

describe("between a transfer's reads and its commit", () => {
  async function raceTransfer({ context, sendTransfer }, competitor) {
    const competitorResult = raceNextCommit(context.firestore, "tickets", competitor);
    const [transferResult] = await Promise.allSettled([sendTransfer(FRIEND_PHONE)]);
    return {
      isTransferred: transferResult.status === "fulfilled",
      competitor: await competitorResult,
    };
  }

  test("a scan leaves one winner", async () => {
    const scenario = await createTransferScenario();
    const { isTransferred, competitor } = await raceTransfer(scenario, () =>
      scenario.scanEntryCode(scenario.ticket),
    );
    expect(competitor.value.outcome).toBe(isTransferred ? "invalid" : "admitted");
    expect(await scenario.readValidTickets()).toHaveLength(isTransferred ? 1 : 0);
  });

  test("another transfer leaves one winner", async () => {
    const scenario = await createTransferScenario();
    const { isTransferred, competitor } = await raceTransfer(scenario, () =>
      scenario.sendTransfer(FRIEND_EMAIL),
    );
    expect(competitor.status).toBe(isTransferred ? "rejected" : "fulfilled");
    expect(await scenario.readValidTickets()).toHaveLength(1);
  });

  test("its own retry succeeds too, with one ticket and one SMS", async () => {
    const scenario = await createTransferScenario();
    const result = await raceTransfer(scenario, () => scenario.sendTransfer(FRIEND_PHONE));
    expect(result).toMatchObject({ isTransferred: true, competitor: { status: "fulfilled" } });
    expect(await readState(scenario)).toMatchObject({ transferCount: 1, smsCount: 1 });
  });

  test("an event cancellation finds every ticket that will ever exist", async () => {
    const scenario = await createTransferScenario();
    const { competitor } = await raceTransfer(scenario, () =>
      scenario.closeSales().then(scenario.readTickets),
    );
    expect(await scenario.readTickets()).toEqual(competitor.value);
  });
});
