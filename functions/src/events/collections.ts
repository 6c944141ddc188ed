import type { Event, EventSecrets, TicketType } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";
import type { EventDocument } from "./eventDocument";

export function getEvents(firestore: Firestore) {
  return getCollection<EventDocument>(firestore, "events");
}

export function getTicketTypes(firestore: Firestore, eventId: Event["id"]) {
  return getCollection<TicketType>(firestore, `events/${eventId}/ticketTypes`);
}

export function getEventSecrets(firestore: Firestore) {
  return getCollection<EventSecrets>(firestore, "eventSecrets");
}
