import { getDayRangeTimes, type DayRange } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/lib/clock";
import { useEventFormat } from "@/lib/discovery/eventFormat";
import { getShortcutRanges, selectDay } from "./dayRanges";
import { MonthCalendar } from "./MonthCalendar";

export function useDayRangeFormat() {
  const { formatDays } = useEventFormat();
  return (range: DayRange) => formatDays({ ...getDayRangeTimes(range, "UTC"), timeZone: "UTC" });
}

interface DayRangePickerProps {
  value: DayRange | null;
  onChange: (range: DayRange | null) => void;
}

/** A shortcut applies at once; days chosen in the calendar apply with the button. */
export function DayRangePicker({ value, onChange }: DayRangePickerProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [draft, setDraft] = useState<DayRange | null>(null);
  const range = draft ?? value;
  const shortcuts = { anyDate: null, ...getShortcutRanges(now) };
  return (
    <>
      <Row role="radiogroup" isWrapping>
        {(["anyDate", "today", "weekend"] as const).map((name) => (
          <Chip
            key={name}
            label={t(`discovery.search.${name}`)}
            isSelected={
              shortcuts[name]?.firstDay === range?.firstDay &&
              shortcuts[name]?.lastDay === range?.lastDay
            }
            onPress={() => onChange(shortcuts[name])}
          />
        ))}
      </Row>
      <Text variant="metadata" color="secondaryText">
        {t("discovery.search.rangeHint")}
      </Text>
      <MonthCalendar
        now={now}
        range={range}
        onSelectDay={(day) => setDraft(selectDay(draft, day))}
      />
      <Button
        label={t("discovery.search.applyDates")}
        isDisabled={!range}
        onPress={() => onChange(range)}
      />
    </>
  );
}
