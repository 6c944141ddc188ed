import { cityIdSchema, findNearestCity, getCity, type City } from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { z } from "zod";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { useToast } from "@/contexts/toast";
import type { StoredValue } from "@/services/deviceStore";
import { useFormat } from "../format";
import { useLocation } from "./location";

const citySelectionSchema = z.object({
  cityId: cityIdSchema,
  source: z.enum(["picker", "location"]),
});
type CitySelection = z.infer<typeof citySelectionSchema>;

export const STORED_CITY: StoredValue<CitySelection | null> = {
  key: "city.v1",
  schema: citySelectionSchema.nullable(),
  defaultValue: null,
};

/** Returns null until the user has picked a city or has been located near one. */
export function useSelectedCity(): City | null {
  const selection = useStoredValue(STORED_CITY);
  return selection && getCity(selection.cityId);
}

export function useSelectCity() {
  const { deviceStore } = useRuntime();
  const showToast = useToast();
  const { formatError } = useFormat();
  return useMutation({
    mutationFn: (selection: CitySelection) => deviceStore.set(STORED_CITY, selection),
    onError: (error) => showToast(formatError(error)),
  }).mutate;
}

/** Selects the nearest city as the user travels, unless they picked a city themselves. */
export function useNearestCitySelection(): void {
  const selection = useStoredValue(STORED_CITY);
  const position = useLocation()?.position;
  const selectCity = useSelectCity();
  const nearestCityId = position ? findNearestCity(position)?.id : undefined;

  useEffect(() => {
    if (nearestCityId && selection?.source !== "picker" && selection?.cityId !== nearestCityId)
      selectCity({ cityId: nearestCityId, source: "location" });
  }, [nearestCityId, selectCity, selection]);
}
