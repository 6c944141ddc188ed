import { deleteAccountContract, previewAccountDeletionContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { deleteAccount, finishAccountDeletions } from "./deleteAccount";
import { previewAccountDeletion } from "./previewDeletion";
import { releaseRetainedPayments } from "./retainedPayments";

export function createAccountDeletionFunctions(triggers: Triggers) {
  return {
    previewAccountDeletion: triggers.createCallable(
      previewAccountDeletionContract,
      previewAccountDeletion,
    ),
    deleteAccount: triggers.createCallable(deleteAccountContract, deleteAccount),
    finishAccountDeletions: triggers.createJob("every 5 minutes", finishAccountDeletions),
    releaseRetainedPayments: triggers.createJob("every 5 minutes", releaseRetainedPayments),
  };
}
