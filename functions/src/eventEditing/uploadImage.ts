import { HOUR_MS, type uploadImageContract } from "@tamani/domain";
import { storeImage } from "../images/storeImage";
import { enforceRateLimit, type RateLimit } from "../runtime/rateLimit";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";

/** Enough for the photos of a large competition, with retries. */
export const UPLOAD_LIMIT: RateLimit = { name: "uploadImage", maxCount: 100, windowMs: HOUR_MS };

export const uploadImage: Handler<typeof uploadImageContract> = async (
  context,
  caller,
  { base64 },
) => {
  const organizer = await requireOrganizer(context, caller);
  await enforceRateLimit(context, UPLOAD_LIMIT, organizer.id);
  return { imageId: await storeImage(context, Buffer.from(base64, "base64")) };
};
