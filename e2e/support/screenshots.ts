import { test, type Page } from "@playwright/test";
import { SETTINGS_KEY } from "./app";

const LAYOUT_DELAY_MS = 400;
const VIEWPORTS = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 640 } };

const ALL_VARIANTS = ["fr", "en"].flatMap((locale) =>
  ["light", "dark"].flatMap((theme) =>
    Object.keys(VIEWPORTS).map((width) => `${locale}-${theme}-${width}`),
  ),
);

/** `SCREENSHOT_VARIANTS=fr-light-390,en-dark-320` saves only those. */
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(",") ?? ALL_VARIANTS;

/** Calls the function that the dev entry point exposes. */
function updateSettings(page: Page, changes: object) {
  return page.evaluate((values) => globalThis.updateSettings(values), changes);
}

/** In the screenshots project, saves the current state in each language, theme and width. */
export async function captureState(page: Page, name: string): Promise<void> {
  if (test.info().project.name !== "screenshots") return;
  const settings = await page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "{}"),
    SETTINGS_KEY,
  );
  for (const variant of VARIANTS) {
    const [locale, theme, width] = variant.split("-");
    await page.setViewportSize(VIEWPORTS[width]);
    await updateSettings(page, { locale, theme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }
  await page.setViewportSize(VIEWPORTS[390]);
  await updateSettings(page, { locale: "en", theme: "system", ...settings });
}
