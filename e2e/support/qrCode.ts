import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";

/** Returns what a scanner would read from the screen, or null if it finds no QR code. */
export async function decodeQrCode(page: Page): Promise<string | null> {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  return jsQR(pixels, info.width, info.height, { inversionAttempts: "dontInvert" })?.data ?? null;
}
