import { DomainError } from "@tamani/domain";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Caller } from "./caller";

const WINDOW_SECONDS = 60;
const MAX_REQUESTS_PER_CALLER = 600;
/** Mobile carriers put thousands of subscribers behind one address. */
const MAX_REQUESTS_PER_ADDRESS = 12_000;

/** Bounds the request rate of one callable on one instance, without a Firestore write. */
export function createRequestLimiter() {
  const callerLimiter = new RateLimiterMemory({
    points: MAX_REQUESTS_PER_CALLER,
    duration: WINDOW_SECONDS,
  });
  const addressLimiter = new RateLimiterMemory({
    points: MAX_REQUESTS_PER_ADDRESS,
    duration: WINDOW_SECONDS,
  });
  return async function limitRequest(caller: Caller): Promise<void> {
    try {
      await callerLimiter.consume(`${caller.ownerKey}:${caller.deviceOwnerKey}`);
      await addressLimiter.consume(caller.ipAddress);
    } catch {
      throw new DomainError("RATE_LIMITED");
    }
  };
}
