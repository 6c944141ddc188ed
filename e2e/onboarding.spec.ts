import { TEST_LOGINS } from "../dev/testLogins";
import { createId } from "../test/builders";
import { continueWithProvider, createMember, readUser } from "./support/account";
import { blockBackend, getVisibleText, openTab, pressButton } from "./support/app";
import { serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { captureState } from "./support/screenshots";

function readAuthStorageKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("authUser")));
}

test("a guest chooses a language, and sees onboarding only once", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Continue with Apple" })).toBeVisible();
  await captureState(page, "onboarding-start");
  await page.getByRole("radio", { name: "Français" }).click();
  await pressButton(page, "Continuer en invité");
  await expect(page.getByRole("tab", { name: "Accueil" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("tab", { name: "Accueil" })).toBeVisible();
});

test("a first sign-in with Apple creates the member", async ({ page }) => {
  const email = `${createId()}@example.com`;
  await page.goto("/");
  await continueWithProvider(page, email, "Apple");
  await openTab(page, "Profile");
  await expect(getVisibleText(page, email)).toBeVisible();
  await captureState(page, "profile-unnamed");

  const { uid } = await serverContext.auth.getUserByEmail(email);
  expect(await readUser(uid)).toMatchObject({ email, provider: "apple", isOrganizer: false });
});

for (const provider of ["Google", "Apple"]) {
  test(`a test login signs in with ${provider}`, async ({ page }) => {
    await page.goto("/");
    await pressButton(page, `Continue with ${provider}`);
    await page.getByRole("button", { name: TEST_LOGINS.friend.displayName }).click();
    await openTab(page, "Profile");
    await expect(page.getByRole("heading", { name: TEST_LOGINS.friend.displayName })).toBeVisible();
  });
}

test("a refused or unreachable sign-in explains itself and lets the user in as a guest", async ({
  page,
}) => {
  await page.goto("/");
  await pressButton(page, "Continue with Google");
  await pressButton(page, "Refuse");
  await expect(page.getByRole("alert")).toContainText("Sign-in did not go through");
  await captureState(page, "onboarding-refused");

  await blockBackend(page);
  await continueWithProvider(page, `${createId()}@example.com`);
  await expect(page.getByRole("alert")).toContainText("connection");
  await captureState(page, "onboarding-unreachable");

  await pressButton(page, "Continue as guest");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a slow sign-in that completes after it was cancelled leaves a guest", async ({ page }) => {
  const member = await createMember();
  const heldRoutes = [];
  await page.route("**/registerMember", (route) => void heldRoutes.push(route));
  await page.goto("/");
  await continueWithProvider(page, member.email);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureState(page, "onboarding-pending");
  await pressButton(page, "Cancel");
  expect(await readAuthStorageKeys(page)).toHaveLength(1);

  await heldRoutes[0].continue();
  await expect.poll(() => readAuthStorageKeys(page)).toEqual([]);
  await pressButton(page, "Continue as guest");
  await openTab(page, "Profile");
  await expect(getVisibleText(page, "You are a guest")).toBeVisible();
});
