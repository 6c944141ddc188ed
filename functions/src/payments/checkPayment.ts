import type { Context } from "../context";
import type { OperatorSession, PaymentStatus } from "../operators/operator";
import { applyChange, changeOrder, type Purchase } from "../orders/changeOrder";
import { settleOrder } from "../orders/settleOrder";
import { consumeRateLimit } from "../runtime/rateLimit";
import { getOperatorAccess, getPayments, isAwaitingDebit, isCheckDue } from "./paymentDocument";

const BUYER_QUERY_LIMIT = { name: "paymentStatusQuery", maxCount: 1, windowMs: 4000 };

/** Stores the operator's session. An empty one is skipped, which saves a write per prompt. */
export async function saveSession(
  { firestore }: Context,
  purchase: Purchase,
  session: OperatorSession,
): Promise<Purchase> {
  const { sessionId, paymentUrl, tokens } = session;
  if (!sessionId && !paymentUrl && Object.keys(tokens).length === 0) return purchase;
  await getPayments(firestore).doc(purchase.order.id).update("session", session);
  return applyChange(purchase, { payment: { session } });
}

/** Queries the status, and withdraws a payment that is still payable after its order's end. */
async function queryStatus(context: Context, { order, payment }: Purchase): Promise<PaymentStatus> {
  const access = getOperatorAccess(context, payment);
  if (!access) return { state: "unavailable" };
  const { adapter, attempt } = access;
  const status = await adapter.getPaymentStatus(attempt);
  const isOrderOver = order.status !== "pending" || context.getCurrentTime() >= order.expiresAt;
  if (status.state !== "pending" || !isOrderOver || !adapter.cancelPayment) return status;
  await adapter.cancelPayment(attempt);
  return adapter.getPaymentStatus(attempt);
}

/** Ends the checks of a failed payment, unless its prompt may still be approved. */
function confirmFailure(context: Context, { order }: Purchase): Promise<Purchase> {
  return changeOrder(context, "order", order, ({ payment, now }) =>
    payment.state === "failed" && isCheckDue(payment, now)
      ? { payment: { nextCheckAt: null } }
      : {},
  );
}

/**
 * Asks the operator for the payment's status and settles the order if the answer is final.
 * Callbacks, the buyer's refresh, reconciliation and expiry all end here.
 */
export async function checkPayment(context: Context, purchase: Purchase): Promise<Purchase> {
  if (!isAwaitingDebit(purchase.payment)) return purchase;
  const status = await queryStatus(context, purchase);
  const isNotDebited = status.state === "failed" || status.state === "not_found";
  if (purchase.payment.state === "failed" && isNotDebited) return confirmFailure(context, purchase);
  const recoveredSession = "session" in status && !purchase.payment.session && status.session;
  const updatedPurchase = recoveredSession
    ? await saveSession(context, purchase, recoveredSession)
    : purchase;
  const isFinal =
    status.state === "succeeded" || status.state === "failed" || status.state === "mismatch";
  return isFinal ? settleOrder(context, purchase.order, status) : updatedPurchase;
}

/** Checks at a limited rate per order, so that one buyer cannot use up the operator's quota. */
export async function checkPaymentOnRequest(
  context: Context,
  purchase: Purchase,
): Promise<Purchase> {
  const isAllowed =
    isAwaitingDebit(purchase.payment) &&
    (await consumeRateLimit(context, BUYER_QUERY_LIMIT, purchase.order.id));
  return isAllowed ? checkPayment(context, purchase) : purchase;
}
