import { DAY_MS, HOUR_MS, MAX_READS_PER_CALL } from "@tamani/domain";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { setDate } from "date-fns/setDate";
import { getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent } from "./support/backend";
import { chooseOption, createUniqueWord, getEventCard } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import { captureState } from "./support/screenshots";

function fillSearch(page, text) {
  return page.getByRole("searchbox", { name: "Title, artist or venue" }).fill(text);
}

function createSchedule(startsAt) {
  return { startsAt, endsAt: startsAt + HOUR_MS };
}

test("@check-01 a guest filters by a city and finds its one concert", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Explore");
  await expect(getEventCard(page, "Masques et mémoires")).toBeVisible();
  await captureState(page, "search-all");

  await pressButton(page, "City");
  await chooseOption(page, "Bouaké");
  await pressButton(page, "Category");
  await captureState(page, "search-category-sheet");
  await chooseOption(page, "Concerts");

  await expect(getEventCard(page, "Fête du Cœur à Bouaké")).toBeVisible();
  await expect(page.getByRole("button", { name: /to favorites$/ })).toHaveCount(1);
  await captureState(page, "search-filtered");
});

test("search ignores case, accents and word order, and says when nothing matches", async ({
  page,
  context,
}) => {
  await openApp(page, "/explore");

  await fillSearch(page, "COEUR fete");
  await expect(getEventCard(page, "Masques et mémoires")).toBeHidden();
  await expect(getEventCard(page, "Fête du Cœur à Bouaké")).toBeVisible();

  await fillSearch(page, "fete xylophone");
  await expect(getVisibleText(page, "No results")).toBeVisible();
  await captureState(page, "search-empty");

  await context.setOffline(true);
  await fillSearch(page, "kora");
  await expect(getVisibleText(page, "No connection")).toBeVisible();
  await captureState(page, "search-offline");
});

for (const [field, searchText] of [
  ["an artist", "ndeye faye"],
  ["a venue", "theatre ocean"],
]) {
  test(`a search by ${field} leads to the event`, async ({ page }) => {
    await openApp(page, "/explore");
    await expect(getEventCard(page, "Masques et mémoires")).toBeVisible();

    await fillSearch(page, searchText);

    await expect(getEventCard(page, "Masques et mémoires")).toBeHidden();
    await getEventCard(page, "Sabar sur la Corniche").click();
    await expect(page).toHaveURL("/events/sabar-sur-la-corniche");
  });
}

test("the format filter keeps only online events", async ({ page }) => {
  await openApp(page, "/explore?nearCityId=dakar");
  await expect(getEventCard(page, "Ngor Sunset")).toBeVisible();

  await pressButton(page, "Format");
  await captureState(page, "search-format-sheet");
  await chooseOption(page, "Online");

  await expect(getEventCard(page, "Ngor Sunset")).toBeHidden();
  await expect(getEventCard(page, "Atelier\\s: premiers pas à la kora")).toBeVisible();
});

test("search shows its loading and error states", async ({ page }) => {
  const release = await holdFunctionCalls(page, "listEvents");
  await openApp(page, "/explore");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "search-loading");
  release();

  const restore = await abortFunctionCalls(page, "listEvents");
  await fillSearch(page, "sabar");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "search-error");
  await restore();
  await pressButton(page, "Try again");

  await expect(getEventCard(page, "Sabar sur la Corniche")).toBeVisible();
});

test("a match behind a page of non-matches is found", async ({ page }) => {
  const word = createUniqueWord();
  const startsAt = Date.now() + 300 * DAY_MS;
  const common = { cityId: "gabu", mode: "online", title: `Atelier ${word}` } as const;
  await Promise.all(
    Array.from({ length: MAX_READS_PER_CALL }, () =>
      publishEvent({ ...common, ...createSchedule(startsAt) }),
    ),
  );
  await publishEvent({ ...common, title: `Balafon ${word}`, ...createSchedule(startsAt + DAY_MS) });
  await openApp(page, "/explore");

  await fillSearch(page, `${word} bala`);

  await expect(getEventCard(page, `Balafon ${word}`)).toBeVisible();
});

test("a custom date range keeps only the events on those days", async ({ page }) => {
  const word = createUniqueWord();
  const getDate = (day) => setDate(addMonths(new Date().setUTCHours(12), 1), day);
  await publishEvent({ cityId: "gabu", title: `Inside ${word}`, ...createSchedule(+getDate(12)) });
  await publishEvent({ cityId: "gabu", title: `Outside ${word}`, ...createSchedule(+getDate(20)) });
  await openApp(page, "/explore");
  await fillSearch(page, word);
  await expect(getEventCard(page, `Outside ${word}`)).toBeVisible();

  await pressButton(page, "Dates");
  await pressButton(page, "Next month");
  for (const day of [10, 14]) await pressButton(page, format(getDate(day), "EEEE d MMMM yyyy"));
  await captureState(page, "search-date-sheet");
  await pressButton(page, "Show these dates");

  await expect(getEventCard(page, `Outside ${word}`)).toBeHidden();
  await expect(getEventCard(page, `Inside ${word}`)).toBeVisible();
});

test("pressing the current tab scrolls its list to the top", async ({ page }) => {
  await openApp(page, "/explore");
  const hearts = page.getByRole("button", { name: /to favorites$/ });
  const firstHeartName = await hearts.first().getAttribute("aria-label");
  const firstHeart = page.getByRole("button", { name: firstHeartName }).first();
  await hearts.nth(5).evaluate((heart) => heart.scrollIntoView());
  await expect(firstHeart).not.toBeInViewport();

  await openTab(page, "Explore");
  await expect(firstHeart).toBeInViewport();
});
