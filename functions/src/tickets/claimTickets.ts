import { claimPurposeSchema, DomainError, type claimTicketsContract } from "@tamani/domain";
import type { Transaction } from "firebase-admin/firestore";
import { refuseDeletedAccount } from "../accountDeletion/refuseDeletedAccount";
import { getUsers } from "../accounts/collections";
import type { Context } from "../context";
import { getOrders } from "../orders/orderDocument";
import type { Caller } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { readClaimableTickets } from "./claimableTickets";
import { getClaimCodeReference, hashClaimCode, isCodeActive } from "./claimCodeDocument";
import { createHolderNameFields, getTickets, type TicketDocument } from "./ticketDocument";

/** Reads the phone's active codes, one per purpose. */
async function readActiveCodes(context: Context, transaction: Transaction, phone: string) {
  const snapshots = await transaction.getAll(
    ...claimPurposeSchema.options.map((purpose) => getClaimCodeReference(context, phone, purpose)),
  );
  return snapshots
    .map((snapshot) => snapshot.data())
    .filter((code) => code !== undefined)
    .filter((code) => isCodeActive(code, context.getCurrentTime()));
}

/** An order follows the tickets of its buyer. The order of a transferred ticket is the sender's. */
async function readBuyerOrders(
  { firestore }: Context,
  transaction: Transaction,
  tickets: TicketDocument[],
) {
  const ownerKeys = new Map(tickets.map(({ orderId, ownerKey }) => [orderId, ownerKey]));
  if (ownerKeys.size === 0) return [];
  const orders = await transaction.getAll(
    ...[...ownerKeys.keys()].map((orderId) => getOrders(firestore).doc(orderId)),
  );
  return orders.filter((order) => order.data()?.ownerKey === ownerKeys.get(order.id));
}

/** Returns the profile name of a member, and an empty name for a guest. */
async function readClaimantName(
  { firestore }: Context,
  transaction: Transaction,
  userId: string | null,
): Promise<string> {
  if (userId === null) return "";
  await refuseDeletedAccount(firestore, transaction, userId);
  return (await transaction.get(getUsers(firestore).doc(userId))).data()?.displayName ?? "";
}

/** Keeps each ticket's id, secret and status, so that the lists of offline scanners stay right. */
async function moveTickets(
  context: Context,
  transaction: Transaction,
  tickets: TicketDocument[],
  { ownerKey, userId }: Caller,
): Promise<void> {
  const claimantName = await readClaimantName(context, transaction, userId);
  const orders = await readBuyerOrders(context, transaction, tickets);
  for (const order of orders) transaction.update(order.ref, { ownerKey, userId });
  for (const { id, holderName } of tickets) {
    transaction.update(getTickets(context.firestore).doc(id), {
      // A ticket that was transferred to a phone has no name yet.
      ...createHolderNameFields(holderName || claimantName),
      ownerKey,
      holderUserId: userId,
      updatedAt: context.getCurrentTime(),
    });
  }
}

export const claimTickets: Handler<typeof claimTicketsContract> = async (
  context,
  caller,
  { phone, code },
) => {
  const { firestore } = context;
  const codeHash = hashClaimCode(context, phone, code);
  // A refusal returns null, because throwing would roll back the count of the failed attempt.
  const claim = await firestore.runTransaction(async (transaction) => {
    const activeCodes = await readActiveCodes(context, transaction, phone);
    const matchingCode = activeCodes.find((activeCode) => activeCode.codeHash === codeHash);
    if (!matchingCode) {
      for (const { purpose, failedAttemptCount } of activeCodes) {
        transaction.update(getClaimCodeReference(context, phone, purpose), {
          failedAttemptCount: failedAttemptCount + 1,
        });
      }
      return null;
    }
    if (matchingCode.claim) return matchingCode.claim;

    const { purpose } = matchingCode;
    const tickets = await readClaimableTickets(firestore, transaction, { phone, purpose });
    await moveTickets(context, transaction, tickets, caller);
    const newClaim = { ownerKey: caller.ownerKey, ticketCount: tickets.length };
    transaction.update(getClaimCodeReference(context, phone, purpose), { claim: newClaim });
    return newClaim;
  });
  if (claim?.ownerKey !== caller.ownerKey) throw new DomainError("INVALID_CLAIM_CODE");
  return { ticketCount: claim.ticketCount };
};
