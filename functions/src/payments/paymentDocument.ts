import {
  getPhoneCountry,
  MINUTE_MS,
  type Country,
  type Locale,
  type Operator,
} from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import type { Context } from "../context";
import type { OperatorAdapter, OperatorSession, PaymentAttempt } from "../operators/operator";
import { getCollection } from "../runtime/collection";

export type PaymentState =
  /** No debit was requested: the order is new or free, or it expired first. */
  | "unstarted"
  /** A debit was requested and its outcome is unknown. */
  | "open"
  | "succeeded"
  | "failed"
  /** The operator reported a payment that differs from the order. */
  | "mismatch"
  /** The operator gave no final answer within the reconciliation period. */
  | "unresolved"
  /** The reconciliation job refunds it through the operator's API. */
  | "refund_queued"
  /** The operator has no refund API, or refused the refund. */
  | "refund_manual"
  /** A refund was requested and never confirmed, so it may have been paid. */
  | "refund_unresolved"
  | "refunded";

/** `payments/{orderId}`: the private part of an order. Only the server reads it. */
export interface PaymentDocument {
  id: string;
  state: PaymentState;
  amountXof: number;
  /** The operator, country and payer phone are null for a free order. */
  operator: Operator | null;
  country: Country | null;
  payerPhone: string | null;
  holderName: string | null;
  holderPhone: string | null;
  /** Votes only. A ranking stays provisional while one of its payments is undecided. */
  competitionId?: string;
  /** Votes only: a keyed hash of the member's id, or of a guest's payer phone. */
  voterKey?: string;
  locale: Locale;
  /** Our reference of the debit. */
  reference: string;
  session: OperatorSession | null;
  /** The operator's reference of the debit. */
  transactionId: string | null;
  mismatch: { field: string; reportedValue: string } | null;
  refundReference: string | null;
  /** What the administrator recorded when resolving the payment or its refund. */
  administratorNotes: string[];
  stateChangedAt: number;
  /** When the reconciliation job next contacts the operator; null if it has nothing to ask. */
  nextCheckAt: number | null;
}

const FIRST_CHECK_DELAYS_MS: Partial<Record<PaymentState, number>> = {
  open: 0,
  refund_queued: 0,
  // Checked again after the prompt's lifetime: Moov's failure codes are ambiguous, and no
  // callback would report a later debit.
  failed: 15 * MINUTE_MS,
};

export function getPayments(firestore: Firestore) {
  return getCollection<PaymentDocument>(firestore, "payments");
}

/** Every change of `state` goes through this function, which schedules the job's next check. */
export function createStateFields(state: PaymentState, now: number) {
  const delayMs = FIRST_CHECK_DELAYS_MS[state];
  return { state, stateChangedAt: now, nextCheckAt: delayMs === undefined ? null : now + delayMs };
}

/** A failed payment qualifies too, because a success is honored whenever it is confirmed. */
export function isAwaitingDebit({ state }: PaymentDocument): boolean {
  return state === "open" || state === "failed" || state === "unresolved";
}

export function isCheckDue({ nextCheckAt }: PaymentDocument, now: number): boolean {
  return nextCheckAt !== null && nextCheckAt <= now;
}

export function isOperatorEnabled({ operators }: Context, operator: Operator, payerPhone: string) {
  return operators[getPhoneCountry(payerPhone)]?.[operator] !== undefined;
}

/** Returns null for a free order, a disabled operator or an erased payer phone. */
export function getOperatorAccess(
  { operators }: Context,
  { id, country, operator, reference, amountXof, payerPhone, session }: PaymentDocument,
): { adapter: OperatorAdapter; attempt: PaymentAttempt } | null {
  const adapter = country && operator && operators[country]?.[operator];
  if (!adapter || !payerPhone) return null;
  return { adapter, attempt: { orderId: id, reference, amountXof, payerPhone, session } };
}
