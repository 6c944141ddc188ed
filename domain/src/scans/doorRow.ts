import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";
import { ticketStatusSchema } from "../tickets";
import type { DoorTicket } from "./scan";

/** With 48 bits, a made-up code matches a list of 50,000 tickets once in 5 billion attempts. */
const DIGEST_BYTE_COUNT = 6;
const DIGEST_LENGTH = (DIGEST_BYTE_COUNT * 4) / 3;
/** A row starts with two digests and a one-digit status, each followed by a separator. */
const ENTRY_CODE_OFFSET = DIGEST_LENGTH + 1;
const STATUS_OFFSET = 2 * ENTRY_CODE_OFFSET;
const MAX_FIRST_NAME_LENGTH = 16;
const SEPARATOR = "|";
const STATUSES = ticketStatusSchema.options;

/** Digests a QR payload or a normalized entry code. */
export function createCodeDigest(code: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(code)).slice(0, DIGEST_BYTE_COUNT));
}

/** Shortens "Awa Marie Koné" to "Awa K.". */
export function abbreviateName(name: string): string {
  const [firstName = "", ...otherNames] = name.split(/[\s|]+/).filter((word) => word !== "");
  const shortFirstName = Array.from(firstName).slice(0, MAX_FIRST_NAME_LENGTH).join("");
  const [initial] = Array.from(otherNames.at(-1) ?? "");
  return initial ? `${shortFirstName} ${initial}.` : shortFirstName;
}

function getLabelIndex(labels: string[], label: string): number {
  if (!labels.includes(label)) labels.push(label);
  return labels.indexOf(label);
}

/**
 * Encodes a ticket of an offline list in about 45 bytes. Ticket type and gate names become indexes
 * into `labels`, to which new ones are appended.
 */
export function encodeDoorRow(ticket: DoorTicket, labels: string[]): string {
  return [
    ticket.qrDigest,
    ticket.entryCodeDigest,
    STATUSES.indexOf(ticket.status),
    abbreviateName(ticket.holderName),
    getLabelIndex(labels, ticket.ticketTypeName),
    ticket.usedAt?.toString(36) ?? "",
    ticket.gateName === null ? "" : getLabelIndex(labels, ticket.gateName),
  ].join(SEPARATOR);
}

/** Reads only what an index of the rows needs, so that a list of 50,000 opens quickly. */
export function decodeDoorRowKeys(row: string) {
  return {
    qrDigest: row.slice(0, DIGEST_LENGTH),
    entryCodeDigest: row.slice(ENTRY_CODE_OFFSET, ENTRY_CODE_OFFSET + DIGEST_LENGTH),
    status: STATUSES[Number(row[STATUS_OFFSET])] ?? "cancelled",
  };
}

export function decodeDoorRow(row: string, labels: string[]): DoorTicket {
  const [holderName = "", type, usedAt, gate] = row.split(SEPARATOR).slice(3);
  return {
    ...decodeDoorRowKeys(row),
    holderName,
    ticketTypeName: labels[Number(type)] ?? "",
    usedAt: usedAt ? parseInt(usedAt, 36) : null,
    gateName: gate ? (labels[Number(gate)] ?? null) : null,
  };
}
