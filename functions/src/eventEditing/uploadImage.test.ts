import { MAX_IMAGE_BYTES } from "@tamani/domain";
import { createTestContext, insertUser } from "@test/functions/context";
import { readCollection } from "@test/functions/editing";
import sharp from "sharp";
import { getImageReference } from "../images/collections";
import { consumeRateLimit } from "../runtime/rateLimit";
import { UPLOAD_LIMIT, uploadImage } from "./uploadImage";

async function createUploader() {
  const { context } = createTestContext();
  const { caller } = await insertUser(context, { isOrganizer: true });
  const uploadBytes = (bytes) => uploadImage(context, caller, { base64: bytes.toString("base64") });
  return { context, caller, uploadBytes };
}

function createPhoto() {
  return sharp({ create: { width: 64, height: 36, channels: 3, background: "orange" } })
    .jpeg()
    .toBuffer();
}

test("an organizer's photo is stored under the returned id", async () => {
  const { context, uploadBytes } = await createUploader();

  const { imageId } = await uploadBytes(await createPhoto());

  expect((await getImageReference(context.firestore, imageId, "cover").get()).exists).toBe(true);
});

test.each([
  ["NOT_AN_IMAGE", Buffer.from("%PDF-1.7")],
  ["IMAGE_TOO_LARGE", Buffer.alloc(MAX_IMAGE_BYTES + 1)],
])("a bad file is refused with %s", async (code, bytes) => {
  const { context, uploadBytes } = await createUploader();

  await expect(uploadBytes(bytes)).rejects.toMatchObject({ code });

  expect(await readCollection(context, "images")).toEqual([]);
});

test("an upload past the hourly limit is refused", async () => {
  const { context, caller, uploadBytes } = await createUploader();
  while (await consumeRateLimit(context, UPLOAD_LIMIT, caller.userId));

  await expect(uploadBytes(await createPhoto())).rejects.toMatchObject({ code: "RATE_LIMITED" });

  expect(await readCollection(context, "images")).toEqual([]);
});
