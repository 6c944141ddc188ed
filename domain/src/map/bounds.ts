import { z } from "zod";
import type { Coordinates } from "../common";

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

/** An area in degrees that does not cross the antimeridian. */
export const boundsSchema = z
  .object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  })
  .refine(({ south, west, north, east }) => south <= north && west <= east);
export type Bounds = z.infer<typeof boundsSchema>;

/** The eight countries with a margin: the map does not pan beyond it. */
export const REGION_BOUNDS: Bounds = { south: -12, west: -30, north: 38, east: 28 };

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
