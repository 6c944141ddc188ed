import type * as french from "../fr/checkout";

export const checkout: typeof french.checkout = {};

export const checkoutErrors: typeof french.checkoutErrors = {
  SOLD_OUT: "There aren’t enough tickets left.",
  PRICE_CHANGED: "The price has changed. The new total is {{amountXof, amount}}.",
  SALES_ENDED: "Sales have ended.",
  EVENT_CANCELLED: "This event is cancelled.",
  OPERATOR_NOT_ENABLED: "This operator isn’t available in this country.",
  TOO_MANY_PENDING_ORDERS: "You already have 3 payments pending.",
  TOO_MANY_PROMPTS: "Too many requests were sent to this number.",
  FREE_TICKET_LIMIT: "The limit is 10 free tickets per person.",
};
