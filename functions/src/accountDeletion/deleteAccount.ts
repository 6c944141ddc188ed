import { DomainError, HOUR_MS, MINUTE_MS, type deleteAccountContract } from "@tamani/domain";
import pMap from "p-map";
import { getUsers } from "../accounts/collections";
import type { Context } from "../context";
import { requireMember } from "../runtime/caller";
import { processPages } from "../runtime/processPages";
import type { Handler } from "../runtime/triggers";
import { getAccountDeletions, type AccountDeletion } from "./collections";
import { eraseAccount } from "./eraseAccount";
import { readDeletionImpact } from "./previewDeletion";

const PAGE_SIZE = 10;
/** Longer than the callable's timeout, after which the job finishes what it left. */
const RESUME_DELAY_MS = 2 * MINUTE_MS;
/** An ID token's lifetime, and a margin for a request in flight. */
const LAST_RUN_DELAY_MS = HOUR_MS + 5 * MINUTE_MS;

/** The commit after which the deletion is certain. It removes the profile and records the rest. */
function startDeletion(
  context: Context,
  userId: string,
  displayedTicketCount: number,
): Promise<AccountDeletion> {
  const { firestore } = context;
  const reference = getAccountDeletions(firestore).doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const startedDeletion = (await transaction.get(reference)).data();
    if (startedDeletion) return startedDeletion;
    const impact = await readDeletionImpact(context, transaction, userId);
    if (impact.openSales.length > 0) throw new DomainError("ACCOUNT_HAS_OPEN_SALES");
    if (impact.upcomingTicketCount > displayedTicketCount)
      throw new DomainError("TICKET_COUNT_CHANGED");

    const now = context.getCurrentTime();
    const deletion = {
      id: userId,
      paidOrderIds: impact.paidOrderIds,
      requestedAt: now,
      nextRunAt: now + RESUME_DELAY_MS,
    };
    transaction.create(reference, deletion).delete(getUsers(firestore).doc(userId));
    return deletion;
  });
}

export const deleteAccount: Handler<typeof deleteAccountContract> = async (
  context,
  caller,
  { displayedTicketCount },
) => {
  const deletion = await startDeletion(context, requireMember(caller), displayedTicketCount);
  await eraseAccount(context, deletion);
  return {};
};

async function resumeDeletion(context: Context, deletion: AccountDeletion): Promise<void> {
  const reference = getAccountDeletions(context.firestore).doc(deletion.id);
  const now = context.getCurrentTime();
  const lastRunAt = deletion.requestedAt + LAST_RUN_DELAY_MS;
  await eraseAccount(context, deletion);
  await (now < lastRunAt ? reference.update({ nextRunAt: lastRunAt }) : reference.delete());
}

/** Finishes interrupted deletions, and erases what a token that was still valid wrote later. */
export function finishAccountDeletions(context: Context): Promise<void> {
  const dueDeletions = getAccountDeletions(context.firestore)
    .where("nextRunAt", "<=", context.getCurrentTime())
    .orderBy("nextRunAt");
  return processPages(dueDeletions, PAGE_SIZE, (deletions) =>
    pMap(deletions, (deletion) => resumeDeletion(context, deletion), { stopOnError: false }),
  );
}
