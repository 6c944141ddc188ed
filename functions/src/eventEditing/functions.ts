import { uploadImageContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { uploadImage } from "./uploadImage";

/** Decoding the largest accepted picture takes about 100 MB. */
const UPLOAD_OPTIONS = { memory: "1GiB", concurrency: 4 } as const;

export function createEventEditingFunctions(triggers: Triggers) {
  return {
    uploadImage: triggers.createCallable(uploadImageContract, uploadImage, UPLOAD_OPTIONS),
  };
}
