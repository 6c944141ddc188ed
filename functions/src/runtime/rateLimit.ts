import { DomainError, type ErrorCode } from "@tamani/domain";
import { Timestamp } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection } from "./collection";
import { createKeyedHash } from "./keyedHash";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** `rateLimits/{keyed hash of the limit and subject}`. */
interface RateLimitDocument {
  times: number[];
  deleteAt: Timestamp;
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
  const reference = getCollection<RateLimitDocument>(firestore, "rateLimits").doc(
    createKeyedHash(hashKey, limit.name, subject),
  );
  return firestore.runTransaction(async (transaction) => {
    const now = context.getCurrentTime();
    const storedTimes = (await transaction.get(reference)).data()?.times ?? [];
    const times = storedTimes.filter((time) => time > now - limit.windowMs);
    if (times.length >= limit.maxCount) return false;
    transaction.set(reference, {
      times: [...times, now],
      deleteAt: Timestamp.fromMillis(now + limit.windowMs),
    });
    return true;
  });
}

/** Like `consumeRateLimit`, but refuses the request past the limit. */
export async function enforceRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
  errorCode: ErrorCode = "RATE_LIMITED",
): Promise<void> {
  if (!(await consumeRateLimit(context, limit, subject))) throw new DomainError(errorCode);
}
