import type { Page } from "@playwright/test";
import { DAY_MS, HOUR_MS, MINUTE_MS, NOTIFICATION_PAGE_SIZE } from "@tamani/domain";
import {
  createEventEntry,
  createOrderEntry,
  createTicketReceivedEntry,
} from "../functions/src/notifications/outbox";
import { buildEvent, buildOrder, buildTicket } from "../test/builders";
import { insertHeldTicket } from "../test/functions/audience";
import { createMember, signInAs, signInAsNewMember } from "./support/account";
import { getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent, runScheduledJobs, serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { buyTickets } from "./support/purchase";
import { captureState } from "./support/screenshots";

const INBOX_URL = "**/listNotifications";
const LONG_TITLE =
  "Grande nuit internationale des musiques urbaines et traditionnelles d’Afrique de l’Ouest";

function getPushState(page: Page) {
  return page.evaluate(() => globalThis.fakePushService.state);
}

function getRow(page: Page, name: RegExp) {
  return page.getByRole("button", { name });
}

/** Stores an entry of every kind, then a page of older ones. */
async function fillInbox(userId: string): Promise<void> {
  const event = buildEvent();
  const order = buildOrder();
  const createContext = (ageMs: number) => ({
    ...serverContext,
    getCurrentTime: () => Date.now() - ageMs,
  });
  const buildEventEntry = (ageMs: number, kind, overrides = {}) =>
    createEventEntry(createContext(ageMs), userId, {
      kind,
      eventId: event.id,
      event: { ...event, ...overrides },
      changedAt: ageMs,
    });
  const entries = [
    buildEventEntry(5 * MINUTE_MS, "reminder_2h"),
    buildEventEntry(HOUR_MS, "event_changed", { title: LONG_TITLE }),
    createTicketReceivedEntry(createContext(3 * HOUR_MS), userId, buildTicket()),
    createOrderEntry(createContext(DAY_MS), userId, "refund_done", order),
    createOrderEntry(createContext(2 * DAY_MS), userId, "refund_pending", order),
    buildEventEntry(3 * DAY_MS, "event_cancelled"),
    createOrderEntry(createContext(4 * DAY_MS), userId, "order_paid", order),
    ...Array.from({ length: NOTIFICATION_PAGE_SIZE }, (_, index) =>
      buildEventEntry((5 + index) * DAY_MS, "reminder_24h", { title: `Concert ${index + 1}` }),
    ),
  ];
  await Promise.all(entries.map(({ reference, data }) => reference.set(data)));
}

test("a member's purchase is announced, reminded, and opens its receipt", async ({ page }) => {
  const { event } = await publishEvent();
  const member = await signInAsNewMember(page);
  await buyTickets(page, event, { quantity: 2 });
  await expect.poll(async () => (await getPushState(page)).scheduled).toHaveLength(2);
  const tokenReference = serverContext.firestore.doc(`pushTokens/${member.id}_android`);
  await expect.poll(async () => (await tokenReference.get()).exists).toBe(true);

  await page.goto("/");
  await pressButton(page, "Notifications, unread");
  await getRow(page, /Order confirmed, Nuit du Zouglou, 2 tickets/).click();
  await expect(page).toHaveURL(/\/receipts\//);
});

test("an arriving entry is displayed, and a tap on it opens the new ticket", async ({ page }) => {
  const { event } = await publishEvent();
  const member = await signInAsNewMember(page);
  await pressButton(page, "Notifications");
  await expect(getVisibleText(page, "Nothing new")).toBeVisible();
  await captureState(page, "inbox-permission");
  await pressButton(page, "Allow notifications");
  await expect(getVisibleText(page, "Be reminded in time")).toBeHidden();
  await captureState(page, "inbox-empty");

  const ticket = await insertHeldTicket(serverContext, event, member.id);
  const { reference, data } = createTicketReceivedEntry(serverContext, member.id, ticket);
  await reference.set(data);
  await expect(getRow(page, /^Unread, You received a ticket/)).toBeVisible();
  await expect
    .poll(() => getPushState(page))
    .toMatchObject({ displayed: [{ id: data.id }], scheduled: [{}, {}] });
  await page.evaluate(() =>
    globalThis.fakePushService.tapMessage(globalThis.fakePushService.state.displayed[0]),
  );
  await expect(page).toHaveURL(`/tickets/${ticket.id}`);
});

test("the job reminds a holder, and the entry opens the event", async ({ page }) => {
  const member = await createMember();
  // The event becomes due only after its ticket is stored, whenever the scheduler runs.
  const { event } = await publishEvent();
  await insertHeldTicket(serverContext, event, member.id);
  await serverContext.firestore.doc(`events/${event.id}`).update({ startsAt: Date.now() + DAY_MS });
  await runScheduledJobs();
  await signInAs(page, member);
  await pressButton(page, "Notifications, unread");
  await getRow(page, /It’s tomorrow/).click();
  await expect(page).toHaveURL(`/events/${event.id}`);
});

test("a guest's favorite is reminded until notifications are turned off", async ({ page }) => {
  const { event } = await publishEvent();
  const getReminderTimes = async () =>
    (await getPushState(page)).scheduled.map(({ displayAt }) => displayAt);
  await openApp(page, `/events/${event.id}`);
  await pressButton(page, `Add ${event.title} to favorites`);
  await expect
    .poll(getReminderTimes)
    .toEqual([event.startsAt - DAY_MS, event.startsAt - 2 * HOUR_MS]);

  await pressButton(page, "Back");
  await openTab(page, "Profile");
  await page.getByRole("switch", { name: "Notifications" }).click();

  await expect.poll(getReminderTimes).toEqual([]);
});

test("the inbox is paged, remembers what was read, and shows offline", async ({
  page,
  context,
}) => {
  const member = await createMember();
  await fillInbox(member.id);
  await signInAs(page, member);
  await expect(getRow(page, /Notifications, unread/)).toBeVisible();
  await captureState(page, "inbox-bell");
  await pressButton(page, "Notifications, unread");
  await pressButton(page, "Allow notifications");
  await expect(getRow(page, /^Unread, Starts in 2 hours/)).toBeVisible();
  await captureState(page, "inbox-unread");
  await getRow(page, /Order confirmed/).scrollIntoViewIfNeeded();
  await captureState(page, "inbox-refunds");
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await getVisibleText(page, `Concert ${NOTIFICATION_PAGE_SIZE}`).count()).toBe(1);
  }).toPass();

  await pressButton(page, "Back");
  await context.setOffline(true);
  await pressButton(page, "Notifications");
  await expect(getRow(page, /^Starts in 2 hours/)).toBeVisible();
  await captureState(page, "inbox-offline");
});

test("the inbox shows its loading, error and offline states", async ({ page, context }) => {
  await signInAsNewMember(page);
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(INBOX_URL, (route) => failure.then(() => route.abort()));
  await pressButton(page, "Notifications");
  await pressButton(page, "Allow notifications");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "inbox-loading");
  failRequests();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "inbox-error");

  await context.setOffline(true);
  await expect(getVisibleText(page, "No connection")).toBeVisible();
  await captureState(page, "inbox-offline-empty");
  await page.unroute(INBOX_URL);
  await context.setOffline(false);
  await expect(getVisibleText(page, "Nothing new")).toBeVisible();
});

test("a guest who refuses the permission is pointed to the system settings", async ({ page }) => {
  await openApp(page, "/notifications");
  await expect(getVisibleText(page, "Be reminded in time")).toBeVisible();
  await captureState(page, "inbox-guest");
  await page.evaluate(() => (globalThis.fakePushService.state.promptAnswer = "blocked"));
  await pressButton(page, "Allow notifications");
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await captureState(page, "inbox-blocked");

  await page.evaluate(() => globalThis.updateSettings({ notificationsEnabled: false }));
  await expect(getVisibleText(page, "Reminders are off")).toBeVisible();
  await captureState(page, "inbox-disabled");
});
