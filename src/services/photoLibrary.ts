import { DomainError } from "@tamani/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

/** The largest side that the server keeps. */
const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

export interface Photo {
  /** A local file, for the preview. */
  uri: string;
  base64: string;
}

async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS)
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  const image = await context.renderAsync();
  const file = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // A decoded photo takes tens of megabytes, which should not wait for garbage collection.
  context.release();
  image.release();
  return { uri: file.uri, base64: file.base64 ?? "" };
}

/**
 * Returns the chosen photo as a small JPEG, or null when the user closes the picker. The system
 * picker hands over one file, so neither platform needs a permission.
 */
export async function pickPhoto(): Promise<Photo | null> {
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    return asset ? await resizePhoto(asset) : null;
  } catch (cause) {
    throw new DomainError("NOT_AN_IMAGE", {}, { cause });
  }
}
