import { MINUTE_MS } from "@tamani/domain";
import { useEffect, useState } from "react";

/** Returns the device time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
