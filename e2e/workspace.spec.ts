import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { DAY_MS, getDayKey, type Event, type TicketType } from "@tamani/domain";
import { TEST_LOGINS } from "../dev/testLogins";
import { getEventDrafts } from "../functions/src/eventEditing/collections";
import { getSalesTotals } from "../functions/src/orders/orderDocument";
import { createId } from "../test/builders";
import { insertCompetition } from "../test/functions/insertCompetition";
import { createMember, readUser, signInAs, signInAsNewMember } from "./support/account";
import { getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { chooseOption } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import { captureState } from "./support/screenshots";
import { expectState, recoverFromFailure } from "./support/states";
import { issueTickets } from "./support/wallet";

const LONG_TITLE =
  "Grande nuit internationale des musiques urbaines et traditionnelles d’Afrique de l’Ouest";

async function openDashboard(page: Page): Promise<void> {
  await openTab(page, "Profile");
  await pressButton(page, /^Organizer space/);
}

/** Signs in a new organizer with one event, and stops on the Dashboard. */
async function createOrganizerEvent(
  page: Page,
  overrides: Partial<Event> = {},
  ticketType: Partial<TicketType> = {},
) {
  const organizer = await signInAsNewMember(page, { isOrganizer: true });
  const { event } = await publishEvent(
    {
      organizerId: organizer.id,
      cityId: "bissau",
      ...overrides,
    },
    ticketType,
  );
  await openDashboard(page);
  return event;
}

test("a member with no name becomes an organizer and reaches an empty dashboard", async ({
  page,
}) => {
  const member = await signInAsNewMember(page, { displayName: "" });
  await openTab(page, "Profile");
  await expectState(page, "Become an organizer", "workspace-profile");
  await pressButton(page, /^Become an organizer/);
  await expectState(page, "Receive your revenue", "workspace-become");
  await pressButton(page, "Open my space");
  await expectState(page, /required/, "workspace-become-invalid");
  await page.getByRole("textbox", { name: "Organizer name" }).fill(" Lagune  Live ");
  await recoverFromFailure(page, "listOrganizerEvents", "workspace-dashboard", () =>
    pressButton(page, "Open my space"),
  );

  await expectState(page, "Your first event", "workspace-dashboard-empty");
  expect(await readUser(member.id)).toMatchObject({
    isOrganizer: true,
    displayName: "Lagune Live",
  });
});

test("the seeded organizer reads an event's sales and check-ins", async ({ page }) => {
  await signInAs(page, TEST_LOGINS.organizer);
  await openDashboard(page);
  await expectState(page, /of 230 sold/, "workspace-dashboard");
  await recoverFromFailure(page, "getEventStatistics", "workspace-statistics", () =>
    pressButton(page, /^Rooftop Afrobeats.*sold/),
  );
  await expectState(page, "Tickets sold per day", "workspace-statistics");
  await getVisibleText(page, /outside the app/).scrollIntoViewIfNeeded();
  await expectState(page, /^40 of \d+$/, "workspace-statement");

  await recoverFromFailure(page, "listAttendees", "workspace-attendees", () =>
    chooseOption(page, "Attendees"),
  );
  await expectState(page, /^Scanned on/, "workspace-attendees");
});

test("a festival's figures fit, and stay on screen when their refresh fails", async ({ page }) => {
  const { id, organizerId, timeZone } = await createOrganizerEvent(
    page,
    {},
    { id: "pass", capacity: 25_000 },
  );
  const totals = getSalesTotals(serverContext.firestore);
  const dailyCounts = [2480, 12_310, 1045, 980, 1720, 860, 415, 190];
  const byDay = Object.fromEntries(
    dailyCounts.map((soldCount, index) => [
      getDayKey(Date.now() - index * DAY_MS, timeZone),
      { soldCount },
    ]),
  );
  const total = { soldCount: 20_000, grossXof: 100_000_000 };
  await totals.doc(id).set({ organizerId, ...total, byDay, byItem: { pass: total } });
  const { competition } = await insertCompetition(serverContext, {
    organizerId,
    eventId: id,
    status: "closed",
    isRankingFinal: true,
    startsAt: Date.now() - 60 * DAY_MS,
    endsAt: Date.now() - 50 * DAY_MS,
  });
  await totals.doc(competition.id).set({ organizerId, soldCount: 41_230 });
  await pressButton(page, /^Nuit du Zouglou.*sold/);
  await expect(getVisibleText(page, "41,230")).toBeVisible();
  await expectState(page, "12,310", "workspace-statistics-large");

  await pressButton(page, "Scan tickets");
  await abortFunctionCalls(page, "getEventStatistics");
  await pressButton(page, "Back");

  await expectState(page, /Check your connection/, "workspace-statistics-stale");
  await expect(getVisibleText(page, "12,310")).toBeVisible();
});

test("a dashboard that was never loaded says that it is offline", async ({ page, context }) => {
  await signInAsNewMember(page, { isOrganizer: true });
  await openTab(page, "Profile");
  await context.setOffline(true);

  await pressButton(page, /^Organizer space/);

  await expectState(page, "No connection", "workspace-dashboard-offline");
});

test("a link to the dashboard invites a guest to sign in", async ({ page }) => {
  await openApp(page, "/organizer");
  await expectState(page, /^Sign in to sell/, "workspace-dashboard-guest");
});

test("the dashboard lists every status, and leads to the scanner offline", async ({
  page,
  context,
}) => {
  const { id: organizerId } = await signInAsNewMember(page, { isOrganizer: true });
  const fields = { organizerId, cityId: "bissau" };
  const endsAt = Date.now() - 30 * DAY_MS;
  await publishEvent({ ...fields, title: LONG_TITLE, coverImageId: null, status: "cancelled" });
  await publishEvent({ ...fields, status: "ended", startsAt: endsAt - DAY_MS, endsAt });
  const draft = { id: createId(), organizerId, title: "", coverImageId: null, updatedAt: endsAt };
  await getEventDrafts(serverContext.firestore).doc(draft.id).set(draft);
  await openDashboard(page);
  await expect(getVisibleText(page, /^(Cancelled|Draft|Ended)$/)).toHaveCount(3);
  await captureState(page, "workspace-dashboard-statuses");

  await pressButton(page, /^Grande nuit.*Cancelled/);
  await expectState(page, /Sales closed before/, "workspace-statistics-cancelled");
  await context.setOffline(true);
  await chooseOption(page, "Attendees");
  await expectState(page, "No connection", "workspace-offline");
  await pressButton(page, "Back");
  await pressButton(page, /^Nuit du Zouglou.*Ended/);
  await expectState(page, "No connection", "workspace-event-offline");
  await expect(page.getByRole("button", { name: "Scan tickets" })).toBeEnabled();
});

test("an organizer searches and exports attendees", async ({ page }) => {
  const event = await createOrganizerEvent(page);
  await pressButton(page, /^Nuit du Zouglou.*sold/);
  await expectState(page, "No sales yet", "workspace-statistics-empty");
  await chooseOption(page, "Attendees");
  await expectState(page, "No attendees yet", "workspace-attendees-empty");

  await issueTickets(event, { holderName: "Aïcha N’Guessan", holderPhone: "+2250700000001" });
  await issueTickets(event, { holderName: "=1+1", status: "used", usedAt: Date.now() });
  const searchBox = page.getByRole("searchbox", { name: "Name or phone" });
  await searchBox.fill("07 00");
  await expectState(page, "No results", "workspace-attendees-no-match");
  await searchBox.fill("07 00 00 00 01");
  await expectState(page, "Aïcha N’Guessan", "workspace-attendees-search");
  await searchBox.fill("");
  await chooseOption(page, "Checked in");
  await expect(getVisibleText(page, "=1+1")).toBeVisible();
  await expect(getVisibleText(page, "Aïcha N’Guessan")).toBeHidden();
  await chooseOption(page, "All");
  await searchBox.fill("n'guessan aicha");
  await expect(getVisibleText(page, "=1+1")).toBeHidden();
  await expect(getVisibleText(page, "Aïcha N’Guessan")).toBeVisible();

  const restoreExport = await abortFunctionCalls(page, "exportAttendees");
  await pressButton(page, "Export all attendees");
  await expectState(page, "Export interrupted", "workspace-export-failed");
  await restoreExport();
  const releaseExport = await holdFunctionCalls(page, "exportAttendees");
  await pressButton(page, "Resume export");
  await expectState(page, "Exporting", "workspace-export-running");
  const [download] = await Promise.all([page.waitForEvent("download"), releaseExport()]);

  const text = await readFile(await download.path(), "utf16le");
  expect(text).toContain(`"Aïcha N’Guessan"\t"'+2250700000001"\t"Standard"\t"Expected"`);
  expect(text).toContain(`"'=1+1"\t\t"Standard"\t"Checked in"`);
});

test("scrolling the attendees reaches those of a later page", async ({ page }) => {
  const event = await createOrganizerEvent(page);
  await issueTickets(event, { holderName: "Premier Acheteur", createdAt: Date.now() - DAY_MS });
  await issueTickets(event, { createdAt: Date.now() }, 60);
  await pressButton(page, /^Nuit du Zouglou.*sold/);
  await chooseOption(page, "Attendees");
  await getVisibleText(page, "Awa Koné").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, "Premier Acheteur")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("an organizer grants and revokes door access", async ({ page }) => {
  const staff = await createMember({ displayName: "Koffi Mensah" });
  await createOrganizerEvent(page);
  await pressButton(page, /^Nuit du Zouglou.*sold/);
  await recoverFromFailure(page, "listEventStaff", "workspace-staff", () =>
    chooseOption(page, "Staff"),
  );
  await expectState(page, "No door staff yet", "workspace-staff-empty");

  const emailInput = page.getByRole("textbox", { name: "Account e-mail" });
  await emailInput.fill("nobody@example.com");
  await pressButton(page, "Give access");
  await expectState(page, /No Tamani account/, "workspace-staff-unknown");
  await emailInput.fill(staff.email!.toUpperCase());
  await pressButton(page, "Give access");
  await expectState(page, staff.email!, "workspace-staff");

  await pressButton(page, "Remove Koffi Mensah");
  await expectState(page, "Remove access?", "workspace-staff-revoke");
  await pressButton(page, "Remove access");
  await expect(getVisibleText(page, "No door staff yet")).toBeVisible();
});

test("door staff cannot open the workspace of their event", async ({ page }) => {
  await signInAs(page, TEST_LOGINS.doorStaff);
  await page.goto("/organizer/events/rooftop-afrobeats");
  await expectState(page, "Event unavailable", "workspace-unavailable");
});
