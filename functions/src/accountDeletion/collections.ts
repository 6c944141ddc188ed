import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

/** `accountDeletions/{userId}`: exists until the member's last token has expired. */
export interface AccountDeletion {
  id: string;
  /** The ticket orders that the member gave up. Any other that becomes paid is refunded. */
  paidOrderIds: string[];
  requestedAt: number;
  nextRunAt: number;
}

/** `retainedPayments/{orderId}`: a deleted account's payment that still holds its payer phone. */
export interface RetainedPayment {
  id: string;
  /** The order's tickets were not issued before the deletion, so nobody can receive them. */
  isUndeliverable: boolean;
  nextReviewAt: number;
}

export function getAccountDeletions(firestore: Firestore) {
  return getCollection<AccountDeletion>(firestore, "accountDeletions");
}

export function getRetainedPayments(firestore: Firestore) {
  return getCollection<RetainedPayment>(firestore, "retainedPayments");
}
