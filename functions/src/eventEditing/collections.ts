import type { EventDraft, EventJobProgress, EventSummary } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import type { EventAnnouncement } from "../notifications/outbox";
import { getCollection } from "../runtime/collection";

/**
 * `eventJobs/{eventId}`: the state that every ticket of the event must reach, and how far the job
 * has come. A later change replaces the document, which restarts the job.
 */
export interface EventJob extends EventJobProgress {
  eventId: string;
  kind: EventAnnouncement["kind"];
  event: EventSummary;
  ticketTypeNames: Record<string, string>;
  /** Greater for each later change, so it also identifies the change. */
  changedAt: number;
  /** The last ticket that the job has covered. */
  cursor: { createdAt: number; id: string } | null;
  /** When the time or venue last changed, for the limit on announcements. */
  scheduleChangeTimes: number[];
}

export function getEventDrafts(firestore: Firestore) {
  return getCollection<EventDraft>(firestore, "eventDrafts");
}

export function getEventJobs(firestore: Firestore) {
  return getCollection<EventJob>(firestore, "eventJobs");
}
