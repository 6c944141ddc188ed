import { distanceBetween, geohashForLocation } from "geofire-common";
import { CITIES, getCity, type City, type Coordinates } from "../common";
import type { Event } from "./event";

/** About two hours by road: Home lists the events of every city within it. */
const NEARBY_RADIUS_KM = 120;

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function createGeohash({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng]);
}

function findCitiesNear(position: Coordinates): City[] {
  return CITIES.filter((city) => getDistanceKm(position, city) <= NEARBY_RADIUS_KM).sort(
    (left, right) => getDistanceKm(position, left) - getDistanceKm(position, right),
  );
}

/** Returns null when `position` is far from every city. */
export function findNearestCity(position: Coordinates): City | null {
  return findCitiesNear(position)[0] ?? null;
}

/** Returns `cityId` and its neighbours, nearest first. */
export function getNearbyCityIds(cityId: string): string[] {
  return findCitiesNear(getCity(cityId)).map((city) => city.id);
}

/** Returns null for an online event, whatever coordinates it kept from a draft. */
export function getEventPosition({
  mode,
  lat,
  lng,
}: Pick<Event, "mode" | "lat" | "lng">): Coordinates | null {
  return mode === "in_person" && lat !== null && lng !== null ? { lat, lng } : null;
}
