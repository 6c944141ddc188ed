import { StackActions, useNavigation } from "@react-navigation/native";
import { formatCode, type VoteOrder } from "@tamani/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ContestantSummary } from "@/components/ContestantSummary";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { Skeleton } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/layout";
import { useMarkOutcomeShown } from "@/lib/orders/attempts";
import { useRanking } from "@/lib/voting/competition";
import { playHaptic } from "@/services/haptics";
import { ShareButton } from "../competition/ShareButton";

function UpdatedRank({ order }: { order: VoteOrder }) {
  const { t } = useTranslation();
  const { data: ranking = [], error } = useRanking(order.competitionId);
  const index = ranking.findIndex(({ id }) => id === order.contestantId);
  const contestant = ranking[index];
  // A stored ranking can predate these votes.
  if (!contestant || (contestant.voteCountReachedAt ?? 0) < (order.paidAt ?? 0))
    return !error && <Skeleton height={64} radius={RADII.button} />;
  return (
    <Row aria-live="polite">
      <ContestantSummary contestant={contestant} photoSize={64}>
        <Text weight="extrabold" color="price">
          {t("voting.counted.rank", { rank: index + 1, contestantCount: ranking.length })}
        </Text>
        <Text variant="metadata" color="secondaryText" isTabular>
          {t("voting.voteCount", { count: contestant.votes })}
        </Text>
      </ContestantSummary>
      <ShareButton competitionName={order.title} contestant={contestant} />
    </Row>
  );
}

/** The success state of a vote order: the updated rank and the receipt code. */
export function VoteCountedCard({ order }: { order: VoteOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { competitionId, contestantId, receiptCode, quantity, itemName } = order;
  useMarkOutcomeShown(order.id, true);
  useEffect(() => playHaptic("success"), []);

  function openCompetition(params?: { contestantId: string }) {
    navigation.dispatch(StackActions.popTo("Competition", { competitionId, ...params }));
  }

  return (
    <>
      <StateCard
        icon={CircleCheck}
        tone="success"
        borderColor="success"
        title={t("voting.counted.title", { count: quantity })}
        message={t("voting.counted.message", { name: itemName })}
        action={{
          label: t("voting.counted.voteAgain"),
          onPress: () => openCompetition({ contestantId }),
        }}
        secondaryAction={{
          label: t("voting.counted.openRanking"),
          onPress: () => openCompetition(),
        }}
      >
        <Divider />
        <UpdatedRank order={order} />
      </StateCard>
      {receiptCode !== null && (
        <Card isFlush>
          <ListRow
            icon={ShieldCheck}
            tone="success"
            title={formatCode(receiptCode)}
            subtitle={t("voting.counted.verify")}
            onPress={() => navigation.navigate("Ledger", { competitionId, receiptCode })}
          />
        </Card>
      )}
    </>
  );
}
