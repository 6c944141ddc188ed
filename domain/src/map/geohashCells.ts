// A cell is a geohash prefix, which stands for the range of all geohashes that start with it.
// Unlike a range filter, a list of cells leaves a query free to sort by time.
import type { Coordinates } from "../common";
import { createGeohash } from "../events";
import type { Bounds } from "./bounds";

/** Prefix lengths, from a cell of 1.2 × 0.6 km to the whole world. */
const PRECISIONS = [6, 5, 4, 3, 2, 1, 0];
const BITS_PER_CHARACTER = 5;
/**
 * Firestore allows a query 100 filters and sort orders in disjunctive normal form. `listMapEvents`
 * has 7 filters per cell and 5 sort orders.
 */
const MAX_CELL_COUNT = 12;

/** Returns the cell that contains `position` at each precision. */
export function getContainingCells(position: Coordinates): string[] {
  const geohash = createGeohash(position);
  return PRECISIONS.map((precision) => geohash.slice(0, precision));
}

/** Returns how many points span `bounds` in each direction, at less than one cell from each other. */
function getGridSize({ south, west, north, east }: Bounds, precision: number) {
  const bitCount = precision * BITS_PER_CHARACTER;
  const cellHeight = 180 / 2 ** Math.floor(bitCount / 2);
  const cellWidth = 360 / 2 ** Math.ceil(bitCount / 2);
  return {
    rowCount: Math.floor((north - south) / cellHeight) + 2,
    columnCount: Math.floor((east - west) / cellWidth) + 2,
  };
}

function interpolateValues(first: number, last: number, count: number): number[] {
  const step = (last - first) / (count - 1);
  return [...Array.from({ length: count - 1 }, (_, index) => first + index * step), last];
}

/** Returns at most 12 cells that together cover `bounds`, as small as that count allows. */
export function getCoveringCells(bounds: Bounds): string[] {
  const precision =
    PRECISIONS.find((candidate) => {
      const { rowCount, columnCount } = getGridSize(bounds, candidate);
      return rowCount * columnCount <= MAX_CELL_COUNT;
    }) ?? 0;
  const { rowCount, columnCount } = getGridSize(bounds, precision);
  const cells = interpolateValues(bounds.south, bounds.north, rowCount).flatMap((lat) =>
    interpolateValues(bounds.west, bounds.east, columnCount).map((lng) =>
      createGeohash({ lat, lng }).slice(0, precision),
    ),
  );
  return [...new Set(cells)];
}
