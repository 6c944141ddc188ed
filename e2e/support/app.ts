import type { Page } from "@playwright/test";
import { PORTS } from "../../dev/addresses";

export const SETTINGS_KEY = "tamani.store.settings.v1";

const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);

/** Opens `path` in English, on a device that is past onboarding. */
export async function openApp(page: Page, path = "/"): Promise<void> {
  await page.addInitScript((key) => {
    const settings = {
      locale: "en",
      theme: "system",
      notificationsEnabled: true,
      isOnboarded: true,
    };
    if (location.protocol === "http:" && !localStorage.getItem(key))
      localStorage.setItem(key, JSON.stringify(settings));
  }, SETTINGS_KEY);
  await page.goto(path);
}

/** Screens under the top one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Makes the backend unreachable while the app itself still loads. Returns the undo function. */
export async function blockBackend(page: Page) {
  const isBackendUrl = (url: URL) => BACKEND_PORTS.includes(url.port);
  await page.route(isBackendUrl, (route) => route.abort());
  return () => page.unroute(isBackendUrl);
}

/** Everything that the app has stored on the device, as one searchable text. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}
