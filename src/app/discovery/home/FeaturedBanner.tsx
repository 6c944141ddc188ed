import { useNavigation } from "@react-navigation/native";
import { getCity, type ListedEvent } from "@tamani/domain";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "@/components/EventCard/categoryIcons";
import { Hero } from "@/components/Hero";
import { Icon } from "@/components/Icon";
import { Pill } from "@/components/Pill";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useEventFormat } from "@/lib/discovery/eventFormat";

export function FeaturedBanner({ event }: { event: ListedEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortSchedule } = useEventFormat();
  const location = event.mode === "online" ? t("common.online") : getCity(event.cityId).name;
  const subtitle = `${formatShortSchedule(event)} · ${location}`;
  return (
    <Touchable
      label={[t("discovery.home.featured"), event.title, subtitle].join(", ")}
      onPress={() => navigation.navigate("Event", { eventId: event.id })}
    >
      <Hero
        imageId={event.coverImageId}
        variant="thumbnail"
        placeholderIcon={CATEGORY_ICONS[event.category]}
        overlay={<Pill label={t("discovery.home.featured")} tone="overlay" />}
      >
        <Row>
          <Stack gap="none" isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {subtitle}
            </Text>
          </Stack>
          <Icon icon={ArrowRight} color="link" />
        </Row>
      </Hero>
    </Touchable>
  );
}
