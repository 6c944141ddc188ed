import { getDayRangeTimes, type DayRange } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/ChipGroup";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/lib/clock";
import { useEventFormat } from "@/lib/discovery/eventFormat";
import { getShortcutRanges, selectDay } from "./dayRanges";
import { MonthCalendar } from "./MonthCalendar";

const SHORTCUT_NAMES = ["anyDate", "today", "weekend"] as const;

function isSameRange(left: DayRange | null, right: DayRange | null): boolean {
  return left?.firstDay === right?.firstDay && left?.lastDay === right?.lastDay;
}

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
      <ChipGroup
        layout="fill"
        options={SHORTCUT_NAMES.map((name) => ({
          value: name,
          label: t(`discovery.search.${name}`),
        }))}
        value={SHORTCUT_NAMES.find((name) => isSameRange(shortcuts[name], range))}
        onChange={(name) => name && onChange(shortcuts[name])}
      />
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
