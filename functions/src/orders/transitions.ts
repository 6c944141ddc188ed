// The order's state machine. Each function runs inside a transaction step.
import { randomUUID } from "node:crypto";
import { getDayKey, type FailureCode, type OrderNotification } from "@tamani/domain";
import { createOrderEntry } from "../notifications/outbox";
import { createStateFields, getOperatorAccess } from "../payments/paymentDocument";
import type { Deltas } from "../runtime/optimisticTransaction";
import type { PurchaseChange, PurchaseStep } from "./changeOrder";
import { getSalesTotals } from "./orderDocument";
import { getProductIds, type RefundReason } from "./product";

function addToTotals(step: PurchaseStep, paidAt: number, total: Deltas): void {
  const { context, transaction, order, product } = step;
  const { subjectId, itemId } = getProductIds(order);
  transaction.increment(
    getSalesTotals(context.firestore).doc(subjectId),
    {
      ...total,
      byItem: { [itemId]: total },
      byDay: { [getDayKey(paidAt, order.timeZone)]: total },
      ...(order.operator && { byOperator: { [order.operator]: total } }),
    },
    { organizerId: product.getOrganizerId() },
  );
}

/** The write has no precondition, so a notification can never make a payment's commit fail. */
function notifyBuyer(
  { context, transaction, order }: PurchaseStep,
  kind: OrderNotification["kind"],
): void {
  if (order.userId === null) return;
  const { reference, data } = createOrderEntry(context, order.userId, kind, order);
  transaction.increment(reference, {}, data);
}

/** Delivers the order and counts the sale. */
export function markPaid(step: PurchaseStep): PurchaseChange {
  const { order, payment, product, now } = step;
  const deliveredFields = product.deliver(order, payment, now);
  addToTotals(step, now, { soldCount: order.quantity, grossXof: order.amountXof });
  notifyBuyer(step, "order_paid");
  return {
    order: { ...deliveredFields, status: "paid", paidAt: now, failureCode: null },
    payment: createStateFields("succeeded", now),
  };
}

/** Queues the refund. A free order has nothing to return, so it is closed at once. */
export function markForRefund(step: PurchaseStep, refundReason: RefundReason): PurchaseChange {
  const { context, order, payment, now } = step;
  if (order.paidAt !== null)
    addToTotals(step, order.paidAt, { soldCount: -order.quantity, refundedXof: order.amountXof });
  if (order.amountXof === 0) return { order: { status: "refunded", refundReason } };
  notifyBuyer(step, "refund_pending");
  const hasRefundApi = getOperatorAccess(context, payment)?.adapter.refundPayment !== undefined;
  return {
    order: { status: "refund_pending", refundReason, failureCode: null },
    payment: {
      ...createStateFields(hasRefundApi ? "refund_queued" : "refund_manual", now),
      refundReference: randomUUID(),
    },
  };
}

/** Ends a pending order of a cancelled event or competition. A later debit is refunded. */
export function markCancelled(): PurchaseChange {
  return { order: { status: "expired", refundReason: "CANCELLED" } };
}

export function markRefunded(step: PurchaseStep): PurchaseChange {
  notifyBuyer(step, "refund_done");
  return {
    order: { status: "refunded", isUnderReview: false },
    payment: createStateFields("refunded", step.now),
  };
}

/** Ends a confirmed debit in a delivery or a refund. */
export function acceptDebit(step: PurchaseStep, transactionId: string | null): PurchaseChange {
  const refundReason = step.product.getRefundReason(step.order, step.now);
  const change = refundReason ? markForRefund(step, refundReason) : markPaid(step);
  return {
    order: { ...change.order, isUnderReview: false },
    payment: { ...change.payment, transactionId },
  };
}

/** Records that no debit took place. An order past its timeout counts as expired, not failed. */
export function markFailed(
  { order, now }: PurchaseStep,
  failureCode: FailureCode | null,
): PurchaseChange {
  const isFailure = order.status === "pending" && now < order.expiresAt;
  const closedStatus = order.status === "pending" ? "expired" : order.status;
  return {
    order: {
      ...(isFailure ? { status: "failed", failureCode } : { status: closedStatus }),
      isUnderReview: false,
    },
    payment: createStateFields("failed", now),
  };
}
