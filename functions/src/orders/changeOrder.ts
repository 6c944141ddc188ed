import type { Context } from "../context";
import { getPayments, type PaymentDocument } from "../payments/paymentDocument";
import type { OptimisticTransaction } from "../runtime/optimisticTransaction";
import { getOrders, type OrderDocument } from "./orderDocument";
import { getDeliverySize, getProductIds, getStockKey, loadProduct, type Product } from "./product";

/** An order and its private part. */
export interface Purchase {
  order: OrderDocument;
  payment: PaymentDocument;
}

/** The current state of a purchase inside a transaction step, and the means to change it. */
export interface PurchaseStep extends Purchase {
  context: Context;
  transaction: OptimisticTransaction;
  product: Product;
  now: number;
}

/** The fields to write. An empty change leaves the purchase as it is. */
export interface PurchaseChange {
  order?: Partial<OrderDocument>;
  payment?: Partial<PaymentDocument>;
}

export function getPurchaseReferences({ firestore }: Context, orderId: string) {
  return [getOrders(firestore).doc(orderId), getPayments(firestore).doc(orderId)] as const;
}

/** Returns the step's view of a purchase, or undefined if it does not exist. */
export function getPurchase(
  context: Context,
  transaction: OptimisticTransaction,
  orderId: string,
): Purchase | undefined {
  const [orderReference, paymentReference] = getPurchaseReferences(context, orderId);
  const order = transaction.get(orderReference);
  const payment = transaction.get(paymentReference);
  return order && payment && { order, payment };
}

export async function readPurchase(
  context: Context,
  orderId: string,
): Promise<Purchase | undefined> {
  const [orderReference, paymentReference] = getPurchaseReferences(context, orderId);
  const [orderSnapshot, paymentSnapshot] = await Promise.all([
    context.readDocument(orderReference),
    context.readDocument(paymentReference),
  ]);
  const order = orderSnapshot.data();
  const payment = paymentSnapshot.data();
  return order && payment && { order, payment };
}

export function applyChange({ order, payment }: Purchase, change: PurchaseChange): Purchase {
  return {
    order: { ...order, ...change.order } as OrderDocument,
    payment: { ...payment, ...change.payment },
  };
}

/** An order holds stock exactly while it has one of these statuses. */
function getAllocatedCount({ status, quantity }: OrderDocument): number {
  return status === "pending" || status === "paid" ? quantity : 0;
}

function writeChange(step: PurchaseStep, change: PurchaseChange): Purchase {
  const [orderReference, paymentReference] = getPurchaseReferences(step.context, step.order.id);
  const purchase = applyChange(step, change);
  if (change.order) step.transaction.update(orderReference, change.order);
  if (change.payment) step.transaction.update(paymentReference, change.payment);
  const stockChange = getAllocatedCount(purchase.order) - getAllocatedCount(step.order);
  if (stockChange !== 0) step.product.changeStock(stockChange);
  return purchase;
}

/**
 * The only way to change the status of an existing order. `decide` receives the current purchase,
 * so `knownOrder` may be stale. Stock follows the status in the same commit, so no crash can leak
 * it or release it twice. `queueName` names the contended document that the change should write.
 */
export async function changeOrder(
  context: Context,
  queueName: keyof Context["commitQueues"],
  knownOrder: OrderDocument,
  decide: (step: PurchaseStep) => PurchaseChange,
): Promise<Purchase & { isChanged: boolean }> {
  const orderId = knownOrder.id;
  const queueKey =
    queueName === "stock" ? getStockKey(knownOrder) : getProductIds(knownOrder).subjectId;
  const result = await context.commitQueues[queueName](
    queueKey,
    async (transaction) => {
      const [product] = await Promise.all([
        loadProduct(context, transaction, knownOrder),
        transaction.load(...getPurchaseReferences(context, orderId)),
      ]);
      return () => {
        const purchase = getPurchase(context, transaction, orderId);
        if (!purchase) throw new Error(`Order "${orderId}" or its payment does not exist`);
        const step = { ...purchase, context, transaction, product, now: context.getCurrentTime() };
        const change = decide(step);
        return { ...writeChange(step, change), isChanged: Boolean(change.order ?? change.payment) };
      };
    },
    getDeliverySize(knownOrder),
  );
  if (result.isChanged) logPurchase(context, result);
  return result;
}

export function logPurchase({ logger }: Context, { order, payment }: Purchase): void {
  logger.info("Order saved", {
    orderId: order.id,
    status: order.status,
    failureCode: order.failureCode,
    operator: order.operator,
    paymentState: payment.state,
  });
}
