import type { StaticScreenProps } from "@react-navigation/native";
import type { Competition } from "@tamani/domain";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons } from "@/components/Skeleton";
import { SummaryCard } from "@/components/SummaryCard";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/lib/network";
import { useRanking } from "@/lib/voting/competition";
import { useLatestVotes } from "@/lib/voting/ledger";
import { CompetitionView } from "../competition/CompetitionView";
import { ExportCard } from "./ExportCard";
import { ReceiptLookupCard } from "./ReceiptLookupCard";
import { RecountCard } from "./RecountCard";
import { RulesCard } from "./RulesCard";
import { VoteRowItem } from "./VoteRowItem";

interface LedgerProps {
  competition: Competition;
  receiptCode: string | undefined;
}

function Ledger({ competition, receiptCode }: LedgerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const contestants = useRanking(competition.id).data ?? [];
  const latestVotes = useLatestVotes(competition.id);
  const rowProps = { contestants, timeZone: competition.timeZone };
  const refreshButton = (
    <IconButton
      isPlain
      icon={RefreshCw}
      color="link"
      label={t("voting.ledger.latest.refresh")}
      isDisabled={!isOnline || latestVotes.isFetching}
      onPress={() => void latestVotes.refetch()}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t("voting.ledger.shortTitle")} />}>
      <ScrollContent onRefresh={latestVotes.refetch}>
        <SummaryCard
          imageId={competition.coverImageId}
          title={competition.name}
          subtitle={
            competition.status === "cancelled"
              ? t("voting.notices.cancelled.title")
              : t("voting.voteCount", { count: competition.voteCount })
          }
        />
        <ReceiptLookupCard competitionId={competition.id} initialCode={receiptCode} {...rowProps} />
        <RecountCard competitionId={competition.id} />
        <RulesCard />
        <QueryView query={latestVotes} skeleton={<RowSkeletons rowCount={2} />}>
          {(rows) => (
            <Card title={t("voting.ledger.latest.title")} accessory={refreshButton}>
              {rows.length === 0 && (
                <Text color="secondaryText">{t("voting.ledger.latest.empty")}</Text>
              )}
              {rows.map((row) => (
                <VoteRowItem key={row.id} row={row} {...rowProps} />
              ))}
            </Card>
          )}
        </QueryView>
        <ExportCard competition={competition} />
      </ScrollContent>
    </Screen>
  );
}

export function LedgerPage({
  route: { params },
}: StaticScreenProps<{ competitionId: string; receiptCode?: string }>) {
  const { t } = useTranslation();
  return (
    <CompetitionView competitionId={params.competitionId} title={t("voting.ledger.shortTitle")}>
      {(competition) => (
        <Ledger key={competition.id} competition={competition} receiptCode={params.receiptCode} />
      )}
    </CompetitionView>
  );
}
