import {
  DomainError,
  eventSummarySchema,
  getEventStatus,
  type Event,
  type TicketType,
} from "@tamani/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getEvents, getTicketTypes } from "../events/collections";
import { getEventDrafts, getEventJobs, type EventJob } from "./collections";

/** Reads and locks everything stored under `eventId`, and refuses anyone but its organizer. */
export async function readEventState(
  firestore: Firestore,
  transaction: Transaction,
  { eventId, organizerId }: { eventId: string; organizerId: string },
) {
  const [eventSnapshot, draftSnapshot] = await Promise.all([
    transaction.get(getEvents(firestore).doc(eventId)),
    transaction.get(getEventDrafts(firestore).doc(eventId)),
  ]);
  const event = eventSnapshot.data();
  const draft = draftSnapshot.data();
  const ownerId = (event ?? draft)?.organizerId;
  if (ownerId !== undefined && ownerId !== organizerId) throw new DomainError("FORBIDDEN");
  if (!event) return { event, draft, ticketTypes: [], job: undefined };

  const [ticketTypes, job] = await Promise.all([
    transaction.get(getTicketTypes(firestore, eventId).orderBy("sortIndex")),
    transaction.get(getEventJobs(firestore).doc(eventId)),
  ]);
  return {
    event,
    draft,
    ticketTypes: ticketTypes.docs.map((document) => document.data()),
    job: job.data(),
  };
}
export type EventState = Awaited<ReturnType<typeof readEventState>>;

/** Refuses an event that is cancelled or over. */
export function requireOpenEvent(event: Event, now: number): void {
  const status = getEventStatus(event, now);
  if (status === "cancelled") throw new DomainError("EVENT_CANCELLED");
  if (status === "ended") throw new DomainError("EVENT_ALREADY_ENDED");
}

export function countAllocatedTickets(ticketTypes: TicketType[]): number {
  return ticketTypes.reduce((count, { allocatedCount }) => count + allocatedCount, 0);
}

/** `event` and `ticketTypes` are as they will be after the change. */
export function createEventJob(
  event: Event,
  ticketTypes: TicketType[],
  previousJob: EventJob | undefined,
  now: number,
): EventJob {
  return {
    eventId: event.id,
    kind: event.status === "cancelled" ? "event_cancelled" : "event_changed",
    event: eventSummarySchema.parse(event),
    ticketTypeNames: Object.fromEntries(ticketTypes.map(({ id, name }) => [id, name])),
    changedAt: Math.max(now, (previousJob?.changedAt ?? 0) + 1),
    phase: "orders",
    ticketCount: countAllocatedTickets(ticketTypes),
    processedCount: 0,
    cursor: null,
    scheduleChangeTimes: previousJob?.scheduleChangeTimes ?? [],
  };
}
