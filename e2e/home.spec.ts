import { blockBackend, getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent } from "./support/backend";
import {
  chooseOption,
  denyLocation,
  getEventCard,
  presetCity,
  waitForCachedText,
} from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import { captureState } from "./support/screenshots";

const MAX_COLD_HOME_BYTES = 300_000;
const DAKAR = { latitude: 14.6937, longitude: -17.4441 };
const PARIS = { latitude: 48.8566, longitude: 2.3522 };

test("Home gives its reason for the location, then lists nearby events with their distance", async ({
  page,
  context,
}) => {
  await openApp(page);
  await expect(getVisibleText(page, "What’s on near you?")).toBeVisible();
  await expect(getEventCard(page, "Masques et mémoires")).toBeVisible();
  await captureState(page, "home-location-prompt");

  await context.setGeolocation(DAKAR);
  await context.grantPermissions(["geolocation"]);
  await pressButton(page, "Use my location");

  await expect(page.getByRole("button", { name: "Dakar, Change city" })).toBeVisible();
  await expect(getEventCard(page, "Sabar sur la Corniche")).toContainText("3.0 km");
  await captureState(page, "home-located");
});

test("@check-08 with location denied, Home shows the city picker", async ({ page }) => {
  await denyLocation(page);
  await openApp(page);
  await expect(getVisibleText(page, "Location is turned off for Tamani")).toBeVisible();
  await captureState(page, "home-location-denied");

  await page.getByRole("searchbox", { name: "City or country" }).fill("bouake");
  await chooseOption(page, "Bouaké");

  await expect(getEventCard(page, "Fête du Cœur à Bouaké")).toBeVisible();
});

test("far from every city, Home shows the picker, and a city without events says so", async ({
  page,
  context,
}) => {
  await context.setGeolocation(PARIS);
  await context.grantPermissions(["geolocation"]);
  await openApp(page);
  await expect(getVisibleText(page, "You are far from Tamani’s cities")).toBeVisible();

  await chooseOption(page, "Agadez");

  await expect(getVisibleText(page, "No events yet in this city.")).toBeVisible();
  await captureState(page, "home-empty");
  await pressButton(page, "Change city");
  await expect(page.getByRole("radio", { name: "Agadez" })).toBeChecked();
  await captureState(page, "home-city-sheet");
});

test("a cold Home features a festival and transfers under 300 KB", async ({ page }) => {
  const bodies: Promise<Buffer>[] = [];
  page.on("response", (response) => {
    if (/\/(listEvents|getImage\/.*)$/.test(response.url())) bodies.push(response.body());
  });
  await presetCity(page, "abidjan");
  const release = await holdFunctionCalls(page, "listEvents");
  await openApp(page);
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureState(page, "home-loading");
  release();

  await expect(getEventCard(page, "Featured")).toContainText(/Festival/);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));

  expect(Buffer.concat(await Promise.all(bodies)).length).toBeLessThan(MAX_COLD_HOME_BYTES);
  await captureState(page, "home-abidjan");
});

test("a category without events leads back to all of them", async ({ page }) => {
  await presetCity(page, "bamako");
  await openApp(page);
  await chooseOption(page, "Ceremonies");
  await expect(getVisibleText(page, "Nothing in this category")).toBeVisible();
  await captureState(page, "home-empty-category");

  await pressButton(page, "Show all categories");

  await expect(page.getByRole("radio", { name: "All", exact: true })).toBeInViewport();
  await expect(getEventCard(page, "Grand bal poussière")).toBeVisible();
});

test("the featured competitions follow the first events", async ({ page }) => {
  const title =
    "Grande nuit internationale des musiques mandingues et des percussions d’Afrique de l’Ouest";
  await publishEvent({ title, cityId: "kayes", coverImageId: null, minPriceXof: 150_000 });
  await presetCity(page, "kayes");
  await openApp(page);

  await expect(page.getByRole("heading", { name: "Vote now" })).toBeVisible();
  await getEventCard(page, title)
    .first()
    .evaluate((card) => card.scrollIntoView());
  await captureState(page, "home-long-title-no-image");
});

test("a picture that failed offline loads on reconnection", async ({ page, context }) => {
  const hasLoadedCover = () =>
    [...document.images].some(({ src, naturalWidth }) => src.includes("getImage") && naturalWidth);
  await presetCity(page, "bamako");
  await page.route(/getImage/, (route) => route.abort());
  const failure = page.waitForEvent("requestfailed", (request) => /getImage/.test(request.url()));
  await openApp(page);
  await failure;
  await context.setOffline(true);
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await page.unroute(/getImage/);
  expect(await page.evaluate(hasLoadedCover)).toBe(false);

  await context.setOffline(false);

  await page.waitForFunction(hasLoadedCover);
});

test("See all opens Search with Home's city and category", async ({ page }) => {
  await presetCity(page, "dakar");
  await openApp(page);
  await chooseOption(page, "Parties");

  await pressButton(page, "See all");

  await expect(page.getByRole("button", { name: "Dakar area" })).toBeVisible();
  await expect(getEventCard(page, "Ngor Sunset")).toBeVisible();
  await expect(getEventCard(page, "Sabar sur la Corniche")).toBeHidden();
});

test("a failed load offers a retry, and the list then outlasts a restart without the backend", async ({
  page,
  context,
}) => {
  await presetCity(page, "bamako");
  const restore = await abortFunctionCalls(page, "listEvents");
  await openApp(page);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "home-error");
  await restore();
  await pressButton(page, "Try again");
  await waitForCachedText(page, "Grand bal poussière");

  await blockBackend(page);
  await page.reload();
  await expect(getEventCard(page, "Grand bal poussière")).toBeVisible();
  await context.setOffline(true);

  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await captureState(page, "home-offline");
});
