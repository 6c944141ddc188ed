import {
  DomainError,
  type cancelTransferContract,
  type listUnclaimedTransfersContract,
} from "@tamani/domain";
import { requireMember } from "../runtime/caller";
import { requireData } from "../runtime/collection";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { createHolderNameFields, getTickets } from "../tickets/ticketDocument";
import { getTransfers } from "./transferDocument";

const PAGE_SIZE = 30;

export const listUnclaimedTransfers: Handler<typeof listUnclaimedTransfersContract> = async (
  { firestore, getCurrentTime },
  caller,
  { cursor },
) => {
  const { items, nextCursor } = await readPage(
    getTickets(firestore)
      .where("senderUserId", "==", requireMember(caller))
      .where("ownerKey", "==", null),
    { sortField: "createdAt", direction: "desc", pageSize: PAGE_SIZE, cursor },
  );
  const transfers = items
    .filter(({ status, event }) => status === "valid" && getCurrentTime() < event.endsAt)
    .flatMap(({ transferId: id, holderPhone: recipientPhone, event, ticketTypeName, createdAt }) =>
      id && recipientPhone ? [{ id, recipientPhone, event, ticketTypeName, createdAt }] : [],
    );
  return { transfers, nextCursor };
};

/** The sender gets the new ticket, whose secret nobody has seen. The old one stays transferred. */
export const cancelTransfer: Handler<typeof cancelTransferContract> = async (
  { firestore, getCurrentTime },
  caller,
  { transferId },
) => {
  const userId = requireMember(caller);
  const tickets = getTickets(firestore);
  const transferReference = getTransfers(firestore).doc(transferId);

  await firestore.runTransaction(async (transaction) => {
    const transfer = (await transaction.get(transferReference)).data();
    if (transfer?.fromUserId !== userId)
      throw new DomainError("NOT_FOUND", { collection: "transfers" });
    if (transfer.cancelledAt !== null) return;
    const newTicket = requireData(await transaction.get(tickets.doc(transfer.newTicketId)));
    if (newTicket.ownerKey !== null) throw new DomainError("TRANSFER_ALREADY_CLAIMED");
    // Door staff can admit an unclaimed ticket from a search.
    if (newTicket.status === "used") throw new DomainError("TICKET_ALREADY_USED");
    const oldTicket = requireData(await transaction.get(tickets.doc(transfer.id)));

    const now = getCurrentTime();
    transaction.update(tickets.doc(newTicket.id), {
      ...createHolderNameFields(oldTicket.holderName),
      ownerKey: caller.ownerKey,
      holderUserId: userId,
      holderPhone: oldTicket.holderPhone,
      locale: oldTicket.locale,
      updatedAt: now,
    });
    transaction.update(transferReference, { cancelledAt: now });
  });
  return {};
};
