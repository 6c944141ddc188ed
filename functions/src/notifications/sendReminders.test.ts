import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import {
  insertFavorite,
  insertHeldTicket,
  insertHolders,
  readNotifications,
} from "@test/functions/audience";
import { createTestContext, insertEvent, insertUser } from "@test/functions/context";
import { getEvents } from "../events/collections";
import { sendReminders } from "./sendReminders";

/** Creates an event and a member, 24 hours before the start. */
async function createScenario({ eventOverrides = {}, userOverrides = {} } = {}) {
  const { context, clock } = createTestContext();
  const { event } = await insertEvent(context, eventOverrides);
  const { user } = await insertUser(context, userOverrides);
  clock.now = event.startsAt - DAY_MS;
  async function runJob(time = clock.now) {
    clock.now = time;
    await sendReminders(context);
    return readNotifications(context);
  }
  return { context, clock, event, user, runJob };
}

async function createHolderScenario(options = {}) {
  const scenario = await createScenario(options);
  await insertHeldTicket(scenario.context, scenario.event, scenario.user.id);
  return scenario;
}

test("reminds a holder 24 hours and 2 hours before the start", async () => {
  const { event, user, runJob } = await createHolderScenario();
  await runJob();
  const fields = { userId: user.id, eventId: event.id, title: event.title, venue: event.venue };
  expect(await runJob(event.startsAt - 2 * HOUR_MS)).toMatchObject([
    { ...fields, kind: "reminder_24h" },
    { ...fields, kind: "reminder_2h" },
  ]);
});

test("reminds a member who saved the event as a favorite", async () => {
  const { context, event, user, runJob } = await createScenario();
  await insertFavorite(context, event, user.id);
  expect(await runJob()).toMatchObject([{ userId: user.id, kind: "reminder_24h" }]);
});

test("reminds a member with two tickets and a favorite once", async () => {
  const { context, event, user, runJob } = await createHolderScenario();
  await insertHeldTicket(context, event, user.id);
  await insertFavorite(context, event, user.id);
  expect(await runJob()).toHaveLength(1);
});

test("a later run leaves a sent reminder as it is", async () => {
  const { clock, runJob } = await createHolderScenario();
  const entries = await runJob();
  expect(await runJob(clock.now + MINUTE_MS)).toEqual(entries);
});

test("sends nothing before the reminder is due", async () => {
  const { clock, runJob } = await createHolderScenario();
  expect(await runJob(clock.now - 1)).toEqual([]);
});

test("skips a reminder whose time has passed", async () => {
  const { event, runJob } = await createHolderScenario();
  expect(await runJob(event.startsAt - 10 * HOUR_MS)).toEqual([]);
});

test("reminds again before the new start of a postponed event", async () => {
  const { context, event, runJob } = await createHolderScenario();
  await runJob();
  const startsAt = event.startsAt + 3 * DAY_MS;
  await getEvents(context.firestore).doc(event.id).update({ startsAt });
  await runJob(event.startsAt - 2 * HOUR_MS);
  expect(await runJob(startsAt - DAY_MS)).toMatchObject([
    { kind: "reminder_24h", startsAt: event.startsAt },
    { kind: "reminder_24h", startsAt },
  ]);
});

test("sends nothing for a cancelled event", async () => {
  const { runJob } = await createHolderScenario({ eventOverrides: { status: "cancelled" } });
  expect(await runJob()).toEqual([]);
});

test("sends nothing to a member who turned notifications off", async () => {
  const { runJob } = await createHolderScenario({ userOverrides: { notificationsEnabled: false } });
  expect(await runJob()).toEqual([]);
});

test("sends nothing for a transferred ticket", async () => {
  const { context, event, user, runJob } = await createScenario();
  await insertHeldTicket(context, event, user.id, { status: "transferred" });
  expect(await runJob()).toEqual([]);
});

test("skips the tickets of guests and of deleted accounts", async () => {
  const { context, event, user, runJob } = await createHolderScenario();
  await insertHeldTicket(context, event, null);
  await insertHeldTicket(context, event, "deleted");
  expect(await runJob()).toMatchObject([{ userId: user.id }]);
});

test("continues after the last committed page when a run fails midway", async () => {
  const { context, clock, event, runJob } = await createScenario();
  await insertHolders(context, event, 450);
  const getAll = context.firestore.getAll.bind(context.firestore);
  // The second page reads 50 members, and passes its read options as one more argument.
  const spy = jest
    .spyOn(context.firestore, "getAll")
    .mockImplementation((...references) =>
      references.length === 51 ? Promise.reject(new Error("UNAVAILABLE")) : getAll(...references),
    );
  await expect(runJob()).rejects.toThrow();
  spy.mockRestore();
  const firstRunTime = clock.now;
  const entries = await runJob(firstRunTime + MINUTE_MS);
  expect(entries).toHaveLength(450);
  expect(entries.filter(({ createdAt }) => createdAt === firstRunTime)).toHaveLength(400);
});
