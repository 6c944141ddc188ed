import type { listTicketsContract } from "@tamani/domain";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { getTickets } from "./ticketDocument";

/** About 50 kB, which a slow mobile connection delivers within the app's timeout. */
const PAGE_SIZE = 100;

export const listTickets: Handler<typeof listTicketsContract> = async (
  { firestore },
  { ownerKey },
  { cursor, orderId },
) => {
  const ownTickets = getTickets(firestore).where("ownerKey", "==", ownerKey);
  const { items, nextCursor } = await readPage(
    orderId ? ownTickets.where("orderId", "==", orderId) : ownTickets,
    { sortField: "createdAt", direction: "desc", pageSize: PAGE_SIZE, cursor },
  );
  return { tickets: items.filter(({ status }) => status !== "transferred"), nextCursor };
};
