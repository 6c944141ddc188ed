import { randomBytes } from "node:crypto";
import { createEntryCode, createSearchTokens, type Locale, type Ticket } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import type { Caller } from "../runtime/caller";
import { getCollection } from "../runtime/collection";

/** `tickets/{id}`. */
export interface TicketDocument extends Ticket {
  /** The holder's `Caller.ownerKey`; null while a transfer to a phone number is unclaimed. */
  ownerKey: string | null;
  holderUserId: string | null;
  holderPhone: string | null;
  /** The language of SMS to the holder. */
  locale: Locale;
  entryCode: string;
  /** Prefixes of the holder's name, for attendee search. */
  searchTokens: string[];
  /** Every write sets it, because door lists are updated by delta. */
  updatedAt: number;
  /** Only on a ticket that a transfer issued. */
  transferId?: string;
  /** Only on a ticket that a transfer issued. Null once the sender's account is deleted. */
  senderUserId?: string | null;
}

type NewTicket = Omit<
  TicketDocument,
  "qrSecret" | "entryCode" | "searchTokens" | "status" | "usedAt" | "updatedAt"
>;

export function getTickets(firestore: Firestore) {
  return getCollection<TicketDocument>(firestore, "tickets");
}

/** A member's wallet also shows the device's guest tickets. */
export function isOwnedBy({ ownerKey }: TicketDocument, caller: Caller): boolean {
  return ownerKey === caller.ownerKey || ownerKey === caller.deviceOwnerKey;
}

/** Every change of a holder's name goes through this function, which derives the search field. */
export function createHolderNameFields(holderName: string) {
  return { holderName, searchTokens: createSearchTokens([holderName]) };
}

/** Builds a valid ticket with a new secret. */
export function createTicketDocument(ticket: NewTicket): TicketDocument {
  const qrSecret = randomBytes(24).toString("base64url");
  return {
    ...ticket,
    qrSecret,
    entryCode: createEntryCode(ticket.id, qrSecret),
    ...createHolderNameFields(ticket.holderName),
    status: "valid",
    usedAt: null,
    updatedAt: ticket.createdAt,
  };
}
