import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/format";
import { Card } from "../Card";
import { Notice } from "../Notice";
import { QueryView, type QueryState } from "../QueryView";
import { Skeleton } from "../Skeleton";
import { Stack } from "../Stack";

export function StatisticsSkeleton() {
  return (
    <Stack>
      <Card>
        <Skeleton width="30%" />
        <Skeleton width="70%" height={32} />
        <Skeleton height={6} />
        <Skeleton width="50%" />
      </Card>
      <Card>
        <Skeleton width="60%" height={18} />
        <Skeleton height={120} />
      </Card>
    </Stack>
  );
}

interface StatisticsViewProps<Statistics> {
  query: QueryState<Statistics> & { isRefetchError: boolean };
  children: (statistics: Statistics) => ReactNode;
}

/** Shows the last figures received, under a warning when their refresh has failed. */
export function StatisticsView<Statistics>({ query, children }: StatisticsViewProps<Statistics>) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  return (
    <>
      {query.isRefetchError && (
        <Notice
          tone="warning"
          title={t("workspace.statistics.stale")}
          message={formatError(query.error)}
          action={{ label: t("common.retry"), onPress: () => query.refetch() }}
        />
      )}
      <QueryView query={query} skeleton={<StatisticsSkeleton />}>
        {children}
      </QueryView>
    </>
  );
}
