import { DAY_MS, HOUR_MS, MINUTE_MS, type Order } from "@tamani/domain";
import pMap from "p-map";
import { getCompetitions } from "../competitions/collections";
import type { Context } from "../context";
import { getEvents } from "../events/collections";
import { cancelOrder } from "../orders/cancelOrder";
import { readPurchase, type Purchase } from "../orders/changeOrder";
import { runOrderTask } from "../orders/runOrderTask";
import { getPayments } from "../payments/paymentDocument";
import { requireData } from "../runtime/collection";
import { processPages } from "../runtime/processPages";
import { getTickets } from "../tickets/ticketDocument";
import { getRetainedPayments } from "./collections";

const PAGE_SIZE = 100;
const REVIEW_CONCURRENCY = 20;
const UNSETTLED_REVIEW_DELAY_MS = 5 * MINUTE_MS;
const SETTLED_REVIEW_DELAY_MS = DAY_MS;
/** An operator can confirm a debit after it has reported a failure. */
const LATE_DEBIT_PERIOD_MS = DAY_MS;
/** Covers a cancellation that was accepted just before the end and committed after it. */
const CANCELLATION_MARGIN_MS = HOUR_MS;

/** Cancels the tickets, then refunds. Does neither if one of them has been used. */
async function refundUndeliverableOrder(context: Context, purchase: Purchase): Promise<Purchase> {
  const { firestore, getCurrentTime } = context;
  const orderTickets = getTickets(firestore).where("orderId", "==", purchase.order.id);
  const areTicketsCancelled = await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(orderTickets);
    if (docs.some((ticket) => ticket.data().status === "used")) return false;
    for (const { ref } of docs)
      transaction.update(ref, { status: "cancelled", updatedAt: getCurrentTime() });
    return true;
  });
  return areTicketsCancelled ? cancelOrder(context, purchase.order) : purchase;
}

/** True until the event or competition has taken place, so also while its refunds are queued. */
async function isCancellable({ firestore, getCurrentTime }: Context, order: Order) {
  const { status, endsAt } =
    order.kind === "ticket"
      ? requireData(await getEvents(firestore).doc(order.eventId).get())
      : requireData(await getCompetitions(firestore).doc(order.competitionId).get());
  return status === "cancelled" || getCurrentTime() < endsAt + CANCELLATION_MARGIN_MS;
}

async function isRefundPossible(context: Context, { order, payment }: Purchase): Promise<boolean> {
  if (payment.payerPhone === null) return false;
  switch (payment.state) {
    case "refunded":
      return false;
    case "unstarted":
      return order.status === "pending";
    case "failed":
      return context.getCurrentTime() < payment.stateChangedAt + LATE_DEBIT_PERIOD_MS;
    case "succeeded":
      return isCancellable(context, order);
    default:
      return true;
  }
}

async function reviewPayment(context: Context, orderId: string): Promise<void> {
  const { firestore } = context;
  const reference = getRetainedPayments(firestore).doc(orderId);
  const retention = (await reference.get()).data();
  const storedPurchase = await readPurchase(context, orderId);
  if (!retention || !storedPurchase) return;

  const purchase =
    retention.isUndeliverable && storedPurchase.order.status === "paid"
      ? await refundUndeliverableOrder(context, storedPurchase)
      : storedPurchase;
  if (await isRefundPossible(context, purchase)) {
    const isSettled = purchase.order.status === "paid";
    const delayMs = isSettled ? SETTLED_REVIEW_DELAY_MS : UNSETTLED_REVIEW_DELAY_MS;
    await reference.update({ nextReviewAt: context.getCurrentTime() + delayMs });
    return;
  }
  const paymentReference = getPayments(firestore).doc(orderId);
  await firestore.runTransaction(async (transaction) => {
    const { state } = requireData(await transaction.get(paymentReference));
    // After a concurrent change the entry stays due, and the next run decides again.
    if (state === purchase.payment.state)
      transaction.update(paymentReference, { payerPhone: null }).delete(reference);
  });
}

/** Refunds what was paid after the deletion, and erases each payer phone that no refund can need. */
export async function reviewRetainedPayments(context: Context, orderIds: string[]): Promise<void> {
  await pMap(
    orderIds,
    (orderId) => runOrderTask(context, orderId, () => reviewPayment(context, orderId)),
    { concurrency: REVIEW_CONCURRENCY },
  );
}

export function releaseRetainedPayments(context: Context): Promise<void> {
  const duePayments = getRetainedPayments(context.firestore)
    .where("nextReviewAt", "<=", context.getCurrentTime())
    .orderBy("nextReviewAt");
  return processPages(duePayments, PAGE_SIZE, (payments) =>
    reviewRetainedPayments(
      context,
      payments.map(({ id }) => id),
    ),
  );
}
