import type { City } from "@tamani/domain";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompactEventCard } from "@/components/EventCard";
import { PagedList } from "@/components/PagedList";
import { StateCard } from "@/components/StateCard";
import { useNearbyEvents } from "@/lib/discovery/eventList";
import { useIsOnline } from "@/lib/network";

/** Stands in for the map with Home's list, which is stored on the device. */
export function FallbackList({ city, banner }: { city: City | null; banner: ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useNearbyEvents(city?.id ?? null);
  const events = query.data?.filter((event) => event.mode === "in_person");
  return (
    <PagedList
      query={{ ...query, data: events, hasNextPage: query.hasNextPage && isOnline }}
      header={banner}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <CompactEventCard event={item} />}
      emptyState={
        <StateCard
          icon={MapPinOff}
          title={t("map.emptyListTitle")}
          message={t("map.emptyListMessage")}
        />
      }
    />
  );
}
