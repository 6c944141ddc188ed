import { test, type Page } from "@playwright/test";
import { SETTINGS_KEY } from "./app";

const LAYOUT_DELAY_MS = 300;
const VIEWPORTS = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 640 } };
const LARGE_TEXT_SCALE = 1.3;
const INPUT_FONT_SIZE = 16;
const MAX_LINE_HEIGHT = 48;

const STANDARD_VARIANTS = ["fr", "en"].flatMap((locale) =>
  ["light", "dark"].flatMap((theme) =>
    Object.keys(VIEWPORTS).map((width) => `${locale}-${theme}-${width}`),
  ),
);
const ALL_VARIANTS = [...STANDARD_VARIANTS, "fr-light-320-large"];

/** `SCREENSHOT_VARIANTS=fr-light-390,en-dark-320` saves only those. */
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(",") ?? ALL_VARIANTS;

/** The preview has no text size setting, so these rules override each inline size of a text. */
function createLargeTextCss(): string {
  const sizes = Array.from({ length: MAX_LINE_HEIGHT }, (_, index) => index + 1);
  const createRule = (selector: string, property: string, size: number) =>
    `${selector} { ${property}: ${size * LARGE_TEXT_SCALE}px !important }`;
  const textRules = ["font-size", "line-height"].flatMap((property) =>
    sizes.map((size) => createRule(`[style*="${property}: ${size}px"]`, property, size)),
  );
  return [createRule("input, textarea", "font-size", INPUT_FONT_SIZE), ...textRules].join("\n");
}

/** Calls the function that the dev entry point exposes. */
function updateSettings(page: Page, changes: object) {
  return page.evaluate((values) => globalThis.updateSettings(values), changes);
}

async function captureVariant(page: Page, name: string, variant: string): Promise<void> {
  const [locale, theme, width, textSize] = variant.split("-");
  await page.setViewportSize(VIEWPORTS[width]);
  await updateSettings(page, { locale, theme });
  const styleTag = textSize ? await page.addStyleTag({ content: createLargeTextCss() }) : null;
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  await styleTag?.evaluate((element) => element.remove());
}

/** In the screenshots project, saves the current state in each variant. */
export async function captureState(page: Page, name: string): Promise<void> {
  if (test.info().project.name !== "screenshots") return;
  const settings = await page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "{}"),
    SETTINGS_KEY,
  );
  for (const variant of VARIANTS) await captureVariant(page, name, variant);
  await page.setViewportSize(VIEWPORTS[390]);
  await updateSettings(page, { locale: "en", theme: "system", ...settings });
}
