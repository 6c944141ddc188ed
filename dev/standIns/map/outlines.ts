import type { Bounds } from "@tamani/domain";
import { feature } from "topojson-client";
import { parsePosition } from "@/services/map/geoJson";
import { projectToWorld } from "./projection";

/** The zoom level at which the paths are written. */
export const OUTLINE_ZOOM = 10;

export interface Outline {
  path: string;
  bounds: Bounds;
}

function getRingBounds(ring: GeoJSON.Position[]): Bounds {
  const positions = ring.map(parsePosition);
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

function createPath(ring: GeoJSON.Position[]): string {
  const points = ring.map((position) => projectToWorld(parsePosition(position), OUTLINE_ZOOM));
  return `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join("L")}Z`;
}

export function hasOverlap(left: Bounds, right: Bounds): boolean {
  return (
    left.west <= right.east &&
    left.east >= right.west &&
    left.south <= right.north &&
    left.north >= right.south
  );
}

/** What a phone shows from the edge of the region, at the lowest zoom level. */
const DRAWN_BOUNDS: Bounds = { south: -36, west: -48, north: 54, east: 46 };

/** A bundle of its own, so that only a page with a map loads it, and it can fail like a tile. */
export async function loadOutlines(): Promise<Outline[]> {
  const { default: topology } = await import("world-atlas/countries-10m.json");
  const countries = feature(topology, topology.objects.countries) as GeoJSON.FeatureCollection<
    GeoJSON.Polygon | GeoJSON.MultiPolygon
  >;
  return (
    countries.features
      .flatMap(({ geometry }) =>
        geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates,
      )
      .map(([ring = []]) => ({ ring, bounds: getRingBounds(ring) }))
      // A ring that crosses the antimeridian would draw a line around the world.
      .filter(({ bounds }) => hasOverlap(bounds, DRAWN_BOUNDS) && bounds.east - bounds.west < 180)
      .map(({ ring, bounds }) => ({ path: createPath(ring), bounds }))
  );
}
