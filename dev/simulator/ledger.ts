import { randomInt, randomUUID } from "node:crypto";
import { request as sendRequest } from "node:http";
import { MINUTE_MS, type Operator } from "@tamani/domain";
import { getScenario, type Scenario } from "./scenarios";

const CALLBACK_TIMEOUT_MS = 30_000;
/** Past the order's 10-minute expiry and the job that applies it. */
const LATE_APPROVAL_DELAY_MS = 12 * MINUTE_MS;

export type PaymentState = "pending" | "succeeded" | "declined" | "insufficient_funds" | "expired";

export interface Payment {
  id: string;
  operator: Operator;
  orderId: string;
  /** Null for Orange, whose request has no payer number. */
  payerPhone: string | null;
  /** As requested. The debit differs in the amount_mismatch scenario. */
  amount: number;
  scenario: Scenario;
  state: PaymentState;
  transactionId: string | null;
  /** Where the hosted page sends the payer (Wave and Orange). */
  returnUrls?: { success: string; failure: string };
}

interface Movement {
  operator: Operator;
  orderId: string;
  amount: number;
}

interface Callback {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string;
}

interface Protocol {
  /** How long the payment stays payable. */
  lifetimeMs: number;
  /** Returns the callback that reports `state`, or null when the operator sends none. */
  buildCallback?(state: PaymentState, isForged: boolean): Callback | null;
}

export function getDebitedAmount({ amount, scenario }: Payment): number {
  return scenario === "amount_mismatch" ? Math.floor(amount / 100) : amount;
}

/** Sent once: an undeliverable callback is lost. node:http costs far less CPU than fetch. */
async function sendCallback(protocol: Protocol, state: PaymentState, isForged = false) {
  const callback = protocol.buildCallback?.(state, isForged);
  if (!callback) return;
  const { url, body, ...options } = callback;
  await new Promise((resolve) => {
    const outgoing = sendRequest(url, { ...options, timeout: CALLBACK_TIMEOUT_MS });
    outgoing.on("response", (response) => resolve(response.resume())).on("error", resolve);
    outgoing.on("timeout", () => outgoing.destroy()).end(body);
  });
}

/** The state that all simulated operators share, and the behaviour of the simulated payers. */
export function createLedger(approvalDelayMs: number) {
  const entries = new Map<string, { payment: Payment; protocol: Protocol }>();
  const debits: Movement[] = [];
  const refunds: Movement[] = [];
  const nextScenarios = new Map<Operator, Scenario>();
  const timers = new Set<NodeJS.Timeout>();

  const listPayments = () => [...entries.values()].map(({ payment }) => payment);

  function scheduleAction(delayMs: number, action: () => unknown) {
    timers.add(setTimeout(action, delayMs).unref());
  }

  /** Resolves once the callbacks are answered; false when the payment is not pending. */
  async function resolvePayment(id: string, state: Exclude<PaymentState, "pending">) {
    const entry = entries.get(id);
    if (entry?.payment.state !== "pending") return false;
    const { payment, protocol } = entry;
    const { operator, orderId, scenario } = payment;
    payment.state = state;
    if (state === "succeeded") {
      payment.transactionId = String(randomInt(1e11)).padStart(12, "0");
      debits.push({ operator, orderId, amount: getDebitedAmount(payment) });
    }
    if (scenario !== "no_callback") await sendCallback(protocol, state);
    if (scenario === "duplicate_callback") await sendCallback(protocol, state);
    if (scenario === "reordered_callback") await sendCallback(protocol, "declined");
    return true;
  }

  /** Resolves when the operator may answer the create request. */
  async function startPayment(payment: Payment, protocol: Protocol) {
    const { id, scenario } = payment;
    entries.set(id, { payment, protocol });
    if (scenario === "late_success") {
      scheduleAction(LATE_APPROVAL_DELAY_MS, () => resolvePayment(id, "succeeded"));
      return;
    }
    scheduleAction(protocol.lifetimeMs, () => resolvePayment(id, "expired"));
    if (scenario === "early_callback") {
      await resolvePayment(id, "succeeded");
    } else if (scenario === "forged_callback") {
      scheduleAction(approvalDelayMs, () => sendCallback(protocol, "succeeded", true));
    } else if (scenario !== "no_action") {
      const isFailure = scenario === "declined" || scenario === "insufficient_funds";
      scheduleAction(approvalDelayMs, () => resolvePayment(id, isFailure ? scenario : "succeeded"));
    }
  }

  return {
    debits,
    refunds,
    startPayment,
    resolvePayment,
    listPayments,

    /** `id` is the payment's id or its order's. */
    findPayment: (id: string) =>
      entries.get(id)?.payment ?? listPayments().findLast(({ orderId }) => orderId === id),

    /** Overrides the payer's number for the operator's next create request. */
    setNextScenario: (operator: Operator, scenario: Scenario) =>
      void nextScenarios.set(operator, scenario),

    buildPayment(
      request: Pick<Payment, "operator" | "orderId" | "payerPhone" | "amount">,
    ): Payment {
      const scenario = nextScenarios.get(request.operator) ?? getScenario(request.payerPhone);
      nextScenarios.delete(request.operator);
      return { ...request, id: randomUUID(), scenario, state: "pending", transactionId: null };
    },

    /** Returns false unless the payment was debited and not yet refunded. */
    refundPayment(payment: Payment): boolean {
      const { operator, orderId, state, scenario } = payment;
      if (state !== "succeeded" || scenario === "refund_failure") return false;
      if (refunds.some((refund) => refund.orderId === orderId)) return false;
      refunds.push({ operator, orderId, amount: getDebitedAmount(payment) });
      return true;
    },

    stopTimers: () => timers.forEach(clearTimeout),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
