import { setTimeout } from "node:timers/promises";
import { DAY_MS, HOUR_MS, operatorSchema, type Operator } from "@tamani/domain";
import pMap from "p-map";
import type { Context } from "../context";
import { changeOrder, readPurchase, type Purchase } from "../orders/changeOrder";
import { runOrderTask } from "../orders/runOrderTask";
import { markRefunded } from "../orders/transitions";
import { processPages } from "../runtime/processPages";
import { checkPayment } from "./checkPayment";
import {
  createStateFields,
  getOperatorAccess,
  getPayments,
  isAwaitingDebit,
  isCheckDue,
  type PaymentState,
} from "./paymentDocument";

const PAGE_SIZE = 100;
const RECONCILIATION_PERIOD_MS = DAY_MS;
const MIN_CHECK_DELAY_MS = 5000;
const MAX_CHECK_DELAY_MS = HOUR_MS;
/** The delay before the next check, as a fraction of the time already waited. */
const BACKOFF_RATIO = 0.25;

/** Schedules the next check or, after the reconciliation period, flags the payment. */
async function postponeCheck(context: Context, { order, payment: { state } }: Purchase) {
  const result = await changeOrder(context, "order", order, ({ payment, now }) => {
    if (payment.state !== state) return {};
    const elapsedMs = now - payment.stateChangedAt;
    if (elapsedMs < RECONCILIATION_PERIOD_MS) {
      const delayMs = Math.max(MIN_CHECK_DELAY_MS, Math.round(elapsedMs * BACKOFF_RATIO));
      return { payment: { nextCheckAt: now + Math.min(delayMs, MAX_CHECK_DELAY_MS) } };
    }
    return {
      payment: createStateFields(
        isAwaitingDebit(payment) ? "unresolved" : "refund_unresolved",
        now,
      ),
    };
  });
  if (result.isChanged && result.payment.state !== state)
    context.logger.error("Payment needs an administrator", { orderId: order.id });
}

/** The stored `refundReference` makes a repeated request a status query, never a second refund. */
async function sendRefund(context: Context, purchase: Purchase): Promise<Purchase> {
  const { refundReference } = purchase.payment;
  const access = getOperatorAccess(context, purchase.payment);
  const outcome =
    refundReference && (await access?.adapter.refundPayment?.(access.attempt, refundReference));
  if (outcome !== "succeeded" && outcome !== "failed") return purchase;
  if (outcome === "failed")
    context.logger.error("Operator refused a refund", { orderId: purchase.order.id });
  return changeOrder(context, "order", purchase.order, (step) => {
    if (step.order.status !== "refund_pending") return {};
    return outcome === "succeeded"
      ? markRefunded(step)
      : { payment: createStateFields("refund_manual", step.now) };
  });
}

async function reconcilePayment(context: Context, orderId: string): Promise<void> {
  const purchase = await readPurchase(context, orderId);
  if (!purchase || !isCheckDue(purchase.payment, context.getCurrentTime())) return;
  const checkedPurchase = await checkPayment(context, purchase);
  const result =
    checkedPurchase.payment.state === "refund_queued"
      ? await sendRefund(context, checkedPurchase)
      : checkedPurchase;
  if (isCheckDue(result.payment, context.getCurrentTime())) await postponeCheck(context, result);
}

function reconcileOperator(
  context: Context,
  operator: Operator,
  states: PaymentState[],
): Promise<void> {
  const duePayments = getPayments(context.firestore)
    .where("operator", "==", operator)
    .where("state", "in", states)
    .where("nextCheckAt", "<=", context.getCurrentTime())
    .orderBy("nextCheckAt");
  return processPages(duePayments, PAGE_SIZE, (payments) =>
    pMap(payments, async ({ id }, index) => {
      await setTimeout(index * context.settings.operatorRequestIntervalMs);
      await runOrderTask(context, id, () => reconcilePayment(context, id));
    }),
  );
}

/**
 * Queries open payments and sends queued refunds. Each operator's debits and refunds run apart, so
 * neither an outage nor the refunds of a large cancellation delay another buyer's tickets.
 */
export async function reconcilePayments(context: Context): Promise<void> {
  await Promise.all(
    operatorSchema.options.flatMap((operator) => [
      reconcileOperator(context, operator, ["open", "failed"]),
      reconcileOperator(context, operator, ["refund_queued"]),
    ]),
  );
}
