import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { DAY_MS, getDayKey, type Event, type TicketType } from "@tamani/domain";
import { getEvents } from "../../functions/src/events/collections";
import { signInAsNewMember } from "./account";
import { openApp, pressButton } from "./app";
import { publishEvent, serverContext } from "./backend";
import { captureState } from "./screenshots";

const COVER_PATH = path.join(__dirname, "../../dev/seed/artwork/festival-lagoon.webp");

/** Returns a calendar day, as "2027-03-06". */
export function getFutureDay(dayCount: number): string {
  return getDayKey(Date.now() + dayCount * DAY_MS, "UTC");
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Captures the form with the text field named `label` in its middle. */
export async function captureField(page: Page, label: string, name: string): Promise<void> {
  await getTextbox(page, label).evaluate((input) => input.scrollIntoView({ block: "center" }));
  await captureState(page, name);
}

/** Sets the `DateTimeField` named `label` to `localTime` ("2027-03-06T00:30") in its time zone. */
export async function pickDateTime(page: Page, label: string, localTime: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label},`));
  const input = page.locator("input[type=datetime-local]");
  await input.fill(localTime);
  await pressButton(page, "Confirm");
  await expect(input).toBeHidden();
}

export async function chooseCity(page: Page, name: string): Promise<void> {
  await pressButton(page, /^City,/);
  const option = page.getByRole("radio", { name, exact: true });
  await option.click();
  await expect(option).toBeHidden();
}

/** Answers the photo picker of the first empty `ImageField`. */
export async function choosePhoto(
  page: Page,
  file: Parameters<Page["setInputFiles"]>[1] = COVER_PATH,
) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).first().click();
  await (await fileChooser).setFiles(file);
}

export async function openNewEventEditor(page: Page) {
  const organizer = await signInAsNewMember(page, { isOrganizer: true });
  await openApp(page, "/organizer/event-editor");
  await expect(getTextbox(page, "Title")).toBeVisible();
  return organizer;
}

/** Signs in a new organizer, and publishes an event of theirs. */
export async function signInWithOwnEvent(
  page: Page,
  event: Partial<Event> = {},
  ticketType: Partial<TicketType> = {},
) {
  const organizer = await signInAsNewMember(page, { isOrganizer: true });
  return (await publishEvent({ organizerId: organizer.id, ...event }, ticketType)).event;
}

export async function openEventDetails(page: Page, event: { id: string }): Promise<void> {
  await openApp(page, `/organizer/events/${event.id}`);
  await page.getByRole("radio", { name: "Details" }).click();
}

export async function listOwnEvents(organizer: { id: string }) {
  const query = getEvents(serverContext.firestore).where("organizerId", "==", organizer.id);
  return (await query.get()).docs.map((document) => document.data());
}
