import {
  createCodeDigest,
  createQrPayload,
  normalizeCode,
  parseQrPayload,
  type DoorTicket,
  type ScannedCode,
} from "@tamani/domain";
import { timingSafeEqual } from "node:crypto";
import type { Firestore } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection, requireData } from "../runtime/collection";
import { getTickets, type TicketDocument } from "../tickets/ticketDocument";

/** The scan that admitted a ticket. */
export interface Admission {
  scanId: string;
  usedAt: number;
  gateName: string | null;
  scannedBy: string | null;
}

/** A ticket gains the fields of its admission when it is used. */
export type ScannedTicket = TicketDocument & Partial<Omit<Admission, "usedAt">>;

export function getScannedTickets(firestore: Firestore) {
  return getCollection<ScannedTicket>(firestore, getTickets(firestore).path);
}

/** Concurrent reads share one request. */
export async function readScannedTicket(context: Context, id: string): Promise<ScannedTicket> {
  return requireData(await context.readDocument(getScannedTickets(context.firestore).doc(id)));
}

export function createDoorTicket(ticket: ScannedTicket): DoorTicket {
  return {
    qrDigest: createCodeDigest(createQrPayload(ticket.id, ticket.qrSecret)),
    entryCodeDigest: createCodeDigest(ticket.entryCode),
    status: ticket.status,
    holderName: ticket.holderName,
    ticketTypeName: ticket.ticketTypeName,
    usedAt: ticket.usedAt,
    gateName: ticket.gateName ?? null,
  };
}

/** Returns the id of the ticket that `code` names. `isCodeAuthentic` verifies it. */
export async function findTicketId(
  { firestore }: Context,
  { kind, value }: ScannedCode,
): Promise<string | null> {
  if (kind === "ticketId") return value;
  if (kind === "qr") return parseQrPayload(value);
  const query = getTickets(firestore).where("entryCode", "==", normalizeCode(value));
  return (await query.select().limit(1).get()).docs[0]?.id ?? null;
}

export function isCodeAuthentic({ kind, value }: ScannedCode, ticket: TicketDocument): boolean {
  // The lengths are equal, because `parseQrPayload` has read the ticket's id from `value`.
  return (
    kind !== "qr" ||
    timingSafeEqual(Buffer.from(value), Buffer.from(createQrPayload(ticket.id, ticket.qrSecret)))
  );
}
