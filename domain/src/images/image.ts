import { z } from "zod";

/** The content hash under which an image is stored. */
export const imageIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const imageVariantSchema = z.enum(["cover", "thumbnail"]);
export type ImageVariant = z.infer<typeof imageVariantSchema>;

export function getImageUrl(functionsUrl: string, imageId: string, variant: ImageVariant): string {
  return `${functionsUrl}/getImage/${imageId}/${variant}`;
}
