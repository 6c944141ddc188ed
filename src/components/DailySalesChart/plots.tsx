import { View } from "react-native";
import { createThemedStyles } from "@/contexts/theme";
import { ProgressBar } from "../ProgressBar";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;

interface PlotProps {
  days: { count: number; countText: string; weekday: string; accessibleLabel: string }[];
  maxCount: number;
}

export function ColumnPlot({ days, maxCount }: PlotProps) {
  const styles = useStyles();
  return (
    <Row align="flex-end" gap="xs" style={styles.columns}>
      {days.map(({ count, countText, weekday, accessibleLabel }) => (
        <Stack
          key={weekday}
          accessible
          role="img"
          aria-label={accessibleLabel}
          gap="xs"
          align="center"
          isFlexible
        >
          <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
            {countText}
          </Text>
          <View
            style={[
              styles.bar,
              count < maxCount && styles.lowerBar,
              { height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT) },
            ]}
          />
          <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
            {weekday}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** For counts that are wider than a column. */
export function RowPlot({ days, maxCount }: PlotProps) {
  return days.map(({ count, countText, weekday, accessibleLabel }) => (
    <Stack key={weekday} accessible role="img" aria-label={accessibleLabel} gap="xs">
      <Row justify="space-between">
        <Text variant="caption" color="secondaryText">
          {weekday}
        </Text>
        <Text variant="caption" weight="bold">
          {countText}
        </Text>
      </Row>
      <ProgressBar label={weekday} value={count} maxValue={maxCount} />
    </Stack>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  columns: { minHeight: MAX_BAR_HEIGHT + 40 },
  bar: { width: "90%", borderRadius: 6, backgroundColor: colors.brand },
  lowerBar: { opacity: 0.5 },
}));
