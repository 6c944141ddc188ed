import { imageIdSchema, imageVariantSchema } from "@tamani/domain";
import type { Request, Response } from "express";
import { z } from "zod";
import type { Context } from "../context";
import { getImageReference } from "./collections";

const pathSchema = z.tuple([imageIdSchema, imageVariantSchema]);

/** An image id is a content hash, so the bytes behind a URL never change. */
const IMAGE_HEADERS = {
  "Content-Type": "image/webp",
  "Cache-Control": "public, max-age=31536000, immutable",
  "X-Content-Type-Options": "nosniff",
};

/** Answers the URLs of `getImageUrl`. */
export async function sendImage({ firestore }: Context, request: Request, response: Response) {
  const path = pathSchema.safeParse(request.path.split("/").slice(-2)).data;
  const image = path && (await getImageReference(firestore, ...path).get()).data();
  if (image) response.set(IMAGE_HEADERS).send(image.bytes);
  else response.sendStatus(404);
}
