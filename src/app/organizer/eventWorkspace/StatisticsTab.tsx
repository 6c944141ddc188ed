import { getEventStatus, type Event, type EventStatistics } from "@tamani/domain";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { DailySalesChart } from "@/components/DailySalesChart";
import { Notice } from "@/components/Notice";
import { OperatorBreakdown, SalesBreakdown } from "@/components/SalesBreakdown";
import { SalesStatement } from "@/components/SalesStatement";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { StatisticsView } from "@/components/StatisticsView";
import { useCurrentTime } from "@/lib/clock";
import { useEventStatistics } from "@/lib/workspace/dashboard";
import { AttendanceTiles, RevenueCard } from "./summaryCards";
import { useShareAction } from "./useShareAction";

function SalesCards({ event, statistics }: { event: Event; statistics: EventStatistics }) {
  const { t } = useTranslation();
  const { totals, ticketTypes } = statistics;
  // Refunds bring every chart to zero.
  if (event.status === "cancelled") return <SalesStatement totals={totals} />;

  const items = ticketTypes.map(({ id, name }) => ({
    id,
    name,
    caption: t("workspace.statistics.sold", { count: totals.byItem[id]?.soldCount ?? 0 }),
  }));
  return (
    <>
      <DailySalesChart
        title={t("workspace.statistics.byDay")}
        byDay={totals.byDay}
        timeZone={event.timeZone}
        endsAt={event.endsAt}
      />
      <SalesBreakdown
        title={t("workspace.statistics.byType")}
        totals={totals.byItem}
        items={items}
      />
      <AttendanceTiles statistics={statistics} />
      <OperatorBreakdown totals={totals.byOperator} />
      <SalesStatement totals={totals} />
    </>
  );
}

export function StatisticsTab({ event }: { event: Event }) {
  const { t } = useTranslation();
  const query = useEventStatistics(event.id);
  const shareAction = useShareAction(event);
  const emptyState = getEventStatus(event, useCurrentTime()) === "published" ? "onSale" : "closed";
  return (
    <ScrollContent onRefresh={query.refetch}>
      {event.status === "cancelled" && (
        <Notice tone="warning" message={t("workspace.statistics.cancelled")} />
      )}
      <StatisticsView query={query}>
        {(statistics) => (
          <>
            <RevenueCard statistics={statistics} />
            {Object.keys(statistics.totals.byDay).length > 0 ? (
              <SalesCards event={event} statistics={statistics} />
            ) : (
              <>
                {statistics.voteCount !== null && <AttendanceTiles statistics={statistics} />}
                <StateCard
                  icon={Ticket}
                  title={t(`workspace.statistics.empty.${emptyState}.title`)}
                  message={t(`workspace.statistics.empty.${emptyState}.message`)}
                  action={shareAction}
                />
              </>
            )}
          </>
        )}
      </StatisticsView>
    </ScrollContent>
  );
}
