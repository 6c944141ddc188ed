import { createHash } from "node:crypto";
import { getImageUrl, MAX_IMAGE_BYTES } from "@tamani/domain";
import express from "express";
import sharp from "sharp";
import { createTestContext } from "@test/functions/context";
import { startTestServer } from "@test/functions/operatorHarness";
import { getImageReference } from "./collections";
import { sendImage } from "./sendImage";
import { storeImage } from "./storeImage";

function createPicture(width = 1600, height = 900) {
  return sharp({ create: { width, height, channels: 3, background: "orange" } });
}

async function readVariant({ firestore }, imageId, variant) {
  return (await getImageReference(firestore, imageId, variant).get()).data().bytes;
}

async function startImageServer(context) {
  const app = express().use((request, response) => sendImage(context, request, response));
  return (await startTestServer(app)).url;
}

test.each([
  ["cover", 1280],
  ["thumbnail", 768],
])("stores the %s as WebP, %i pixels wide", async (variant, width) => {
  const { context } = createTestContext();

  const imageId = await storeImage(context, await createPicture().png().toBuffer());

  const metadata = await sharp(await readVariant(context, imageId, variant)).metadata();
  expect(metadata).toMatchObject({ format: "webp", width });
});

test("applies the EXIF orientation and drops the EXIF data", async () => {
  const { context } = createTestContext();
  const photo = await createPicture(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const imageId = await storeImage(context, photo);

  const { width, height, exif } = await sharp(
    await readVariant(context, imageId, "cover"),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined });
});

test("gives the same picture the same id", async () => {
  const { context } = createTestContext();
  const picture = await createPicture().jpeg().toBuffer();

  expect(await storeImage(context, picture)).toBe(await storeImage(context, picture));
});

test("bounds the bytes of an incompressible picture", async () => {
  const { context } = createTestContext();
  const raw = { width: 1000, height: 1000, channels: 3 } as const;
  const noise = createHash("shake256", { outputLength: 3_000_000 }).digest();

  const imageId = await storeImage(context, await sharp(noise, { raw }).png().toBuffer());

  expect((await readVariant(context, imageId, "cover")).length).toBeLessThanOrEqual(200_000);
  expect((await readVariant(context, imageId, "thumbnail")).length).toBeLessThanOrEqual(30_000);
});

test.each([
  ["an empty file", "NOT_AN_IMAGE", async () => Buffer.alloc(0)],
  ["text", "NOT_AN_IMAGE", async () => Buffer.from("Bonjour")],
  ["an SVG file", "NOT_AN_IMAGE", async () => Buffer.from('<svg width="9" height="9"></svg>')],
  [
    "a truncated file",
    "NOT_AN_IMAGE",
    async () => (await createPicture().jpeg().toBuffer()).subarray(0, 2000),
  ],
  ["too many bytes", "IMAGE_TOO_LARGE", async () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ["too many pixels", "IMAGE_TOO_LARGE", () => createPicture(5001, 5000).jpeg().toBuffer()],
])("refuses %s with %s", async (_name, code, createBytes) => {
  const { context } = createTestContext();

  await expect(storeImage(context, await createBytes())).rejects.toMatchObject({ code });
  expect(await context.firestore.listCollections()).toEqual([]);
});

test("serves a stored variant with immutable cache headers", async () => {
  const { context } = createTestContext();
  const imageId = await storeImage(context, await createPicture().jpeg().toBuffer());

  const response = await fetch(getImageUrl(await startImageServer(context), imageId, "thumbnail"));

  expect(response.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    await readVariant(context, imageId, "thumbnail"),
  );
});

test.each([`/${"0".repeat(32)}/cover`, "/poster/cover", "/"])(
  "answers %s with a 404 that is not cached",
  async (path) => {
    const response = await fetch((await startImageServer(createTestContext().context)) + path);

    expect([response.status, response.headers.get("cache-control")]).toEqual([404, null]);
  },
);
