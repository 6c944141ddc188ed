import { z } from "zod";
import { createLineSchema, idSchema, timeSchema } from "../common";
import { normalizeCode, ticketStatusSchema } from "../tickets";

export const gateNameSchema = createLineSchema(24);

/** Longer than any code that Tamani issues. */
const MAX_SCANNED_CODE_LENGTH = 200;

/** An entry code as typed. Outputs its canonical form. */
export const entryCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .min(1, "REQUIRED")
  .regex(/^[0-9A-HJKMNP-TV-Z]{12}$/, "MALFORMED_ENTRY_CODE");

/** What identifies the ticket: its QR payload, its entry code, or its id from a search. */
export const scannedCodeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("qr"), value: z.string().max(MAX_SCANNED_CODE_LENGTH) }),
  z.object({ kind: z.literal("entryCode"), value: z.string().max(MAX_SCANNED_CODE_LENGTH) }),
  z.object({ kind: z.literal("ticketId"), value: idSchema }),
]);
export type ScannedCode = z.infer<typeof scannedCodeSchema>;

export const scanSchema = z.object({
  /** Random, and the same for every attempt to send one scan. */
  scanId: idSchema,
  code: scannedCodeSchema,
  gateName: gateNameSchema.nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

/** An admission that a device decided from its list. `scannedAt` is on the server's clock. */
export const offlineScanSchema = scanSchema.extend({ scannedAt: timeSchema });
export type OfflineScan = z.infer<typeof offlineScanSchema>;

/** A ticket as door staff receive it. Nothing in it can reproduce the ticket's codes. */
export const doorTicketSchema = z.object({
  qrDigest: z.string(),
  entryCodeDigest: z.string(),
  status: ticketStatusSchema,
  holderName: z.string(),
  ticketTypeName: z.string(),
  usedAt: timeSchema.nullable(),
  gateName: z.string().nullable(),
});
export type DoorTicket = z.infer<typeof doorTicketSchema>;

export const scanVerdictSchema = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.enum(["admitted", "alreadyUsed"]), ticket: doorTicketSchema }),
  z.object({
    outcome: z.literal("invalid"),
    reason: z.enum(["unknown", "otherEvent", "transferred", "cancelled"]),
    ticket: doorTicketSchema.nullable(),
  }),
]);
export type ScanVerdict = z.infer<typeof scanVerdictSchema>;

/** Returns the verdict that refuses `ticket`, or null if it may enter. */
export function getRefusal(ticket: DoorTicket, isEventCancelled: boolean): ScanVerdict | null {
  // A job cancels the tickets of a cancelled event, so their status lags behind the event's.
  if (isEventCancelled) return { outcome: "invalid", reason: "cancelled", ticket };
  if (ticket.status === "valid") return null;
  if (ticket.status === "used") return { outcome: "alreadyUsed", ticket };
  return { outcome: "invalid", reason: ticket.status, ticket };
}

/** An offline admission that the server would have refused. */
export const scanConflictSchema = z.object({
  id: z.string(),
  reason: z.enum(["duplicate", "transferred", "cancelled"]),
  scannedAt: timeSchema,
  gateName: z.string().nullable(),
  /** Its `usedAt` and `gateName` are those of the first scan. */
  ticket: doorTicketSchema,
});
export type ScanConflict = z.infer<typeof scanConflictSchema>;
