import { categorySchema, eventModeSchema, getCity } from "@tamani/domain";
import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Shapes from "lucide-react-native/icons/shapes";
import Video from "lucide-react-native/icons/video";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { CityPickerSheet } from "@/components/CityPicker";
import { IconButton } from "@/components/IconButton";
import { OptionRow } from "@/components/OptionRow";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { DayRangePicker, useDayRangeFormat } from "./DayRangePicker";
import { createFilters, hasActiveFilter, type SearchFilters } from "./searchFilters";

type FilterName = keyof SearchFilters;

const FILTER_ICONS: [FilterName, LucideIcon][] = [
  ["area", MapPin],
  ["dayRange", Calendar],
  ["category", Shapes],
  ["mode", Video],
];

interface OptionListProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <Stack role="radiogroup" gap="none">
      {options.map((option) => (
        <OptionRow
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}

function useFilterTexts({ area, dayRange, category, mode }: SearchFilters) {
  const { t } = useTranslation();
  const formatDayRange = useDayRangeFormat();
  const cityName = area && getCity(area.cityId).name;
  return {
    area: area?.hasNeighbors ? t("discovery.city.withNeighbors", { cityName }) : cityName,
    dayRange: dayRange && formatDayRange(dayRange),
    category: category && t(`discovery.categories.${category}`),
    mode: mode && t(`discovery.search.modes.${mode}`),
  };
}

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

/** One chip per filter, which shows its value and opens its sheet. */
export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const texts = useFilterTexts(filters);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);

  function openSheet(name: FilterName) {
    Keyboard.dismiss();
    setOpenFilter(name);
  }

  function applyChange(change: Partial<SearchFilters>) {
    onChange({ ...filters, ...change });
    setOpenFilter(null);
  }

  function getSheetProps(name: FilterName) {
    return { isOpen: openFilter === name, onClose: () => setOpenFilter(null) };
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {hasActiveFilter(filters) && (
          <IconButton
            icon={X}
            label={t("discovery.search.clearFilters")}
            onPress={() => onChange(createFilters())}
          />
        )}
        {FILTER_ICONS.map(([name, icon]) => (
          <Chip
            key={name}
            role="button"
            aria-checked={undefined}
            icon={icon}
            label={texts[name] ?? t(`discovery.search.filters.${name}`)}
            isSelected={filters[name] !== null}
            onPress={() => openSheet(name)}
          />
        ))}
      </ScrollView>

      <CityPickerSheet
        {...getSheetProps("area")}
        selectedCityId={filters.area?.cityId ?? null}
        onSelect={({ id }) => applyChange({ area: { cityId: id, hasNeighbors: false } })}
      >
        <OptionRow
          label={t("discovery.city.all")}
          isSelected={filters.area === null}
          onPress={() => applyChange({ area: null })}
        />
      </CityPickerSheet>
      <Sheet {...getSheetProps("dayRange")} title={t("discovery.search.filters.dayRange")}>
        <DayRangePicker
          value={filters.dayRange}
          onChange={(dayRange) => applyChange({ dayRange })}
        />
      </Sheet>
      <Sheet {...getSheetProps("category")} title={t("discovery.search.filters.category")}>
        <OptionList
          options={[null, ...categorySchema.options].map((value) => ({
            value,
            label: t(value ? `discovery.categories.${value}` : "discovery.search.anyCategory"),
          }))}
          value={filters.category}
          onChange={(category) => applyChange({ category })}
        />
      </Sheet>
      <Sheet {...getSheetProps("mode")} title={t("discovery.search.filters.mode")}>
        <OptionList
          options={[null, ...eventModeSchema.options].map((value) => ({
            value,
            label: t(`discovery.search.modes.${value ?? "any"}`),
          }))}
          value={filters.mode}
          onChange={(mode) => applyChange({ mode })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
