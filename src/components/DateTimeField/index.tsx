import { DAY_MS, formatTimeZone, HOUR_MS } from "@tamani/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { useSettings } from "@/contexts/settings";
import { useTheme } from "@/contexts/theme";
import { useFormat } from "@/lib/format";
import { Button } from "../Button";
import { Field, type FieldProps } from "../Field";
import { SelectButton } from "../SelectButton";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

interface DateTimeFieldProps extends FieldProps {
  /** Epoch milliseconds. */
  value: number | null;
  onChange: (time: number) => void;
  timeZone: string;
  /** Where the picker opens while there is no value. Defaults to this hour tomorrow. */
  suggestedTime?: number | null;
  placeholder?: string;
}

function getDefaultTime(): number {
  return Math.floor((Date.now() + DAY_MS) / HOUR_MS) * HOUR_MS;
}

/** A date and time that is entered and shown in `timeZone`, whatever the device's. */
export function DateTimeField({
  value,
  onChange,
  timeZone,
  suggestedTime,
  placeholder,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { dateTimePicker } = useRuntime();
  const { locale } = useSettings();
  const { isDark } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetTime, setSheetTime] = useState(0);

  async function openPicker() {
    Keyboard.dismiss();
    const initialTime = value ?? suggestedTime ?? getDefaultTime();
    if (dateTimePicker.kind === "dialog") {
      const time = await dateTimePicker.pickTime(initialTime, timeZone);
      if (time !== null) onChange(time);
    } else {
      setSheetTime(initialTime);
      setIsSheetOpen(true);
    }
  }

  function confirmSheet() {
    onChange(sheetTime);
    setIsSheetOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <SelectButton
        label={fieldProps.label}
        text={
          value === null
            ? (placeholder ?? t("eventEditing.dateTime.placeholder"))
            : formatTime(value, timeZone, "dateTimeWithYear")
        }
        icon={CalendarClock}
        isEmpty={value === null}
        isInvalid={fieldProps.errorCode !== undefined}
        onPress={openPicker}
      />
      {dateTimePicker.kind === "inline" && (
        <Sheet title={fieldProps.label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
          <dateTimePicker.InlinePicker
            label={fieldProps.label}
            time={sheetTime}
            timeZone={timeZone}
            locale={locale}
            isDark={isDark}
            onChange={setSheetTime}
          />
          <Text variant="metadata" color="secondaryText" align="center">
            {t("eventEditing.dateTime.timeZone", { timeZone: formatTimeZone(sheetTime, timeZone) })}
          </Text>
          <Button label={t("eventEditing.dateTime.confirm")} onPress={confirmSheet} />
        </Sheet>
      )}
    </Field>
  );
}
