import { DomainError, getStaffGrantId, type StaffGrant, type User } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getUsers } from "../accounts/collections";
import type { Context } from "../context";
import { getEvents } from "../events/collections";
import type { EventDocument } from "../events/eventDocument";
import { requireMember, type Caller } from "../runtime/caller";
import { getCollection, requireData } from "../runtime/collection";

export function getStaffGrants(firestore: Firestore) {
  return getCollection<StaffGrant>(firestore, "staffGrants");
}

/** Returns the caller's user document, and refuses anyone without the organizer role. */
export async function requireOrganizer({ firestore }: Context, caller: Caller): Promise<User> {
  const user = (await getUsers(firestore).doc(requireMember(caller)).get()).data();
  if (!user?.isOrganizer) throw new DomainError("FORBIDDEN");
  return user;
}

/** Returns the event, and refuses anyone but its organizer. */
export async function requireOwnEvent(
  { firestore }: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDocument> {
  const userId = requireMember(caller);
  const event = requireData(await getEvents(firestore).doc(eventId).get());
  if (event.organizerId !== userId) throw new DomainError("FORBIDDEN");
  return event;
}

/** Returns the event, and refuses anyone but its organizer and its door staff. */
export async function requireDoorAccess(
  { firestore }: Context,
  caller: Caller,
  eventId: string,
): Promise<EventDocument> {
  const userId = requireMember(caller);
  const [eventSnapshot, grantSnapshot] = await Promise.all([
    getEvents(firestore).doc(eventId).get(),
    getStaffGrants(firestore).doc(getStaffGrantId(eventId, userId)).get(),
  ]);
  const event = requireData(eventSnapshot);
  if (event.organizerId !== userId && !grantSnapshot.exists) throw new DomainError("FORBIDDEN");
  return event;
}
