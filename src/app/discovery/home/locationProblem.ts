import { findNearestCity } from "@tamani/domain";
import type { DeviceLocation } from "@/services/location";

/** Returns why `location` gives no city, or null when it gives one or may still do so. */
export function getLocationProblem(location: DeviceLocation | undefined) {
  if (!location || location.status === "undetermined") return null;
  if (location.status !== "found") return location.status;
  return findNearestCity(location.position) ? null : "far";
}
