import type { OfflineScan, ScanConflict, uploadScansContract } from "@tamani/domain";
import type { Context } from "../context";
import type { EventDocument } from "../events/eventDocument";
import type { Caller } from "../runtime/caller";
import type { Operation } from "../runtime/commitQueue";
import type { Handler } from "../runtime/triggers";
import { requireDoorAccess } from "../workspace/access";
import { getDeviceTotal } from "./admissionTotals";
import { getConflictReference } from "./conflictDocument";
import {
  findTicketId,
  getScannedTickets,
  isCodeAuthentic,
  type Admission,
  type ScannedTicket,
} from "./scannedTicket";

function getAdmission({ scanId, usedAt, gateName, scannedBy }: ScannedTicket): Admission | null {
  if (!scanId || usedAt === null) return null;
  return { scanId, usedAt, gateName: gateName ?? null, scannedBy: scannedBy ?? null };
}

/** The scan id breaks a tie, so that the order of uploads never decides. */
function isEarlier(left: Admission, right: Admission): boolean {
  return left.usedAt === right.usedAt ? left.scanId < right.scanId : left.usedAt < right.usedAt;
}

function createScanOperation(
  context: Context,
  caller: Caller,
  event: EventDocument,
  { scanId, code, gateName, scannedAt }: OfflineScan,
  ticketId: string,
): Operation<void> {
  const { firestore } = context;
  const ticketReference = getScannedTickets(firestore).doc(ticketId);
  const conflictReference = getConflictReference(firestore, ticketId, scanId);

  return async (transaction) => {
    await transaction.load(ticketReference, conflictReference);

    function recordConflict(reason: ScanConflict["reason"], admission: Admission) {
      const reference = getConflictReference(firestore, ticketId, admission.scanId);
      transaction.set(reference, {
        id: reference.id,
        eventId: event.id,
        ticketId,
        reason,
        scannedAt: admission.usedAt,
        gateName: admission.gateName,
      });
    }

    return () => {
      const ticket = transaction.get(ticketReference);
      if (ticket?.eventId !== event.id || !isCodeAuthentic(code, ticket)) return;
      const isRecorded = ticket.scanId === scanId || transaction.get(conflictReference);
      if (isRecorded) return;

      const now = context.getCurrentTime();
      const usedAt = Math.min(scannedAt, now);
      const admission = { scanId, usedAt, gateName, scannedBy: caller.userId };
      const status = event.status === "cancelled" ? "cancelled" : ticket.status;
      if (status === "transferred" || status === "cancelled")
        return recordConflict(status, admission);

      if (status === "valid") {
        transaction.increment(getDeviceTotal(context, caller, event.id), { admittedCount: 1 });
      } else {
        const previous = getAdmission(ticket);
        if (!previous || isEarlier(previous, admission))
          return recordConflict("duplicate", admission);
        recordConflict("duplicate", previous);
      }
      transaction.update(ticketReference, { ...admission, status: "used", updatedAt: now });
    };
  };
}

export const uploadScans: Handler<typeof uploadScansContract> = async (
  context,
  caller,
  { eventId, scans },
) => {
  const event = await requireDoorAccess(context, caller, eventId);
  const ticketIds = await Promise.all(scans.map(({ code }) => findTicketId(context, code)));
  // The scans share a queue key, and so one commit.
  await Promise.all(
    scans.map((scan, index) => {
      const ticketId = ticketIds[index];
      if (!ticketId) return;
      const operation = createScanOperation(context, caller, event, scan, ticketId);
      return context.commitQueues.order(caller.deviceOwnerKey, operation);
    }),
  );
  return {};
};
