import type { Order } from "@tamani/domain";
import type { TFunction } from "i18next";
import { isCancelledDuringPayment } from "../orders/outcome";

/** The order's status, refined by the cases that need words of their own. */
export function getDisplayStatus(order: Order) {
  const { status, isUnderReview, amountXof } = order;
  if (isUnderReview) return "under_review";
  if (isCancelledDuringPayment(order)) return "cancelled";
  return status === "paid" && amountXof === 0 ? "free" : status;
}

export function formatOrderItem(t: TFunction, { kind, quantity, itemName }: Order): string {
  return t(kind === "vote" ? "history.votes" : "history.tickets", {
    count: quantity,
    name: itemName,
  });
}
