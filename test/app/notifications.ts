import { notificationSchema, type Notification } from "@tamani/domain";
import { createId } from "../builders";
import { MEMBER } from "./account";
import { setDocument } from "./backend";

/** Has the fields of every kind; the schema keeps those of `overrides.kind`. */
export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return notificationSchema.parse({
    id: createId(),
    userId: MEMBER.id,
    kind: "ticket_received",
    title: "Nuit du Zouglou",
    createdAt: Date.now(),
    ticketId: "ticket",
    eventId: "event",
    startsAt: Date.UTC(2027, 2, 6, 20),
    timeZone: "Africa/Abidjan",
    venue: "Scène de la Lagune",
    address: "Treichville",
    orderId: "order",
    orderKind: "ticket",
    quantity: 2,
    amountXof: 10_000,
    ...overrides,
  });
}

/** Adds an entry to the member's outbox. */
export function insertNotification(overrides: Partial<Notification> = {}): Notification {
  const notification = buildNotification(overrides);
  setDocument(`notifications/${notification.id}`, notification);
  return notification;
}
