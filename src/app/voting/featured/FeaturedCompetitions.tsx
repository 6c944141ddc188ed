import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SectionHeader } from "@/components/SectionHeader";
import { Stack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useCompetitionList } from "@/lib/voting/competitionList";
import { CompetitionCard } from "../competitions/CompetitionCard";

const MAX_COMPETITION_COUNT = 5;
/** Leaves the edge of the next card in view. */
const CARD_WIDTH_RATIO = 0.8;

/** The open competitions that end soonest. Without any, Home has no such section. */
export function FeaturedCompetitions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  const competitions = useCompetitionList("open").data?.slice(0, MAX_COMPETITION_COUNT) ?? [];
  if (competitions.length === 0) return null;

  const width =
    competitions.length === 1 ? windowWidth - 2 * SPACING.lg : windowWidth * CARD_WIDTH_RATIO;
  return (
    <Stack gap="xs">
      <SectionHeader
        title={t("voting.featuredTitle")}
        action={{
          label: t("common.seeAll"),
          "aria-label": t("voting.seeAll"),
          onPress: () => navigation.navigate("Tabs", { screen: "Competitions" }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + SPACING.md}
        decelerationRate="fast"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {competitions.map((competition) => (
          <CompetitionCard key={competition.id} competition={competition} style={{ width }} />
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
