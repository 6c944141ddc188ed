import {
  DomainError,
  type cancelEventContract,
  type previewEventCancellationContract,
} from "@tamani/domain";
import { getEvents, getTicketTypes } from "../events/collections";
import { requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { requireOwnEvent } from "../workspace/access";
import { readEventSales } from "../workspace/eventSales";
import { getEventJobs } from "./collections";
import {
  countAllocatedTickets,
  createEventJob,
  readEventState,
  requireOpenEvent,
} from "./eventState";

export const previewEventCancellation: Handler<typeof previewEventCancellationContract> = async (
  context,
  caller,
  { eventId },
) => {
  const event = await requireOwnEvent(context, caller, eventId);
  requireOpenEvent(event, context.getCurrentTime());
  const { totals, ticketTypes } = await readEventSales(context, event);
  return {
    holderCount: totals.soldCount,
    refundXof: totals.grossXof - totals.refundedXof,
    pendingCount: Math.max(0, countAllocatedTickets(ticketTypes) - totals.soldCount),
  };
};

/** Stops sales and scans, and queues the job that does the rest. A repeat changes nothing. */
export const cancelEvent: Handler<typeof cancelEventContract> = async (
  { firestore, getCurrentTime },
  caller,
  { eventId },
) => {
  const organizerId = requireMember(caller);
  await firestore.runTransaction(async (transaction) => {
    const state = await readEventState(firestore, transaction, { eventId, organizerId });
    const { event, ticketTypes } = state;
    if (!event) throw new DomainError("NOT_FOUND");
    if (event.status === "cancelled") return;
    const now = getCurrentTime();
    requireOpenEvent(event, now);

    transaction.update(getEvents(firestore).doc(eventId), { status: "cancelled" });
    for (const { id } of ticketTypes)
      transaction.update(getTicketTypes(firestore, eventId).doc(id), { isSalesClosed: true });
    transaction.set(
      getEventJobs(firestore).doc(eventId),
      createEventJob({ ...event, status: "cancelled" }, ticketTypes, state.job, now),
    );
  });
  return {};
};
