import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { Card } from "../Card";
import { Cover } from "../Cover";
import { EventStatusPill } from "../EventStatusPill";
import { FavoriteButton } from "../FavoriteButton";
import { Pill } from "../Pill";
import { Skeleton } from "../Skeleton";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";
import { CATEGORY_ICONS } from "./categoryIcons";
import { EventDetails, EventLink, EventPrice, type EventProps } from "./parts";

/** A full-width card with a large cover. */
export function EventCard({ event }: EventProps) {
  const { t } = useTranslation();
  return (
    <View>
      <EventLink event={event}>
        <Card isFlush>
          <Cover
            imageId={event.coverImageId}
            placeholderIcon={CATEGORY_ICONS[event.category]}
            placeholderSize="large"
            style={styles.cover}
          >
            <Row gap="xs" isWrapping style={styles.pills}>
              <Pill label={t(`common.categories.${event.category}`)} tone="overlay" />
              <EventStatusPill event={event} />
            </Row>
          </Cover>
          <Stack gap="sm" style={styles.body}>
            <Row justify="space-between" align="flex-start" isWrapping>
              <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
                {event.title}
              </Text>
              <EventPrice event={event} />
            </Row>
            <EventDetails event={event} />
          </Stack>
        </Card>
      </EventLink>
      <FavoriteButton event={event} style={styles.coverHeart} />
    </View>
  );
}

/** A card with a small cover beside the text, for search results, favorites and the map. */
export function CompactEventCard({ event }: EventProps) {
  return (
    <View>
      <EventLink event={event}>
        <Card isFlush style={styles.compactCard}>
          <Cover
            imageId={event.coverImageId}
            placeholderIcon={CATEGORY_ICONS[event.category]}
            style={styles.compactCover}
          />
          <Stack gap="xs" isFlexible>
            <Text variant="cardTitle" numberOfLines={2} style={styles.compactTitle}>
              {event.title}
            </Text>
            <EventDetails event={event} />
            <Row justify="space-between" gap="xs" isWrapping>
              <EventPrice event={event} />
              <EventStatusPill event={event} />
            </Row>
          </Stack>
        </Card>
      </EventLink>
      <FavoriteButton event={event} isPlain style={styles.compactHeart} />
    </View>
  );
}

export function EventCardSkeleton() {
  return (
    <Card isFlush>
      <View style={styles.cover}>
        <Skeleton height="100%" radius={0} />
      </View>
      <Stack gap="sm" style={styles.body}>
        <Skeleton width="70%" height={18} />
        <Skeleton width="45%" />
        <Skeleton width="55%" />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9 },
  pills: { padding: SPACING.md, marginRight: TOUCH_TARGET_SIZE + SPACING.xs },
  // The price moves to its own line when it would leave the title less than this.
  title: { flexGrow: 1, flexBasis: "52%" },
  body: { padding: SPACING.lg, paddingVertical: SPACING.md },
  coverHeart: { position: "absolute", top: SPACING.md, right: SPACING.md },
  compactCard: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  compactCover: { width: "27%", borderRadius: RADII.button },
  compactTitle: { marginRight: SPACING.xl + SPACING.xs },
  compactHeart: { position: "absolute", top: 2, right: 2 },
});
