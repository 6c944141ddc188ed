import { createSearchTokens, type Event } from "@tamani/domain";

/** `events/{id}`: the event and the fields that queries need. */
export interface EventDocument extends Event {
  searchTokens: string[];
}

/** Every write of an event goes through this function, which derives the query fields. */
export function createEventDocument(event: Event): EventDocument {
  return {
    ...event,
    searchTokens: createSearchTokens([event.title, event.venue ?? "", ...event.artists]),
  };
}
