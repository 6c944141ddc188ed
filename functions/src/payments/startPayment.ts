import { ORDER_TIMEOUT_MS, type startPaymentContract } from "@tamani/domain";
import type { Context } from "../context";
import type { CreateResult } from "../operators/operator";
import {
  changeOrder,
  type Purchase,
  type PurchaseChange,
  type PurchaseStep,
} from "../orders/changeOrder";
import { readOwnPurchase } from "../orders/readOrders";
import { settleOrder } from "../orders/settleOrder";
import { markCancelled } from "../orders/transitions";
import type { Handler } from "../runtime/triggers";
import { checkPaymentOnRequest, saveSession } from "./checkPayment";
import { createStateFields, getOperatorAccess } from "./paymentDocument";

/** Opens the payment, unless the order can no longer be delivered, in which case it expires. */
function decideStart({ order, product, now }: PurchaseStep): PurchaseChange {
  if (order.status !== "pending" || order.isPaymentStarted) return {};
  const refundReason = product.getRefundReason(order, now);
  if (refundReason === "CANCELLED") return markCancelled();
  if (now >= order.expiresAt || refundReason) return { order: { status: "expired" } };
  return {
    order: { isPaymentStarted: true, expiresAt: order.createdAt + ORDER_TIMEOUT_MS },
    payment: createStateFields("open", now),
  };
}

async function requestDebit(context: Context, purchase: Purchase): Promise<Purchase> {
  const access = getOperatorAccess(context, purchase.payment);
  const result: CreateResult = access
    ? await access.adapter.createPayment(access.attempt)
    : { outcome: "refused", failureCode: "OPERATOR_UNAVAILABLE" };
  switch (result.outcome) {
    case "accepted":
      return saveSession(context, purchase, result.session);
    case "refused":
      return settleOrder(context, purchase.order, {
        state: "failed",
        failureCode: result.failureCode,
      });
    case "unknown":
      context.logger.warn("Debit request has an unknown outcome", { orderId: purchase.order.id });
      return checkPaymentOnRequest(context, purchase);
  }
}

/** Only the request whose commit opens the payment calls the operator, so there is one debit. */
async function startOrResumePayment(context: Context, purchase: Purchase): Promise<Purchase> {
  const { order, payment } = purchase;
  if (order.status !== "pending") return purchase;
  // A status query recovers a payment page whose create response was lost.
  if (order.isPaymentStarted)
    return payment.session ? purchase : checkPaymentOnRequest(context, purchase);
  const result = await changeOrder(context, "order", order, decideStart);
  const isOpened = result.isChanged && result.payment.state === "open";
  return isOpened ? requestDebit(context, result) : result;
}

export const startPayment: Handler<typeof startPaymentContract> = async (
  context,
  caller,
  { orderId },
) => {
  const purchase = await readOwnPurchase(context, caller, orderId);
  const { order, payment } = await startOrResumePayment(context, purchase);
  const paymentUrl = order.status === "pending" ? (payment.session?.paymentUrl ?? null) : null;
  return { order, paymentUrl, serverTime: context.getCurrentTime() };
};
