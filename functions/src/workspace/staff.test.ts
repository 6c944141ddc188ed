import { grantStaffAccessContract, MAX_STAFF_COUNT } from "@tamani/domain";
import { insertEvent, insertUser } from "@test/functions/context";
import { createWorkspace } from "@test/functions/workspace";
import { getUsers } from "../accounts/collections";
import { consumeRateLimit } from "../runtime/rateLimit";
import { getStaffGrants, requireDoorAccess } from "./access";
import { grantStaffAccess, listEventStaff, revokeStaffAccess, STAFF_GRANT_LIMIT } from "./staff";

async function createStaffScenario() {
  const workspace = await createWorkspace();
  const { context, caller, eventId } = workspace;
  return {
    ...workspace,
    staff: await insertUser(context, { email: "koffi@example.com" }),
    grantAccess: (email = "koffi@example.com") =>
      grantStaffAccess(context, caller, grantStaffAccessContract.request.parse({ eventId, email })),
    listStaff: async () => (await listEventStaff(context, caller, { eventId })).staff,
    countGrants: async () => (await getStaffGrants(context.firestore).get()).size,
  };
}

test.each(["koffi@example.com", " Koffi@Example.COM ", "Koffi <koffi@example.com>"])(
  "the e-mail %j gives its account door access",
  async (email) => {
    const { context, eventId, staff, grantAccess } = await createStaffScenario();
    await grantAccess(email);
    expect(await requireDoorAccess(context, staff.caller, eventId)).toMatchObject({ id: eventId });
  },
);

test("a grant does not cover the organizer's other events", async () => {
  const { context, organizer, staff, grantAccess } = await createStaffScenario();
  const { event } = await insertEvent(context, { organizerId: organizer.id });
  await grantAccess();
  const access = requireDoorAccess(context, staff.caller, event.id);
  await expect(access).rejects.toMatchObject({ code: "FORBIDDEN" });
});

test("a repeated grant lists the member once", async () => {
  const { staff, grantAccess, listStaff } = await createStaffScenario();
  await grantAccess();
  await grantAccess();
  expect(await listStaff()).toMatchObject([{ id: staff.user.id, email: "koffi@example.com" }]);
});

test("a revocation ends door access", async () => {
  const { context, caller, eventId, staff, grantAccess } = await createStaffScenario();
  await grantAccess();
  await revokeStaffAccess(context, caller, { eventId, userId: staff.user.id });
  const access = requireDoorAccess(context, staff.caller, eventId);
  await expect(access).rejects.toMatchObject({ code: "FORBIDDEN" });
});

test("a deleted account is not listed", async () => {
  const { context, staff, grantAccess, listStaff } = await createStaffScenario();
  await grantAccess();
  await getUsers(context.firestore).doc(staff.user.id).delete();
  expect(await listStaff()).toEqual([]);
});

test.each([
  ["nobody@example.com", "STAFF_ACCOUNT_NOT_FOUND"],
  ["organizer@example.com", "STAFF_IS_ORGANIZER"],
])("%s is refused with %s", async (email, code) => {
  const { grantAccess, countGrants } = await createStaffScenario();
  await expect(grantAccess(email)).rejects.toMatchObject({ code });
  expect(await countGrants()).toBe(0);
});

test("a grant past the staff limit is refused", async () => {
  const { context, eventId, grantAccess, countGrants } = await createStaffScenario();
  const batch = context.firestore.batch();
  for (let index = 0; index < MAX_STAFF_COUNT; index++)
    batch.set(getStaffGrants(context.firestore).doc(), { eventId });
  await batch.commit();
  await expect(grantAccess()).rejects.toMatchObject({ code: "STAFF_LIMIT_REACHED" });
  expect(await countGrants()).toBe(MAX_STAFF_COUNT);
});

test("a failed attempt counts towards the rate limit", async () => {
  const { context, organizer, grantAccess, countGrants } = await createStaffScenario();
  for (let count = 1; count < STAFF_GRANT_LIMIT.maxCount; count++)
    await consumeRateLimit(context, STAFF_GRANT_LIMIT, organizer.id);
  const failedAttempt = grantAccess("nobody@example.com");
  await expect(failedAttempt).rejects.toMatchObject({ code: "STAFF_ACCOUNT_NOT_FOUND" });
  await expect(grantAccess()).rejects.toMatchObject({ code: "RATE_LIMITED" });
  expect(await countGrants()).toBe(0);
});
