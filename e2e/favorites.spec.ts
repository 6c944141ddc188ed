import { signInAs, signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { getEventCard } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { captureState } from "./support/screenshots";

const TITLE = "Masques et mémoires";

async function addFavorite(page, title) {
  await pressButton(page, `Add ${title} to favorites`);
  await expect(page.getByRole("button", { name: `Remove ${title} from favorites` })).toBeVisible();
}

test("a guest's favorites are readable after a restart without the backend", async ({ page }) => {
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
