import {
  EMPTY_EVENT_FILTERS,
  EVENT_PAGE_SIZE,
  getEventStatus,
  getNearbyCityIds,
  listEventsContract,
  type Category,
  type EventFilters,
  type ResponseOf,
} from "@tamani/domain";
import { useEffect, useMemo } from "react";
import { useCallablePages } from "../callableHooks";
import { useCurrentTime } from "../clock";

const selectPage = (page: ResponseOf<typeof listEventsContract>) => [page.events];

/** Lists events by start time, and keeps them readable offline. */
export function useEventList(filters: EventFilters, { enabled = true } = {}) {
  const query = useCallablePages(listEventsContract, filters, selectPage, {
    isPersisted: true,
    enabled,
  });
  const { data: pages, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const now = useCurrentTime();

  const events = useMemo(() => {
    // An event that is rescheduled between two calls can be on two pages.
    const eventsById = new Map(pages?.flat().map((event) => [event.id, event]));
    // A stored list can be days old.
    return (
      pages && [...eventsById.values()].filter((event) => getEventStatus(event, now) !== "ended")
    );
  }, [now, pages]);

  // The server reads a bounded number of events per call, so a match may lie behind empty pages.
  const isPageIncomplete = (events?.length ?? 0) < EVENT_PAGE_SIZE || pages?.at(-1)?.length === 0;
  useEffect(() => {
    if (isPageIncomplete && hasNextPage && fetchStatus === "idle" && !isError) void fetchNextPage();
  }, [fetchNextPage, fetchStatus, hasNextPage, isError, isPageIncomplete, pages]);

  return { ...query, data: events };
}

/** Lists the events in and around a city, or everywhere when `cityId` is null. */
export function useNearbyEvents(
  cityId: string | null,
  category: Category | null = null,
  options?: { enabled: boolean },
) {
  const cityIds = cityId === null ? null : getNearbyCityIds(cityId);
  return useEventList({ ...EMPTY_EVENT_FILTERS, cityIds, category }, options);
}
