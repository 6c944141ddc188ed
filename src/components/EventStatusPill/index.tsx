import { getEventStatus, type ListedEvent } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { EVENT_STATUS_TONES } from "@/constants/colors";
import { useCurrentTime } from "@/lib/clock";
import { Pill } from "../Pill";

/** Renders nothing for an event that is still to come. */
export function EventStatusPill({ event }: { event: ListedEvent }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const status = getEventStatus(event, now);
  if (status === "published" && now < event.startsAt) return null;
  const labelKey = status === "published" ? "ongoing" : status;
  return <Pill label={t(`discovery.status.${labelKey}`)} tone={EVENT_STATUS_TONES[status]} />;
}
