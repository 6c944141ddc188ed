import { categorySchema, cityIdSchema, getNearbyCityIds, type EventFilters } from "@tamani/domain";

/** A link can carry any text here, so each value is parsed. */
export type ExploreParams = { nearCityId?: string; category?: string };

export interface SearchFilters extends Pick<EventFilters, "category" | "mode" | "dayRange"> {
  area: { cityId: string; hasNeighbors: boolean } | null;
}

export function createFilters(params?: ExploreParams): SearchFilters {
  const cityId = cityIdSchema.safeParse(params?.nearCityId).data;
  return {
    area: cityId ? { cityId, hasNeighbors: true } : null,
    category: categorySchema.safeParse(params?.category).data ?? null,
    mode: null,
    dayRange: null,
  };
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

export function createEventFilters(
  searchText: string,
  { area, ...filters }: SearchFilters,
): EventFilters {
  const cityIds = area && (area.hasNeighbors ? getNearbyCityIds(area.cityId) : [area.cityId]);
  return { ...filters, searchText: searchText.trim(), cityIds };
}
