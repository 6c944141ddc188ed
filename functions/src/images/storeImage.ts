import { createHash } from "node:crypto";
import type { Context } from "../context";
import { getImageReference } from "./collections";
import { encodeImage } from "./encodeImage";

/** Validates and re-encodes a picture, stores both variants, and returns its image id. */
export async function storeImage({ firestore }: Context, bytes: Buffer): Promise<string> {
  const { cover, thumbnail } = await encodeImage(bytes);
  const imageId = createHash("sha256").update(cover).update(thumbnail).digest("hex").slice(0, 32);
  await firestore
    .batch()
    .set(getImageReference(firestore, imageId, "cover"), { bytes: cover })
    .set(getImageReference(firestore, imageId, "thumbnail"), { bytes: thumbnail })
    .commit();
  return imageId;
}
