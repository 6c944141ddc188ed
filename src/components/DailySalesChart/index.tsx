import { DAY_MS, DAYS_PER_WEEK, getDayKey, type SalesTotals } from "@tamani/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "@/contexts/theme";
import { useCurrentTime } from "@/lib/clock";
import { useFormat } from "@/lib/format";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;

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
  const styles = useStyles();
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

  return (
    <Card title={title}>
      <Row align="flex-end" gap="xs" style={styles.plot}>
        {days.map(({ key, time, soldCount }) => (
          <Stack
            key={key}
            accessible
            role="img"
            aria-label={`${formatTime(time, "UTC", "longDate")}, ${formatInteger(soldCount)}`}
            gap="xs"
            align="center"
            isFlexible
          >
            <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
              {formatInteger(soldCount)}
            </Text>
            <View
              style={[
                styles.bar,
                soldCount < maxCount && styles.lowerBar,
                { height: Math.max(MIN_BAR_HEIGHT, (soldCount / maxCount) * MAX_BAR_HEIGHT) },
              ]}
            />
            <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
              {formatTime(time, "UTC", "weekday").replace(".", "")}
            </Text>
          </Stack>
        ))}
      </Row>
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

const useStyles = createThemedStyles((colors) => ({
  plot: { minHeight: MAX_BAR_HEIGHT + 40 },
  bar: { width: "90%", borderRadius: 6, backgroundColor: colors.brand },
  lowerBar: { opacity: 0.5 },
}));
