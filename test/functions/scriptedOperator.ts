import type {
  CreateResult,
  OperatorAdapter,
  PaymentAttempt,
  PaymentStatus,
} from "../../functions/src/operators/operator";

/** An in-memory operator whose answers the test sets, and which records what it was asked. */
export function createScriptedOperator() {
  const script = {
    createResult: {
      outcome: "accepted",
      session: { sessionId: null, paymentUrl: null, tokens: {} },
    } as CreateResult,
    refundResult: "succeeded" as "succeeded" | "pending" | "failed",
    isAvailable: true,
    /** By order id; a payment without an entry is pending. */
    statuses: new Map<string, PaymentStatus>(),
    debitRequests: [] as PaymentAttempt[],
    queriedOrderIds: [] as string[],
    refundRequests: [] as { orderId: string; refundReference: string }[],
  };
  const adapter: OperatorAdapter = {
    async createPayment(attempt) {
      script.debitRequests.push(attempt);
      return script.createResult;
    },
    async getPaymentStatus({ orderId }) {
      script.queriedOrderIds.push(orderId);
      if (!script.isAvailable) return { state: "unavailable" };
      return script.statuses.get(orderId) ?? { state: "pending" };
    },
    readCallback: ({ orderId }) => (orderId ? { kind: "order", orderId } : { kind: "rejected" }),
    async refundPayment({ orderId }, refundReference) {
      if (!script.isAvailable) return "pending";
      script.refundRequests.push({ orderId, refundReference });
      return script.refundResult;
    },
  };
  return { script, adapter };
}
