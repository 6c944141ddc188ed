import type { Page } from "@playwright/test";
import { getEventDrafts } from "../functions/src/eventEditing/collections";
import { createId } from "../test/builders";
import { getVisibleText, openApp, pressButton } from "./support/app";
import { serverContext } from "./support/backend";
import {
  captureField,
  chooseCity,
  choosePhoto,
  getFutureDay,
  getTextbox,
  listOwnEvents,
  openNewEventEditor,
  pickDateTime,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { holdFunctionCalls } from "./support/functionCalls";
import { expectEventOnMap, placeVenuePin } from "./support/map";
import { captureState } from "./support/screenshots";
import { expectState, recoverFromFailure } from "./support/states";

async function fillRequiredFields(page: Page, title: string, cityName: string): Promise<void> {
  await getTextbox(page, "Title").fill(title);
  await page.getByRole("radio", { name: "Festival" }).click();
  await getTextbox(page, "Description").fill("Deux scènes au bord de la lagune, jusqu’à l’aube.");
  await chooseCity(page, cityName);
  await pickDateTime(page, "Start", `${getFutureDay(20)}T00:30`);
  await pickDateTime(page, "End", `${getFutureDay(20)}T05:00`);
  await getTextbox(page, "Ticket name").fill("Standard");
  await getTextbox(page, "Price").fill("5 000");
  await getTextbox(page, "Capacity").fill("300");
}

async function listDrafts(organizer: { id: string }) {
  const query = getEventDrafts(serverContext.firestore).where("organizerId", "==", organizer.id);
  return (await query.get()).docs.map((document) => document.data());
}

test("a published draft appears in Search and on the Map @check-10", async ({ page }) => {
  const searchWord = createId().slice(0, 8);
  const title = `Festival des Lagunes ${searchWord}`;
  const organizer = await openNewEventEditor(page);
  await captureState(page, "editor-new");
  await choosePhoto(page);
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await fillRequiredFields(page, title, "Abidjan");
  await pressButton(page, "Add an artist");
  await getTextbox(page, "Artist 1").fill("DJ Kolo");
  await getTextbox(page, "Venue name").fill("Scène de la Lagune");
  await getTextbox(page, "Address").fill("Treichville, face au marché");
  await placeVenuePin(page);
  await captureField(page, "Artist 1", "editor-artists");
  await captureField(page, "Venue name", "editor-location");
  await captureField(page, "Price", "editor-tickets");
  await pressButton(page, "Save draft");
  await expect(getVisibleText(page, "Draft saved")).toBeVisible();

  const [draft] = await listDrafts(organizer);
  await recoverFromFailure(page, "getEventForm", "editor", () =>
    openApp(page, `/organizer/event-editor?eventId=${draft.id}`),
  );
  await expect(getTextbox(page, "Title")).toHaveValue(title);
  await captureState(page, "editor-draft");
  await pressButton(page, "Publish");
  await expect(page).toHaveURL(new RegExp(`/organizer/events/${draft.id}`));

  await openApp(page, "/explore");
  await page.getByLabel("Title, artist or venue").fill(searchWord);
  await expect(getVisibleText(page, title)).toBeVisible();
  await expectEventOnMap(page, title);
});

test("a retry after a lost response publishes one event, at its city's time", async ({ page }) => {
  const organizer = await openNewEventEditor(page);
  await page.getByRole("radio", { name: "Online" }).click();
  await fillRequiredFields(page, "Cotonou en direct", "Cotonou");
  await getTextbox(page, "Event link").fill("live.example.com/cotonou");
  await captureField(page, "Event link", "editor-online");
  await page.route(
    "**/publishEvent",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, "Publish");
  await expect(getVisibleText(page, /Check your connection/)).toBeVisible();
  expect(await listOwnEvents(organizer)).toHaveLength(1);
  await captureState(page, "editor-failed");
  await pressButton(page, "Publish");

  await expect(page).toHaveURL(/\/organizer\/events\//);
  expect(await listOwnEvents(organizer)).toMatchObject([
    { startsAt: Date.parse(`${getFutureDay(19)}T23:30Z`) },
  ]);
});

test("an incomplete event is refused, kept as a draft, then deleted", async ({ page }) => {
  const organizer = await openNewEventEditor(page);
  await getTextbox(page, "Price").fill("2500,50");
  await pressButton(page, "Publish");
  await expect(getVisibleText(page, "12 fields to check")).toBeVisible();
  await captureField(page, "Title", "editor-missing-fields");
  await pressButton(page, /^Start,/);
  await captureState(page, "editor-date-picker");
  await pressButton(page, "Close");

  await pressButton(page, "Back");
  await expect(getVisibleText(page, "Leave without saving?")).toBeVisible();
  await captureState(page, "editor-unsaved");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Save draft");

  await pressButton(page, "Delete draft");
  expect(await listDrafts(organizer)).toHaveLength(1);
  await captureState(page, "editor-delete-draft");
  await pressButton(page, "Delete");
  await expect(page).toHaveURL(/\/organizer$/);
  expect(await listDrafts(organizer)).toEqual([]);
});

test("an event typed offline survives a restart, and is saved later", async ({ page, context }) => {
  const organizer = await openNewEventEditor(page);
  await context.setOffline(true);
  await getTextbox(page, "Title").fill("Nuit du Maquis");
  await expectState(page, /You can save once the network is back/, "editor-offline");
  await pressButton(page, "Add a ticket type");
  await getTextbox(page, "Ticket name").last().fill("VIP");
  await captureState(page, "editor-ticket-types");
  await context.setOffline(false);

  // The page is hidden before it reloads, as an app is before the system terminates it.
  await page.reload();

  await expectState(page, /We recovered your latest changes/, "editor-restored");
  await pressButton(page, "Save draft");
  await expect(getVisibleText(page, "Draft saved")).toBeVisible();
  expect(await listDrafts(organizer)).toMatchObject([
    { form: { title: "Nuit du Maquis", ticketTypes: [{ name: "" }, { name: "VIP" }] } },
  ]);
});

test("a file that is no image is refused, and a failed upload is retried", async ({ page }) => {
  await openNewEventEditor(page);
  await choosePhoto(page, {
    name: "affiche.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("%PDF-1.7"),
  });
  await expect(getVisibleText(page, /JPEG, PNG or WebP/)).toBeVisible();
  await captureState(page, "editor-not-an-image");

  await page.route("**/uploadImage", (route) => route.abort(), { times: 1 });
  await choosePhoto(page);
  await expect(getVisibleText(page, /Check your connection/)).toBeVisible();
  await captureState(page, "editor-upload-failed");

  const releaseUpload = await holdFunctionCalls(page, "uploadImage");
  await pressButton(page, "Try again");
  await expect(getVisibleText(page, "Uploading the photo…")).toBeVisible();
  await captureState(page, "editor-uploading");
  releaseUpload();
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
});

test("a guest is sent to the profile", async ({ page }) => {
  await openApp(page, "/organizer/event-editor");
  await expect(getVisibleText(page, "For organizers")).toBeVisible();
  await captureState(page, "editor-not-organizer");

  await pressButton(page, "Open my profile");

  await expect(page).toHaveURL(/\/profile$/);
});
