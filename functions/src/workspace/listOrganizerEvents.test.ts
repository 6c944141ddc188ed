import { DAY_MS } from "@tamani/domain";
import { buildTicketType, START_TIME } from "@test/builders";
import { insertEvent } from "@test/functions/context";
import { createWorkspace } from "@test/functions/workspace";
import { getEventDrafts } from "../eventEditing/collections";
import { getTicketTypes } from "../events/collections";
import { getSalesTotals } from "../orders/orderDocument";
import { listOrganizerEvents } from "./listOrganizerEvents";

test("an event has its sold count, the capacity of all its types and its net revenue", async () => {
  const { context, caller, organizer, eventId } = await createWorkspace();
  const { firestore } = context;
  const vipType = buildTicketType({ id: "vip", eventId, capacity: 20 });
  await getTicketTypes(firestore, eventId).doc("vip").set(vipType);
  const totals = { organizerId: organizer.id, soldCount: 3, grossXof: 20_000, refundedXof: 5000 };
  await getSalesTotals(firestore).doc(eventId).set(totals);

  const { entries } = await listOrganizerEvents(context, caller, { cursor: null });

  expect(entries).toMatchObject([{ id: eventId, soldCount: 3, capacity: 120, netXof: 15_000 }]);
});

test("pages list upcoming events, then the caller's drafts, then past events", async () => {
  const { context, caller, organizer } = await createWorkspace({
    id: "day1",
    endsAt: START_TIME + DAY_MS,
  });
  const organizerId = organizer.id;
  const upcomingDays = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
  for (const day of [-2, -1, ...upcomingDays])
    await insertEvent(context, { id: `day${day}`, organizerId, endsAt: START_TIME + day * DAY_MS });
  const drafts = getEventDrafts(context.firestore);
  await drafts.doc("draft").set({ id: "draft", organizerId, updatedAt: START_TIME });
  await drafts.doc("foreign").set({ id: "foreign", organizerId: "other", updatedAt: START_TIME });

  const firstPage = await listOrganizerEvents(context, caller, { cursor: null });
  const lastPage = await listOrganizerEvents(context, caller, { cursor: firstPage.nextCursor });

  expect([firstPage, lastPage].map((page) => page.entries.map(({ id }) => id).join(" "))).toEqual([
    "day1 day2 day3 day4 day5 day6 day7 day8 day9 day10",
    "day11 draft day-1 day-2",
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

test.each(["", "7", "0[", "x"])("the cursor %j is refused", async (cursor) => {
  const { context, caller } = await createWorkspace();
  const response = listOrganizerEvents(context, caller, { cursor });
  await expect(response).rejects.toMatchObject({ code: "INVALID_REQUEST" });
});
