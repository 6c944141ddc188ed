import { eventSummarySchema, type Event } from "@tamani/domain";
import { getUsers } from "../../functions/src/accounts/collections";
import type { Context } from "../../functions/src/context";
import { getNotifications } from "../../functions/src/notifications/outbox";
import { getMemberOwnerKey } from "../../functions/src/runtime/caller";
import {
  createTicketDocument,
  getTickets,
  type TicketDocument,
} from "../../functions/src/tickets/ticketDocument";
import { buildTicket, buildUser, START_TIME } from "../builders";

const HOLDERS_PER_BATCH = 250;

function buildHeldTicket(event: Event, userId: string | null): TicketDocument {
  return createTicketDocument({
    ...buildTicket({ eventId: event.id, event: eventSummarySchema.parse(event) }),
    ownerKey: userId === null ? "device:guest" : getMemberOwnerKey(userId),
    holderUserId: userId,
    holderPhone: null,
    locale: "fr",
  });
}

export async function insertHeldTicket(
  { firestore }: Context,
  event: Event,
  userId: string | null,
  overrides: Partial<TicketDocument> = {},
) {
  const ticket = { ...buildHeldTicket(event, userId), ...overrides };
  await getTickets(firestore).doc(ticket.id).set(ticket);
  return ticket;
}

/** Stores `holderCount` new members with one ticket each. */
export async function insertHolders({ firestore }: Context, event: Event, holderCount: number) {
  for (let offset = 0; offset < holderCount; offset += HOLDERS_PER_BATCH) {
    const batch = firestore.batch();
    for (let index = offset; index < Math.min(offset + HOLDERS_PER_BATCH, holderCount); index++) {
      const user = buildUser();
      const ticket = buildHeldTicket(event, user.id);
      batch.set(getUsers(firestore).doc(user.id), user);
      batch.set(getTickets(firestore).doc(ticket.id), ticket);
    }
    await batch.commit();
  }
}

export async function insertFavorite({ firestore }: Context, event: Event, userId: string) {
  await firestore
    .doc(`users/${userId}/favorites/${event.id}`)
    .set({ userId, eventId: event.id, createdAt: START_TIME });
}

/** Returns every entry of the outbox, oldest first. */
export async function readNotifications({ firestore }: Context) {
  const { docs } = await getNotifications(firestore).get();
  return docs
    .map((document) => document.data())
    .sort((left, right) => left.createdAt - right.createdAt);
}
