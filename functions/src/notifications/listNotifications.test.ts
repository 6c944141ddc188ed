import { NOTIFICATION_PAGE_SIZE } from "@tamani/domain";
import { buildTicket } from "@test/builders";
import { createTestCaller, createTestContext } from "@test/functions/context";
import { listNotifications } from "./listNotifications";
import { createTicketReceivedEntry } from "./outbox";

async function insertEntry(context, userId) {
  const { reference, data } = createTicketReceivedEntry(context, userId, buildTicket());
  await reference.set(data);
  return data.id;
}

test("pages through the member's entries, newest first", async () => {
  const { context, clock } = createTestContext();
  const expectedIds = [];
  for (let count = 0; count <= NOTIFICATION_PAGE_SIZE; count++) {
    clock.now += 1;
    expectedIds.unshift(await insertEntry(context, "member"));
  }
  const caller = createTestCaller("member");
  const firstPage = await listNotifications(context, caller, { cursor: null });
  const lastPage = await listNotifications(context, caller, { cursor: firstPage.nextCursor });
  expect([...firstPage.notifications, ...lastPage.notifications].map(({ id }) => id)).toEqual(
    expectedIds,
  );
  expect(lastPage.nextCursor).toBeNull();
});

test("leaves out the entries of other members", async () => {
  const { context } = createTestContext();
  await insertEntry(context, "other");
  const page = await listNotifications(context, createTestCaller("member"), { cursor: null });
  expect(page.notifications).toEqual([]);
});

test("refuses a guest", async () => {
  const { context } = createTestContext();
  await expect(
    listNotifications(context, createTestCaller(), { cursor: null }),
  ).rejects.toMatchObject({ code: "SIGN_IN_REQUIRED" });
});
