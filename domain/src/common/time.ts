import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import type { Locale } from "./locale";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_LOCALES = { fr, en: enGB };

const TIME_PATTERNS = {
  time: "HH:mm",
  weekday: "EEE",
  dayAndMonth: "d MMM",
  shortDate: "EEE d MMM",
  longDate: "EEEE d MMMM",
  dateWithYear: "d MMM yyyy",
  shortDateTime: "EEE d MMM · HH:mm",
  dateTimeWithYear: "d MMM yyyy · HH:mm",
};
export type TimeFormat = keyof typeof TIME_PATTERNS;

export function formatTime(
  time: number,
  timeZone: string,
  format: TimeFormat,
  locale: Locale,
): string {
  return formatInTimeZone(time, timeZone, TIME_PATTERNS[format], { locale: DATE_LOCALES[locale] });
}

/** Returns "GMT" or "GMT+1". */
export function formatTimeZone(time: number, timeZone: string): string {
  const offsetHours = Number(formatInTimeZone(time, timeZone, "x"));
  return offsetHours === 0 ? "GMT" : `GMT${offsetHours > 0 ? "+" : ""}${offsetHours}`;
}

/** Returns the calendar day of `time` in `timeZone`, as "2027-03-06". */
export function getDayKey(time: number, timeZone: string): string {
  return formatInTimeZone(time, timeZone, "yyyy-MM-dd");
}
