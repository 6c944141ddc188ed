import type { Competition, CompetitionStatistics } from "@tamani/domain";
import Vote from "lucide-react-native/icons/vote";
import { useTranslation } from "react-i18next";
import { CancellationProgressCard } from "@/components/CancellationProgressCard";
import { Card } from "@/components/Card";
import { DailySalesChart } from "@/components/DailySalesChart";
import { NetRevenue } from "@/components/NetRevenue";
import { OperatorBreakdown, SalesBreakdown } from "@/components/SalesBreakdown";
import { SalesStatement } from "@/components/SalesStatement";
import { StateCard } from "@/components/StateCard";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/layout";

interface StatisticsCardsProps {
  competition: Competition;
  statistics: CompetitionStatistics;
}

function SalesCards({ competition, statistics: { totals, contestants } }: StatisticsCardsProps) {
  const { t } = useTranslation();
  const formatVotes = (count = 0) => t("voting.voteCount", { count });
  return (
    <>
      <Card accessible style={{ gap: SPACING.xs }}>
        <NetRevenue totals={totals} />
        <Text variant="label">{formatVotes(totals.soldCount)}</Text>
      </Card>
      <DailySalesChart
        title={t("competitionEditing.workspace.byDay")}
        byDay={totals.byDay}
        timeZone={competition.timeZone}
        endsAt={competition.endsAt}
      />
      <SalesBreakdown
        title={t("competitionEditing.workspace.byContestant")}
        totals={totals.byItem}
        items={contestants.map(({ id, name }) => ({
          id,
          name,
          caption: formatVotes(totals.byItem[id]?.soldCount),
        }))}
      />
      <OperatorBreakdown totals={totals.byOperator} />
    </>
  );
}

export function StatisticsCards({ competition, statistics }: StatisticsCardsProps) {
  const { t } = useTranslation();
  const { totals, isCancellationPending } = statistics;
  const hasSales = totals.grossXof > 0;

  if (competition.status === "cancelled") {
    // The listener can report the cancellation before the statistics have been fetched again.
    const isDone = !isCancellationPending && totals.refundedXof === totals.grossXof;
    return (
      <>
        <CancellationProgressCard
          isDone={isDone}
          value={totals.refundedXof}
          maxValue={totals.grossXof}
          message={t(`competitionEditing.cancel.${isDone ? "done" : "running"}`)}
        />
        {hasSales && <SalesStatement totals={totals} />}
      </>
    );
  }
  if (!hasSales) {
    return (
      <StateCard
        icon={Vote}
        title={t("competitionEditing.workspace.emptyTitle")}
        message={t(
          `competitionEditing.workspace.${competition.status === "open" ? "emptyMessage" : "closedEmptyMessage"}`,
        )}
      />
    );
  }
  return (
    <>
      <SalesCards competition={competition} statistics={statistics} />
      <SalesStatement totals={totals} />
    </>
  );
}
