import { createQrPayload, type ScannedCode, type Ticket } from "@tamani/domain";
import type { Context } from "../functions/src/context";
import { createTicketDocument, getTickets } from "../functions/src/tickets/ticketDocument";
import { buildTicket } from "./builders";

export function getQrCode({ id, qrSecret }: Pick<Ticket, "id" | "qrSecret">): ScannedCode {
  return { kind: "qr", value: createQrPayload(id, qrSecret) };
}

/** Stores a guest's ticket without an order. */
export async function insertTicket(
  { firestore }: Context,
  overrides: Partial<Ticket> & { holderPhone?: string },
) {
  const ticket = {
    ...createTicketDocument({
      ownerKey: "device:buyer",
      holderUserId: null,
      holderPhone: "+2250700000001",
      locale: "fr",
      ...buildTicket(overrides),
    }),
    status: overrides.status ?? "valid",
  };
  await getTickets(firestore).doc(ticket.id).set(ticket);
  return ticket;
}
