import type { z } from "zod";
import { HOUR_MS } from "../common";
import { eventSchema } from "../events";

/** Events overrun, so the door outlives the announced end by this long. */
const OVERRUN_MS = 12 * HOUR_MS;

export const doorEventSchema = eventSchema.pick({
  id: true,
  title: true,
  startsAt: true,
  endsAt: true,
  timeZone: true,
  status: true,
});
export type DoorEvent = z.infer<typeof doorEventSchema>;

export function isDoorOver(event: DoorEvent, now: number): boolean {
  return now >= event.endsAt + OVERRUN_MS;
}

/** Returns the events that still have tickets to scan, earliest first. */
export function selectOpenDoors(events: DoorEvent[], now: number): DoorEvent[] {
  return events
    .filter((event) => event.status !== "cancelled" && !isDoorOver(event, now))
    .sort((left, right) => left.startsAt - right.startsAt);
}
