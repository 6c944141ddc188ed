import { buildTicket } from "@test/builders";
import { createTestCaller, createTestContext, insertEvent } from "@test/functions/context";
import { getTickets } from "../tickets/ticketDocument";
import { getEventSecrets } from "./collections";
import { getOnlineUrl } from "./getOnlineUrl";

const ONLINE_URL = "https://live.example.com/kora";

async function requestOnlineUrl(caller, ticket, event = {}, onlineUrl = ONLINE_URL) {
  const { context } = createTestContext();
  await insertEvent(context, { id: "event", ...event });
  await getEventSecrets(context.firestore)
    .doc("event")
    .set({ organizerId: "organizer", onlineUrl });
  await getTickets(context.firestore).add(buildTicket(ticket));
  return (await getOnlineUrl(context, caller, { eventId: "event" })).onlineUrl;
}

test.each([
  ["guest", null],
  ["member", "awa"],
])("reveals the link to a %s who holds a ticket", async (_role, userId) => {
  const caller = createTestCaller(userId);

  expect(await requestOnlineUrl(caller, { ownerKey: caller.ownerKey })).toBe(ONLINE_URL);
});

test("reveals the link to a member whose device holds the ticket as a guest", async () => {
  const caller = createTestCaller("awa");

  expect(await requestOnlineUrl(caller, { ownerKey: caller.deviceOwnerKey })).toBe(ONLINE_URL);
});

test("reveals the link to the organizer", async () => {
  expect(await requestOnlineUrl(createTestCaller("organizer"), {})).toBe(ONLINE_URL);
});

test.each([
  ["is transferred", { status: "transferred" }],
  ["is cancelled", { status: "cancelled" }],
  ["is for another event", { eventId: "other" }],
  ["belongs to someone else", { ownerKey: "user:moussa" }],
])("withholds the link when the ticket %s", async (_condition, ticket) => {
  const caller = createTestCaller();

  expect(await requestOnlineUrl(caller, { ownerKey: caller.ownerKey, ...ticket })).toBeNull();
});

test("withholds the link as soon as the event is cancelled", async () => {
  const caller = createTestCaller();

  expect(
    await requestOnlineUrl(caller, { ownerKey: caller.ownerKey }, { status: "cancelled" }),
  ).toBeNull();
});

test("returns null for an event without a link", async () => {
  const caller = createTestCaller();

  expect(await requestOnlineUrl(caller, { ownerKey: caller.ownerKey }, {}, null)).toBeNull();
});
