import type { Order } from "@tamani/domain";
import type { TFunction } from "i18next";

/** The order's status, refined by the two cases that need words of their own. */
export function getDisplayStatus({ status, isUnderReview, amountXof }: Order) {
  if (isUnderReview) return "under_review";
  return status === "paid" && amountXof === 0 ? "free" : status;
}

export function formatOrderItem(t: TFunction, { kind, quantity, itemName }: Order): string {
  return t(kind === "vote" ? "history.votes" : "history.tickets", {
    count: quantity,
    name: itemName,
  });
}
