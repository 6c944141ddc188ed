import type { EventStatistics } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { NetRevenue } from "@/components/NetRevenue";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/layout";
import { useFormat } from "@/lib/format";

/** Rounds down, so that 100% means that nothing remains. */
function getPercentage(count: number, totalCount: number): number {
  return totalCount > 0 ? Math.min(100, Math.floor((100 * count) / totalCount)) : 0;
}

export function RevenueCard({ statistics: { totals, capacity } }: { statistics: EventStatistics }) {
  const { t } = useTranslation();
  const soldText = t("workspace.soldOfCapacity", { count: totals.soldCount, capacity });
  return (
    <Card style={styles.revenue}>
      <NetRevenue totals={totals} />
      <ProgressBar label={soldText} value={totals.soldCount} maxValue={capacity} />
      <Row justify="space-between">
        <Text variant="metadata" color="secondaryText">
          {soldText}
        </Text>
        <Text variant="label">
          {t("workspace.percentage", { value: getPercentage(totals.soldCount, capacity) })}
        </Text>
      </Row>
    </Card>
  );
}

function Tile({ label, value, caption }: Record<"label" | "value" | "caption", string>) {
  return (
    <Card accessible style={styles.tile}>
      <Text variant="metadata" color="secondaryText">
        {label}
      </Text>
      <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Card>
  );
}

/** The check-in rate and the votes of the event's competitions. */
export function AttendanceTiles({ statistics }: { statistics: EventStatistics }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const { admittedCount, voteCount } = statistics;
  const { soldCount } = statistics.totals;
  return (
    <Row gap="md" align="stretch">
      <Tile
        label={t("workspace.statistics.checkIns")}
        value={t("workspace.percentage", { value: getPercentage(admittedCount, soldCount) })}
        caption={t("workspace.statistics.checkInCount", { admittedCount, soldCount })}
      />
      <Tile
        label={t("workspace.statistics.votes")}
        value={formatInteger(voteCount ?? 0)}
        caption={t(`workspace.statistics.${voteCount === null ? "noCompetition" : "votesHint"}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  revenue: { gap: SPACING.sm },
  tile: { flex: 1, gap: 0 },
});
