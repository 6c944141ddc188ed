import { DAY_MS, MINUTE_MS } from "@tamani/domain";
import { START_TIME } from "@test/builders";
import { buildCompetitionForm } from "@test/competitionForm";
import { createCompetitionEditingHarness } from "@test/functions/competitionEditing";
import { createTestContext, insertEvent, insertUser } from "@test/functions/context";
import { readCollection } from "@test/functions/editing";
import { MAX_DRAFT_COUNT } from "../workspace/draftLimit";
import { getCompetitionDrafts } from "./collections";
import { deleteCompetitionDraft, saveCompetitionDraft } from "./drafts";
import { getCompetitionForm } from "./getCompetitionForm";
import { publishCompetition } from "./publishCompetition";

const { contestants, votePacks } = buildCompetitionForm();
const FANTA = { id: "fanta", name: "Fanta Camara", photoImageId: null };

describe("a new competition", () => {
  let context;
  let caller;

  function callHandler(handler, changes = {}, competitionId = "new") {
    return handler(context, caller, { competitionId, form: buildCompetitionForm(changes) });
  }

  async function expectRefusal(publication, error) {
    await expect(publication).rejects.toMatchObject(error);
    expect(await readCollection(context, "competitions")).toEqual([]);
  }

  beforeEach(async () => {
    ({ context } = createTestContext());
    ({ caller } = await insertUser(context, { isOrganizer: true }));
  });

  test("is saved as a private draft while incomplete", async () => {
    const changes = { name: "", endsAt: null, contestants: [] };

    await callHandler(saveCompetitionDraft, changes);

    expect(await callHandler(getCompetitionForm)).toEqual({
      status: "draft",
      form: buildCompetitionForm(changes),
    });
    expect(await readCollection(context, "competitions")).toEqual([]);
  });

  test("has its draft deleted by a request that can be repeated", async () => {
    await callHandler(saveCompetitionDraft);

    await callHandler(deleteCompetitionDraft);
    await callHandler(deleteCompetitionDraft);

    expect(await readCollection(context, "competitionDrafts")).toEqual([]);
  });

  test("is not saved past the limit of drafts", async () => {
    const drafts = getCompetitionDrafts(context.firestore);
    await Promise.all(
      Array.from({ length: MAX_DRAFT_COUNT }, () => drafts.add({ organizerId: caller.userId })),
    );

    await expect(callHandler(saveCompetitionDraft)).rejects.toMatchObject({
      code: "TOO_MANY_COMPETITION_DRAFTS",
    });
    expect((await drafts.get()).size).toBe(MAX_DRAFT_COUNT);
  });

  test("replaces its draft when published", async () => {
    await callHandler(saveCompetitionDraft, { name: "" });

    await callHandler(publishCompetition);

    expect(await callHandler(getCompetitionForm)).toEqual({
      status: "published",
      form: buildCompetitionForm(),
    });
    expect(await readCollection(context, "competitionDrafts")).toEqual([]);
  });

  test("cannot become a draft again", async () => {
    await callHandler(publishCompetition);

    await expect(callHandler(saveCompetitionDraft)).rejects.toMatchObject({
      code: "COMPETITION_ALREADY_PUBLISHED",
    });
    expect(await readCollection(context, "competitionDrafts")).toEqual([]);
  });

  test("is published once by a retry, although the first request opened voting", async () => {
    const changes = {
      startsAt: START_TIME,
      votePacks: [{ id: "big", votes: "1 000", price: "50.000" }, ...votePacks],
    };

    await callHandler(publishCompetition, changes);
    await callHandler(publishCompetition, changes);

    expect(await readCollection(context, "competitions")).toHaveLength(1);
    expect(await readCollection(context, "competitions/new/votePacks")).toHaveLength(3);
  });

  test("is refused with the name of each missing field", () =>
    expectRefusal(callHandler(publishCompetition, { name: "", endsAt: null }), {
      code: "REQUIRED",
      details: { fields: "name, endsAt" },
    }));

  test("cannot be linked to another organizer's event", async () => {
    const { event } = await insertEvent(context);

    await expectRefusal(callHandler(publishCompetition, { eventId: event.id }), {
      code: "INVALID_LINKED_EVENT",
    });
  });

  test("cannot take the id of an event, whose sales totals it would share", async () => {
    const { event } = await insertEvent(context);

    await expectRefusal(callHandler(publishCompetition, {}, event.id), { code: "FORBIDDEN" });
  });
});

describe("before voting opens", () => {
  const startsAt = START_TIME + DAY_MS;

  test("an edit replaces the contestants and packs", async () => {
    const harness = await createCompetitionEditingHarness({ startsAt });
    const changes = { contestants: [FANTA, contestants[0]], votePacks: [votePacks[1]] };

    await harness.editCompetition(changes);

    expect((await harness.readForm()).form).toMatchObject(changes);
  });

  test.each([
    ["published", MINUTE_MS + 1],
    ["locked", MINUTE_MS],
  ])("the form is %s %i ms before the start", async (status, remainingMs) => {
    const harness = await createCompetitionEditingHarness({ startsAt });

    harness.clock.now = startsAt - remainingMs;

    expect((await harness.readForm()).status).toBe(status);
  });
});

describe("once voting is open", () => {
  let harness;

  beforeAll(async () => {
    harness = await createCompetitionEditingHarness();
    await harness.buyVotes();
  });

  test.each([
    ["an added contestant", { contestants: [...contestants, FANTA] }],
    ["a renamed contestant", { contestants: [{ ...FANTA, id: "aicha" }, contestants[1]] }],
    [
      "a new photo",
      { contestants: [{ ...contestants[0], photoImageId: "a".repeat(32) }, contestants[1]] },
    ],
    ["a removed pack", { votePacks: [votePacks[0]] }],
    ["a new price", { votePacks: [votePacks[0], { ...votePacks[1], price: "500" }] }],
    ["a later start", { startsAt: START_TIME + DAY_MS }],
    ["an earlier end", { endsAt: START_TIME + MINUTE_MS }],
    ["another time zone", { timeZone: "Africa/Niamey" }],
  ])("%s is refused", async (_change, changes) => {
    const storedData = await harness.readStoredData();

    await expect(harness.editCompetition(changes)).rejects.toMatchObject({
      code: "COMPETITION_LOCKED",
    });
    expect(await harness.readStoredData()).toEqual(storedData);
  });

  test("a new name keeps the votes", async () => {
    await harness.editCompetition({ name: "Voix d’Argent" });

    expect(await harness.readCompetition()).toMatchObject({ name: "Voix d’Argent", voteCount: 10 });
    expect((await harness.readRanking())[0]).toMatchObject({ id: "aicha", votes: 10 });
  });
});

test.each([
  ["COMPETITION_ALREADY_ENDED", { endsAt: START_TIME }],
  ["COMPETITION_CANCELLED", { status: "cancelled" }],
])("an edit that would reopen voting is refused with %s", async (code, overrides) => {
  const harness = await createCompetitionEditingHarness(overrides);

  await expect(harness.editCompetition({ endsAt: START_TIME + DAY_MS })).rejects.toMatchObject({
    code,
  });
  expect(await harness.readCompetition()).toEqual(harness.competition);
});
