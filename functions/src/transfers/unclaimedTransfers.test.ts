import {
  BUYER_PHONE,
  createTransferScenario,
  FRIEND_EMAIL,
  FRIEND_PHONE,
  raceNextCommit,
} from "@test/functions/transfers";
import { cancelTransfer, listUnclaimedTransfers } from "./unclaimedTransfers";

async function createScenario(recipient = FRIEND_PHONE) {
  const scenario = await createTransferScenario();
  const { context, sender, ticket } = scenario;
  await scenario.sendTransfer(recipient);
  return {
    ...scenario,
    cancel: (caller = sender.caller) => cancelTransfer(context, caller, { transferId: ticket.id }),
    list: async (caller = sender.caller) =>
      (await listUnclaimedTransfers(context, caller, { cursor: null })).transfers,
  };
}

describe("the list", () => {
  test("shows an unclaimed transfer to its sender alone", async () => {
    const { list, ticket, friend } = await createScenario();
    expect(await list()).toMatchObject([
      { id: ticket.id, recipientPhone: FRIEND_PHONE.identifier },
    ]);
    expect(await list(friend.caller)).toEqual([]);
  });

  test.each([
    ["it is claimed", ({ claimTransfer }) => claimTransfer()],
    ["it is cancelled", ({ cancel }) => cancel()],
    ["the event has ended", ({ clock, event }) => (clock.now = event.endsAt)],
  ])("omits a transfer once %s", async (_condition, arrange) => {
    const scenario = await createScenario();
    await arrange(scenario);
    expect(await scenario.list()).toEqual([]);
  });
});

describe("cancelling", () => {
  test("gives the sender a ticket with their name and phone", async () => {
    const { cancel, sender, readValidTickets } = await createScenario();
    await cancel();
    expect(await readValidTickets()).toMatchObject([
      { ownerKey: sender.caller.ownerKey, holderName: "Awa Koné", holderPhone: BUYER_PHONE },
    ]);
  });

  test("leaves the old code invalid", async () => {
    const { cancel, scanEntryCode, ticket } = await createScenario();
    await cancel();
    expect(await scanEntryCode(ticket)).toMatchObject({
      outcome: "invalid",
      reason: "transferred",
    });
  });

  test("leaves the recipient nothing to claim", async () => {
    const { cancel, claimTransfer } = await createScenario();
    await cancel();
    expect(await claimTransfer()).toEqual({ ticketCount: 0 });
  });

  test("again does not take back the ticket's next transfer", async () => {
    const { cancel, sendTransfer, sender, readValidTickets, readTickets } = await createScenario();
    await cancel();
    await sendTransfer(FRIEND_PHONE, sender.caller, (await readValidTickets())[0].id);
    const ticketsBefore = await readTickets();
    await cancel();
    expect(await readTickets()).toEqual(ticketsBefore);
  });

  test("is refused after the claim", async () => {
    const { cancel, claimTransfer, friend, readValidTickets } = await createScenario();
    await claimTransfer(friend.caller);
    await expect(cancel()).rejects.toMatchObject({ code: "TRANSFER_ALREADY_CLAIMED" });
    expect(await readValidTickets()).toMatchObject([{ holderUserId: friend.user.id }]);
  });

  test("is refused for a transfer to an account", async () => {
    const { cancel, friend, readValidTickets } = await createScenario(FRIEND_EMAIL);
    await expect(cancel()).rejects.toMatchObject({ code: "TRANSFER_ALREADY_CLAIMED" });
    expect(await readValidTickets()).toMatchObject([{ holderUserId: friend.user.id }]);
  });

  test("is refused to anyone but the sender", async () => {
    const { cancel, friend, readValidTickets } = await createScenario();
    await expect(cancel(friend.caller)).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await readValidTickets()).toMatchObject([{ ownerKey: null }]);
  });

  test("between a claim's reads and its commit leaves one winner", async () => {
    const { context, cancel, claimTransfer, sender, friend, readValidTickets } =
      await createScenario();
    const cancellation = raceNextCommit(context.firestore, "tickets", cancel);
    const { ticketCount } = await claimTransfer(friend.caller);
    const isCancelled = (await cancellation).status === "fulfilled";
    expect(ticketCount).toBe(isCancelled ? 0 : 1);
    const winner = isCancelled ? sender : friend;
    expect(await readValidTickets()).toMatchObject([{ holderUserId: winner.user.id }]);
  });
});
