import { createHash, randomUUID } from "node:crypto";
import {
  DomainError,
  getPhoneCountry,
  ORDER_ID_LENGTH,
  UNSTARTED_ORDER_TIMEOUT_MS,
  type createOrderContract,
  type RequestOf,
} from "@tamani/domain";
import type { Context } from "../context";
import { createStateFields, isOperatorEnabled } from "../payments/paymentDocument";
import { requireMember, type Caller } from "../runtime/caller";
import { createKeyedHash } from "../runtime/keyedHash";
import type { OptimisticTransaction } from "../runtime/optimisticTransaction";
import {
  applyChange,
  getPurchase,
  getPurchaseReferences,
  logPurchase,
  type Purchase,
} from "./changeOrder";
import {
  getDeliverySize,
  getProductIds,
  getStockKey,
  loadProduct,
  loadQuote,
  type OrderItem,
  type Quote,
} from "./product";
import { FREE_TICKET_QUOTA, loadQuota, PENDING_ORDER_QUOTA, PROMPT_QUOTA } from "./quotas";
import { markPaid } from "./transitions";

type OrderRequest = RequestOf<typeof createOrderContract>;

function createOrderId({ ownerKey }: Caller, idempotencyKey: string): string {
  const digest = createHash("sha256").update(`${ownerKey}:${idempotencyKey}`).digest("hex");
  return BigInt(`0x${digest}`).toString(36).slice(-ORDER_ID_LENGTH).toUpperCase();
}

function validatePayment(context: Context, caller: Caller, request: OrderRequest, quote: Quote) {
  const { displayedAmountXof, payment } = request;
  if (quote.amountXof !== displayedAmountXof)
    throw new DomainError("PRICE_CHANGED", { amountXof: quote.amountXof });
  if (quote.amountXof === 0) requireMember(caller);
  else if (!payment) throw new DomainError("INVALID_REQUEST", { fields: "payment" });
  else if (!isOperatorEnabled(context, payment.operator, payment.payerPhone))
    throw new DomainError("OPERATOR_NOT_ENABLED");
}

/** The private fields that differ between tickets and votes. */
function buildItemFields(
  { hashKey }: Context,
  { userId }: Caller,
  item: OrderItem,
  payerPhone: string | null,
) {
  if (item.kind === "ticket")
    return { holderName: item.holderName, holderPhone: item.holderPhone ?? payerPhone };
  const voterKey = createKeyedHash(hashKey, "voter", String(userId ?? payerPhone));
  return { holderName: null, holderPhone: null, competitionId: item.competitionId, voterKey };
}

function buildPurchase(
  context: Context,
  id: string,
  caller: Caller,
  { item, payment, locale }: OrderRequest,
  quote: Quote,
  now: number,
): Purchase {
  const operator = payment?.operator ?? null;
  const payerPhone = payment?.payerPhone ?? null;
  return {
    order: {
      ...quote,
      id,
      userId: caller.userId,
      ownerKey: caller.ownerKey,
      operator,
      status: "pending",
      failureCode: null,
      refundReason: null,
      isUnderReview: false,
      isPaymentStarted: false,
      createdAt: now,
      expiresAt: now + UNSTARTED_ORDER_TIMEOUT_MS,
      paidAt: null,
    },
    payment: {
      ...createStateFields("unstarted", now),
      ...buildItemFields(context, caller, item, payerPhone),
      id,
      amountXof: quote.amountXof,
      operator,
      country: payerPhone === null ? null : getPhoneCountry(payerPhone),
      payerPhone,
      locale,
      reference: randomUUID(),
      session: null,
      transactionId: null,
      mismatch: null,
      refundReference: null,
      administratorNotes: [],
    },
  };
}

function loadQuotas(
  context: Context,
  transaction: OptimisticTransaction,
  { ownerKey }: Caller,
  { item, payment }: OrderRequest,
) {
  if (!payment) {
    const subject = `${ownerKey}:${getProductIds(item).subjectId}`;
    return Promise.all([loadQuota(context, transaction, FREE_TICKET_QUOTA, subject)]);
  }
  return Promise.all([
    loadQuota(context, transaction, PENDING_ORDER_QUOTA, ownerKey),
    loadQuota(context, transaction, PROMPT_QUOTA, payment.payerPhone),
  ]);
}

async function loadReservation(
  context: Context,
  transaction: OptimisticTransaction,
  caller: Caller,
  request: OrderRequest,
) {
  const orderId = createOrderId(caller, request.idempotencyKey);
  const [orderReference, paymentReference] = getPurchaseReferences(context, orderId);
  const [getQuote, product, quotaSteps] = await Promise.all([
    loadQuote(context, transaction, request.item),
    loadProduct(context, transaction, request.item),
    loadQuotas(context, transaction, caller, request),
    transaction.load(orderReference, paymentReference),
  ]);

  return (): Purchase => {
    const existingPurchase = getPurchase(context, transaction, orderId);
    if (existingPurchase) return existingPurchase;

    const now = context.getCurrentTime();
    const quote = getQuote(now);
    validatePayment(context, caller, request, quote);
    const newPurchase = buildPurchase(context, orderId, caller, request, quote, now);
    quotaSteps.forEach((consumeQuota) => consumeQuota(newPurchase.order, now));
    product.changeStock(quote.quantity);

    const step = { ...newPurchase, context, transaction, product, now };
    const purchase = applyChange(newPurchase, quote.amountXof === 0 ? markPaid(step) : {});
    transaction.set(orderReference, purchase.order);
    transaction.set(paymentReference, purchase.payment);
    return purchase;
  };
}

/** Prices the item and reserves its stock in one commit, which also delivers a free order. */
export async function createOrder(context: Context, caller: Caller, request: OrderRequest) {
  const payment = request.displayedAmountXof === 0 ? null : request.payment;
  const purchase = await context.commitQueues.stock(
    getStockKey(request.item),
    (transaction) => loadReservation(context, transaction, caller, { ...request, payment }),
    payment ? 1 : getDeliverySize(request.item),
  );
  logPurchase(context, purchase);
  return { order: purchase.order, serverTime: context.getCurrentTime() };
}
