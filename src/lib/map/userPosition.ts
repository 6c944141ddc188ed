import { isWithinBounds, REGION_BOUNDS, type Coordinates } from "@tamani/domain";
import type { DeviceLocation } from "@/services/location";
import { useLocation, useLocationRequest } from "../discovery/location";

function getMapPosition(location: DeviceLocation | undefined): Coordinates | null {
  const position = location?.position;
  return position && isWithinBounds(position, REGION_BOUNDS) ? position : null;
}

function getProblem({ status }: DeviceLocation) {
  if (status === "found") return "far";
  return status === "unavailable" ? status : "denied";
}

/** The device's position, which is null unless it lies where the map can go. */
export function useUserPosition() {
  const request = useLocationRequest();
  return {
    position: getMapPosition(useLocation()),
    isLocating: request.isPending,
    /** Why the last `requestPosition` gave null. */
    problem: request.data && !getMapPosition(request.data) ? getProblem(request.data) : null,
    clearProblem: request.reset,
    /** Asks for the permission if needed. */
    requestPosition: async () => getMapPosition(await request.mutateAsync()),
  } as const;
}
