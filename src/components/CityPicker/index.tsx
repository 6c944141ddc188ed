import {
  CITIES,
  countrySchema,
  createSearchTokens,
  tokenizeSearchText,
  type City,
} from "@tamani/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { OptionRow } from "../OptionRow";
import { SearchField } from "../SearchField";
import { Sheet } from "../Sheet";
import { Stack } from "../Stack";
import { Text } from "../Text";

interface CityPickerProps {
  selectedCityId: string | null;
  onSelect: (city: City) => void;
  /** Further choices, between the search field and the cities. */
  children?: ReactNode;
}

/** The bundled cities by country, with a field that matches the name of either. */
export function CityPicker({ selectedCityId, onSelect, children }: CityPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const words = tokenizeSearchText(searchText);
  const matchingCities = CITIES.filter((city) => {
    const tokens = createSearchTokens([city.name, t(`common.countries.${city.country}`)]);
    return words.every((word) => tokens.includes(word));
  });
  const sections = countrySchema.options
    .map((country) => ({
      country,
      cities: matchingCities.filter((city) => city.country === country),
    }))
    .filter(({ cities }) => cities.length > 0);

  return (
    <Stack>
      <SearchField label={t("discovery.city.search")} value={searchText} onChange={setSearchText} />
      {words.length === 0 && children}
      {sections.length === 0 && <Text color="secondaryText">{t("discovery.city.noMatch")}</Text>}
      {sections.map(({ country, cities }) => (
        <Stack key={country} role="radiogroup" gap="none">
          <Text role="heading" variant="pill" color="secondaryText" style={styles.country}>
            {t(`common.countries.${country}`)}
          </Text>
          {cities.map((city) => (
            <OptionRow
              key={city.id}
              label={city.name}
              isSelected={city.id === selectedCityId}
              onPress={() => onSelect(city)}
            />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

interface CityPickerSheetProps extends CityPickerProps {
  isOpen: boolean;
  /** Also called after a choice. */
  onClose: () => void;
}

export function CityPickerSheet({ isOpen, onClose, onSelect, ...props }: CityPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("discovery.city.title")} isOpen={isOpen} onClose={onClose}>
      <CityPicker
        onSelect={(city) => {
          onSelect(city);
          onClose();
        }}
        {...props}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  country: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
