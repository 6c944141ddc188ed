import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Context } from "../../functions/src/context";
import { storeImage } from "../../functions/src/images/storeImage";

/** Stores `artwork/<name>.webp` as an upload would, and returns its image id. */
export async function storeArtwork(context: Context, name: string): Promise<string> {
  return storeImage(context, await readFile(join(__dirname, "artwork", `${name}.webp`)));
}
