import {
  DAY_MS,
  EMPTY_EVENT_FILTERS,
  EVENT_PAGE_SIZE,
  getDayKey,
  HOUR_MS,
  MAX_READS_PER_CALL,
} from "@tamani/domain";
import { buildEvent, START_TIME } from "@test/builders";
import { createTestCaller, createTestContext } from "@test/functions/context";
import { getEvents } from "./collections";
import { createEventDocument } from "./eventDocument";
import { listEvents, listEventsById } from "./listEvents";

function createSchedule(startsAt, durationMs = HOUR_MS) {
  return { startsAt, endsAt: startsAt + durationMs };
}

async function createCatalogue(eventOverrides, now = START_TIME) {
  const { context, clock } = createTestContext();
  clock.now = now;
  const batch = context.firestore.batch();
  for (const event of eventOverrides.map(buildEvent))
    batch.set(getEvents(context.firestore).doc(event.id), createEventDocument(event));
  await batch.commit();

  const listPage = (request) =>
    listEvents(context, createTestCaller(), { ...EMPTY_EVENT_FILTERS, cursor: null, ...request });

  async function listIds(filters = {}, cursor = null) {
    const { events, nextCursor } = await listPage({ ...filters, cursor });
    return [
      ...events.map(({ id }) => id),
      ...(nextCursor ? await listIds(filters, nextCursor) : []),
    ];
  }
  return { context, listPage, listIds };
}

test("lists events that have not ended, by start time", async () => {
  const { listIds } = await createCatalogue([
    { id: "later", ...createSchedule(START_TIME + 2 * DAY_MS) },
    { id: "sooner", ...createSchedule(START_TIME + DAY_MS, 9 * DAY_MS) },
    { id: "ongoing", ...createSchedule(START_TIME - DAY_MS, 2 * DAY_MS) },
    { id: "past", ...createSchedule(START_TIME - HOUR_MS) },
    { id: "cancelled", status: "cancelled" },
  ]);

  expect(await listIds()).toEqual(["ongoing", "sooner", "later"]);
});

test.each(["fete coeur", "BOUAKE", "cœur  FÊTE", "n'guessan aicha", "nguessan", "espla"])(
  "the text %j finds the event by title, artist or venue",
  async (searchText) => {
    const { listIds } = await createCatalogue([
      {
        id: "match",
        title: "Fête du Cœur à Bouaké",
        artists: ["Aïcha N’Guessan"],
        venue: "Esplanade",
      },
      { id: "other", title: "Fête de la musique" },
    ]);

    expect(await listIds({ searchText })).toEqual(["match"]);
  },
);

test("every combination of filters excludes exactly the events that differ in one of them", async () => {
  const day = getDayKey(buildEvent().startsAt, "Africa/Abidjan");
  const cases = [
    { id: "searchText", filter: "zouglou", difference: { title: "Jazz" } },
    { id: "cityIds", filter: ["abidjan", "grand-bassam"], difference: { cityId: "dakar" } },
    { id: "category", filter: "concert", difference: { category: "show" } },
    { id: "mode", filter: "in_person", difference: { mode: "online" } },
    {
      id: "dayRange",
      filter: { firstDay: day, lastDay: day },
      difference: createSchedule(START_TIME),
    },
  ];
  const { listIds } = await createCatalogue([
    { id: "match" },
    ...cases.map(({ id, difference }) => ({ id, ...difference })),
  ]);
  const subsets = cases.reduce((sets, item) => sets.flatMap((set) => [set, [...set, item]]), [[]]);

  for (const subset of subsets) {
    const filters = Object.fromEntries(subset.map(({ id, filter }) => [id, filter]));
    const expectedIds = ["match", ...cases.map(({ id }) => id).filter((id) => !(id in filters))];
    expect(new Set(await listIds(filters))).toEqual(new Set(expectedIds));
  }
});

test("a day range is read in each event's own time zone", async () => {
  const cotonou = { cityId: "cotonou", timeZone: "Africa/Porto-Novo" };
  const createStart = (isoTime) => createSchedule(Date.parse(isoTime), HOUR_MS / 4);
  const { listIds } = await createCatalogue(
    [
      { id: "abidjan-5th", ...createStart("2027-03-05T23:30Z") },
      { id: "cotonou-6th", ...cotonou, ...createStart("2027-03-05T23:30Z") },
      { id: "abidjan-6th", ...createStart("2027-03-06T23:30Z") },
      { id: "cotonou-7th", ...cotonou, ...createStart("2027-03-06T23:30Z") },
    ],
    Date.parse("2027-03-01T00:00Z"),
  );

  const ids = await listIds({ dayRange: { firstDay: "2027-03-06", lastDay: "2027-03-06" } });

  expect(ids).toEqual(["cotonou-6th", "abidjan-6th"]);
});

test("a day range includes an event that started before it", async () => {
  const { listIds } = await createCatalogue([
    { id: "exhibition", ...createSchedule(START_TIME, 30 * DAY_MS) },
  ]);
  const day = getDayKey(START_TIME + 10 * DAY_MS, "Africa/Abidjan");

  expect(await listIds({ dayRange: { firstDay: day, lastDay: day } })).toEqual(["exhibition"]);
});

test("pages through events with the same start time without loss or repetition", async () => {
  const ids = Array.from({ length: 2 * EVENT_PAGE_SIZE + 1 }, (_, index) => `event-${100 + index}`);
  const { listIds } = await createCatalogue(ids.map((id) => ({ id })));

  expect(await listIds()).toEqual(ids);
});

test("a page of non-matches is empty, and its cursor leads to the match", async () => {
  const { listPage } = await createCatalogue([
    ...Array.from({ length: MAX_READS_PER_CALL }, () => ({ title: "Nuit du Zouglou" })),
    { id: "match", title: "Zouglou live", ...createSchedule(START_TIME + 30 * DAY_MS) },
  ]);

  const firstPage = await listPage({ searchText: "live zouglou" });
  const secondPage = await listPage({ searchText: "live zouglou", cursor: firstPage.nextCursor });

  expect([firstPage.events, secondPage.events]).toMatchObject([[], [{ id: "match" }]]);
});

test.each(["page2", "1/2/a/b", "x/2/a"])("refuses the malformed cursor %j", async (cursor) => {
  const { listPage } = await createCatalogue([{}]);

  await expect(listPage({ cursor })).rejects.toMatchObject({ code: "INVALID_REQUEST" });
});

test("lists events by id whatever their status, and omits unknown ids", async () => {
  const { context } = await createCatalogue([
    { id: "cancelled", status: "cancelled" },
    { id: "other" },
  ]);

  const { events } = await listEventsById(context, createTestCaller(), {
    eventIds: ["cancelled", "unknown"],
  });

  expect(events).toMatchObject([{ id: "cancelled" }]);
});
