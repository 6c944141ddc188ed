import { findNearestCity, type City, type Coordinates } from "@tamani/domain";
import type { MapCamera } from "@/services/map";
import { ZOOM_LEVELS } from "@/services/map/constants";

/** Shows Dakar to Cotonou on the narrowest phone. */
export const REGION_CAMERA: MapCamera = { center: { lat: 9, lng: -7 }, zoom: ZOOM_LEVELS.region };

/** Centres on the user, unless they selected a city other than the one that they are in. */
export function getInitialCamera(city: City | null, position: Coordinates | null): MapCamera {
  const isUserInCity = position && (!city || findNearestCity(position)?.id === city.id);
  const center = isUserInCity ? position : city;
  return center ? { center, zoom: ZOOM_LEVELS.city } : REGION_CAMERA;
}
