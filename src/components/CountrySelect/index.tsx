import { countrySchema, getCallingCode, type Country } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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

  function selectCountry(country: Country) {
    onChange(country);
    setIsOpen(false);
  }

  return (
    <>
      <SelectButton
        label={t("common.country")}
        text={`${value} ${getCallingCode(value)}`}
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
