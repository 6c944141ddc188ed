import { countrySchema, getCallingCode, type Country } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { OptionRow } from "../OptionRow";
import { SelectButton } from "../SelectButton";
import { Sheet } from "../Sheet";

interface CountrySelectProps {
  value: Country;
  onChange: (country: Country) => void;
}

/** The country and calling code in front of a phone number. */
export function CountrySelect({ value, onChange }: CountrySelectProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isWindowNarrow = useIsWindowNarrow();
  const callingCode = getCallingCode(value);

  function selectCountry(country: Country) {
    onChange(country);
    setIsOpen(false);
  }

  return (
    <>
      <SelectButton
        label={t("common.country")}
        text={isWindowNarrow ? callingCode : `${value} ${callingCode}`}
        style={isWindowNarrow && styles.narrowButton}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t("common.country")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {countrySchema.options.map((country) => (
            <OptionRow
              key={country}
              label={t(`common.countries.${country}`)}
              detail={getCallingCode(country)}
              isSelected={country === value}
              onPress={() => selectCountry(country)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ narrowButton: { paddingHorizontal: SPACING.sm, gap: 0 } });
