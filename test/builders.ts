import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  HOUR_MS,
  ORDER_TIMEOUT_MS,
  type Event,
  type Ticket,
  type TicketOrder,
  type TicketType,
  type User,
} from "@tamani/domain";

/** The default clock of handler tests. Builders date their data relative to it. */
export const START_TIME = Date.now();

export function createId(): string {
  return randomUUID().replaceAll("-", "").slice(0, 20);
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: createId(),
    organizerId: "organizer",
    organizerName: "Lagune Productions",
    title: "Nuit du Zouglou",
    description: "Trois heures de zouglou en direct.",
    category: "concert",
    mode: "in_person",
    cityId: "abidjan",
    venue: "Scène de la Lagune",
    address: "Treichville",
    lat: 5.31,
    lng: -4.01,
    artists: ["DJ Kolo"],
    startsAt: START_TIME + 7 * DAY_MS,
    endsAt: START_TIME + 7 * DAY_MS + 3 * HOUR_MS,
    timeZone: "Africa/Abidjan",
    coverImageId: null,
    status: "published",
    minPriceXof: 5000,
    createdAt: START_TIME - DAY_MS,
    ...overrides,
  };
}

export function buildTicketType(overrides: Partial<TicketType> = {}): TicketType {
  return {
    id: "standard",
    eventId: "event",
    name: "Standard",
    sortIndex: 0,
    priceXof: 5000,
    capacity: 100,
    allocatedCount: 0,
    salesEndAt: START_TIME + 7 * DAY_MS,
    isSalesClosed: false,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<TicketOrder> = {}): TicketOrder {
  return {
    id: createId(),
    kind: "ticket",
    userId: null,
    title: "Nuit du Zouglou",
    coverImageId: null,
    timeZone: "Africa/Abidjan",
    itemName: "Standard",
    quantity: 2,
    amountXof: 10_000,
    operator: "mtn",
    status: "pending",
    failureCode: null,
    refundReason: null,
    isUnderReview: false,
    isPaymentStarted: true,
    createdAt: START_TIME,
    expiresAt: START_TIME + ORDER_TIMEOUT_MS,
    paidAt: null,
    eventId: "event",
    ticketTypeId: "standard",
    eventStartsAt: START_TIME + 7 * DAY_MS,
    ...overrides,
  };
}

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  const { title, mode, cityId, venue, address, startsAt, endsAt, timeZone, coverImageId } =
    buildEvent();
  return {
    id: createId(),
    orderId: "order",
    eventId: "event",
    event: { title, mode, cityId, venue, address, startsAt, endsAt, timeZone, coverImageId },
    ticketTypeId: "standard",
    ticketTypeName: "Standard",
    holderName: "Awa Koné",
    qrSecret: randomUUID().replaceAll("-", ""),
    status: "valid",
    usedAt: null,
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: createId(),
    provider: "google",
    displayName: "Awa Koné",
    email: "awa@example.com",
    locale: "fr",
    theme: "system",
    notificationsEnabled: true,
    isOrganizer: false,
    createdAt: START_TIME,
    ...overrides,
  };
}
