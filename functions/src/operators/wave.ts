import { z } from "zod";
import type { FailureCode } from "@tamani/domain";
import { isOrderId } from "./callback";
import { confirmPayment } from "./confirmPayment";
import { getReturnUrl, type AdapterEnvironment } from "./environment";
import {
  createRequestSender,
  isRejection,
  isSuccess,
  parseJson,
  textSchema,
  UNAVAILABLE_REFUSAL,
  type OperatorRequest,
} from "./http";
import type { OperatorAdapter, OperatorSession, PaymentAttempt, PaymentStatus } from "./operator";
import type { WaveSettings } from "./settings";
import { createWaveSignature, isValidWaveSignature } from "./waveSignature";

const FAILURE_CODES: Record<string, FailureCode> = {
  "insufficient-funds": "INSUFFICIENT_FUNDS",
  "kyb-limits-exceeded": "OPERATOR_UNAVAILABLE",
  "blocked-account": "ACCOUNT_NOT_USABLE",
  "payer-mobile-mismatch": "ACCOUNT_NOT_USABLE",
  "cross-border-payment-not-allowed": "ACCOUNT_NOT_USABLE",
  "customer-age-restricted": "ACCOUNT_NOT_USABLE",
};

const errorSchema = z.object({ code: z.string() });

const checkoutSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  amount: textSchema,
  currency: z.string(),
  checkout_status: z.string(),
  payment_status: z.string().nullish(),
  client_reference: z.string().nullish(),
  transaction_id: z.string().nullish(),
  last_payment_error: errorSchema.nullish(),
  wave_launch_url: z.url({ protocol: /^https?$/ }).nullish(),
});
type Checkout = z.infer<typeof checkoutSchema>;

const searchSchema = z.object({ result: z.array(checkoutSchema) });

const webhookSchema = z.object({
  type: z.string(),
  data: z.object({ id: z.string().nullish(), client_reference: z.string().nullish() }).nullish(),
});

function getSession(checkout: Checkout): OperatorSession {
  return { sessionId: checkout.id, paymentUrl: checkout.wave_launch_url ?? null, tokens: {} };
}

function getCheckoutStatus(attempt: PaymentAttempt, checkout: Checkout): PaymentStatus {
  const recovered = attempt.session ? {} : { session: getSession(checkout) };
  const isPaid = checkout.payment_status === "succeeded";
  if (checkout.checkout_status === "complete" && isPaid) {
    const { client_reference: reference, transaction_id: transactionId } = checkout;
    const status = confirmPayment(attempt, { ...checkout, reference, transactionId });
    return status.state === "succeeded" ? { ...status, ...recovered } : status;
  }
  if (checkout.checkout_status !== "expired" || isPaid) return { state: "pending", ...recovered };
  const errorCode = checkout.last_payment_error?.code;
  const failureCode = errorCode ? (FAILURE_CODES[errorCode] ?? "DECLINED") : "PROMPT_TIMED_OUT";
  return { state: "failed", failureCode };
}

