import type { Event, TicketType } from "@tamani/domain";
import type { Context } from "../../functions/src/context";
import { getEvents, getTicketTypes } from "../../functions/src/events/collections";
import { createEventDocument } from "../../functions/src/events/eventDocument";
import { buildEvent, buildTicketType } from "../builders";

/** Stores a published event with one ticket type. */
export async function insertEvent(
  { firestore }: Context,
  eventOverrides: Partial<Event> = {},
  ticketTypeOverrides: Partial<TicketType> = {},
) {
  const event = buildEvent(eventOverrides);
  const ticketType = buildTicketType({ eventId: event.id, ...ticketTypeOverrides });
  await getEvents(firestore).doc(event.id).set(createEventDocument(event));
  await getTicketTypes(firestore, event.id).doc(ticketType.id).set(ticketType);
  return { event, ticketType };
}
