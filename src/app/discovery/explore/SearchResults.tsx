import type { EventFilters } from "@tamani/domain";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { CompactEventCard } from "@/components/EventCard";
import { PagedList } from "@/components/PagedList";
import { StateCard } from "@/components/StateCard";
import { useEventList } from "@/lib/discovery/eventList";

interface SearchResultsProps {
  filters: EventFilters;
  /** Absent when there is nothing to clear. */
  onClear?: () => void;
}

export function SearchResults({ filters, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const query = useEventList(filters);
  return (
    <PagedList
      query={query}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <CompactEventCard event={item} />}
      emptyState={
        <StateCard
          icon={SearchX}
          title={t("discovery.search.emptyTitle")}
          message={t(onClear ? "discovery.search.emptyMessage" : "discovery.search.noEvents")}
          action={onClear && { label: t("discovery.search.clearSearch"), onPress: onClear }}
        />
      }
    />
  );
}
