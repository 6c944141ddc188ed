// Builds outbox entries. The caller writes each one in the commit of the change that it announces:
// `batch.set(entry.reference, entry.data)`. Ids are deterministic, so a repeated write adds nothing.
import { createHash } from "node:crypto";
import {
  DAY_MS,
  type EventNotification,
  type EventSummary,
  type Notification,
  type Order,
  type OrderNotification,
  type Ticket,
} from "@tamani/domain";
import { Timestamp, type Firestore } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection } from "../runtime/collection";

const RETENTION_MS = 90 * DAY_MS;
/** In hexadecimal digits. */
const ID_LENGTH = 32;

type NotificationDocument = Notification & { deleteAt: Timestamp };

export interface EventAnnouncement<Kind = "event_changed" | "event_cancelled"> {
  kind: Kind;
  eventId: string;
  /** The event as it is after the change. */
  event: EventSummary;
  /** Identifies the change: equal on every page and retry of one change, greater for a later one. */
  changedAt: number;
}

export function getNotifications(firestore: Firestore) {
  return getCollection<NotificationDocument>(firestore, "notifications");
}

function createEntry({ firestore }: Context, notification: Notification) {
  const deleteAt = Timestamp.fromMillis(notification.createdAt + RETENTION_MS);
  const data: NotificationDocument = { ...notification, deleteAt };
  return { reference: getNotifications(firestore).doc(notification.id), data };
}

/** The hash bounds the id's length, and spreads one announcement's writes over the key range. */
function createCommonFields(context: Context, userId: string, key: string) {
  const id = createHash("sha256").update(`${userId}/${key}`).digest("hex").slice(0, ID_LENGTH);
  return { id, userId, createdAt: context.getCurrentTime() };
}

/** One entry per member and change, however many tickets the member holds. */
export function createEventEntry(
  context: Context,
  userId: string,
  { kind, eventId, event, changedAt }: EventAnnouncement<EventNotification["kind"]>,
) {
  return createEntry(context, {
    ...createCommonFields(context, userId, `${kind}_${eventId}_${changedAt}`),
    kind,
    eventId,
    title: event.title,
    startsAt: event.startsAt,
    timeZone: event.timeZone,
    venue: event.venue,
    address: event.address,
  });
}

/** `ticket` is the recipient's new ticket. */
export function createTicketReceivedEntry(
  context: Context,
  userId: string,
  ticket: Pick<Ticket, "id" | "event">,
) {
  return createEntry(context, {
    ...createCommonFields(context, userId, `ticket_received_${ticket.id}`),
    kind: "ticket_received",
    title: ticket.event.title,
    ticketId: ticket.id,
  });
}

export function createOrderEntry(
  context: Context,
  userId: string,
  kind: OrderNotification["kind"],
  order: Order,
) {
  return createEntry(context, {
    ...createCommonFields(context, userId, `${kind}_${order.id}`),
    kind,
    title: order.title,
    orderId: order.id,
    orderKind: order.kind,
    quantity: order.quantity,
    amountXof: order.amountXof,
  });
}
