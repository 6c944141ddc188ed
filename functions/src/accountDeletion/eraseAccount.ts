import type { FirebaseAuthError } from "firebase-admin/auth";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { getUsers } from "../accounts/collections";
import { getCompetitionDrafts } from "../competitionEditing/collections";
import { getCompetitions } from "../competitions/collections";
import type { Context } from "../context";
import { getEventDrafts } from "../eventEditing/collections";
import { getEvents, getEventSecrets } from "../events/collections";
import { getNotifications } from "../notifications/outbox";
import { getSmsOutbox } from "../notifications/smsOutbox";
import { getOrders } from "../orders/orderDocument";
import { getPayments } from "../payments/paymentDocument";
import { getMemberOwnerKey } from "../runtime/caller";
import { createHolderNameFields, getTickets } from "../tickets/ticketDocument";
import { getTransfers } from "../transfers/transferDocument";
import { getStaffGrants } from "../workspace/access";
import { getRetainedPayments, type AccountDeletion } from "./collections";
import { deleteDocuments, eraseDocuments, overwriteFields } from "./eraseDocuments";
import { reviewRetainedPayments } from "./retainedPayments";

/** Stands for every deleted account. No caller has this user id or owner key. */
const DELETED_OWNER = "deleted";

async function deleteAuthUser({ auth }: Context, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch((error: FirebaseAuthError) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
}

/** Leaves the payer phone, which `reviewRetainedPayments` erases once no refund can need it. */
async function anonymizeOrders(context: Context, deletion: AccountDeletion): Promise<void> {
  const { firestore } = context;
  const ownOrders = getOrders(firestore).where("ownerKey", "==", getMemberOwnerKey(deletion.id));
  const orderIds = new Set<string>();
  await eraseDocuments(ownOrders, (transaction, orders) => {
    for (const order of orders) {
      const { id, kind } = order.data();
      orderIds.add(id);
      transaction.update(order.ref, { ownerKey: DELETED_OWNER, userId: null });
      transaction.update(getPayments(firestore).doc(id), {
        holderName: null,
        holderPhone: null,
        voterKey: FieldValue.delete(),
      });
      transaction.set(getRetainedPayments(firestore).doc(id), {
        id,
        isUndeliverable: kind === "ticket" && !deletion.paidOrderIds.includes(id),
        nextReviewAt: context.getCurrentTime(),
      });
    }
  });
  await reviewRetainedPayments(context, [...orderIds]);
}

/** Phones are shared, so the messages stay if someone else has a ticket with that number. */
async function readQueuedSms(
  { firestore }: Context,
  transaction: Transaction,
  phone: string,
  ownerKey: string,
) {
  const messages = await transaction.get(getSmsOutbox(firestore).where("phone", "==", phone));
  if (messages.empty) return [];
  const tickets = await transaction.get(getTickets(firestore).where("holderPhone", "==", phone));
  return tickets.docs.every((ticket) => ticket.data().ownerKey === ownerKey) ? messages.docs : [];
}

/** A ticket keeps its status, so that attendee lists and sales totals still agree. */
function anonymizeTickets(context: Context, userId: string): Promise<void> {
  const ownerKey = getMemberOwnerKey(userId);
  const ownTickets = getTickets(context.firestore).where("ownerKey", "==", ownerKey);
  return eraseDocuments(ownTickets, async (transaction, tickets) => {
    const phones = new Set(tickets.flatMap((ticket) => ticket.data().holderPhone ?? []));
    const messages = await Promise.all(
      [...phones].map((phone) => readQueuedSms(context, transaction, phone, ownerKey)),
    );
    for (const message of messages.flat()) transaction.delete(message.ref);
    for (const ticket of tickets) {
      transaction.update(ticket.ref, {
        ...createHolderNameFields(""),
        ownerKey: DELETED_OWNER,
        holderUserId: null,
        holderPhone: null,
        updatedAt: context.getCurrentTime(),
      });
    }
  });
}

/** Unlinks the member from other people's tickets. An unclaimed transfer stays claimable. */
async function anonymizeActivity({ firestore, getCurrentTime }: Context, userId: string) {
  await overwriteFields(getTransfers(firestore).where("fromUserId", "==", userId), () => ({
    fromUserId: null,
  }));
  for (const field of ["senderUserId", "scannedBy"]) {
    await overwriteFields(getTickets(firestore).where(field, "==", userId), () => ({
      [field]: null,
      updatedAt: getCurrentTime(),
    }));
  }
}

/** Past events and competitions stay, because other people's tickets and votes refer to them. */
async function anonymizePublications({ firestore }: Context, userId: string): Promise<void> {
  for (const collection of [getEvents(firestore), getCompetitions(firestore)]) {
    await overwriteFields(collection.where("organizerId", "==", userId), () => ({
      organizerId: DELETED_OWNER,
      organizerName: "",
    }));
  }
  await overwriteFields(getEventSecrets(firestore).where("organizerId", "==", userId), () => ({
    organizerId: DELETED_OWNER,
    onlineUrl: null,
  }));
}

async function deletePrivateDocuments({ firestore }: Context, userId: string): Promise<void> {
  await Promise.all([
    firestore.recursiveDelete(getUsers(firestore).doc(userId)),
    deleteDocuments(firestore.collection("pushTokens").where("userId", "==", userId)),
    deleteDocuments(getNotifications(firestore).where("userId", "==", userId)),
    deleteDocuments(getStaffGrants(firestore).where("userId", "==", userId)),
    deleteDocuments(getEventDrafts(firestore).where("organizerId", "==", userId)),
    deleteDocuments(getCompetitionDrafts(firestore).where("organizerId", "==", userId)),
  ]);
}

/**
 * Every step can run again. Orders go first: a settlement has a precondition on its order, so it
 * either committed before, and the later steps find its tickets and notification, or copies nothing.
 */
export async function eraseAccount(context: Context, deletion: AccountDeletion): Promise<void> {
  await deleteAuthUser(context, deletion.id);
  await anonymizeOrders(context, deletion);
  await anonymizeTickets(context, deletion.id);
  await deletePrivateDocuments(context, deletion.id);
  await anonymizePublications(context, deletion.id);
  await anonymizeActivity(context, deletion.id);
}
