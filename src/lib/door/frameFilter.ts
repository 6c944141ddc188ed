import { SECOND_MS } from "@tamani/domain";

/** A code that has been out of view for this long counts as presented again. */
const ABSENCE_MS = 3 * SECOND_MS;

/** The camera reports a code in every frame. The filter accepts it once per presentation. */
export function createFrameFilter() {
  const lastSeenTimes = new Map<string, number>();
  /** While `isBusy`, a new code is left for a later frame. */
  return function acceptFrame(code: string, now: number, isBusy: boolean): boolean {
    for (const [seenCode, time] of lastSeenTimes)
      if (now - time > ABSENCE_MS) lastSeenTimes.delete(seenCode);
    const isInView = lastSeenTimes.has(code);
    if (isInView || !isBusy) lastSeenTimes.set(code, now);
    return !isInView && !isBusy;
  };
}
