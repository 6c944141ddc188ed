import { createTestCaller, insertUser } from "@test/functions/context";
import { createWorkspace } from "@test/functions/workspace";
import { getUsers } from "../accounts/collections";
import { getStaffGrants } from "./access";
import { exportAttendees, listAttendees } from "./attendees";
import { becomeOrganizer } from "./becomeOrganizer";
import { getEventStatistics } from "./getEventStatistics";
import { listOrganizerEvents } from "./listOrganizerEvents";
import { grantStaffAccess, listEventStaff, revokeStaffAccess } from "./staff";

const EVENT_HANDLERS = {
  getEventStatistics,
  listAttendees,
  exportAttendees,
  listEventStaff,
  grantStaffAccess,
  revokeStaffAccess,
};

const REFUSALS = [
  ["guest", "SIGN_IN_REQUIRED"],
  ["member", "FORBIDDEN"],
  ["doorStaff", "FORBIDDEN"],
  ["otherOrganizer", "FORBIDDEN"],
];

async function createCallers() {
  const { context, caller, eventId } = await createWorkspace();
  const member = await insertUser(context, { email: "member@example.com" });
  const doorStaff = await insertUser(context, { email: "staff@example.com" });
  const otherOrganizer = await insertUser(context, { isOrganizer: true });
  await grantStaffAccess(context, caller, { eventId, email: "staff@example.com" });
  const callers = {
    guest: createTestCaller(),
    member: member.caller,
    doorStaff: doorStaff.caller,
    otherOrganizer: otherOrganizer.caller,
  };
  return { context, eventId, callers };
}

describe("an event with door staff", () => {
  let context, eventId, callers;
  beforeAll(async () => {
    ({ context, eventId, callers } = await createCallers());
  });

  describe.each(Object.entries(EVENT_HANDLERS))("%s", (_name, handler) => {
    test.each(REFUSALS)("refuses a %s with %s and leaves the grants", async (role, code) => {
      const request = {
        eventId,
        searchText: "",
        status: null,
        cursor: null,
        locale: "fr",
        email: "member@example.com",
        userId: callers.doorStaff.userId,
      };
      await expect(handler(context, callers[role], request)).rejects.toMatchObject({ code });
      const { docs } = await getStaffGrants(context.firestore).get();
      expect(docs.map((grant) => grant.data().userId)).toEqual([callers.doorStaff.userId]);
    });
  });

  test.each(REFUSALS.slice(0, 3))(
    "listOrganizerEvents refuses a %s with %s",
    async (role, code) => {
      const response = listOrganizerEvents(context, callers[role], { cursor: null });
      await expect(response).rejects.toMatchObject({ code });
    },
  );

  test("is absent from another organizer's list", async () => {
    const response = await listOrganizerEvents(context, callers.otherOrganizer, { cursor: null });
    expect(response.entries).toEqual([]);
  });
});

describe("becomeOrganizer", () => {
  const request = { displayName: "Lagune Live" };

  test.each(["member", "doorStaff", "otherOrganizer"])(
    "gives a %s the role and the name",
    async (role) => {
      const { context, callers } = await createCallers();
      await becomeOrganizer(context, callers[role], request);
      const user = await getUsers(context.firestore).doc(callers[role].userId).get();
      expect(user.data()).toMatchObject({ isOrganizer: true, displayName: "Lagune Live" });
    },
  );

  test.each([
    ["a guest", null, "SIGN_IN_REQUIRED"],
    ["a deleted account", "deleted", "NOT_FOUND"],
  ])("refuses %s and creates no user", async (_name, userId, code) => {
    const { context } = await createWorkspace();
    const response = becomeOrganizer(context, createTestCaller(userId), request);
    await expect(response).rejects.toMatchObject({ code });
    expect((await getUsers(context.firestore).get()).size).toBe(1);
  });
});
