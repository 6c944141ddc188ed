import { z } from "zod";

/** The content hash under which an image is stored. */
export const imageIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const imageVariantSchema = z.enum(["cover", "thumbnail"]);
export type ImageVariant = z.infer<typeof imageVariantSchema>;

export function getImageUrl(functionsUrl: string, imageId: string, variant: ImageVariant): string {
  return `${functionsUrl}/getImage/${imageId}/${variant}`;
}

/** The limits of an uploaded picture. The app resizes a photo to fit them. */
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 25_000_000;
