import { eventSchema, idSchema, ticketTypeSchema } from "@tamani/domain";
import { useMemo } from "react";
import { useLiveCollection, useLiveDocument } from "./liveQuery";

/** An id from a malformed link maps to a document that cannot exist, and so reads as not found. */
function getEventPath(eventId: string): string {
  return `events/${idSchema.catch("-").parse(eventId)}`;
}

/** Listens to a public event. `data` is null when it does not exist. */
export function useEvent(eventId: string) {
  return useLiveDocument(getEventPath(eventId), eventSchema, { isPersisted: true });
}

/** Listens to an event's ticket types and their stock, in the organizer's order. */
export function useTicketTypes(eventId: string) {
  const query = useLiveCollection(`${getEventPath(eventId)}/ticketTypes`, ticketTypeSchema, {
    isPersisted: true,
  });
  const data = useMemo(
    () => query.data && [...query.data].sort((left, right) => left.sortIndex - right.sortIndex),
    [query.data],
  );
  return { ...query, data };
}
