import type { CompetitionDraft } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

export function getCompetitionDrafts(firestore: Firestore) {
  return getCollection<CompetitionDraft>(firestore, "competitionDrafts");
}

/** A document exists from the cancellation of the competition of that id until its last order is closed. */
export function getCompetitionCancellations(firestore: Firestore) {
  return getCollection<{ cancelledAt: number }>(firestore, "competitionCancellations");
}
