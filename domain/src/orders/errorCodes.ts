export type OrderErrorCode =
  /** Details: `remainingCount`, which is above 0 when a smaller quantity would fit. */
  | "SOLD_OUT"
  /** Details: `amountXof`, the current total. */
  | "PRICE_CHANGED"
  | "SALES_ENDED"
  | "EVENT_CANCELLED"
  | "OPERATOR_NOT_ENABLED"
  | "TOO_MANY_PENDING_ORDERS"
  | "TOO_MANY_PROMPTS"
  /** Details: `remainingCount`. */
  | "FREE_TICKET_LIMIT";
