import { getUsers } from "../functions/src/accounts/collections";
import { readUser, signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { captureState } from "./support/screenshots";

const DARK_THEME_TEXT_COLOR = "rgb(248, 250, 252)";

test("French and the dark theme apply at once and survive a restart @check-09", async ({
  page,
}) => {
  await openApp(page, "/profile");
  await expect(getVisibleText(page, "You are a guest")).toBeVisible();
  await captureState(page, "profile-guest");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  const heading = page.getByRole("heading", { name: "Réglages" });
  await expect(heading).toHaveCSS("color", DARK_THEME_TEXT_COLOR);

  await page.reload();
  await expect(heading).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
  await openTab(page, "Billets");
  await expect(page.getByRole("heading", { name: "Mes billets" })).toHaveCSS(
    "color",
    DARK_THEME_TEXT_COLOR,
  );
});

test("the system theme follows the device", async ({ page }) => {
  await openApp(page, "/profile");
  const heading = page.getByRole("heading", { name: "Settings" });
  await expect(heading).not.toHaveCSS("color", DARK_THEME_TEXT_COLOR);

  await page.emulateMedia({ colorScheme: "dark" });

  await expect(heading).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
});

test("a member's changes reach the server, also when made offline before a restart", async ({
  page,
}) => {
  const { id } = await signInAsNewMember(page);
  await openTab(page, "Profile");
  await captureState(page, "profile-member");
  const unblockBackend = await blockBackend(page);
  await page.reload();
  await page.getByRole("switch", { name: "Notifications" }).click();
  await page.getByRole("radio", { name: "Light" }).click();
  await pressButton(page, "Edit my name");
  await page.getByRole("textbox", { name: "Name" }).fill(" ");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "profile-name-error");
  await page.getByRole("textbox", { name: "Name" }).fill(" Aïcha  N’Dri ");
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Aïcha N’Dri" })).toBeVisible();
  await page.goto("about:blank");
  expect(await readUser(id)).toMatchObject({ displayName: "Awa Koné" });

  await unblockBackend();
  await page.goto("/profile");
  await expect
    .poll(() => readUser(id))
    .toMatchObject({ displayName: "Aïcha N’Dri", theme: "light", notificationsEnabled: false });
});

test("a name changed on another device appears without a refresh", async ({ page }) => {
  const displayName = "Marie-Ange Affoué Kouassi-N’Guessan de la Compagnie des Lagunes Ébrié";
  const { id } = await signInAsNewMember(page);
  await openTab(page, "Profile");
  await getUsers(serverContext.firestore).doc(id).update({ displayName });
  await expect(page.getByRole("heading", { name: displayName })).toBeVisible();
  await captureState(page, "profile-long-name");
});
