import { DomainError, type getOnlineLinkContract } from "@tamani/domain";
import { getEvents, getEventSecrets } from "../events/collections";
import type { Caller } from "../runtime/caller";
import { requireData } from "../runtime/collection";
import type { Handler } from "../runtime/triggers";
import { getTickets, isOwnedBy, type TicketDocument } from "./ticketDocument";

function isHeldBy(ticket: TicketDocument, caller: Caller): boolean {
  return isOwnedBy(ticket, caller) && (ticket.status === "valid" || ticket.status === "used");
}

export const getOnlineLink: Handler<typeof getOnlineLinkContract> = async (
  { firestore },
  caller,
  { ticketId },
) => {
  const ticket = (await getTickets(firestore).doc(ticketId).get()).data();
  if (!ticket || !isHeldBy(ticket, caller)) throw new DomainError("TICKET_NOT_HELD");
  const [event, secrets] = await Promise.all([
    getEvents(firestore).doc(ticket.eventId).get(),
    getEventSecrets(firestore).doc(ticket.eventId).get(),
  ]);
  // A cancellation reaches the tickets later than the event.
  if (requireData(event).status === "cancelled") throw new DomainError("EVENT_CANCELLED");
  const onlineUrl = secrets.data()?.onlineUrl;
  if (!onlineUrl) throw new DomainError("ONLINE_LINK_MISSING");
  return { onlineUrl };
};
