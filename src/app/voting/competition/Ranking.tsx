import type { CompetitionPhase, Contestant } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import Animated, { LinearTransition, ReduceMotion } from "react-native-reanimated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ContestantSummary } from "@/components/ContestantSummary";
import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { useIsOnline } from "@/lib/network";
import { hasRanking } from "@/lib/voting/phase";

const PODIUM_SIZE = 3;
const REORDER_DURATION_MS = 450;
const REORDER = LinearTransition.duration(REORDER_DURATION_MS).reduceMotion(ReduceMotion.System);

interface RankingProps {
  /** From first to last. */
  contestants: Contestant[];
  phase: CompetitionPhase;
  onSelect: (contestantId: string) => void;
}

export function Ranking({ contestants, phase, onSelect }: RankingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const photoSize = useIsWindowNarrow() ? 44 : 56;
  const isRanked = hasRanking(phase);
  const leaderVotes = contestants[0]?.votes ?? 0;
  const rows = isRanked
    ? contestants
    : [...contestants].sort((left, right) => left.sortIndex - right.sortIndex);

  function renderRow(contestant: Contestant, index: number) {
    const { id, name, votes } = contestant;
    const rank = index + 1;
    const voteText = t("voting.voteCount", { count: votes });
    return (
      <Animated.View
        key={id}
        role="listitem"
        layout={REORDER}
        style={[styles.row, index > 0 && styles.divided]}
      >
        <Touchable
          label={isRanked ? t("voting.rowLabel", { rank, name, voteText }) : name}
          onPress={() => onSelect(id)}
          style={styles.summary}
        >
          {isRanked && (
            <Text
              variant="cardTitle"
              color={rank <= PODIUM_SIZE ? "price" : "secondaryText"}
              align="center"
              isTabular
              style={styles.rank}
            >
              {rank}
            </Text>
          )}
          <ContestantSummary contestant={contestant} photoSize={photoSize}>
            {isRanked && (
              <Stack gap="xs">
                <Text variant="label" color="price" isTabular>
                  {voteText}
                </Text>
                <ProgressBar label={name} value={votes} maxValue={leaderVotes} />
              </Stack>
            )}
          </ContestantSummary>
        </Touchable>
        {phase === "open" && (
          <Button
            isCompact
            label={t("voting.vote")}
            aria-label={t("voting.voteFor", { name })}
            isDisabled={!isOnline}
            onPress={() => onSelect(id)}
          />
        )}
      </Animated.View>
    );
  }

  return (
    <Card isFlush role="list" aria-label={t("voting.ranking")} style={styles.card}>
      {rows.map(renderRow)}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.md },
  // Opaque, because rows cross while they move to their new rank.
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  rank: { minWidth: 18, flexShrink: 0 },
}));
