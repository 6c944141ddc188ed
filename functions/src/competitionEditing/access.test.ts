import { getStaffGrantId } from "@tamani/domain";
import { buildCompetitionForm } from "@test/competitionForm";
import { createCompetitionEditingHarness } from "@test/functions/competitionEditing";
import { createTestCaller, insertUser } from "@test/functions/context";
import { getStaffGrants } from "../workspace/access";
import { cancelCompetition, previewCompetitionCancellation } from "./cancelCompetition";
import { deleteCompetitionDraft, saveCompetitionDraft } from "./drafts";
import { getCompetitionForm } from "./getCompetitionForm";
import { getCompetitionStatistics } from "./getCompetitionStatistics";
import { listOrganizerCompetitions } from "./listOrganizerCompetitions";
import { publishCompetition } from "./publishCompetition";

const DRAFT_HANDLERS = {
  getCompetitionForm,
  saveCompetitionDraft,
  deleteCompetitionDraft,
  publishCompetition,
  cancelCompetition,
};
const ALL_HANDLERS = {
  ...DRAFT_HANDLERS,
  previewCompetitionCancellation,
  getCompetitionStatistics,
};
const callers = { "a guest": createTestCaller() };
let harness;
let storedData;

async function expectRefusal(role, handler, competitionId) {
  const request = { competitionId, form: buildCompetitionForm({ name: "Changed" }), cursor: null };
  const code = role === "a guest" ? "SIGN_IN_REQUIRED" : "FORBIDDEN";
  await expect(handler(harness.context, callers[role], request)).rejects.toMatchObject({ code });
  expect(await harness.readStoredData()).toEqual(storedData);
}

beforeAll(async () => {
  harness = await createCompetitionEditingHarness();
  const { context, organizer, event } = harness;
  await harness.editCompetition({ eventId: event.id });
  await saveCompetitionDraft(context, organizer, {
    competitionId: "draft",
    form: buildCompetitionForm(),
  });
  callers["a member"] = (await insertUser(context)).caller;
  callers["door staff"] = (await insertUser(context)).caller;
  callers["another organizer"] = (await insertUser(context, { isOrganizer: true })).caller;
  const grant = { eventId: event.id, userId: callers["door staff"].userId };
  await getStaffGrants(context.firestore).doc(getStaffGrantId(event.id, grant.userId)).set(grant);
  storedData = await harness.readStoredData();
});

describe.each(["a guest", "a member", "door staff", "another organizer"])("%s", (role) => {
  test.each(Object.entries(ALL_HANDLERS))(
    "is refused by %s on someone's competition",
    (_name, handler) => expectRefusal(role, handler, harness.competition.id),
  );

  test.each(Object.entries(DRAFT_HANDLERS))(
    "is refused by %s on someone's draft",
    (_name, handler) => expectRefusal(role, handler, "draft"),
  );
});

describe.each(["a guest", "a member", "door staff"])("%s", (role) => {
  test.each(
    Object.entries({ saveCompetitionDraft, publishCompetition, listOrganizerCompetitions }),
  )("needs the organizer role for %s", (_name, handler) => expectRefusal(role, handler, "new"));
});

test("another organizer's list holds none of these competitions", async () => {
  const page = await listOrganizerCompetitions(harness.context, callers["another organizer"], {
    cursor: null,
  });

  expect(page.entries).toEqual([]);
});
