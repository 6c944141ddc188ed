import type { MapService } from "@/services/map";
import { OutlineMarkerMap } from "./OutlineMarkerMap";
import { OutlinePinMap } from "./OutlinePinMap";

/** Draws Natural Earth outlines, so that development needs no Mapbox token. */
export const outlineMapService: MapService = { MarkerMap: OutlineMarkerMap, PinMap: OutlinePinMap };
