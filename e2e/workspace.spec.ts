import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { DAY_MS, type Event } from "@tamani/domain";
import { TEST_LOGINS } from "../dev/testLogins";
import { getEventDrafts } from "../functions/src/eventEditing/collections";
import { createId } from "../test/builders";
import { createMember, readUser, signInAs, signInAsNewMember } from "./support/account";
import { getVisibleText, openTab, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { chooseOption, interceptFunction } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { captureState } from "./support/screenshots";
import { issueTickets } from "./support/wallet";

const LONG_TITLE =
  "Grande nuit internationale des musiques urbaines et traditionnelles d’Afrique de l’Ouest";

async function openDashboard(page: Page): Promise<void> {
  await openTab(page, "Profile");
  await pressButton(page, /^Organizer space/);
}

/** Signs in a new organizer with one event, and stops on the Dashboard. */
async function createOrganizerEvent(page: Page, overrides: Partial<Event> = {}) {
  const organizer = await signInAsNewMember(page, { isOrganizer: true });
  const { event } = await publishEvent({
    organizerId: organizer.id,
    cityId: "bissau",
    ...overrides,
  });
  await openDashboard(page);
  return event;
}

async function expectState(page: Page, text: string | RegExp, stateName: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureState(page, `workspace-${stateName}`);
}

/** Captures the loading and error states of whatever `openScreen` opens, then lets it load. */
async function recoverFromFailure(
  page: Page,
  functionName: string,
  stateName: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`**/${functionName}`, (route) => failure.then(() => route.abort()));
  await openScreen();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, `workspace-${stateName}-loading`);
  failRequests();
  await expectState(page, /Check your connection/, `${stateName}-error`);
  await page.unroute(`**/${functionName}`);
  await pressButton(page, "Try again");
}

test("a member with no name becomes an organizer and reaches an empty dashboard", async ({
  page,
}) => {
  const member = await signInAsNewMember(page, { displayName: "" });
  await openTab(page, "Profile");
  await expectState(page, "Become an organizer", "profile");
  await pressButton(page, /^Become an organizer/);
  await expectState(page, "Receive your revenue", "become");
  await pressButton(page, "Open my space");
  await expectState(page, /required/, "become-invalid");
  await page.getByRole("textbox", { name: "Organizer name" }).fill(" Lagune  Live ");
  await recoverFromFailure(page, "listOrganizerEvents", "dashboard", () =>
    pressButton(page, "Open my space"),
  );

  await expectState(page, "Your first event", "dashboard-empty");
  expect(await readUser(member.id)).toMatchObject({
    isOrganizer: true,
    displayName: "Lagune Live",
  });
});

test("the seeded organizer reads an event's sales and check-ins", async ({ page }) => {
  await signInAs(page, TEST_LOGINS.organizer);
  await openDashboard(page);
  await expectState(page, /of 230 sold/, "dashboard");
  await recoverFromFailure(page, "getEventStatistics", "statistics", () =>
    pressButton(page, /^Rooftop Afrobeats.*sold/),
  );
  await expectState(page, "Tickets sold per day", "statistics");
  await getVisibleText(page, /outside the app/).scrollIntoViewIfNeeded();
  await expectState(page, /^40 of \d+$/, "statement");

  await recoverFromFailure(page, "listAttendees", "attendees", () =>
    chooseOption(page, "Attendees"),
  );
  await expectState(page, /^Scanned on/, "attendees");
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
  await expectState(page, /Sales closed before/, "statistics-cancelled");
  await context.setOffline(true);
  await chooseOption(page, "Attendees");
  await expectState(page, "No connection", "offline");
  await expect(page.getByRole("button", { name: "Scan tickets" })).toBeEnabled();
});

test("an organizer searches and exports attendees", async ({ page }) => {
  const event = await createOrganizerEvent(page);
  await pressButton(page, /^Nuit du Zouglou.*sold/);
  await expectState(page, "No sales yet", "statistics-empty");
  await chooseOption(page, "Attendees");
  await expectState(page, "No attendees yet", "attendees-empty");

  await issueTickets(event, { holderName: "Aïcha N’Guessan", holderPhone: "+2250700000001" });
  await issueTickets(event, { holderName: "=1+1", status: "used", usedAt: Date.now() });
  const searchBox = page.getByRole("searchbox", { name: "Name or phone" });
  await searchBox.fill("07 00");
  await expectState(page, "No results", "attendees-no-match");
  await searchBox.fill("07 00 00 00 01");
  await expectState(page, "Aïcha N’Guessan", "attendees-search");

  const restoreExport = await interceptFunction(page, "exportAttendees", "abort");
  await pressButton(page, "Export all attendees");
  await expectState(page, "Export interrupted", "export-failed");
  await restoreExport();
  const releaseExport = await interceptFunction(page, "exportAttendees", "hold");
  await pressButton(page, "Resume export");
  await expectState(page, "Exporting", "export-running");
  const [download] = await Promise.all([page.waitForEvent("download"), releaseExport()]);

  const text = await readFile(await download.path(), "utf16le");
  expect(text).toContain(`"Aïcha N’Guessan"\t"'+2250700000001"\t"Standard"\t"Expected"`);
  expect(text).toContain(`"'=1+1"\t\t"Standard"\t"Checked in"`);
});

test("an organizer grants and revokes door access", async ({ page }) => {
  const staff = await createMember({ displayName: "Koffi Mensah" });
  await createOrganizerEvent(page);
  await pressButton(page, /^Nuit du Zouglou.*sold/);
  await chooseOption(page, "Staff");
  await expectState(page, "No door staff yet", "staff-empty");

  const emailInput = page.getByRole("textbox", { name: "Account e-mail" });
  await emailInput.fill("nobody@example.com");
  await pressButton(page, "Give access");
  await expectState(page, /No Tamani account/, "staff-unknown");
  await emailInput.fill(staff.email!.toUpperCase());
  await pressButton(page, "Give access");
  await expectState(page, staff.email!, "staff");

  await pressButton(page, "Remove Koffi Mensah");
  await expectState(page, "Remove access?", "staff-revoke");
  await pressButton(page, "Remove access");
  await expect(getVisibleText(page, "No door staff yet")).toBeVisible();
});

test("door staff cannot open the workspace of their event", async ({ page }) => {
  await signInAs(page, TEST_LOGINS.doorStaff);
  await page.goto("/organizer/events/rooftop-afrobeats");
  await expectState(page, "Event unavailable", "unavailable");
});
