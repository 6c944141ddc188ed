import { getStaffGrantId } from "@tamani/domain";
import { buildEventForm } from "@test/eventForm";
import { createTestCaller, insertUser } from "@test/functions/context";
import { createEventEditingHarness, readCollection } from "@test/functions/editing";
import { getStaffGrants } from "../workspace/access";
import { cancelEvent, previewEventCancellation } from "./cancelEvent";
import { deleteEventDraft, saveEventDraft } from "./drafts";
import { getEventJobProgress } from "./eventJobs";
import { getEventForm } from "./getEventForm";
import { publishEvent } from "./publishEvent";
import { uploadImage } from "./uploadImage";

const DRAFT_ID = "draft";
const form = buildEventForm({ title: "Changed" });
let harness;
let callers;

function readStoredData() {
  const paths = [
    "events",
    `events/${harness.eventId}/ticketTypes`,
    "eventDrafts",
    "eventJobs",
    "eventSecrets",
    "images",
  ];
  return Promise.all(paths.map((path) => readCollection(harness.context, path)));
}

async function expectRefusal(role, handler, request) {
  const storedData = await readStoredData();
  await expect(handler(harness.context, callers[role], request)).rejects.toMatchObject({
    code: role === "a guest" ? "SIGN_IN_REQUIRED" : "FORBIDDEN",
  });
  expect(await readStoredData()).toEqual(storedData);
}

beforeAll(async () => {
  harness = await createEventEditingHarness();
  const { context, eventId, organizer } = harness;
  await saveEventDraft(context, organizer, { eventId: DRAFT_ID, form: buildEventForm() });
  const staff = await insertUser(context);
  await getStaffGrants(context.firestore)
    .doc(getStaffGrantId(eventId, staff.user.id))
    .set({ eventId, userId: staff.user.id });
  callers = {
    "a guest": createTestCaller(),
    "a member": (await insertUser(context)).caller,
    "door staff": staff.caller,
    "another organizer": (await insertUser(context, { isOrganizer: true })).caller,
  };
});

describe.each(["a guest", "a member", "door staff", "another organizer"])("%s", (role) => {
  test.each(
    Object.entries({
      getEventForm,
      saveEventDraft,
      deleteEventDraft,
      publishEvent,
      previewEventCancellation,
      cancelEvent,
      getEventJobProgress,
    }),
  )("is refused by %s on someone's event", (_name, handler) =>
    expectRefusal(role, handler, { eventId: harness.eventId, form }),
  );

  test.each(Object.entries({ getEventForm, saveEventDraft, deleteEventDraft, publishEvent }))(
    "is refused by %s on someone's draft",
    (_name, handler) => expectRefusal(role, handler, { eventId: DRAFT_ID, form }),
  );
});

describe.each(["a guest", "a member", "door staff"])("%s", (role) => {
  test.each(Object.entries({ saveEventDraft, publishEvent, uploadImage }))(
    "creates nothing with %s",
    (_name, handler) => expectRefusal(role, handler, { eventId: "new", form, base64: "AAAA" }),
  );
});
