import {
  DomainError,
  eventSummarySchema,
  getEventStatus,
  getRemainingCount,
  getSalesStatus,
  type TicketOrder,
} from "@tamani/domain";
import type { Context } from "../context";
import { getEvents, getTicketTypes } from "../events/collections";
import type { OptimisticTransaction } from "../runtime/optimisticTransaction";
import { createTicketDocument, getTickets } from "../tickets/ticketDocument";
import type { Product, Quote } from "./product";

type TicketSelection = Pick<TicketOrder, "eventId" | "ticketTypeId" | "quantity">;

async function loadListing(
  { firestore }: Context,
  transaction: OptimisticTransaction,
  { eventId, ticketTypeId }: TicketSelection,
) {
  const eventReference = getEvents(firestore).doc(eventId);
  const ticketTypeReference = getTicketTypes(firestore, eventId).doc(ticketTypeId);
  await transaction.load(eventReference, ticketTypeReference);

  function getListing() {
    const event = transaction.get(eventReference);
    const ticketType = transaction.get(ticketTypeReference);
    if (!event || !ticketType) throw new DomainError("NOT_FOUND", { collection: "ticketTypes" });
    return { event, ticketType, isCancelled: event.status === "cancelled" };
  }
  return { getListing, ticketTypeReference };
}

export async function loadTicketQuote(
  context: Context,
  transaction: OptimisticTransaction,
  selection: TicketSelection,
) {
  const { getListing } = await loadListing(context, transaction, selection);
  return (now: number): Quote => {
    const { event, ticketType, isCancelled } = getListing();
    if (isCancelled) throw new DomainError("EVENT_CANCELLED");
    if (getEventStatus(event, now) === "ended" || getSalesStatus(ticketType, now) === "ended")
      throw new DomainError("SALES_ENDED");
    const remainingCount = getRemainingCount(ticketType);
    if (selection.quantity > remainingCount) throw new DomainError("SOLD_OUT", { remainingCount });
    return {
      kind: "ticket",
      eventId: event.id,
      ticketTypeId: ticketType.id,
      eventStartsAt: event.startsAt,
      title: event.title,
      coverImageId: event.coverImageId,
      timeZone: event.timeZone,
      itemName: ticketType.name,
      quantity: selection.quantity,
      amountXof: ticketType.priceXof * selection.quantity,
    };
  };
}

export async function loadTicketProduct(
  context: Context,
  transaction: OptimisticTransaction,
  selection: TicketSelection,
): Promise<Product> {
  const { getListing, ticketTypeReference } = await loadListing(context, transaction, selection);
  return {
    getOrganizerId: () => getListing().event.organizerId,

    getRefundReason(order, now) {
      // The organizer may have deleted a ticket type whose orders had all expired.
      if (!transaction.get(ticketTypeReference)) return "LATE_PAYMENT";
      const { event, ticketType, isCancelled } = getListing();
      if (isCancelled || ticketType.isSalesClosed) return "CANCELLED";
      const hasStock =
        order.status === "pending" || order.quantity <= getRemainingCount(ticketType);
      return hasStock && getEventStatus(event, now) === "published" ? null : "LATE_PAYMENT";
    },

    changeStock(count) {
      const allocatedCount = getListing().ticketType.allocatedCount + count;
      transaction.update(ticketTypeReference, { allocatedCount });
    },

    deliver(order, payment, now) {
      const { event, ticketType } = getListing();
      for (let index = 0; index < order.quantity; index++) {
        // The id is random, because door staff see it and a guest's order id is a credential.
        const reference = getTickets(context.firestore).doc();
        const ticket = createTicketDocument({
          id: reference.id,
          orderId: order.id,
          eventId: event.id,
          event: eventSummarySchema.parse(event),
          ticketTypeId: ticketType.id,
          ticketTypeName: ticketType.name,
          ownerKey: order.ownerKey,
          holderUserId: order.userId,
          holderName: payment.holderName ?? "",
          holderPhone: payment.holderPhone,
          locale: payment.locale,
          createdAt: now,
        });
        transaction.set(reference, ticket);
      }
      return {};
    },
  };
}
