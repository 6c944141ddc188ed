import { useNavigation } from "@react-navigation/native";
import { categorySchema, type Category } from "@tamani/domain";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { EventCard, EventCardSkeleton } from "@/components/EventCard";
import { CATEGORY_ICONS } from "@/components/EventCard/categoryIcons";
import { PagedList } from "@/components/PagedList";
import { SectionHeader } from "@/components/SectionHeader";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { useCurrentTime } from "@/lib/clock";
import { useNearbyEvents } from "@/lib/discovery/eventList";
import { FeaturedCompetitions } from "../../voting/featured/FeaturedCompetitions";
import { BannerSkeleton, FeaturedBanner } from "./FeaturedBanner";

/** At the end of a list that keeps paging, the competitions would never be reached. */
const EVENT_COUNT_BEFORE_COMPETITIONS = 2;

interface EventFeedProps {
  /** Null lists every city. */
  cityId: string | null;
  /** Shown in place of the banner. */
  prompt?: ReactNode;
  onChangeCity: () => void;
}

/** The next festival around the city or, failing that, the next event. */
function CityBanner({ cityId }: Pick<EventFeedProps, "cityId">) {
  const festivals = useNearbyEvents(cityId, "festival");
  const allEvents = useNearbyEvents(cityId);
  const now = useCurrentTime();
  if (festivals.isLoading || allEvents.isLoading) return <BannerSkeleton />;
  const event =
    festivals.data?.[0] ??
    allEvents.data?.find(({ startsAt }) => startsAt > now) ??
    allEvents.data?.[0];
  return event && <FeaturedBanner event={event} />;
}

export function EventFeed({ cityId, prompt, onChangeCity }: EventFeedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<Category | null>(null);
  const query = useNearbyEvents(cityId, category);
  const competitionsIndex = Math.min(query.data?.length ?? 0, EVENT_COUNT_BEFORE_COMPETITIONS) - 1;

  const categoryOptions = [null, ...categorySchema.options].map((value) => ({
    value,
    label: t(`discovery.categories.${value ?? "all"}`),
    icon: value ? CATEGORY_ICONS[value] : undefined,
  }));

  function openSearch() {
    const params = { nearCityId: cityId ?? undefined, category: category ?? undefined };
    navigation.navigate("Tabs", { screen: "Explore", params });
  }

  const emptyState = category ? (
    <StateCard
      icon={CATEGORY_ICONS[category]}
      title={t("discovery.home.emptyCategoryTitle")}
      message={t("discovery.home.emptyCategoryMessage")}
      action={{ label: t("discovery.home.showAll"), onPress: () => setCategory(null) }}
    />
  ) : (
    <StateCard
      icon={CalendarSearch}
      title={t("discovery.home.emptyTitle")}
      message={t("discovery.home.emptyMessage")}
      action={{ label: t("discovery.city.change"), onPress: onChangeCity }}
    />
  );

  return (
    <PagedList
      query={query}
      keyExtractor={(event) => event.id}
      getItemType={(_event, index) => (index === competitionsIndex ? "withCompetitions" : "event")}
      renderItem={({ item, index }) => (
        <Stack>
          <EventCard event={item} />
          {index === competitionsIndex && <FeaturedCompetitions />}
        </Stack>
      )}
      skeleton={<EventCardSkeleton />}
      emptyState={
        <Stack>
          {emptyState}
          <FeaturedCompetitions />
        </Stack>
      }
      header={
        <>
          {prompt ?? <CityBanner cityId={cityId} />}
          <Stack gap="xs">
            <ChipGroup options={categoryOptions} value={category} onChange={setCategory} />
            <SectionHeader
              title={t(cityId ? "discovery.home.nearbyTitle" : "discovery.home.upcomingTitle")}
              action={{ label: t("common.seeAll"), onPress: openSearch }}
            />
          </Stack>
        </>
      }
    />
  );
}
