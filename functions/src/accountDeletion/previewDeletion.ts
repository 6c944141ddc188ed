import type { OpenSale, previewAccountDeletionContract } from "@tamani/domain";
import type { Transaction } from "firebase-admin/firestore";
import { getCompetitions } from "../competitions/collections";
import type { Context } from "../context";
import { getEvents } from "../events/collections";
import { getOrders } from "../orders/orderDocument";
import { getMemberOwnerKey, requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { getTickets } from "../tickets/ticketDocument";

async function readOpenSales(
  { firestore, getCurrentTime }: Context,
  transaction: Transaction,
  userId: string,
): Promise<OpenSale[]> {
  const [events, competitions] = await Promise.all([
    transaction.get(
      getEvents(firestore).where("organizerId", "==", userId).where("status", "==", "published"),
    ),
    transaction.get(
      getCompetitions(firestore).where("organizerId", "==", userId).where("status", "==", "open"),
    ),
  ]);
  return [
    ...events.docs.map((event) => ({ ...event.data(), kind: "event" as const })),
    ...competitions.docs.map((competition) => ({
      ...competition.data(),
      kind: "competition" as const,
      title: competition.data().name,
    })),
  ]
    .filter(({ endsAt }) => getCurrentTime() < endsAt)
    .sort((left, right) => left.endsAt - right.endsAt);
}

/** Reads what the member would lose, and what forbids the deletion. */
export async function readDeletionImpact(
  context: Context,
  transaction: Transaction,
  userId: string,
) {
  const { firestore, getCurrentTime } = context;
  const ownerKey = getMemberOwnerKey(userId);
  const [openSales, tickets, orders] = await Promise.all([
    readOpenSales(context, transaction, userId),
    transaction.get(
      getTickets(firestore).where("ownerKey", "==", ownerKey).where("status", "==", "valid"),
    ),
    transaction.get(
      getOrders(firestore).where("ownerKey", "==", ownerKey).where("kind", "==", "ticket"),
    ),
  ]);
  const upcomingTickets = tickets.docs.filter(
    (ticket) => getCurrentTime() < ticket.data().event.endsAt,
  );
  return {
    openSales,
    upcomingTicketCount: upcomingTickets.length,
    hasPendingTicketOrder: orders.docs.some((order) => order.data().status === "pending"),
    paidOrderIds: orders.docs.filter((order) => order.data().status === "paid").map(({ id }) => id),
  };
}

export const previewAccountDeletion: Handler<typeof previewAccountDeletionContract> = async (
  context,
  caller,
) => {
  const userId = requireMember(caller);
  return context.firestore.runTransaction(
    (transaction) => readDeletionImpact(context, transaction, userId),
    { readOnly: true },
  );
};
