// Web Mercator, at Mapbox's scale.
import { REGION_BOUNDS, type Bounds, type Coordinates } from "@tamani/domain";
import type { MapCamera } from "@/services/map";
import { ZOOM_LEVELS } from "@/services/map/constants";

const TILE_SIZE = 512;

export interface Point {
  x: number;
  y: number;
}

export interface Viewport extends MapCamera {
  width: number;
  height: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the offset in points from latitude 0, longitude 0. */
export function projectToWorld({ lat, lng }: Coordinates, zoom: number): Point {
  const size = getWorldSize(zoom);
  const y = -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (lng / 360) * size, y: y * size };
}

export function projectToScreen(position: Coordinates, viewport: Viewport): Point {
  const point = projectToWorld(position, viewport.zoom);
  const center = projectToWorld(viewport.center, viewport.zoom);
  return {
    x: point.x - center.x + viewport.width / 2,
    y: point.y - center.y + viewport.height / 2,
  };
}

export function getPositionAt(point: Point, viewport: Viewport): Coordinates {
  const origin = projectToScreen({ lat: 0, lng: 0 }, viewport);
  const size = getWorldSize(viewport.zoom);
  return {
    lat: (Math.atan(Math.sinh(((origin.y - point.y) / size) * 2 * Math.PI)) * 180) / Math.PI,
    lng: ((point.x - origin.x) / size) * 360,
  };
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  const { lat: north, lng: west } = getPositionAt({ x: 0, y: 0 }, viewport);
  const { lat: south, lng: east } = getPositionAt(
    { x: viewport.width, y: viewport.height },
    viewport,
  );
  return { south, west, north, east };
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampCamera({ center, zoom }: MapCamera): MapCamera {
  return {
    center: {
      lat: clampNumber(center.lat, REGION_BOUNDS.south, REGION_BOUNDS.north),
      lng: clampNumber(center.lng, REGION_BOUNDS.west, REGION_BOUNDS.east),
    },
    zoom: clampNumber(zoom, ZOOM_LEVELS.min, ZOOM_LEVELS.max),
  };
}
