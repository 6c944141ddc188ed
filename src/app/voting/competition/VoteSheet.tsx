import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Competition, CompetitionPhase, Contestant, VotePack } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContestantSummary } from "@/components/ContestantSummary";
import { QueryView, type QueryState } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { RowSkeletons } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { PaymentFormValues } from "@/lib/orders/paymentForm";
import { hasRanking } from "@/lib/voting/phase";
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
  // The draft outlives the sheet, so that closing it by accident loses no typed number.
  const [paymentDraft, setPaymentDraft] = useState<PaymentFormValues | null>(null);
  const index = ranking.findIndex(({ id }) => id === contestantId);
  const contestant = ranking[index];
  // A modal would also cover a screen that a link opens above this one.
  if (!contestant || !isFocused) return null;

  const voteText = t("voting.voteCount", { count: contestant.votes });

  function openOrder(orderId: string) {
    setPaymentDraft(null);
    onClose();
    navigation.navigate("Payment", { orderId });
  }

  return (
    <Sheet
      isOpen
      title={phase === "open" ? t("voting.sheet.title") : t("voting.title")}
      onClose={onClose}
    >
      <Row>
        <ContestantSummary contestant={contestant}>
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {hasRanking(phase)
              ? t("voting.standing", { rank: index + 1, voteText })
              : competition.name}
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
              paymentDraft={paymentDraft}
              onPaymentEdit={setPaymentDraft}
              onOpenOrder={openOrder}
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
