import type * as french from "../fr/history";

export const history: typeof french.history = {
  emptyTitle: "No purchases yet",
  emptyMessage: "Your ticket and vote purchases appear here, with their receipts.",
  refreshFailed: "Your history could not be updated.",
  tickets: "{{count}} × {{name}}",
  votes_one: "{{count, integer}} vote for {{name}}",
  votes_other: "{{count, integer}} votes for {{name}}",
  statuses: {
    pending: "Pending",
    paid: "Paid",
    free: "Confirmed",
    failed: "Failed",
    expired: "Expired",
    refund_pending: "Refund pending",
    refunded: "Refunded",
    under_review: "Under review",
  },
  explanations: {
    pending: "The operator has not confirmed this payment yet.",
    paid: "The operator confirmed your payment.",
    free: "This order is free.",
    failed: "The payment did not go through. If your account was debited, contact us.",
    expired:
      "The payment was not confirmed in time. If it reaches us, your order will be honoured or refunded.",
    refund_pending: "Your refund is on its way to the number that paid.",
    refunded: "The amount was sent back to the number that paid.",
    under_review:
      "The operator reported a payment that differs from the order. Our team is checking it.",
  },
  refundReasons: {
    LATE_PAYMENT: "The payment arrived too late.",
    CANCELLED: "The organizer cancelled.",
  },
  receipt: {
    title: "Receipt",
    details: "Details",
    date: "Date",
    operator: "Operator",
    payerPhone: "Paying number",
    operatorReference: "Operator’s reference",
    orderReference: "Order reference",
    voteReceipt: "Vote code",
    partial: "The operator’s reference will show as soon as Tamani can be reached.",
    followPayment: "Follow the payment",
    help: "Get help",
    helpMessage: "Hello, I need help with my Tamani order {{orderId}}.",
    notFoundTitle: "Receipt not found",
    notFoundMessage: "This order was placed on another phone or with another account.",
    openHistory: "See my history",
  },
};
