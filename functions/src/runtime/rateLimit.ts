import { Timestamp } from "firebase-admin/firestore";
import type { Context } from "../context";
import { createKeyedHash } from "./keyedHash";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use of `subject` across all instances, and returns false past the limit. It costs a
 * transaction, so it is for actions that cost money or reach a person.
 */
export function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const { firestore, hashKey } = context;
  const reference = firestore
    .collection("rateLimits")
    .doc(createKeyedHash(hashKey, limit.name, subject));
  return firestore.runTransaction(async (transaction) => {
    const now = context.getCurrentTime();
    const storedTimes: number[] = (await transaction.get(reference)).get("times") ?? [];
    const times = storedTimes.filter((time) => time > now - limit.windowMs);
    if (times.length >= limit.maxCount) return false;
    transaction.set(reference, {
      times: [...times, now],
      deleteAt: Timestamp.fromMillis(now + limit.windowMs),
    });
    return true;
  });
}
