import {
  DomainError,
  type cancelCompetitionContract,
  type OrderStatus,
  type previewCompetitionCancellationContract,
} from "@tamani/domain";
import { getCompetitions } from "../competitions/collections";
import type { Context } from "../context";
import { cancelOpenOrders } from "../orders/cancelOpenOrders";
import { getOrders } from "../orders/orderDocument";
import { requireMember } from "../runtime/caller";
import { runResumableJobs } from "../runtime/resumableJobs";
import type { Handler } from "../runtime/triggers";
import { readTotals } from "../workspace/eventSales";
import { getCompetitionCancellations } from "./collections";
import {
  readCompetitionState,
  requireActiveCompetition,
  requireOwnCompetition,
} from "./competitionState";

function selectOrders({ firestore }: Context, competitionId: string) {
  return getOrders(firestore).where("competitionId", "==", competitionId);
}

async function countOrders(context: Context, competitionId: string, status: OrderStatus) {
  const orders = selectOrders(context, competitionId).where("status", "==", status);
  return (await orders.count().get()).data().count;
}

export const previewCompetitionCancellation: Handler<
  typeof previewCompetitionCancellationContract
> = async (context, caller, { competitionId }) => {
  const competition = await requireOwnCompetition(context, caller, competitionId);
  requireActiveCompetition(competition, context.getCurrentTime());
  const [paidOrderCount, pendingOrderCount, totals] = await Promise.all([
    countOrders(context, competitionId, "paid"),
    countOrders(context, competitionId, "pending"),
    readTotals(context, competition),
  ]);
  return { paidOrderCount, pendingOrderCount, refundXof: totals.grossXof - totals.refundedXof };
};

/** Stops voting, and queues the job that refunds the orders. A repeat changes nothing. */
export const cancelCompetition: Handler<typeof cancelCompetitionContract> = async (
  { firestore, getCurrentTime },
  caller,
  { competitionId },
) => {
  const userId = requireMember(caller);
  await firestore.runTransaction(async (transaction) => {
    const state = await readCompetitionState(firestore, transaction, competitionId, userId);
    if (!state.competition) throw new DomainError("NOT_FOUND");
    if (state.competition.status === "cancelled") return;
    const cancelledAt = getCurrentTime();
    requireActiveCompetition(state.competition, cancelledAt);

    transaction.update(getCompetitions(firestore).doc(competitionId), { status: "cancelled" });
    transaction.set(getCompetitionCancellations(firestore).doc(competitionId), { cancelledAt });
  });
  return {};
};

/**
 * Closes one page of orders, and returns false once none is left. No order becomes paid after the
 * cancellation, because a settlement has a precondition on the competition. An order that is
 * created after the last page expires when its payment is started.
 */
export async function advanceCancellation(context: Context, competitionId: string) {
  const query = selectOrders(context, competitionId);
  const orders = await cancelOpenOrders(context, query, context.settings.maxBatchSize);
  if (orders.length > 0) return true;
  await getCompetitionCancellations(context.firestore).doc(competitionId).delete();
  return false;
}

export function runCompetitionCancellations(context: Context): Promise<void> {
  const jobs = getCompetitionCancellations(context.firestore);
  return runResumableJobs(context, jobs, advanceCancellation);
}
