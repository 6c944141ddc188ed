import type { createOrderContract, Order, RequestOf } from "@tamani/domain";
import type { Context } from "../context";
import type { PaymentDocument } from "../payments/paymentDocument";
import type { OptimisticTransaction } from "../runtime/optimisticTransaction";
import type { OrderDocument } from "./orderDocument";
import { loadTicketProduct, loadTicketQuote } from "./ticketProduct";
import { loadVoteProduct, loadVoteQuote } from "./voteProduct";

export type OrderItem = RequestOf<typeof createOrderContract>["item"];
export type RefundReason = NonNullable<Order["refundReason"]>;

type PurchaseField =
  | "id"
  | "userId"
  | "operator"
  | "status"
  | "failureCode"
  | "refundReason"
  | "isUnderReview"
  | "isPaymentStarted"
  | "createdAt"
  | "expiresAt"
  | "paidAt";

/** The fields of an order that describe and price its item. */
export type Quote<O = Order> = O extends Order ? Omit<O, PurchaseField> : never;

/** What differs between kinds of order, inside one transaction step. */
export interface Product {
  getOrganizerId(): string;
  /** Returns why a confirmed payment for `order` must be refunded, or null to deliver it. */
  getRefundReason(order: Order, now: number): RefundReason | null;
  /** Allocates `count` units, or releases them if it is negative. */
  changeStock(count: number): void;
  /** Writes what the buyer paid for, and returns the order fields that this changes. */
  deliver(order: OrderDocument, payment: PaymentDocument, now: number): Partial<OrderDocument>;
}

/** `subjectId` names the event or competition, and `itemId` the ticket type or contestant. */
export function getProductIds(source: OrderItem | Order) {
  return source.kind === "ticket"
    ? { subjectId: source.eventId, itemId: source.ticketTypeId }
    : { subjectId: source.competitionId, itemId: source.contestantId };
}

export function getStockKey(source: OrderItem | Order): string {
  const { subjectId, itemId } = getProductIds(source);
  return `${subjectId}/${itemId}`;
}

/** The share of a commit that delivering the order takes: one unit per delivered document. */
export function getDeliverySize(source: OrderItem | Order): number {
  return source.kind === "ticket" ? source.quantity : 1;
}

export function loadProduct(
  context: Context,
  transaction: OptimisticTransaction,
  source: OrderItem | Order,
): Promise<Product> {
  return source.kind === "ticket"
    ? loadTicketProduct(context, transaction, source)
    : loadVoteProduct(context, transaction, source);
}

/** Returns the step that prices `item`, or throws the reason why it is not on sale. */
export function loadQuote(
  context: Context,
  transaction: OptimisticTransaction,
  item: OrderItem,
): Promise<(now: number) => Quote> {
  return item.kind === "ticket"
    ? loadTicketQuote(context, transaction, item)
    : loadVoteQuote(context, transaction, item);
}
