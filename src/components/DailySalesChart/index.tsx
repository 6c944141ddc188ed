import { DAY_MS, DAYS_PER_WEEK, getDayKey, type SalesTotals } from "@tamani/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentTime } from "@/lib/clock";
import { useFormat } from "@/lib/format";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { Row } from "../Stack";
import { Text } from "../Text";
import { ColumnPlot, RowPlot } from "./plots";

/** The largest count that fits above a column in a narrow window. */
const MAX_NARROW_COLUMN_COUNT = 999;

interface DailySalesChartProps {
  title: string;
  byDay: SalesTotals["byDay"];
  /** The time zone of the keys of `byDay`. */
  timeZone: string;
  /** When sales end. The chart opens on the week up to this time or today, whichever is earlier. */
  endsAt: number;
}

/** Returns seven consecutive days. A day's `time` is its midnight in UTC, whatever the time zone. */
function listWeekDays(byDay: SalesTotals["byDay"], lastDayKey: string, weekOffset: number) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const dayOffset = (weekOffset + 1) * DAYS_PER_WEEK - 1 - index;
    const time = Date.parse(lastDayKey) - dayOffset * DAY_MS;
    const key = getDayKey(time, "UTC");
    return { key, time, soldCount: byDay[key]?.soldCount ?? 0 };
  });
}

/** The units sold on each day, a week at a time. */
export function DailySalesChart({ title, byDay, timeZone, endsAt }: DailySalesChartProps) {
  const { t } = useTranslation();
  const isNarrow = useIsWindowNarrow();
  const { formatInteger, formatTime } = useFormat();
  const [weekOffset, setWeekOffset] = useState(0);

  const now = useCurrentTime();
  const endDayKey = getDayKey(Math.min(now, endsAt), timeZone);
  // A late payment is dated after the end.
  const lastDayKey = [endDayKey, ...Object.keys(byDay)].sort().at(-1) ?? endDayKey;
  const days = listWeekDays(byDay, lastDayKey, weekOffset);
  const maxCount = Math.max(1, ...days.map((day) => day.soldCount));
  const hasEarlierSales = Object.keys(byDay).some((key) => days.every((day) => key < day.key));
  const isCurrentWeek = weekOffset === 0 && lastDayKey === getDayKey(now, timeZone);
  const dayLabels = days.map((day) => formatTime(day.time, "UTC", "dayAndMonth"));
  const plotDays = days.map(({ time, soldCount }) => ({
    count: soldCount,
    countText: formatInteger(soldCount),
    weekday: formatTime(time, "UTC", "weekday").replace(".", ""),
    accessibleLabel: `${formatTime(time, "UTC", "longDate")}, ${formatInteger(soldCount)}`,
  }));
  const Plot = isNarrow && maxCount > MAX_NARROW_COLUMN_COUNT ? RowPlot : ColumnPlot;

  return (
    <Card title={title}>
      <Plot days={plotDays} maxCount={maxCount} />
      {(hasEarlierSales || !isCurrentWeek) && (
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t("workspace.sales.previousWeek")}
            isDisabled={!hasEarlierSales}
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
          <Text variant="label">{`${dayLabels[0]} – ${dayLabels.at(-1)}`}</Text>
          <IconButton
            icon={ChevronRight}
            label={t("workspace.sales.nextWeek")}
            isDisabled={weekOffset === 0}
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
        </Row>
      )}
    </Card>
  );
}
