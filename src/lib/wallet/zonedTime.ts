import { formatTime, formatTimeZone, type Locale, type TimeFormat } from "@tamani/domain";

/** Returns "Sat 6 Mar · 20:00 (GMT)". */
export function formatZonedTime(
  time: number,
  timeZone: string,
  format: TimeFormat,
  locale: Locale,
): string {
  return `${formatTime(time, timeZone, format, locale)} (${formatTimeZone(time, timeZone)})`;
}
