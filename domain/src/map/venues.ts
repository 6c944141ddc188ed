import type { Coordinates } from "../common";
import { getDistanceKm, getEventPosition, type ListedEvent } from "../events";

/** Organizers place pins by hand, so two pins of one venue never coincide exactly. */
const VENUE_RADIUS_KM = 0.03;

export interface Venue {
  position: Coordinates;
  events: [ListedEvent, ...ListedEvent[]];
}

/** Keeps the order of `events`, and omits those without a position. */
export function groupEventsByVenue(events: ListedEvent[]): Venue[] {
  const venues: Venue[] = [];
  for (const event of events) {
    const position = getEventPosition(event);
    if (!position) continue;
    const venue = venues.find((other) => getDistanceKm(other.position, position) < VENUE_RADIUS_KM);
    if (venue) venue.events.push(event);
    else venues.push({ position, events: [event] });
  }
  return venues;
}
