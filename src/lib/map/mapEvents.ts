import {
  listMapEventsContract,
  MINUTE_MS,
  REGION_BOUNDS,
  SECOND_MS,
  type Bounds,
  type ListedEvent,
  type ResponseOf,
} from "@tamani/domain";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useCallablePages } from "../callableHooks";
import { useDebouncedValue } from "../debouncedValue";

/** Short, so that an organizer who returns to the map finds the event they just published. */
const STALE_TIME_MS = 10 * SECOND_MS;
/** Every movement makes a new cache entry, and few are visited twice. */
const CACHE_LIFETIME_MS = 2 * MINUTE_MS;

const selectEvents = (page: ResponseOf<typeof listMapEventsContract>) => page.events;

/** Lists the events within `bounds`, which is null until the map has reported its visible area. */
export function useMapEvents(bounds: Bounds | null) {
  const settledBounds = useDebouncedValue(bounds);
  const isFocused = useIsFocused();
  const query = useCallablePages(
    listMapEventsContract,
    { bounds: settledBounds ?? REGION_BOUNDS },
    selectEvents,
    {
      enabled: settledBounds !== null && isFocused,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
    },
  );

  // The previous area's pins stay while the next area loads, and if it fails to.
  const [events, setEvents] = useState<ListedEvent[]>([]);
  if (query.data && query.data !== events) setEvents(query.data);

  return {
    events,
    isLoading: bounds !== settledBounds || (query.isFetching ? !query.data : query.isPending),
    error: query.isFetching ? null : query.error,
    isTruncated: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
    retry: () => void query.refetch(),
  };
}

export type MapEvents = ReturnType<typeof useMapEvents>;
