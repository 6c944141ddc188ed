import { getEventStatus, type ListedEvent } from "@tamani/domain";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { CompactEventCard } from "@/components/EventCard";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { StateCard } from "@/components/StateCard";
import { useCurrentTime } from "@/lib/clock";
import { useSearchAction } from "@/lib/discovery/searchAction";
import { useFavoriteEvents } from "@/lib/favorites/favoriteEvents";

/** The next event comes first, and ended or cancelled ones come last. */
function sortEvents(events: ListedEvent[], now: number): ListedEvent[] {
  const isOver = (event: ListedEvent) => getEventStatus(event, now) !== "published";
  return [...events].sort(
    (left, right) => Number(isOver(left)) - Number(isOver(right)) || left.startsAt - right.startsAt,
  );
}

export function FavoritesPage() {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  const query = useFavoriteEvents();
  const now = useCurrentTime();
  return (
    <Screen header={<ScreenHeader title={t("discovery.favorites.title")} />}>
      <PagedList
        query={{ ...query, data: query.data && sortEvents(query.data, now) }}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <CompactEventCard event={item} />}
        emptyState={
          <StateCard
            icon={Heart}
            title={t("discovery.favorites.emptyTitle")}
            message={t("discovery.favorites.emptyMessage")}
            action={searchAction}
          />
        }
      />
    </Screen>
  );
}
