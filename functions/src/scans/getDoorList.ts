import {
  cursorSchema,
  DomainError,
  encodeDoorRow,
  MINUTE_MS,
  timeSchema,
  type getDoorListContract,
} from "@tamani/domain";
import { z } from "zod";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { requireDoorAccess } from "../workspace/access";
import { createDoorTicket, getScannedTickets } from "./scannedTicket";

/** About 45 kB, which a slow mobile connection delivers within the app's timeout. */
const PAGE_SIZE = 1000;

/**
 * A write stamps `updatedAt` before it commits, so a pass can miss a ticket with an earlier stamp.
 * The next pass therefore starts this long before it. A commit times out after one minute.
 */
const OVERLAP_MS = 2 * MINUTE_MS;

const LISTED_FIELDS = [
  "id",
  "qrSecret",
  "entryCode",
  "status",
  "holderName",
  "ticketTypeName",
  "usedAt",
  "gateName",
  "updatedAt",
];

/** The position in one pass over the tickets that changed from `since` on. */
const positionSchema = z.object({
  since: timeSchema,
  startedAt: timeSchema.nullable(),
  pageCursor: cursorSchema,
});
type Position = z.infer<typeof positionSchema>;

function parsePosition(cursor: string | null): Position {
  if (cursor === null) return { since: 0, startedAt: null, pageCursor: null };
  try {
    return positionSchema.parse(JSON.parse(cursor));
  } catch {
    throw new DomainError("INVALID_REQUEST", { fields: "cursor" });
  }
}

export const getDoorList: Handler<typeof getDoorListContract> = async (
  context,
  caller,
  { eventId, cursor },
) => {
  await requireDoorAccess(context, caller, eventId);
  const position = parsePosition(cursor);
  const startedAt = position.startedAt ?? context.getCurrentTime();
  const query = getScannedTickets(context.firestore)
    .where("eventId", "==", eventId)
    .where("updatedAt", ">=", position.since);
  const { items, nextCursor } = await readPage(query.select(...LISTED_FIELDS) as typeof query, {
    sortField: "updatedAt",
    direction: "asc",
    pageSize: PAGE_SIZE,
    cursor: position.pageCursor,
  });

  const labels: string[] = [];
  const rows = items.map((ticket) => encodeDoorRow(createDoorTicket(ticket), labels));
  const nextPosition: Position = nextCursor
    ? { since: position.since, startedAt, pageCursor: nextCursor }
    : { since: startedAt - OVERLAP_MS, startedAt: null, pageCursor: null };
  return { rows, labels, cursor: JSON.stringify(nextPosition), isLastPage: !nextCursor };
};
