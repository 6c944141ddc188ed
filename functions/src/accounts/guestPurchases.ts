import { DomainError, type GuestPurchases } from "@tamani/domain";
import type { CollectionReference, DocumentData, Query } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getOrders } from "../orders/orderDocument";
import { requireMember, type Caller } from "../runtime/caller";
import { getTickets } from "../tickets/ticketDocument";
import { getUsers } from "./collections";

const PAGE_SIZE = 100;

function queryGuestDocuments(collection: CollectionReference, caller: Caller): Query {
  return collection.where("ownerKey", "==", caller.deviceOwnerKey);
}

export async function countGuestPurchases(
  { firestore }: Context,
  caller: Caller,
): Promise<GuestPurchases> {
  const [tickets, orders] = await Promise.all([
    queryGuestDocuments(getTickets(firestore), caller).count().get(),
    queryGuestDocuments(getOrders(firestore), caller).count().get(),
  ]);
  return { ticketCount: tickets.data().count, orderCount: orders.data().count };
}

/** A moved document leaves the query, so an interrupted move resumes without a cursor. */
async function moveDocuments(
  collection: CollectionReference,
  caller: Caller,
  getOwnerFields: () => DocumentData,
): Promise<void> {
  const pageQuery = queryGuestDocuments(collection, caller).select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const references = page.docs.map(({ ref }) => ref);
    await collection.firestore.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...references)) {
        // A claim or another member's move may have taken the document since the query.
        if (snapshot.get("ownerKey") === caller.deviceOwnerKey)
          transaction.update(snapshot.ref, { ownerKey: caller.ownerKey, ...getOwnerFields() });
      }
    });
  }
}

/**
 * Orders move first. A settlement has a precondition on its order, so it either committed before
 * the order moved, and the second step finds its tickets, or it issues them to the member.
 */
export async function moveGuestPurchases({ firestore, getCurrentTime }: Context, caller: Caller) {
  const userId = requireMember(caller);
  // Tickets moved to a deleted account, whose token is still valid, would be lost.
  if (!(await getUsers(firestore).doc(userId).get()).exists)
    throw new DomainError("SIGN_IN_REQUIRED");
  await moveDocuments(getOrders(firestore), caller, () => ({ userId }));
  await moveDocuments(getTickets(firestore), caller, () => ({
    holderUserId: userId,
    updatedAt: getCurrentTime(),
  }));
  return {};
}
