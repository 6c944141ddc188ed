import type { Event } from "@tamani/domain";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";
import { Hero } from "@/components/Hero";
import { InfoRow } from "@/components/InfoRow";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { EVENT_STATUS_TONES } from "@/constants/colors";
import { useEventFormat } from "@/lib/discovery/eventFormat";
import { useFormat } from "@/lib/format";

export function EventSummary({ event, status }: { event: Event; status: Event["status"] }) {
  const { t } = useTranslation();
  const { formatVenue } = useFormat();
  const { formatFullSchedule } = useEventFormat();
  return (
    <Hero
      imageId={event.coverImageId}
      variant="thumbnail"
      overlay={<Pill tone="overlay" label={t(`common.categories.${event.category}`)} />}
    >
      <Pill tone={EVENT_STATUS_TONES[status]} label={t(`eventEditing.details.status.${status}`)} />
      <Text role="heading" variant="section">
        {event.title}
      </Text>
      <InfoRow icon={Calendar} text={formatFullSchedule(event)} />
      <InfoRow icon={event.mode === "online" ? Video : MapPin} text={formatVenue(event)} />
      {event.artists.length > 0 && (
        <InfoRow icon={MicVocal} text={event.artists.join(", ")} numberOfLines={2} />
      )}
    </Hero>
  );
}
