import { randomInt } from "node:crypto";
import type { Page } from "@playwright/test";
import { DAY_MS, HOUR_MS, MAP_PAGE_SIZE } from "@tamani/domain";
import { insertEvent } from "../test/functions/insertEvent";
import { signInAsNewMember } from "./support/account";
import { getVisibleText, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { createUniqueWord, presetCity } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import {
  expectEventOnMap,
  getMarker,
  openMap,
  placeVenuePin,
  setDevicePosition,
} from "./support/map";
import { captureState } from "./support/screenshots";

const AREA_SUMMARY = /^\d+ events? in this area$|^The next \d+ events$/;
/** Late enough to stay off the first page of other tests' lists. */
const STARTS_AT = Date.now() + 150 * DAY_MS;
const SCHEDULE = { startsAt: STARTS_AT, endsAt: STARTS_AT + 3 * HOUR_MS };

/** Returns a point of the test's own, in the countryside of Burkina Faso. */
function createPosition() {
  return { lat: 12.6 + randomInt(1400) / 1000, lng: -2.5 + randomInt(3000) / 1000 };
}

async function openMapAt(page: Page, position) {
  await setDevicePosition(page, position);
  await openMap(page);
  await pressButton(page, "Centre on my location");
}

async function dragMap(page: Page, offsetX: number) {
  await page.mouse.move(195 - offsetX / 2, 250);
  await page.mouse.down();
  await page.mouse.move(195 + offsetX / 2, 250, { steps: 4 });
  await page.mouse.up();
}

test("a just-published event has a pin whose card leads to its detail", async ({ page }) => {
  const title = `Nuit de la Kora ${createUniqueWord()}`;
  const { event } = await publishEvent({ title, lat: 5.26 + randomInt(1e4) / 1e5, lng: -3.96 });
  await expectEventOnMap(page, title);
  await captureState(page, "map-card");
  await getVisibleText(page, title).click();
  await expect(page).toHaveURL(new RegExp(event.id));
});

test("the map opens on the selected city and widens to the region", async ({ page }) => {
  await presetCity(page, "abidjan");
  const release = await holdFunctionCalls(page, "listMapEvents");
  await openMap(page);
  await expect(getVisibleText(page, "Looking for events…")).toBeVisible();
  await captureState(page, "map-loading");
  release();
  await expect(getVisibleText(page, AREA_SUMMARY)).toBeVisible();
  await captureState(page, "map-city");

  for (let step = 0; step < 7; step++) await pressButton(page, "Zoom out");
  await expect(page.getByTestId("outline-map").getByText("Korhogo")).toBeVisible();
  await expect(getVisibleText(page, AREA_SUMMARY)).toBeVisible();
  await captureState(page, "map-region");
});

test("a cluster zooms in to its venues, and a venue shows each of its events", async ({ page }) => {
  const position = createPosition();
  const longTitle =
    "Grande nuit des masques, des tambours et des danses sacrées du pays mossi, 12e édition";
  const events = [
    { title: longTitle, coverImageId: null },
    { title: "Bal des tisserands", category: "party", startsAt: STARTS_AT + HOUR_MS },
    { title: "Contes du soir", category: "show", lng: position.lng + 0.002 },
    { title: "Webinaire", mode: "online" },
  ] as const;
  for (const event of events) await publishEvent({ ...SCHEDULE, ...position, ...event });
  await openMapAt(page, position);
  await expect(getVisibleText(page, "3 events in this area")).toBeVisible();

  await pressButton(page, "Cluster of 3");
  await expect(getMarker(page, "Contes du soir")).toBeVisible();
  await getMarker(page, longTitle).click();
  await expect(getVisibleText(page, "2 events at this venue")).toBeVisible();
  await captureState(page, "map-venue");
  await getVisibleText(page, "Bal des tisserands").click();
  await expect(page.getByRole("heading", { name: "Bal des tisserands" })).toBeVisible();
});

test("panning away empties the map, and recentring brings the pin back", async ({ page }) => {
  const position = createPosition();
  await publishEvent({ ...SCHEDULE, ...position });
  await openMapAt(page, position);
  await expect(getVisibleText(page, "1 event in this area")).toBeVisible();
  await dragMap(page, 260);
  await expect(getVisibleText(page, "No events in this area")).toBeVisible();
  await captureState(page, "map-empty");
  await pressButton(page, "Centre on my location");
  await expect(getMarker(page, "Nuit du Zouglou")).toBeVisible();
});

test("a crowded area says that it holds more, and loads the rest", async ({ page }) => {
  const { lat, lng } = createPosition();
  const positions = Array.from({ length: MAP_PAGE_SIZE + 2 }, () => ({
    lat: lat + randomInt(-100, 100) / 1e4,
    lng: lng + randomInt(-100, 100) / 1e4,
  }));
  await Promise.all(positions.map((at) => insertEvent(serverContext, { ...SCHEDULE, ...at })));
  await openMapAt(page, { lat, lng });
  await expect(getVisibleText(page, `The next ${MAP_PAGE_SIZE} events`)).toBeVisible();
  await captureState(page, "map-truncated");
  await pressButton(page, "Show more");
  await expect(getVisibleText(page, `${positions.length} events in this area`)).toBeVisible();
});

test("a failed search is explained and can be retried", async ({ page }) => {
  await presetCity(page, "dakar");
  const restore = await abortFunctionCalls(page, "listMapEvents");
  await openMap(page);
  await expect(getVisibleText(page, "Couldn’t load")).toBeVisible();
  await captureState(page, "map-error");
  await restore();
  await pressButton(page, "Try again");
  await expect(getVisibleText(page, AREA_SUMMARY)).toBeVisible();
});

test("the list replaces the map when tiles fail, and stays offline", async ({ page, context }) => {
  const firstCard = page.getByRole("button", { name: /F CFA$/ }).first();
  await presetCity(page, "dakar");
  await page.route(/countries-10m/, (route) => route.abort());
  await openMap(page);
  await expect(getVisibleText(page, "The map won’t load")).toBeVisible();
  await expect(firstCard).toBeVisible();
  await captureState(page, "map-tiles-failed");

  await context.setOffline(true);
  await expect(getVisibleText(page, /^Offline · /)).toBeVisible();
  await expect(firstCard).toBeVisible();
  await captureState(page, "map-offline");

  await page.unroute(/countries-10m/);
  await context.setOffline(false);
  await expect(getVisibleText(page, AREA_SUMMARY)).toBeVisible();
});

test.describe("the venue pin", () => {
  async function openEditor(page: Page) {
    await signInAsNewMember(page, { isOrganizer: true });
    await page.goto("/organizer/event-editor");
  }

  async function readPin(page: Page) {
    const text = await getVisibleText(page, /^\d+\.\d{5}, -?\d+\.\d{5}$/).innerText();
    const [lat, lng] = text.split(", ").map(Number);
    return { lat, lng };
  }

  test("is placed by a tap and moved by a drag", async ({ page }) => {
    await openEditor(page);
    await placeVenuePin(page);
    const tappedPin = await readPin(page);

    await pressButton(page, /, Pin placed$/);
    const pin = page.getByRole("img", { name: "Pin", exact: true });
    const map = page.getByRole("img", { name: "Venue map" });
    // A forced drag does not wait for the picker to finish sliding in.
    await map.hover();
    await pin.dragTo(map, {
      targetPosition: { x: 120, y: 150 },
      force: true,
    });
    await captureState(page, "map-pin-picker");
    await pressButton(page, "Confirm this location");
    const draggedPin = await readPin(page);
    expect(draggedPin.lat).toBeGreaterThan(tappedPin.lat);
    expect(draggedPin.lng).toBeLessThan(tappedPin.lng);
  });

  test("can be the city centre when tiles fail", async ({ page }) => {
    await page.route(/countries-10m/, (route) => route.abort());
    await openEditor(page);
    await pressButton(page, /, Place on the map$/);
    await expect(getVisibleText(page, "The map won’t load")).toBeVisible();
    await captureState(page, "map-pin-tiles-failed");
    await pressButton(page, "Use the city centre");
    expect(await readPin(page)).toEqual({ lat: 5.345, lng: -4.024 });
  });
});
