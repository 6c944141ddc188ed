import {
  DomainError,
  eventSummarySchema,
  getTransferRefusal,
  HOUR_MS,
  type Recipient,
  type RequestOf,
  type transferTicketContract,
} from "@tamani/domain";
import type { Transaction } from "firebase-admin/firestore";
import { createEmailQuery, getUsers } from "../accounts/collections";
import type { Context } from "../context";
import { getEvents } from "../events/collections";
import { createTicketReceivedEntry } from "../notifications/outbox";
import { getMemberOwnerKey, requireMember, type Caller } from "../runtime/caller";
import { requireData } from "../runtime/collection";
import { createKeyedHash } from "../runtime/keyedHash";
import { enforceRateLimit } from "../runtime/rateLimit";
import type { Handler } from "../runtime/triggers";
import { hasUsableTransferCode } from "../tickets/claimCodeDocument";
import { consumeClaimCodeLimits, sendClaimCode } from "../tickets/sendClaimCode";
import { createTicketDocument, getTickets, isOwnedBy } from "../tickets/ticketDocument";
import { getTransfers } from "./transferDocument";

type TransferRequest = RequestOf<typeof transferTicketContract>;

/** Refusals count too, because they reveal whether an e-mail has an account. */
export const TRANSFER_LIMIT = { name: "transfers", maxCount: 30, windowMs: HOUR_MS };

function hashRecipient({ hashKey }: Context, { ticketId, recipient }: TransferRequest): string {
  return createKeyedHash(hashKey, "transferRecipient", `${ticketId}:${recipient.identifier}`);
}

async function isAlreadyCommitted(
  context: Context,
  caller: Caller,
  request: TransferRequest,
  transaction?: Transaction,
): Promise<boolean> {
  const reference = getTransfers(context.firestore).doc(request.ticketId);
  const transfer = (await (transaction ? transaction.get(reference) : reference.get())).data();
  return (
    transfer?.fromUserId === caller.userId &&
    transfer.recipientHash === hashRecipient(context, request) &&
    transfer.cancelledAt === null
  );
}

/** A new code would replace one whose SMS promised that it stays valid. */
async function isCodeNeeded(context: Context, { kind, identifier }: Recipient): Promise<boolean> {
  return kind === "phone" && !(await hasUsableTransferCode(context, identifier));
}

async function consumeLimits(context: Context, caller: Caller, recipient: Recipient) {
  await enforceRateLimit(context, TRANSFER_LIMIT, caller.ownerKey, "TOO_MANY_TRANSFERS");
  if (await isCodeNeeded(context, recipient))
    await consumeClaimCodeLimits(context, caller, recipient.identifier, "TOO_MANY_TRANSFER_SMS");
}

/** Takes the event from its own document, because a change reaches the tickets later. */
async function readTransferableTicket(
  { firestore, getCurrentTime }: Context,
  transaction: Transaction,
  caller: Caller,
  ticketId: string,
) {
  const storedTicket = (await transaction.get(getTickets(firestore).doc(ticketId))).data();
  if (!storedTicket || !isOwnedBy(storedTicket, caller)) throw new DomainError("TICKET_NOT_HELD");
  const event = requireData(await transaction.get(getEvents(firestore).doc(storedTicket.eventId)));
  if (event.status === "cancelled") throw new DomainError("EVENT_CANCELLED");
  const ticket = { ...storedTicket, event: eventSummarySchema.parse(event) };
  const refusalCode = getTransferRefusal(ticket, getCurrentTime());
  if (refusalCode) throw new DomainError(refusalCode);
  return ticket;
}

/** The new ticket never carries the sender's name or phone, even if it then has no name. */
async function readNewHolder(
  { firestore }: Context,
  transaction: Transaction,
  caller: Caller,
  { recipient: { kind, identifier }, locale }: TransferRequest,
) {
  if (kind === "phone")
    return { ownerKey: null, holderUserId: null, holderName: "", holderPhone: identifier, locale };
  const user = (await transaction.get(createEmailQuery(firestore, identifier))).docs[0]?.data();
  if (!user) throw new DomainError("RECIPIENT_NOT_FOUND");
  if (user.id === caller.userId) throw new DomainError("RECIPIENT_IS_SENDER");
  return {
    ownerKey: getMemberOwnerKey(user.id),
    holderUserId: user.id,
    holderName: user.displayName,
    holderPhone: null,
    locale: user.locale,
  };
}

/** Returns false if a concurrent repeat of the request committed first. */
function commitTransfer(context: Context, caller: Caller, request: TransferRequest) {
  const { firestore } = context;
  const senderId = requireMember(caller);
  return firestore.runTransaction(async (transaction) => {
    if (await isAlreadyCommitted(context, caller, request, transaction)) return false;
    // A token outlives its deleted account by up to an hour.
    if (!(await transaction.get(getUsers(firestore).doc(senderId))).exists)
      throw new DomainError("SIGN_IN_REQUIRED");
    const ticket = await readTransferableTicket(context, transaction, caller, request.ticketId);
    const holder = await readNewHolder(context, transaction, caller, request);

    const now = context.getCurrentTime();
    const { orderId, eventId, event, ticketTypeId, ticketTypeName } = ticket;
    const newTicket = createTicketDocument({
      orderId,
      eventId,
      event,
      ticketTypeId,
      ticketTypeName,
      ...holder,
      id: getTickets(firestore).doc().id,
      transferId: ticket.id,
      senderUserId: senderId,
      createdAt: now,
    });
    transaction.create(getTickets(firestore).doc(newTicket.id), newTicket);
    // A guest ticket of the device joins the sender's account, whose deletion then erases its name.
    transaction.update(getTickets(firestore).doc(ticket.id), {
      status: "transferred",
      ownerKey: caller.ownerKey,
      holderUserId: senderId,
      updatedAt: now,
    });
    transaction.create(getTransfers(firestore).doc(ticket.id), {
      id: ticket.id,
      newTicketId: newTicket.id,
      fromUserId: senderId,
      recipientHash: hashRecipient(context, request),
      createdAt: now,
      cancelledAt: null,
    });
    if (holder.holderUserId !== null) {
      const entry = createTicketReceivedEntry(context, holder.holderUserId, newTicket);
      transaction.set(entry.reference, entry.data);
    }
    return true;
  });
}

export const transferTicket: Handler<typeof transferTicketContract> = async (
  context,
  caller,
  request,
) => {
  const { recipient, locale } = request;
  requireMember(caller);
  // Checked before the limits, which must not refuse the retry of a transfer that took place.
  if (await isAlreadyCommitted(context, caller, request)) return {};
  await consumeLimits(context, caller, recipient);
  const isNewTransfer = await commitTransfer(context, caller, request);
  // Read again, because the recipient may have used the code before the commit.
  if (isNewTransfer && (await isCodeNeeded(context, recipient)))
    await sendClaimCode(context, { phone: recipient.identifier, purpose: "transfer", locale });
  return {};
};
