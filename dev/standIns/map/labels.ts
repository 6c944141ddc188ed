import { CITIES, type Coordinates } from "@tamani/domain";
import { projectToScreen, type Point, type Viewport } from "./projection";

const MIN_DISTRICT_ZOOM = 9.5;
/** The space that a label keeps free, in points. */
const LABEL_SIZE = { width: 76, height: 22 };

/** Landmarks for the two cities that hold most of the seed data. */
const DISTRICTS: (Coordinates & { name: string })[] = [
  { name: "Plateau", lat: 5.323, lng: -4.02 },
  { name: "Cocody", lat: 5.355, lng: -3.985 },
  { name: "Yopougon", lat: 5.337, lng: -4.085 },
  { name: "Abobo", lat: 5.42, lng: -4.018 },
  { name: "Adjamé", lat: 5.366, lng: -4.025 },
  { name: "Treichville", lat: 5.298, lng: -4.01 },
  { name: "Marcory", lat: 5.303, lng: -3.982 },
  { name: "Koumassi", lat: 5.295, lng: -3.948 },
  { name: "Port-Bouët", lat: 5.257, lng: -3.93 },
  { name: "Riviera", lat: 5.36, lng: -3.945 },
  { name: "Anyama", lat: 5.494, lng: -4.052 },
  { name: "Bingerville", lat: 5.356, lng: -3.885 },
  { name: "Plateau", lat: 14.668, lng: -17.435 },
  { name: "Ouakam", lat: 14.724, lng: -17.49 },
  { name: "Almadies", lat: 14.744, lng: -17.515 },
  { name: "Yoff", lat: 14.755, lng: -17.468 },
  { name: "Pikine", lat: 14.755, lng: -17.395 },
  { name: "Rufisque", lat: 14.72, lng: -17.272 },
];

export interface Label extends Point {
  name: string;
  isCity: boolean;
}

/** Returns the labels in view, without those that would overlap an earlier one. */
export function getVisibleLabels(viewport: Viewport): Label[] {
  const places = [...CITIES, ...(viewport.zoom >= MIN_DISTRICT_ZOOM ? DISTRICTS : [])];
  const labels: Label[] = [];
  for (const place of places) {
    const { x, y } = projectToScreen(place, viewport);
    const isInView = x > 0 && x < viewport.width && y > 0 && y < viewport.height;
    const isOverlapping = labels.some(
      (label) =>
        Math.abs(label.x - x) < LABEL_SIZE.width && Math.abs(label.y - y) < LABEL_SIZE.height,
    );
    if (isInView && !isOverlapping) labels.push({ x, y, name: place.name, isCity: "id" in place });
  }
  return labels;
}
