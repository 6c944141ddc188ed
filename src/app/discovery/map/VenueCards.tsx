import type { ListedEvent } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { CompactEventCard } from "@/components/EventCard";
import { Pill } from "@/components/Pill";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";

/** How much of the next card shows, as the cue to swipe. */
const NEXT_CARD_VISIBLE_WIDTH = 20;

/** The cards of one venue's events, side by side. */
export function VenueCards({ events }: { events: ListedEvent[] }) {
  const { t } = useTranslation();
  const hasSeveral = events.length > 1;
  const width =
    useWindowDimensions().width - 2 * SPACING.md - (hasSeveral ? NEXT_CARD_VISIBLE_WIDTH : 0);
  return (
    <View aria-live="polite">
      {hasSeveral && (
        <View style={styles.count}>
          <Pill tone="overlay" label={t("map.venueCount", { eventCount: events.length })} />
        </View>
      )}
      <FlatList
        horizontal
        data={events}
        renderItem={({ item }) => (
          <View style={[styles.card, { width }]}>
            <CompactEventCard event={item} />
          </View>
        )}
        initialNumToRender={2}
        snapToInterval={width + SPACING.sm}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    bottom: "100%",
    left: SPACING.md,
    right: TOUCH_TARGET_SIZE + SPACING.xl,
    paddingBottom: SPACING.sm,
    pointerEvents: "none",
  },
  content: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  card: { justifyContent: "flex-end", marginRight: SPACING.sm },
});
