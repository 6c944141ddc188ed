import type { Coordinates } from "@tamani/domain";

/** GeoJSON puts the longitude first. */
export function createPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function parsePosition([lng = NaN, lat = NaN]: GeoJSON.Position): Coordinates {
  return { lat, lng };
}

export function createPoint(coordinates: Coordinates): GeoJSON.Point {
  return { type: "Point", coordinates: createPosition(coordinates) };
}
