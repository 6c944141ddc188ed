import { createMember, signInAs, signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { serverContext } from "./support/backend";
import { getEventCard } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import { captureState } from "./support/screenshots";

const TITLE = "Masques et mémoires";

async function addFavorite(page, title) {
  await pressButton(page, `Add ${title} to favorites`);
  await expect(page.getByRole("button", { name: `Remove ${title} from favorites` })).toBeVisible();
}

/** Signs in a member whose one favorite was saved on another device. */
async function openRemoteFavorites(page) {
  const member = await createMember();
  const favorite = { userId: member.id, eventId: "ngor-sunset", createdAt: Date.now() };
  await serverContext.firestore.doc(`users/${member.id}/favorites/ngor-sunset`).set(favorite);
  await signInAs(page, member);
  await pressButton(page, "Favorites");
}

test("a guest's favorites are readable after a restart without the backend", async ({
  page,
  context,
}) => {
  await openApp(page, "/favorites");
  await expect(getVisibleText(page, "Tap the heart on an event.")).toBeVisible();
  await captureState(page, "favorites-empty");
  await pressButton(page, "Find an event");
  await addFavorite(page, TITLE);
  await page.getByRole("searchbox").fill("baobab");
  await addFavorite(page, "Festival du Baobab");
  await openTab(page, "Home");
  await pressButton(page, "Favorites");
  await captureState(page, "favorites-list");

  await blockBackend(page);
  await page.reload();

  await expect(getEventCard(page, TITLE)).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await captureState(page, "favorites-offline");
});

test("a member's offline favorite outlasts a restart and reaches another device", async ({
  page,
  context,
  openDevice,
}) => {
  const member = await signInAsNewMember(page);
  const otherPage = await openDevice();
  await signInAs(otherPage, member);
  await pressButton(otherPage, "Favorites");
  await expect(getEventCard(page, TITLE)).toBeVisible();

  await context.setOffline(true);
  await addFavorite(page, TITLE);
  await page.goto("about:blank");
  await expect(getVisibleText(otherPage, "Tap the heart on an event.")).toBeVisible();
  await context.setOffline(false);
  await openApp(page, "/favorites");

  await expect(getEventCard(otherPage, TITLE)).toBeVisible();
  await pressButton(otherPage, `Remove ${TITLE} from favorites`);
  await expect(getVisibleText(page, "Tap the heart on an event.")).toBeVisible();
});

test("favorites from another device show a skeleton while they download", async ({ page }) => {
  const release = await holdFunctionCalls(page, "listEventsById");
  await openRemoteFavorites(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "favorites-loading");

  release();

  await expect(getEventCard(page, "Ngor Sunset")).toBeVisible();
});

test("a failed download of favorites can be retried", async ({ page }) => {
  const restore = await abortFunctionCalls(page, "listEventsById");
  await openRemoteFavorites(page);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "favorites-error");

  await restore();
  await pressButton(page, "Try again");

  await expect(getEventCard(page, "Ngor Sunset")).toBeVisible();
});
