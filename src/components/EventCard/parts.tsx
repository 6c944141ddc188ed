import { useNavigation } from "@react-navigation/native";
import type { ListedEvent } from "@tamani/domain";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useEventFormat } from "@/lib/discovery/eventFormat";
import { useFormat } from "@/lib/format";
import { InfoRow } from "../InfoRow";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export interface EventProps {
  event: ListedEvent;
}

/** Opens the event's detail screen, and reads as one sentence to a screen reader. */
export function EventLink({ event, children }: EventProps & { children: ReactNode }) {
  const navigation = useNavigation();
  const { formatVenue, formatPrice } = useFormat();
  const { formatShortSchedule } = useEventFormat();
  const details = [formatShortSchedule(event), formatVenue(event), formatPrice(event.minPriceXof)];
  return (
    <Touchable
      label={[event.title, ...details].join(", ")}
      onPress={() => navigation.navigate("Event", { eventId: event.id })}
    >
      {children}
    </Touchable>
  );
}

export function EventDetails({ event }: EventProps) {
  const { formatVenue } = useFormat();
  const { formatShortSchedule, appendDistance } = useEventFormat();
  return (
    <Stack gap="xs">
      <InfoRow icon={Calendar} text={formatShortSchedule(event)} />
      <InfoRow
        icon={event.mode === "online" ? Video : MapPin}
        text={appendDistance(formatVenue(event), event)}
        numberOfLines={2}
      />
    </Stack>
  );
}

export function EventPrice({ event: { minPriceXof } }: EventProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Row gap="xs" align="baseline">
      {minPriceXof > 0 && (
        <Text variant="caption" color="secondaryText">
          {t("discovery.pricePrefix")}
        </Text>
      )}
      <Text variant="cardTitle" weight="extrabold" color="price" numberOfLines={1}>
        {formatPrice(minPriceXof, "F")}
      </Text>
    </Row>
  );
}
