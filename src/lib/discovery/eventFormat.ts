import {
  DAY_MS,
  formatTimeZone,
  getDayKey,
  getDistanceKm,
  getEventPosition,
  type EventSummary,
  type ListedEvent,
} from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { useFormat } from "../format";
import { useLocation } from "./location";

type Schedule = Pick<EventSummary, "startsAt" | "endsAt" | "timeZone">;

const MIN_DISTANCE_KM = 0.1;
const MAX_PRECISE_DISTANCE_KM = 10;
/** Beyond it, a date needs its year to be unambiguous. */
const MAX_YEARLESS_INTERVAL_MS = 180 * DAY_MS;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A party that ends after midnight is still a one-day event. */
function isMultiDay({ startsAt, endsAt }: Schedule): boolean {
  return endsAt - startsAt >= DAY_MS;
}

export function useEventFormat() {
  const { t } = useTranslation();
  const { formatTime, formatInteger } = useFormat();
  const position = useLocation()?.position;

  function isDistant({ startsAt }: Schedule): boolean {
    return Math.abs(startsAt - Date.now()) > MAX_YEARLESS_INTERVAL_MS;
  }

  /** Returns "12–14 mars" or "28 févr. – 2 mars". */
  function formatDays(schedule: Schedule): string {
    const { startsAt, endsAt, timeZone } = schedule;
    const lastFormat = isDistant(schedule) ? "dateWithYear" : "dayAndMonth";
    const lastDay = formatTime(endsAt - 1, timeZone, lastFormat);
    const firstKey = getDayKey(startsAt, timeZone);
    const lastKey = getDayKey(endsAt - 1, timeZone);
    if (firstKey === lastKey) return lastDay;
    return firstKey.slice(0, 7) === lastKey.slice(0, 7)
      ? `${Number(firstKey.slice(8))}–${lastDay}`
      : `${formatTime(startsAt, timeZone, "dayAndMonth")} – ${lastDay}`;
  }

  function formatDateTime(schedule: Schedule, time: number): string {
    const format = isDistant(schedule) ? "dateTimeWithYear" : "shortDateTime";
    return formatTime(time, schedule.timeZone, format);
  }

  return {
    formatDays,

    formatShortSchedule: (schedule: Schedule) =>
      isMultiDay(schedule) ? formatDays(schedule) : formatDateTime(schedule, schedule.startsAt),

    formatFullSchedule(schedule: Schedule): string {
      const { startsAt, endsAt, timeZone } = schedule;
      const zone = formatTimeZone(startsAt, timeZone);
      if (isMultiDay(schedule)) {
        const [start, end] = [formatDateTime(schedule, startsAt), formatDateTime(schedule, endsAt)];
        return t("discovery.event.period", { start, end, zone });
      }
      const day = formatTime(startsAt, timeZone, isDistant(schedule) ? "dateWithYear" : "longDate");
      const hours = [startsAt, endsAt].map((time) => formatTime(time, timeZone, "time"));
      return `${capitalizeText(day)}\n${hours.join(" – ")} (${zone})`;
    },

    /** Returns `text` unchanged for an online event, and while the user's position is unknown. */
    appendDistance(text: string, event: ListedEvent): string {
      const eventPosition = getEventPosition(event);
      if (!position || !eventPosition) return text;
      const distanceKm = Math.max(getDistanceKm(position, eventPosition), MIN_DISTANCE_KM);
      const figure =
        distanceKm < MAX_PRECISE_DISTANCE_KM
          ? distanceKm.toFixed(1).replace(".", t("discovery.decimalSeparator"))
          : formatInteger(Math.round(distanceKm));
      return `${text}\u00a0· ${figure}\u00a0km`;
    },
  };
}
