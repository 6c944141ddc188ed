import type { DayRange } from "@tamani/domain";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { max } from "date-fns/max";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

const FRIDAY_INDEX = 4;
const SUNDAY_INDEX = 6;

/** Returns the day on the device's calendar, as "2027-03-06". */
export function getLocalDayKey(date: Date | number): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** The weekend runs from Friday to Sunday, less the days that have passed. */
export function getShortcutRanges(now: number): Record<"today" | "weekend", DayRange> {
  const monday = startOfISOWeek(now);
  return {
    today: { firstDay: getLocalDayKey(now), lastDay: getLocalDayKey(now) },
    weekend: {
      firstDay: getLocalDayKey(max([now, addDays(monday, FRIDAY_INDEX)])),
      lastDay: getLocalDayKey(addDays(monday, SUNDAY_INDEX)),
    },
  };
}

/** A second tap extends a one-day range, in either direction; a third starts a new one. */
export function selectDay(range: DayRange | null, day: string): DayRange {
  if (!range || range.firstDay !== range.lastDay) return { firstDay: day, lastDay: day };
  return day < range.firstDay ? { ...range, firstDay: day } : { ...range, lastDay: day };
}
