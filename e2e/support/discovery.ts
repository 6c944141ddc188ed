import type { Page } from "@playwright/test";
import { createId } from "../../test/builders";

const CACHE_KEY = "tamani.cache.v1";

/** Gives a new device a picked city, so that Home does not ask for the location. */
export async function presetCity(page: Page, cityId: string): Promise<void> {
  await page.addInitScript(
    (value) => {
      const key = "tamani.store.city.v1";
      if (location.protocol === "http:" && !localStorage.getItem(key))
        localStorage.setItem(key, JSON.stringify(value));
    },
    { cityId, source: "picker" },
  );
}

/** Sets the permission as a user's refusal does, which Playwright has no call for. */
export async function denyLocation(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.setPermission", {
    permission: { name: "geolocation" },
    setting: "denied",
    browserContextId: targetInfo.browserContextId,
  });
}

/** Returns a word that only this test's events contain. */
export function createUniqueWord(): string {
  return `k${createId().slice(0, 7)}`;
}

export function getEventCard(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^${title},`) });
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

/** The cache is written at most once a second. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(([key, expected]) => localStorage.getItem(key)?.includes(expected), [
    CACHE_KEY,
    text,
  ] as const);
}
