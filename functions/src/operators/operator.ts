import type { Country, FailureCode, Operator } from "@tamani/domain";

/** What the operator returned on creation. It holds tokens, so only `payments` may store it. */
export interface OperatorSession {
  /** The operator's own id of the payment, when its callbacks are correlated by it. */
  sessionId: string | null;
  /** The page that the payer must open (Wave and Orange). */
  paymentUrl: string | null;
  tokens: Record<string, string>;
}

export interface PaymentAttempt {
  /** Alphanumeric, at most 30 characters. */
  orderId: string;
  /** A UUID v4, persisted before the create call. */
  reference: string;
  amountXof: number;
  /** E.164. */
  payerPhone: string;
  /** Null before the create call returns, and when its response was lost. */
  session: OperatorSession | null;
}

export type CreateResult =
  | { outcome: "accepted"; session: OperatorSession }
  /** A definite refusal, or a request that provably cannot lead to a debit. */
  | { outcome: "refused"; failureCode: FailureCode }
  /** The request may have arrived. Query the status; never resend. */
  | { outcome: "unknown" };

export type PaymentStatus =
  /** `session` is set when the query recovered one whose create response was lost. */
  | { state: "pending"; session?: OperatorSession }
  /** Paid, and the reference, amount and currency that the operator returned all match. */
  | { state: "succeeded"; transactionId: string | null; session?: OperatorSession }
  /** Paid, but `field` differs from the attempt. */
  | { state: "mismatch"; field: "reference" | "amount" | "currency"; reportedValue: string }
  /** Final: the payment can no longer succeed. */
  | { state: "failed"; failureCode: FailureCode }
  /** The operator has no such payment. A create request may still be in flight. */
  | { state: "not_found" }
  /** The query was throttled or failed, and says nothing about the payment. */
  | { state: "unavailable" };

export interface CallbackRequest {
  /** The last path segment of the callback URL, when it has one. */
  orderId: string | null;
  headers: Record<string, string | string[] | undefined>;
  rawBody: Buffer;
}

export type CallbackTarget =
  | { kind: "order"; orderId: string }
  | { kind: "session"; sessionId: string }
  /** Authentic, but not about a payment. */
  | { kind: "ignored" }
  /** Malformed, or with a wrong signature. */
  | { kind: "rejected" };

/** One operator in one country. Methods report operator and network faults; they do not throw. */
export interface OperatorAdapter {
  createPayment(attempt: PaymentAttempt): Promise<CreateResult>;
  getPaymentStatus(attempt: PaymentAttempt): Promise<PaymentStatus>;
  /** Verifies the signature, where there is one, and finds the payment that the callback names. */
  readCallback(request: CallbackRequest): CallbackTarget;
  /** Present when callbacks carry a per-payment token (Orange). */
  hasCallbackToken?(request: CallbackRequest, attempt: PaymentAttempt): boolean;
  /** Present when an unpaid payment can be withdrawn (Wave). Query the status afterwards. */
  cancelPayment?(attempt: PaymentAttempt): Promise<void>;
  /**
   * Present when refunds have an API (Wave and MTN). Idempotent for one `refundReference`, a
   * UUID v4: call it again until the result is not "pending".
   */
  refundPayment?(
    attempt: PaymentAttempt,
    refundReference: string,
  ): Promise<"succeeded" | "pending" | "failed">;
}

/** The enabled operators of each country. */
export type OperatorRegistry = Partial<Record<Country, Partial<Record<Operator, OperatorAdapter>>>>;
