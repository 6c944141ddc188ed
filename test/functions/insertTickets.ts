import type { Context } from "../../functions/src/context";
import {
  createTicketDocument,
  getTickets,
  type TicketDocument,
} from "../../functions/src/tickets/ticketDocument";
import { buildTicket } from "../builders";

/** Stores `ticketCount` tickets without a purchase. By default they await a transfer claim. */
export async function insertTickets(
  { firestore }: Context,
  overrides: Partial<TicketDocument>,
  ticketCount = 1,
) {
  const tickets = Array.from({ length: ticketCount }, () => ({
    ...createTicketDocument({
      ...buildTicket(),
      ownerKey: null,
      holderUserId: null,
      holderPhone: null,
      locale: "fr",
      ...overrides,
    }),
    ...overrides,
  }));
  const batch = firestore.batch();
  tickets.forEach((ticket) => batch.set(getTickets(firestore).doc(ticket.id), ticket));
  await batch.commit();
  return tickets;
}
