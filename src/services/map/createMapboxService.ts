import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import type { MapService } from ".";
import { MapboxMarkerMap } from "./MapboxMarkerMap";
import { MapboxPinMap } from "./MapboxPinMap";

export function createMapboxService(accessToken: string): MapService {
  // On Android the telemetry switch creates a map view, which throws without a token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { MarkerMap: MapboxMarkerMap, PinMap: MapboxPinMap };
}
