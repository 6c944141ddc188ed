import type { Context } from "../context";
import {
  changeOrder,
  readPurchase,
  type Purchase,
  type PurchaseChange,
  type PurchaseStep,
} from "../orders/changeOrder";
import { acceptDebit, markFailed, markRefunded } from "../orders/transitions";
import { getPayments, type PaymentState } from "../payments/paymentDocument";

const REFUND_STATES: PaymentState[] = ["refund_manual", "refund_unresolved"];
const FLAGGED_STATES: PaymentState[] = ["mismatch", "unresolved"];

/** What the operator's statement shows for a flagged payment, and the change that follows. */
const RESOLUTIONS = {
  paid: (step: PurchaseStep) => acceptDebit(step, step.payment.transactionId),
  unpaid(step: PurchaseStep) {
    const { order, payment } = markFailed(step, "OPERATOR_UNAVAILABLE");
    // The statement is final. Another unanswered query would flag the payment again.
    return { order, payment: { ...payment, nextCheckAt: null } };
  },
  refunded: markRefunded,
};

/** Returns one row per payment in `states`, oldest first, without the operator's tokens. */
async function listPayments({ firestore }: Context, states: PaymentState[]) {
  const { docs } = await getPayments(firestore)
    .where("state", "in", states)
    .orderBy("stateChangedAt")
    .get();
  return docs.map((document) => {
    const payment = document.data();
    return {
      orderId: payment.id,
      state: payment.state,
      since: new Date(payment.stateChangedAt).toISOString(),
      operator: payment.operator,
      country: payment.country,
      payerPhone: payment.payerPhone,
      amountXof: payment.amountXof,
      reference: payment.reference,
      transactionId: payment.transactionId,
      refundReference: payment.refundReference,
      mismatchField: payment.mismatch?.field ?? null,
      reportedValue: payment.mismatch?.reportedValue ?? null,
    };
  });
}

export function listManualRefunds(context: Context) {
  return listPayments(context, REFUND_STATES);
}

export function listFlaggedPayments(context: Context) {
  return listPayments(context, FLAGGED_STATES);
}

interface AdministratorRecord {
  orderId: string;
  /** The reference of the transfer or statement line, kept for accounting. */
  note: string;
}

async function recordDecision(
  context: Context,
  { orderId, note }: AdministratorRecord,
  expectedStates: PaymentState[],
  decide: (step: PurchaseStep) => PurchaseChange,
): Promise<Purchase> {
  const purchase = await readPurchase(context, orderId);
  if (!purchase) throw new Error(`Order ${orderId} does not exist`);
  return changeOrder(context, "stock", purchase.order, (step) => {
    const { state, administratorNotes } = step.payment;
    if (!expectedStates.includes(state))
      throw new Error(`Payment ${orderId} is "${state}"; expected ${expectedStates.join(" or ")}`);
    const change = decide(step);
    const payment = { ...change.payment, administratorNotes: [...administratorNotes, note] };
    return { order: change.order, payment };
  });
}

/** Records that the administrator has sent a manual refund. */
export function recordRefund(context: Context, record: AdministratorRecord): Promise<Purchase> {
  return recordDecision(context, record, REFUND_STATES, markRefunded);
}

/** "paid" delivers the order or, if it can no longer be delivered, marks it for refund. */
export function resolvePayment(
  context: Context,
  record: AdministratorRecord,
  outcome: keyof typeof RESOLUTIONS,
): Promise<Purchase> {
  return recordDecision(context, record, FLAGGED_STATES, RESOLUTIONS[outcome]);
}
