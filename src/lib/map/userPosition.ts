import { isWithinBounds, REGION_BOUNDS } from "@tamani/domain";
import type { DeviceLocation } from "@/services/location";
import { useLocation, useLocationRequest } from "../discovery/location";

/** Returns a position that the map can show, or the reason that there is none. */
function resolveLocation({ status, position }: DeviceLocation) {
  if (!position)
    return { position, problem: status === "unavailable" ? status : "denied" } as const;
  if (!isWithinBounds(position, REGION_BOUNDS)) return { position: null, problem: "far" } as const;
  return { position, problem: null };
}

export function useUserPosition() {
  const location = useLocation();
  const request = useLocationRequest();
  return {
    position: location ? resolveLocation(location).position : null,
    isLocating: request.isPending,
    /** Why the last `requestPosition` gave no position. */
    problem: request.data ? resolveLocation(request.data).problem : null,
    /** Asks for the permission if needed. */
    requestPosition: async () => resolveLocation(await request.mutateAsync()),
  };
}
