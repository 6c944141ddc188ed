import type { EventDraft } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

export function getEventDrafts(firestore: Firestore) {
  return getCollection<EventDraft>(firestore, "eventDrafts");
}
