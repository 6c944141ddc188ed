import type { listScanConflictsContract } from "@tamani/domain";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { requireOwnEvent } from "../workspace/access";
import { getConflicts } from "./conflictDocument";
import { createDoorTicket, readScannedTicket } from "./scannedTicket";

const PAGE_SIZE = 30;

export const listScanConflicts: Handler<typeof listScanConflictsContract> = async (
  context,
  caller,
  { eventId, cursor },
) => {
  await requireOwnEvent(context, caller, eventId);
  const { items, nextCursor } = await readPage(
    getConflicts(context.firestore).where("eventId", "==", eventId),
    { sortField: "scannedAt", direction: "desc", pageSize: PAGE_SIZE, cursor },
  );
  const conflicts = await Promise.all(
    items.map(async (conflict) => {
      const ticket = await readScannedTicket(context, conflict.ticketId);
      return { ...conflict, ticket: createDoorTicket(ticket) };
    }),
  );
  return { conflicts, nextCursor };
};
