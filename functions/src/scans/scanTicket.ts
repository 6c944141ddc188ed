import { getRefusal, type ScanVerdict, type scanTicketContract } from "@tamani/domain";
import type { Handler } from "../runtime/triggers";
import { requireDoorAccess } from "../workspace/access";
import { getDeviceTotal } from "./admissionTotals";
import { getConflictReference } from "./conflictDocument";
import {
  createDoorTicket,
  findTicketId,
  getScannedTickets,
  isCodeAuthentic,
} from "./scannedTicket";

const UNKNOWN_CODE: ScanVerdict = { outcome: "invalid", reason: "unknown", ticket: null };
const OTHER_EVENT: ScanVerdict = { outcome: "invalid", reason: "otherEvent", ticket: null };

export const scanTicket: Handler<typeof scanTicketContract> = async (
  context,
  caller,
  { eventId, scanId, code, gateName },
) => {
  const event = await requireDoorAccess(context, caller, eventId);
  const ticketId = await findTicketId(context, code);
  if (!ticketId) return UNKNOWN_CODE;
  const ticketReference = getScannedTickets(context.firestore).doc(ticketId);
  const conflictReference = getConflictReference(context.firestore, ticketId, scanId);

  // The "order" queue has no pause between commits.
  return context.commitQueues.order(ticketReference.path, async (transaction) => {
    await transaction.load(ticketReference, conflictReference);
    return (): ScanVerdict => {
      const ticket = transaction.get(ticketReference);
      if (!ticket || !isCodeAuthentic(code, ticket)) return UNKNOWN_CODE;
      if (ticket.eventId !== eventId) return OTHER_EVENT;

      const doorTicket = createDoorTicket(ticket);
      const isSuperseded = transaction.get(conflictReference)?.reason === "duplicate";
      const isRetry = ticket.scanId === scanId || isSuperseded;
      if (isRetry) return { outcome: "admitted", ticket: doorTicket };
      const refusal = getRefusal(doorTicket, event.status === "cancelled");
      if (refusal) return refusal;

      const now = context.getCurrentTime();
      const admission = { status: "used", usedAt: now, gateName } as const;
      transaction.update(ticketReference, {
        ...admission,
        scanId,
        scannedBy: caller.userId,
        updatedAt: now,
      });
      transaction.increment(getDeviceTotal(context, caller, eventId), { admittedCount: 1 });
      return { outcome: "admitted", ticket: { ...doorTicket, ...admission } };
    };
  });
};
