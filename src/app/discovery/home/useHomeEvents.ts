import type { Category } from "@tamani/domain";
import { useCurrentTime } from "@/lib/clock";
import { useNearbyEvents } from "@/lib/discovery/eventList";

/** Returns the events around a city, and features its next festival or else its next event. */
export function useHomeEvents(cityId: string | null, category: Category | null) {
  const hasBanner = cityId !== null;
  const list = useNearbyEvents(cityId, category);
  const allEvents = useNearbyEvents(cityId);
  const festivals = useNearbyEvents(cityId, "festival", { enabled: hasBanner });
  const now = useCurrentTime();

  const isFeaturedLoading = hasBanner && (festivals.isLoading || allEvents.isLoading);
  const featuredEvent =
    hasBanner && !isFeaturedLoading
      ? (festivals.data?.[0] ?? allEvents.data?.find(({ startsAt }) => startsAt > now))
      : undefined;

  // The same picture twice in a row looks like a fault.
  const [firstEvent, ...laterEvents] = list.data ?? [];
  const isRepeated =
    category === null && laterEvents.length > 0 && firstEvent?.id === featuredEvent?.id;

  const query = {
    ...list,
    data: isRepeated ? laterEvents : list.data,
    refetch: () => Promise.all([list.refetch(), hasBanner && festivals.refetch()]),
  };
  return { query, featuredEvent, isFeaturedLoading };
}
