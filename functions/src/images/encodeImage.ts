import { DomainError, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, type ImageVariant } from "@tamani/domain";
import type { Sharp } from "sharp";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

interface Encoding {
  maxSidePixels: number;
  quality: number;
  maxBytes: number;
}

const ENCODINGS: Record<ImageVariant, Encoding> = {
  cover: { maxSidePixels: 1280, quality: 80, maxBytes: 200_000 },
  // Twice the width of a card, in few enough bytes for a page of cards on a slow network.
  thumbnail: { maxSidePixels: 768, quality: 70, maxBytes: 30_000 },
};

/** Applied to the side and the quality each time that a file exceeds `maxBytes`. */
const REDUCTION_FACTOR = 0.85;

async function encodeVariant(image: Sharp, encoding: Encoding): Promise<Buffer> {
  const { maxSidePixels, quality, maxBytes } = encoding;
  const bytes = await image
    .clone()
    .resize(maxSidePixels, maxSidePixels, { fit: "inside", withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
  if (bytes.length <= maxBytes) return bytes;
  return encodeVariant(image, {
    maxSidePixels: Math.floor(maxSidePixels * REDUCTION_FACTOR),
    quality: Math.ceil(quality * REDUCTION_FACTOR),
    maxBytes,
  });
}

function refuseInput(cause: unknown): never {
  throw new DomainError("NOT_AN_IMAGE", {}, { cause });
}

async function openImage(bytes: Buffer): Promise<Sharp> {
  if (bytes.length > MAX_IMAGE_BYTES) throw new DomainError("IMAGE_TOO_LARGE");
  if (bytes.length === 0) throw new DomainError("NOT_AN_IMAGE");
  // Every function shares one bundle, and only uploads should pay for loading libvips.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sharp: typeof import("sharp") = require("sharp");
  // Reading the header decodes no pixel, so the pixel limit is checked here, with its own code.
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseInput);
  if (!ACCEPTED_FORMATS.includes(format)) throw new DomainError("NOT_AN_IMAGE");
  if (width * height > MAX_IMAGE_PIXELS) throw new DomainError("IMAGE_TOO_LARGE");
  return image;
}

/** Returns upright WebP files. sharp copies no metadata, so a photo's GPS position is dropped. */
export async function encodeImage(bytes: Buffer): Promise<Record<ImageVariant, Buffer>> {
  const image = await openImage(bytes);
  const [cover, thumbnail] = await Promise.all([
    encodeVariant(image, ENCODINGS.cover),
    encodeVariant(image, ENCODINGS.thumbnail),
  ]).catch(refuseInput);
  return { cover, thumbnail };
}
