import { z } from "zod";
import type { Contract } from "../common";
import { imageIdSchema } from "../images";

/** The handler checks the size, so that an oversized file gets its own error code. */
export const uploadImageContract = {
  name: "uploadImage",
  request: z.object({ base64: z.string() }),
  response: z.object({ imageId: imageIdSchema }),
} satisfies Contract;
