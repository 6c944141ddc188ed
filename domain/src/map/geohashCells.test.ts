import fc from "fast-check";
import { getContainingCells, getCoveringCells } from "./geohashCells";

const RUN_OPTIONS = { seed: 4, numRuns: 2000 };

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const span = fc.integer({ min: -12, max: 6 }).chain((power) => fraction.map((f) => f * 2 ** power));
const area = fc
  .tuple(fc.integer({ min: -12e4, max: 25e4 }), fc.integer({ min: -30e4, max: 28e4 }), span, span)
  .map(([lat, lng, height, width]) => ({
    south: lat / 1e4,
    west: lng / 1e4,
    north: lat / 1e4 + height,
    east: lng / 1e4 + width,
  }));

test("every position within an area lies in one of the cells that cover it", () => {
  fc.assert(
    fc.property(area, fraction, fraction, (bounds, y, x) => {
      const containingCells = getContainingCells({
        lat: Math.min(bounds.south + y * (bounds.north - bounds.south), bounds.north),
        lng: Math.min(bounds.west + x * (bounds.east - bounds.west), bounds.east),
      });
      return getCoveringCells(bounds).some((cell) => containingCells.includes(cell));
    }),
    RUN_OPTIONS,
  );
});

test("an area needs at most 12 cells", () => {
  fc.assert(
    fc.property(area, (bounds) => getCoveringCells(bounds).length <= 12),
    RUN_OPTIONS,
  );
});

test("the cells that cover Abidjan leave out Yamoussoukro", () => {
  const cells = getCoveringCells({ south: 5.2, west: -4.1, north: 5.5, east: -3.9 });
  const distantCells = getContainingCells({ lat: 6.827, lng: -5.289 });
  expect(cells.filter((cell) => distantCells.includes(cell))).toEqual([]);
});
