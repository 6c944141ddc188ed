import { randomInt } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { getEvents } from "../../functions/src/events/collections";
import { getVisibleText, openApp, pressButton } from "./app";
import { serverContext } from "./backend";

/** In a form with a `VenuePinField`, pins a random point, so that tests do not share a venue. */
export async function placeVenuePin(page: Page): Promise<void> {
  await pressButton(page, /, (Place on the map|Pin placed)$/);
  await page
    .getByRole("img", { name: "Venue map" })
    .click({ position: { x: randomInt(60, 240), y: randomInt(120, 260) } });
  await pressButton(page, "Confirm this location");
  await expect(page.getByRole("img", { name: "Venue map" })).toBeHidden();
}

/** Loads the app anew on the Explore tab, and switches to the map. */
export async function openMap(page: Page): Promise<void> {
  await openApp(page, "/explore");
  await page.getByRole("radio", { name: "Map" }).click();
}

export async function setDevicePosition(page: Page, { lat, lng }): Promise<void> {
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export function getMarker(page: Page, eventTitle: string) {
  return page.getByTestId("outline-map").getByRole("button", { name: eventTitle });
}

/** Opens the map at the published event with this unique title, and taps its pin to show its card. */
export async function expectEventOnMap(page: Page, title: string): Promise<void> {
  const { docs } = await getEvents(serverContext.firestore).where("title", "==", title).get();
  expect(docs).toHaveLength(1);
  await setDevicePosition(page, docs[0].data());
  await openMap(page);
  await pressButton(page, "Centre on my location");
  await expect(async () => {
    await pressButton(page, "Zoom in");
    await getMarker(page, title).click({ timeout: 2000 });
  }).toPass();
  await expect(getVisibleText(page, title)).toBeVisible();
}
