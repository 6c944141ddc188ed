import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

/** `transfers/{id of the old ticket}`: a ticket is transferred once. Only the server reads it. */
export interface TransferDocument {
  id: string;
  newTicketId: string;
  /** Null once the sender's account is deleted. */
  fromUserId: string | null;
  /** A keyed hash of the e-mail or phone, which recognizes a retry and stores neither. */
  recipientHash: string;
  createdAt: number;
  cancelledAt: number | null;
}

export function getTransfers(firestore: Firestore) {
  return getCollection<TransferDocument>(firestore, "transfers");
}
