import { countrySchema, formatTimeZone, TIME_ZONES } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/Field";
import { OptionRow } from "@/components/OptionRow";
import { SelectButton } from "@/components/SelectButton";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { useCurrentTime } from "@/lib/clock";

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** A time zone, chosen by its country. */
export function TimeZoneField({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("competitionEditing.fields.timeZone");
  const options = countrySchema.options.map((country) => ({
    timeZone: TIME_ZONES[country],
    countryName: t(`common.countries.${country}`),
  }));
  const selectedName = options.find(({ timeZone }) => timeZone === value)?.countryName;

  return (
    <Field label={label}>
      <SelectButton
        label={label}
        text={`${selectedName} (${formatTimeZone(now, value)})`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Stack role="radiogroup" gap="none">
          {options.map(({ timeZone, countryName }) => (
            <OptionRow
              key={timeZone}
              label={countryName}
              detail={formatTimeZone(now, timeZone)}
              isSelected={timeZone === value}
              onPress={() => {
                onChange(timeZone);
                setIsOpen(false);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </Field>
  );
}
