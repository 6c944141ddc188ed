import {
  DomainError,
  salesTotalsSchema,
  type cancelEventContract,
  type previewEventCancellationContract,
} from "@tamani/domain";
import { getEvents, getTicketTypes } from "../events/collections";
import { getSalesTotals } from "../orders/orderDocument";
import { requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { requireOwnEvent } from "../workspace/access";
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
  const { firestore } = context;
  const event = await requireOwnEvent(context, caller, eventId);
  requireOpenEvent(event, context.getCurrentTime());
  const [totals, ticketTypes] = await Promise.all([
    getSalesTotals(firestore).doc(eventId).get(),
    getTicketTypes(firestore, eventId).get(),
  ]);
  const { soldCount, grossXof, refundedXof } = salesTotalsSchema.parse(
    totals.data() ?? { organizerId: event.organizerId },
  );
  const allocatedCount = countAllocatedTickets(ticketTypes.docs.map((document) => document.data()));
  return {
    holderCount: soldCount,
    refundXof: grossXof - refundedXof,
    pendingCount: Math.max(0, allocatedCount - soldCount),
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
