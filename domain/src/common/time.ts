import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import type { Locale } from "./locale";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export const DATE_LOCALES = { fr, en: enGB };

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

/**
 * No zone of the XOF area has daylight saving time. Given an offset instead of a name, date-fns-tz
 * skips `Intl.DateTimeFormat`, which Hermes delegates to the operating system at each call.
 */
const FIXED_OFFSETS: Record<string, string> = {
  UTC: "+00:00",
  "Africa/Abidjan": "+00:00",
  "Africa/Bamako": "+00:00",
  "Africa/Bissau": "+00:00",
  "Africa/Dakar": "+00:00",
  "Africa/Lome": "+00:00",
  "Africa/Ouagadougou": "+00:00",
  "Africa/Niamey": "+01:00",
  "Africa/Porto-Novo": "+01:00",
};

function formatPattern(time: number, timeZone: string, pattern: string, locale: Locale = "en") {
  const zone = FIXED_OFFSETS[timeZone] ?? timeZone;
  return formatInTimeZone(time, zone, pattern, { locale: DATE_LOCALES[locale] });
}

export function formatTime(
  time: number,
  timeZone: string,
  format: TimeFormat,
  locale: Locale,
): string {
  return formatPattern(time, timeZone, TIME_PATTERNS[format], locale);
}

/** Returns "GMT" or "GMT+1". */
export function formatTimeZone(time: number, timeZone: string): string {
  const offsetHours = Number(formatPattern(time, timeZone, "x"));
  return offsetHours === 0 ? "GMT" : `GMT${offsetHours > 0 ? "+" : ""}${offsetHours}`;
}

/** Returns the calendar day of `time` in `timeZone`, as "2027-03-06". */
export function getDayKey(time: number, timeZone: string): string {
  return formatPattern(time, timeZone, "yyyy-MM-dd");
}
