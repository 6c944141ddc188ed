import { DomainError } from "@tamani/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getAccountDeletions } from "./collections";

/** A token outlives its deleted account by up to an hour, and what it stores would be erased. */
export async function refuseDeletedAccount(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  if ((await transaction.get(getAccountDeletions(firestore).doc(userId))).exists)
    throw new DomainError("SIGN_IN_REQUIRED");
}
