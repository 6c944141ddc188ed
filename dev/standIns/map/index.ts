import type { MapService } from "@/services/map";

export const outlineMapService: MapService = {};
