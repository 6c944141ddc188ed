import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { z } from "zod";
import { DAY_MS } from "../common";

/** Calendar days, as "2027-03-06". Both are included. */
export const dayRangeSchema = z
  .object({ firstDay: z.iso.date(), lastDay: z.iso.date() })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay);
export type DayRange = z.infer<typeof dayRangeSchema>;

/** `endsAt` is excluded. No XOF country has daylight saving time, so every day lasts `DAY_MS`. */
export function getDayRangeTimes({ firstDay, lastDay }: DayRange, timeZone: string) {
  return {
    startsAt: fromZonedTime(`${firstDay}T00:00`, timeZone).getTime(),
    endsAt: fromZonedTime(`${lastDay}T00:00`, timeZone).getTime() + DAY_MS,
  };
}
