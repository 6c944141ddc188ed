import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { useDebouncedValue } from "@/lib/debouncedValue";
import { EventMap } from "../map/EventMap";
import { FilterBar } from "./FilterBar";
import {
  createEventFilters,
  createFilters,
  hasActiveFilter,
  type ExploreParams,
} from "./searchFilters";
import { SearchResults } from "./SearchResults";

const VIEWS = ["list", "map"] as const;

export function ExplorePage({ route: { params } }: StaticScreenProps<ExploreParams | undefined>) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(() => createFilters(params));
  const [appliedParams, setAppliedParams] = useState(params);
  const eventFilters = createEventFilters(useDebouncedValue(searchText), filters);

  function resetSearch(nextParams?: ExploreParams) {
    setView("list");
    setSearchText("");
    setFilters(createFilters(nextParams));
  }

  // A tab stays mounted, so Home's "See all" arrives as new params.
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    resetSearch(params);
  }

  const viewOptions = VIEWS.map((value) => ({ value, label: t(`discovery.search.${value}`) }));
  const header = (
    <>
      <TabHeader
        title={t("common.tabs.explore")}
        accessory={
          <ChipGroup layout="wrap" options={viewOptions} value={view} onChange={setView} />
        }
      />
      {view === "list" && (
        <>
          <SearchField
            label={t("discovery.search.field")}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      )}
    </>
  );

  return (
    <Screen header={header}>
      {view === "map" ? (
        <EventMap />
      ) : (
        <SearchResults
          // A new search starts at the top of its list.
          key={JSON.stringify(eventFilters)}
          filters={eventFilters}
          onClear={searchText !== "" || hasActiveFilter(filters) ? () => resetSearch() : undefined}
        />
      )}
    </Screen>
  );
}