export function createWaveAdapter(
  settings: WaveSettings,
  environment: AdapterEnvironment,
): OperatorAdapter {
  const sendRequest = createRequestSender(environment);

  function sendSigned({ url, body, ...request }: Omit<OperatorRequest, "headers">) {
    const headers: Record<string, string> = { Authorization: `Bearer ${settings.apiKey}` };
    if (body) headers["Content-Type"] = "application/json";
    if (settings.requestSigningSecret) {
      const now = environment.getCurrentTime();
      headers["Wave-Signature"] = createWaveSignature(
        settings.requestSigningSecret,
        body ?? "",
        now,
      );
    }
    const sessionsUrl = `${settings.baseUrl}/v1/checkout/sessions`;
    return sendRequest({ ...request, url: sessionsUrl + url, headers, body });
  }

  function sendAction(operation: "expire" | "refund", orderId: string, sessionId: string) {
    return sendSigned({ operation, orderId, method: "POST", url: `/${sessionId}/${operation}` });
  }

  /** Searches by reference when the create response, and so the session id, was lost. */
  async function findCheckout({
    orderId,
    session,
  }: PaymentAttempt): Promise<Checkout | "not_found" | "unavailable"> {
    const sessionId = session?.sessionId;
    const url = sessionId ? `/${sessionId}` : `/search?client_reference=${orderId}`;
    const { body } = await sendSigned({ operation: "status", orderId, method: "GET", url });
    if (parseJson(errorSchema, body)?.code === "checkout-session-not-found") return "not_found";
    if (sessionId) return parseJson(checkoutSchema, body) ?? "unavailable";
    const checkouts = parseJson(searchSchema, body)?.result;
    if (!checkouts) return "unavailable";
    const paidCheckout = checkouts.find(({ payment_status }) => payment_status === "succeeded");
    return paidCheckout ?? checkouts[0] ?? "not_found";
  }

  async function findSessionId(attempt: PaymentAttempt): Promise<string | null> {
    if (attempt.session?.sessionId) return attempt.session.sessionId;
    const checkout = await findCheckout(attempt);
    return typeof checkout === "string" ? null : checkout.id;
  }

  return {
    async createPayment({ orderId, amountXof, payerPhone }) {
      const returnUrl = getReturnUrl(environment, orderId);
      const body = JSON.stringify({
        amount: String(amountXof),
        currency: "XOF",
        success_url: returnUrl,
        error_url: returnUrl,
        client_reference: orderId,
        // Without it any account could pay, and the number typed in the app would be unproven.
        restrict_payer_mobile: payerPhone,
      });
      const response = await sendSigned({
        operation: "create",
        orderId,
        method: "POST",
        url: "",
        body,
      });
      const checkout = isSuccess(response) ? parseJson(checkoutSchema, response.body) : null;
      if (checkout?.wave_launch_url) return { outcome: "accepted", session: getSession(checkout) };
      const isOutage = parseJson(errorSchema, response.body)?.code === "service-unavailable";
      return isOutage || isRejection(response) ? UNAVAILABLE_REFUSAL : { outcome: "unknown" };
    },

    async getPaymentStatus(attempt) {
      let checkout = await findCheckout(attempt);
      // A session stays payable after a failed attempt, so it is expired before failure is reported.
      if (
        typeof checkout !== "string" &&
        checkout.checkout_status === "open" &&
        checkout.last_payment_error
      ) {
        await sendAction("expire", attempt.orderId, checkout.id);
        checkout = await findCheckout(attempt);
      }
      return typeof checkout === "string"
        ? { state: checkout }
        : getCheckoutStatus(attempt, checkout);
    },

    readCallback({ headers, rawBody }) {
      const signature = String(headers["wave-signature"]);
      const now = environment.getCurrentTime();
      const event =
        isValidWaveSignature(settings.webhookSecret, signature, rawBody, now) &&
        parseJson(webhookSchema, rawBody.toString());
      if (!event) return { kind: "rejected" };
      if (!event.type.startsWith("checkout.session.")) return { kind: "ignored" };
      // The reference finds the order even when the webhook precedes the create response.
      const orderId = event.data?.client_reference;
      if (isOrderId(orderId)) return { kind: "order", orderId };
      return event.data?.id ? { kind: "session", sessionId: event.data.id } : { kind: "rejected" };
    },

    async cancelPayment(attempt) {
      const sessionId = await findSessionId(attempt);
      if (sessionId) await sendAction("expire", attempt.orderId, sessionId);
    },

    async refundPayment(attempt) {
      const sessionId = await findSessionId(attempt);
      if (!sessionId) return "pending";
      const response = await sendAction("refund", attempt.orderId, sessionId);
      const errorCode = parseJson(errorSchema, response.body)?.code;
      if (errorCode === "checkout-refund-failed" || errorCode === "checkout-session-not-found") {
        return "failed";
      }
      // A 200 with an HTML page comes from a proxy, not from Wave.
      const isHtml = response.body.trimStart().startsWith("<");
      return response.status === 200 && !isHtml ? "succeeded" : "pending";
    },
  };
}
