import type { Ticket } from "@tamani/domain";

export type Period = "upcoming" | "past";

/** One order's tickets. Consecutive rows of one event are drawn as one card. */
export interface WalletRow {
  /** The ticket that the row opens: the first valid one, if there is any. */
  ticket: Ticket;
  ticketCount: number;
  isFirstOfEvent: boolean;
  isLastOfEvent: boolean;
}

/** Upcoming events come soonest first, and past ones latest first. An event is upcoming until it ends. */
export function createWalletRows(tickets: Ticket[], period: Period, now: number): WalletRow[] {
  const isUpcoming = period === "upcoming";
  const orders = new Map<string, { ticket: Ticket; ticketCount: number }>();
  for (const ticket of tickets) {
    const hasEnded = now >= ticket.event.endsAt;
    if (hasEnded === isUpcoming) continue;
    const order = orders.get(ticket.orderId);
    orders.set(ticket.orderId, {
      ticket: order?.ticket.status === "valid" ? order.ticket : ticket,
      ticketCount: (order?.ticketCount ?? 0) + 1,
    });
  }
  const direction = isUpcoming ? 1 : -1;
  return [...orders.values()]
    .sort(
      ({ ticket: left }, { ticket: right }) =>
        direction * (left.event.startsAt - right.event.startsAt) ||
        Number(left.eventId > right.eventId) - Number(left.eventId < right.eventId) ||
        left.createdAt - right.createdAt,
    )
    .map((order, index, sortedOrders) => ({
      ...order,
      isFirstOfEvent: sortedOrders[index - 1]?.ticket.eventId !== order.ticket.eventId,
      isLastOfEvent: sortedOrders[index + 1]?.ticket.eventId !== order.ticket.eventId,
    }));
}
