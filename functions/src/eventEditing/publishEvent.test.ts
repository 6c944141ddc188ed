import { EMPTY_EVENT_FILTERS } from "@tamani/domain";
import { buildEventForm, buildTicketTypeForm } from "@test/eventForm";
import { createTestContext, insertUser } from "@test/functions/context";
import { readCollection } from "@test/functions/editing";
import { listEvents } from "../events/listEvents";
import { MAX_DRAFT_COUNT } from "../workspace/draftLimit";
import { deleteEventDraft, saveEventDraft } from "./drafts";
import { getEventForm } from "./getEventForm";
import { publishEvent } from "./publishEvent";

const eventId = "event";
let context;
let caller;

const saveDraft = (changes = {}, id = eventId) =>
  saveEventDraft(context, caller, { eventId: id, form: buildEventForm(changes) });
const publishForm = (changes = {}) =>
  publishEvent(context, caller, { eventId, form: buildEventForm(changes) });

beforeEach(async () => {
  ({ context } = createTestContext());
  ({ caller } = await insertUser(context, { isOrganizer: true }));
});

describe("a draft", () => {
  test("keeps an incomplete form as it was typed", async () => {
    const changes = {
      title: "",
      cityId: null,
      ticketTypes: [buildTicketTypeForm({ price: "2500,50" })],
    };

    await saveDraft(changes);

    expect(await getEventForm(context, caller, { eventId })).toEqual({
      status: "draft",
      form: buildEventForm(changes),
      stocks: [],
    });
  });

  test("can be deleted, also twice", async () => {
    await saveDraft();

    await deleteEventDraft(context, caller, { eventId });
    await deleteEventDraft(context, caller, { eventId });

    expect(await readCollection(context, "eventDrafts")).toEqual([]);
  });

  test("is refused past the limit, while existing ones can still be saved", async () => {
    for (let index = 0; index < MAX_DRAFT_COUNT; index++) await saveDraft({}, `draft${index}`);

    await expect(saveDraft()).rejects.toMatchObject({ code: "TOO_MANY_EVENT_DRAFTS" });
    await saveDraft({}, "draft0");

    expect(await readCollection(context, "eventDrafts")).toHaveLength(MAX_DRAFT_COUNT);
  });

  test("is removed by publishing", async () => {
    await saveDraft();

    await publishForm();

    expect(await readCollection(context, "eventDrafts")).toEqual([]);
  });

  test("that arrives after publishing is refused", async () => {
    await publishForm();

    await expect(saveDraft()).rejects.toMatchObject({ code: "EVENT_ALREADY_PUBLISHED" });

    expect(await readCollection(context, "eventDrafts")).toEqual([]);
  });
});

describe("publishing", () => {
  test("lists the event in search, with its city's time zone and lowest price", async () => {
    const ticketTypes = [
      buildTicketTypeForm(),
      buildTicketTypeForm({ id: "early", name: "Prévente", price: "3.000" }),
    ];

    await publishForm({ cityId: "cotonou", ticketTypes });

    const { events } = await listEvents(context, caller, {
      ...EMPTY_EVENT_FILTERS,
      searchText: "kolo",
      cursor: null,
    });
    expect(events).toMatchObject([
      { id: eventId, timeZone: "Africa/Porto-Novo", minPriceXof: 3000 },
    ]);
  });

  test("names each missing field and writes nothing", async () => {
    await expect(publishForm({ title: "", position: null })).rejects.toMatchObject({
      code: "REQUIRED",
      details: { fields: "title, position" },
    });

    expect(await readCollection(context, "events")).toEqual([]);
  });

  test("twice makes one event with one ticket type", async () => {
    await publishForm();
    await publishForm();

    expect(await readCollection(context, "events")).toHaveLength(1);
    expect(await readCollection(context, `events/${eventId}/ticketTypes`)).toHaveLength(1);
  });

  test("keeps the online link out of the public event", async () => {
    await publishForm({ mode: "online", onlineUrl: "live.example.com/secret" });

    expect(JSON.stringify(await readCollection(context, "events"))).not.toContain("secret");
    expect(await readCollection(context, "eventSecrets")).toEqual([
      { organizerId: caller.userId, onlineUrl: "https://live.example.com/secret" },
    ]);
  });

  test("yields an event that loads as the same form", async () => {
    const changes = { ticketTypes: [buildTicketTypeForm({ price: "5000" })] };

    await publishForm(changes);

    expect(await getEventForm(context, caller, { eventId })).toMatchObject({
      status: "published",
      form: buildEventForm(changes),
    });
  });

  test("refuses the id of a competition", async () => {
    await context.firestore.doc(`competitions/${eventId}`).set({ id: eventId });

    await expect(publishForm()).rejects.toMatchObject({ code: "FORBIDDEN" });

    expect(await readCollection(context, "events")).toEqual([]);
  });
});
