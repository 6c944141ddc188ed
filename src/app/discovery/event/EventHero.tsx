import type { Event } from "@tamani/domain";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Share2 from "lucide-react-native/icons/share-2";
import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";
import { BackButton } from "@/components/BackButton";
import { CATEGORY_ICONS } from "@/components/EventCard/categoryIcons";
import { EventStatusPill } from "@/components/EventStatusPill";
import { FavoriteButton } from "@/components/FavoriteButton";
import { Hero } from "@/components/Hero";
import { IconButton } from "@/components/IconButton";
import { InfoRow } from "@/components/InfoRow";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useEventFormat } from "@/lib/discovery/eventFormat";
import { useFormat } from "@/lib/format";
import { useShareEvent } from "@/lib/shareEvent";

/** A longer title is set smaller, so that the date stays in view on a small screen. */
const LONG_TITLE_LENGTH = 40;

export function EventHero({ event }: { event: Event }) {
  const { t } = useTranslation();
  const { formatFullSchedule, appendDistance } = useEventFormat();
  const { formatAddress } = useFormat();
  const shareEvent = useShareEvent(event);
  const isOnline = event.mode === "online";

  return (
    <Hero
      imageId={event.coverImageId}
      placeholderIcon={CATEGORY_ICONS[event.category]}
      overlay={
        <>
          <BackButton />
          <Row>
            <IconButton icon={Share2} label={t("common.share")} onPress={shareEvent} />
            <FavoriteButton event={event} />
          </Row>
        </>
      }
    >
      <EventStatusPill event={event} />
      <Text role="heading" variant={event.title.length > LONG_TITLE_LENGTH ? "price" : "title"}>
        {event.title}
      </Text>
      <InfoRow icon={Calendar} text={formatFullSchedule(event)} />
      <InfoRow
        icon={isOnline ? Video : MapPin}
        text={appendDistance(formatAddress(event), event)}
      />
      {event.artists.length > 0 && <InfoRow icon={MicVocal} text={event.artists.join(", ")} />}
    </Hero>
  );
}
