// The second phase of an event job: it brings each ticket to the job's state and tells its holder.
import { isDeepStrictEqual } from "node:util";
import { hasScheduleChanged } from "@tamani/domain";
import { FieldPath, type DocumentData, type Transaction } from "firebase-admin/firestore";
import type { Context } from "../context";
import { createEventEntry } from "../notifications/outbox";
import { createSmsEntry } from "../notifications/smsOutbox";
import { getTickets, type TicketDocument } from "../tickets/ticketDocument";
import { getEventJobs, type EventJob } from "./collections";

/** A transfer creates a newer ticket, so in this order it cannot move one behind the cursor. */
function createPageQuery({ firestore }: Context, { eventId, cursor }: EventJob, pageSize: number) {
  const query = getTickets(firestore)
    .where("eventId", "==", eventId)
    .orderBy("createdAt")
    .orderBy(FieldPath.documentId())
    .limit(pageSize);
  return cursor ? query.startAfter(cursor.createdAt, cursor.id) : query;
}

function updateTicket(
  context: Context,
  transaction: Transaction,
  job: EventJob,
  ticket: TicketDocument,
): void {
  const changes = {
    event: job.event,
    ticketTypeName: job.ticketTypeNames[ticket.ticketTypeId] ?? ticket.ticketTypeName,
    status: job.kind === "event_cancelled" ? "cancelled" : ticket.status,
  };
  if (isDeepStrictEqual(ticket, { ...ticket, ...changes })) return;
  transaction.update(getTickets(context.firestore).doc(ticket.id), {
    ...changes,
    updatedAt: context.getCurrentTime(),
  });
}

/** A holder with several tickets yields the same entries for each, which are written once. */
function notifyHolders(
  context: Context,
  transaction: Transaction,
  job: EventJob,
  tickets: TicketDocument[],
): void {
  const dataByPath = new Map<string, DocumentData>();
  for (const { holderUserId, holderPhone, locale } of tickets) {
    const entries = [
      holderUserId && createEventEntry(context, holderUserId, job),
      holderPhone && createSmsEntry(context, { phone: holderPhone, locale }, job),
    ];
    for (const entry of entries) if (entry) dataByPath.set(entry.reference.path, entry.data);
  }
  for (const [path, data] of dataByPath) transaction.set(context.firestore.doc(path), data);
}

/** The tickets, their announcements and the cursor are one commit, so a crash repeats nothing. */
export function updateTicketPage(context: Context, eventId: string, pageSize: number) {
  const jobReference = getEventJobs(context.firestore).doc(eventId);
  return context.firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(jobReference)).data();
    if (job?.phase !== "tickets") return;
    const { docs } = await transaction.get(createPageQuery(context, job, pageSize));
    const tickets = docs.map((document) => document.data());
    const heldTickets = tickets.filter(({ status }) => status === "valid" || status === "used");
    const affectedTickets = heldTickets.filter(
      (ticket) => job.kind === "event_cancelled" || hasScheduleChanged(ticket.event, job.event),
    );

    for (const ticket of heldTickets) updateTicket(context, transaction, job, ticket);
    notifyHolders(context, transaction, job, affectedTickets);
    const lastTicket = tickets[pageSize - 1];
    transaction.update(jobReference, {
      phase: lastTicket ? "tickets" : "done",
      cursor: lastTicket ? { createdAt: lastTicket.createdAt, id: lastTicket.id } : null,
      processedCount: job.processedCount + heldTickets.length,
    });
  });
}
