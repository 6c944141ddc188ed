import { createTestCaller, createTestContext, insertEvent } from "../../../test/functions/context";
import { insertTickets } from "../../../test/functions/insertTickets";
import { getEventSecrets } from "../events/collections";
import { getOnlineLink } from "./getOnlineLink";

const ONLINE_URL = "https://live.example.com/zouglou";

async function createScenario({ event = {}, ticket = {}, onlineUrl = ONLINE_URL } = {}) {
  const { context } = createTestContext();
  const holder = createTestCaller();
  const { id, organizerId } = (await insertEvent(context, { mode: "online", ...event })).event;
  await getEventSecrets(context.firestore).doc(id).set({ organizerId, onlineUrl });
  const [{ id: ticketId }] = await insertTickets(context, {
    eventId: id,
    ownerKey: holder.ownerKey,
    ...ticket,
  });
  return { holder, getLink: (caller = holder) => getOnlineLink(context, caller, { ticketId }) };
}

test("gives the link to the holder", async () => {
  const { getLink } = await createScenario();
  expect(await getLink()).toEqual({ onlineUrl: ONLINE_URL });
});

test("gives the link to a member whose device holds the ticket as a guest", async () => {
  const { holder, getLink } = await createScenario();
  expect(await getLink({ ...holder, userId: "awa", ownerKey: "user:awa" })).toEqual({
    onlineUrl: ONLINE_URL,
  });
});

test("refuses anyone else", async () => {
  const { getLink } = await createScenario();
  await expect(getLink(createTestCaller())).rejects.toMatchObject({ code: "TICKET_NOT_HELD" });
});

test.each(["transferred", "cancelled"])("refuses a %s ticket", async (status) => {
  const { getLink } = await createScenario({ ticket: { status } });
  await expect(getLink()).rejects.toMatchObject({ code: "TICKET_NOT_HELD" });
});

test("refuses a valid ticket of a cancelled event", async () => {
  const { getLink } = await createScenario({ event: { status: "cancelled" } });
  await expect(getLink()).rejects.toMatchObject({ code: "EVENT_CANCELLED" });
});

test("says so when the event has no link", async () => {
  const { getLink } = await createScenario({ onlineUrl: null });
  await expect(getLink()).rejects.toMatchObject({ code: "ONLINE_LINK_MISSING" });
});
