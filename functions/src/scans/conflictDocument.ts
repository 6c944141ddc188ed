import type { ScanConflict } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

/** `scanConflicts/{ticketId}_{scanId}`. The holder and the first scan are read from the ticket. */
export interface ConflictDocument extends Omit<ScanConflict, "ticket"> {
  eventId: string;
  ticketId: string;
}

export function getConflicts(firestore: Firestore) {
  return getCollection<ConflictDocument>(firestore, "scanConflicts");
}

export function getConflictReference(firestore: Firestore, ticketId: string, scanId: string) {
  return getConflicts(firestore).doc(`${ticketId}_${scanId}`);
}
