import { DAY_MS, HOUR_MS, MAP_PAGE_SIZE } from "@tamani/domain";
import { buildEvent, START_TIME } from "@test/builders";
import { createTestCaller, createTestContext } from "@test/functions/context";
import { getEvents } from "../events/collections";
import { createEventDocument } from "../events/eventDocument";
import { listMapEvents } from "./listMapEvents";

const ABIDJAN_BOUNDS = { south: 5.2, west: -4.1, north: 5.5, east: -3.9 };

async function createCatalogue(overridesList) {
  const { context } = createTestContext();
  const events = overridesList.map((overrides) => buildEvent(overrides));
  const batch = context.firestore.batch();
  for (const event of events)
    batch.set(getEvents(context.firestore).doc(event.id), createEventDocument(event));
  await batch.commit();

  async function listIds(bounds = ABIDJAN_BOUNDS, cursor = null) {
    const page = await listMapEvents(context, createTestCaller(), { bounds, cursor });
    return { ids: page.events.map((event) => event.id), nextCursor: page.nextCursor };
  }
  return { events, listIds };
}

test("lists the events in the area by start time, an ongoing one included", async () => {
  const { listIds } = await createCatalogue([
    { id: "later", lat: 5.21, lng: -4.09 },
    { id: "sooner", lat: 5.49, lng: -3.91, startsAt: START_TIME + DAY_MS },
    { id: "ongoing", startsAt: START_TIME - HOUR_MS },
  ]);
  expect(await listIds()).toEqual({ ids: ["ongoing", "sooner", "later"], nextCursor: null });
});

test.each([
  ["an online event that kept its coordinates", { mode: "online" }],
  ["a cancelled event", { status: "cancelled" }],
])("omits %s", async (_name, overrides) => {
  const { listIds } = await createCatalogue([{ id: "listed" }, overrides]);
  expect((await listIds()).ids).toEqual(["listed"]);
});

test.each([
  ["past events not yet marked as ended", { startsAt: START_TIME - DAY_MS, endsAt: START_TIME }],
  ["sooner events just north of the area", { startsAt: START_TIME, lat: 5.5001 }],
  ["sooner events just west of the area", { startsAt: START_TIME, lng: -4.1001 }],
])("finds an event behind more than a page of %s", async (_name, overrides) => {
  const { listIds } = await createCatalogue([{ id: "listed" }, ...Array(70).fill(overrides)]);
  expect(await listIds()).toEqual({ ids: ["listed"], nextCursor: null });
});

test("finds events on both sides of the Greenwich meridian", async () => {
  const { listIds } = await createCatalogue([
    { id: "west", lat: 10.9, lng: -0.01 },
    { id: "east", lat: 10.9, lng: 0.01 },
  ]);
  const { ids } = await listIds({ south: 10.8, west: -0.1, north: 11, east: 0.1 });
  expect(ids).toEqual(["west", "east"]);
});

test("finds an event when the area is the whole world", async () => {
  const { listIds } = await createCatalogue([{ id: "listed" }]);
  const { ids } = await listIds({ south: -90, west: -180, north: 90, east: 180 });
  expect(ids).toEqual(["listed"]);
});

test("returns no cursor when the area holds exactly one page", async () => {
  const { listIds } = await createCatalogue(Array(MAP_PAGE_SIZE).fill({}));
  const { ids, nextCursor } = await listIds();
  expect([ids.length, nextCursor]).toEqual([MAP_PAGE_SIZE, null]);
});

test("pages through events that share their time and venue, each once", async () => {
  const { events, listIds } = await createCatalogue(Array(MAP_PAGE_SIZE + 5).fill({}));
  const firstPage = await listIds();
  const secondPage = await listIds(ABIDJAN_BOUNDS, firstPage.nextCursor);
  expect([...firstPage.ids, ...secondPage.ids]).toEqual(events.map(({ id }) => id).sort());
});

test("refuses a malformed cursor", async () => {
  const { listIds } = await createCatalogue([{}]);
  await expect(listIds(ABIDJAN_BOUNDS, "1/2/x")).rejects.toMatchObject({ code: "INVALID_REQUEST" });
});
