// The first phase of an event job. Once it ends, no order can issue a ticket with the old state.
import { FieldValue } from "firebase-admin/firestore";
import type { Context } from "../context";
import { cancelOpenOrders } from "../orders/cancelOpenOrders";
import { getOrders } from "../orders/orderDocument";
import { getEventJobs, type EventJob } from "./collections";

/** Leaves the job as it is if a later change has replaced it. */
function finishOrderPhase({ firestore }: Context, { eventId, changedAt }: EventJob): Promise<void> {
  const reference = getEventJobs(firestore).doc(eventId);
  return firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    if (job?.changedAt === changedAt && job.phase === "orders")
      transaction.update(reference, { phase: "tickets", processedCount: 0 });
  });
}

export async function cancelOrderPage(context: Context, job: EventJob, pageSize: number) {
  const { firestore } = context;
  const query = getOrders(firestore).where("eventId", "==", job.eventId);
  const orders = await cancelOpenOrders(context, query, pageSize);
  if (orders.length === 0) return finishOrderPhase(context, job);

  const ticketCount = orders.reduce((count, { quantity }) => count + quantity, 0);
  await getEventJobs(firestore)
    .doc(job.eventId)
    .update({ processedCount: FieldValue.increment(ticketCount) });
}

/**
 * A settlement in flight may have read the old event, and its only precondition is on its order.
 * Changing each pending order makes it start again, unless it has already written its tickets.
 */
export async function invalidatePendingOrders(context: Context, job: EventJob, pageSize: number) {
  const { firestore } = context;
  const { docs } = await getOrders(firestore)
    .where("eventId", "==", job.eventId)
    .where("status", "==", "pending")
    .select()
    .get();
  for (let index = 0; index < docs.length; index += pageSize) {
    const batch = firestore.batch();
    for (const { ref } of docs.slice(index, index + pageSize))
      batch.update(ref, { eventStartsAt: job.event.startsAt, revision: FieldValue.increment(1) });
    await batch.commit();
  }
  await finishOrderPhase(context, job);
}
