import type { ImageVariant } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

/** `images/{imageId}_{variant}`: one WebP file. */
interface ImageDocument {
  bytes: Buffer;
}

export function getImageReference(firestore: Firestore, imageId: string, variant: ImageVariant) {
  return getCollection<ImageDocument>(firestore, "images").doc(`${imageId}_${variant}`);
}
