import type { EventSummary } from "@tamani/domain";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Video from "lucide-react-native/icons/video";
import { useSettings } from "@/contexts/settings";
import { useFormat } from "@/lib/format";
import { formatZonedTime } from "@/lib/wallet/zonedTime";
import { InfoRow } from "../InfoRow";

interface TicketEventInfoProps {
  event: EventSummary;
  /** Shows the whole address, which is too long for a list row. */
  hasAddress?: boolean;
}

/** When and where a ticket's event takes place. */
export function TicketEventInfo({ event, hasAddress = false }: TicketEventInfoProps) {
  const { locale } = useSettings();
  const { formatAddress, formatVenue } = useFormat();
  return (
    <>
      <InfoRow
        icon={Calendar}
        text={formatZonedTime(event.startsAt, event.timeZone, "shortDateTime", locale)}
      />
      <InfoRow
        icon={event.mode === "online" ? Video : MapPin}
        text={hasAddress ? formatAddress(event) : formatVenue(event)}
        numberOfLines={hasAddress ? undefined : 2}
      />
    </>
  );
}
