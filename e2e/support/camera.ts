import { writeFile } from "node:fs/promises";
import { chromium, type Browser, type Page } from "@playwright/test";
import sharp from "sharp";
import { recordErrors, test as base } from "./fixtures";

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 960;
const PICTURE_SIZE = 240;
const BACKGROUND = "#3A3F55";

/** The browser's camera loads its QR decoder from a CDN, which the tests replace. */
const DECODER_PATH = "node_modules/zxing-wasm/dist/reader/zxing_reader.wasm";

/** Returns a Y4M video of one grey frame, with `picture` where the viewfinder is. */
async function createVideo(picture?: Buffer): Promise<Buffer> {
  const input = picture && (await sharp(picture).resize(PICTURE_SIZE).toBuffer());
  const frame = await sharp({
    create: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3, background: BACKGROUND },
  })
    .composite(input ? [{ input, top: 260, left: (FRAME_WIDTH - PICTURE_SIZE) / 2 }] : [])
    .png()
    .toBuffer();
  const luma = await sharp(frame).extractChannel("green").raw().toBuffer();
  const neutralChroma = Buffer.alloc(luma.length / 2, 128);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, neutralChroma]);
}

export const test = base.extend<{
  /** Opens a device whose camera is allowed and shows `picture`. */
  openCameraDevice: (picture?: Buffer) => Promise<Page>;
}>({
  // The video is a launch option, so each device needs a browser of its own.
  openCameraDevice: async ({ launchOptions, consoleErrors }, provide, testInfo) => {
    const browsers: Browser[] = [];
    await provide(async (picture) => {
      const videoPath = testInfo.outputPath(`camera-${browsers.length}.y4m`);
      await writeFile(videoPath, await createVideo(picture));
      const browser = await chromium.launch({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      });
      browsers.push(browser);
      const context = await browser.newContext({ permissions: ["camera"] });
      recordErrors(context, consoleErrors);
      await context.route("**/zxing_reader.wasm", (route) => route.fulfill({ path: DECODER_PATH }));
      return context.newPage();
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

/** Reports a refusal as final, as a phone does. The browser's camera module never does so. */
export async function denyCameraPermanently(page: Page): Promise<void> {
  await page.route("**/*.bundle?*", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("canAskAgain: true", "canAskAgain: false");
    await route.fulfill({ response, body });
  });
}
