import { DATE_LOCALES, DAYS_PER_WEEK, type DayRange } from "@tamani/domain";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useSettings } from "@/contexts/settings";
import { createThemedStyles } from "@/contexts/theme";
import { getLocalDayKey } from "./dayRanges";

/** Every month shows the most weeks that one can span, so that the arrows stay in place. */
const WEEK_COUNT = 6;

function getWeeks(month: Date): Date[][] {
  const firstMonday = startOfISOWeek(month);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

interface MonthCalendarProps {
  now: number;
  range: DayRange | null;
  onSelectDay: (day: string) => void;
}

export function MonthCalendar({ now, range, onSelectDay }: MonthCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatOptions = { locale: DATE_LOCALES[useSettings().locale] };
  const [month, setMonth] = useState(() => startOfMonth(range ? parseISO(range.firstDay) : now));
  const weeks = getWeeks(month);
  const today = getLocalDayKey(now);

  function renderDay(date: Date) {
    const day = getLocalDayKey(date);
    if (date.getMonth() !== month.getMonth()) return <View key={day} style={styles.cell} />;
    const isEdge = day === range?.firstDay || day === range?.lastDay;
    const isInRange = range !== null && day >= range.firstDay && day <= range.lastDay;
    return (
      <Touchable
        key={day}
        label={format(date, "EEEE d MMMM yyyy", formatOptions)}
        aria-selected={isInRange}
        isDisabled={day < today}
        onPress={() => onSelectDay(day)}
        style={[
          styles.cell,
          day === today && styles.today,
          isInRange && styles.inRange,
          isEdge && styles.edge,
        ]}
      >
        <Text variant="label" color={isEdge ? "onBrightFill" : "text"}>
          {date.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t("discovery.search.previousMonth")}
          isDisabled={month.getTime() <= now}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text role="heading" variant="cardTitle" style={styles.monthName}>
          {format(month, "MMMM yyyy", formatOptions)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t("discovery.search.nextMonth")}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Stack gap="none" style={styles.grid}>
        <Row gap="none" aria-hidden>
          {weeks[0]?.map((date) => (
            <Text
              key={date.getDay()}
              variant="caption"
              color="secondaryText"
              align="center"
              style={styles.weekday}
            >
              {format(date, "EEEEE", formatOptions)}
            </Text>
          ))}
        </Row>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  monthName: { textTransform: "capitalize" },
  // Seven touch targets are wider than the content of a sheet on a 320-point screen.
  grid: { marginHorizontal: -10 },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.card,
  },
  today: { borderColor: colors.inputBorder },
  inRange: { backgroundColor: colors.brandSoft },
  edge: { backgroundColor: colors.brand },
}));
