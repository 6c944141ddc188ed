import type { FailureCode, Order } from "@tamani/domain";

/** How an order ended without a delivery. */
export type OrderOutcome =
  | FailureCode
  | "EXPIRED"
  | "CANCELLED_DURING_PAYMENT"
  | "UNDER_REVIEW"
  | "REFUND_LATE_PAYMENT"
  | "REFUND_CANCELLED"
  | "REFUNDED"
  | "CANCELLED";

export function isCancelledDuringPayment({ status, refundReason }: Order): boolean {
  return status === "expired" && refundReason === "CANCELLED";
}

/** Returns null for a paid order and for one that still waits for its payer. */
export function getOrderOutcome(order: Order): OrderOutcome | null {
  switch (order.status) {
    case "paid":
      return null;
    case "refunded":
      return order.amountXof === 0 ? "CANCELLED" : "REFUNDED";
    case "refund_pending":
      return order.refundReason === "CANCELLED" ? "REFUND_CANCELLED" : "REFUND_LATE_PAYMENT";
    case "pending":
      return order.isUnderReview ? "UNDER_REVIEW" : null;
    case "expired":
      if (order.isUnderReview) return "UNDER_REVIEW";
      return isCancelledDuringPayment(order) ? "CANCELLED_DURING_PAYMENT" : "EXPIRED";
    case "failed":
      return order.isUnderReview ? "UNDER_REVIEW" : (order.failureCode ?? "DECLINED");
  }
}

/** An order under review may have been debited, so a retry could charge twice. */
export function isRetryable(order: Order): boolean {
  if (order.isUnderReview || isCancelledDuringPayment(order)) return false;
  return order.status === "failed" || order.status === "expired";
}
