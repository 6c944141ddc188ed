import { useNavigation } from "@react-navigation/native";
import { categorySchema, type Category } from "@tamani/domain";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { EventCard, EventCardSkeleton } from "@/components/EventCard";
import { CATEGORY_ICONS } from "@/components/EventCard/categoryIcons";
import { HeroSkeleton } from "@/components/Hero";
import { PagedList } from "@/components/PagedList";
import { SectionHeader } from "@/components/SectionHeader";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { FeaturedCompetitions } from "../../voting/featured/FeaturedCompetitions";
import { FeaturedBanner } from "./FeaturedBanner";
import { useHomeEvents } from "./useHomeEvents";

/** At the end of a list that keeps paging, the competitions would never be reached. */
const EVENT_COUNT_BEFORE_COMPETITIONS = 2;

interface EventFeedProps {
  /** Null lists every city, with no banner. */
  cityId: string | null;
  prompt?: ReactNode;
  onChangeCity: () => void;
}

export function EventFeed({ cityId, prompt, onChangeCity }: EventFeedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<Category | null>(null);
  const { query, featuredEvent, isFeaturedLoading } = useHomeEvents(cityId, category);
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
          {prompt}
          {isFeaturedLoading && <HeroSkeleton />}
          {featuredEvent && <FeaturedBanner event={featuredEvent} />}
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
