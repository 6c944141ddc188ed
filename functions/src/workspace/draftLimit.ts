import { DomainError, type ErrorCode } from "@tamani/domain";
import type { CollectionReference, Transaction } from "firebase-admin/firestore";

export const MAX_DRAFT_COUNT = 20;

/** Refuses a new draft once the organizer has `MAX_DRAFT_COUNT` in `drafts`. */
export async function enforceDraftLimit(
  transaction: Transaction,
  drafts: CollectionReference,
  organizerId: string,
  errorCode: ErrorCode,
): Promise<void> {
  const total = await transaction.get(drafts.where("organizerId", "==", organizerId).count());
  if (total.data().count >= MAX_DRAFT_COUNT)
    throw new DomainError(errorCode, { maximum: MAX_DRAFT_COUNT });
}
