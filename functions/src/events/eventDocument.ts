import {
  createSearchTokens,
  getContainingCells,
  getEventPosition,
  type Event,
} from "@tamani/domain";

/** `events/{id}`: the event and the fields that queries need. */
export interface EventDocument extends Event {
  searchTokens: string[];
  /** Empty for an online event, which keeps it off the map. */
  geohashCells: string[];
}

/** Every write of an event goes through this function, which derives the query fields. */
export function createEventDocument(event: Event): EventDocument {
  const position = getEventPosition(event);
  return {
    ...event,
    searchTokens: createSearchTokens([event.title, event.venue ?? "", ...event.artists]),
    geohashCells: position ? getContainingCells(position) : [],
  };
}
