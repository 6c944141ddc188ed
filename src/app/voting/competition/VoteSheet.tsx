import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Competition, CompetitionPhase, Contestant, VotePack } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { ContestantSummary } from "@/components/ContestantSummary";
import { QueryView, type QueryState } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { RowSkeletons } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PhaseNotice, UnavailableButton } from "./PhaseNotice";
import { ShareButton } from "./ShareButton";
import { VoteForm } from "./VoteForm";

interface VoteSheetProps {
  competition: Competition;
  phase: CompetitionPhase;
  ranking: Contestant[];
  votePacks: QueryState<VotePack[]>;
  /** The sheet is open while this names a contestant of `ranking`. */
  contestantId: string | undefined;
  onClose: () => void;
}

export function VoteSheet(props: VoteSheetProps) {
  const { competition, phase, ranking, votePacks, contestantId, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const index = ranking.findIndex(({ id }) => id === contestantId);
  const contestant = ranking[index];
  // A modal would also cover a screen that a link opens above this one.
  if (!contestant || !isFocused) return null;

  const voteText = t("voting.voteCount", { count: contestant.votes });
  const isRanked = phase !== "upcoming" && phase !== "cancelled";
  return (
    <Sheet
      isOpen
      title={phase === "open" ? t("voting.sheet.title") : t("voting.title")}
      onClose={onClose}
    >
      <Row>
        <ContestantSummary contestant={contestant}>
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {isRanked ? t("voting.standing", { rank: index + 1, voteText }) : competition.name}
          </Text>
        </ContestantSummary>
        {(phase === "open" || phase === "upcoming") && (
          <ShareButton competitionName={competition.name} contestant={contestant} />
        )}
      </Row>
      {phase === "open" ? (
        <QueryView query={votePacks} skeleton={<RowSkeletons rowCount={2} />}>
          {(packs) => (
            <VoteForm
              contestant={contestant}
              votePacks={packs}
              onOpenOrder={(orderId) => {
                onClose();
                navigation.navigate("Payment", { orderId });
              }}
            />
          )}
        </QueryView>
      ) : (
        <>
          <PhaseNotice competition={competition} phase={phase} />
          <UnavailableButton phase={phase} />
        </>
      )}
    </Sheet>
  );
}
