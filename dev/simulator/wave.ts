import { createHmac, randomUUID } from "node:crypto";
import { json, Router } from "express";
import { z } from "zod";
import { MINUTE_MS } from "@tamani/domain";
import { CREDENTIALS } from "./credentials";
import { sendCreateFault, sendCreateResponse } from "./faults";
import { getDebitedAmount, type Ledger, type Payment, type PaymentState } from "./ledger";
import { getPaymentPageUrl } from "./pageUrls";

const LIFETIME_MS = 30 * MINUTE_MS;
const KEY_PREFIX = `Bearer ${CREDENTIALS.waveApiKeyPrefix}`;

const PAYMENT_ERRORS: Partial<Record<PaymentState, object>> = {
  declined: { code: "payment-failure", message: "The payment failed." },
  insufficient_funds: { code: "insufficient-funds", message: "The balance is too low." },
};

const creationSchema = z.object({
  amount: z.string().regex(/^[1-9]\d*$/),
  currency: z.literal("XOF"),
  success_url: z.url(),
  error_url: z.url(),
  client_reference: z.string().max(255).optional(),
  restrict_payer_mobile: z.e164().optional(),
});

interface Session {
  id: string;
  body: z.infer<typeof creationSchema>;
  payment: Payment;
  launchUrl: string;
  createdAt: number;
  isExpiredByMerchant: boolean;
}

/** A failed attempt leaves the session open. */
function getCheckoutStatus({ isExpiredByMerchant }: Session, state: PaymentState) {
  if (state === "succeeded") return "complete";
  return state === "expired" || isExpiredByMerchant ? "expired" : "open";
}

function formatSession(session: Session, state = session.payment.state) {
  const checkoutStatus = getCheckoutStatus(session, state);
  const paymentStatuses = { open: "processing", complete: "succeeded", expired: "cancelled" };
  return {
    ...session.body,
    id: session.id,
    amount: String(getDebitedAmount(session.payment)),
    checkout_status: checkoutStatus,
    payment_status: paymentStatuses[checkoutStatus],
    transaction_id: session.payment.transactionId,
    last_payment_error: PAYMENT_ERRORS[state] ?? null,
    business_name: "Tamani",
    wave_launch_url: session.launchUrl,
    when_created: new Date(session.createdAt).toISOString(),
    when_expires: new Date(session.createdAt + LIFETIME_MS).toISOString(),
  };
}

function buildWebhook(session: Session, state: PaymentState, secret: string) {
  const failure = { id: session.id, last_payment_error: PAYMENT_ERRORS[state] };
  const event =
    state === "succeeded"
      ? { type: "checkout.session.completed", data: formatSession(session, state) }
      : { type: "checkout.session.payment_failed", data: failure };
  // Wave's spacing is kept, so that a handler that re-serializes the body fails verification.
  const body = JSON.stringify({ id: `EV_${randomUUID()}`, ...event }, null, 1)
    .replace(/,\n */g, ", ")
    .replace(/\n */g, "");
  const timestamp = Math.floor(Date.now() / 1000);
  const digest = createHmac("sha256", secret).update(`${timestamp}${body}`).digest("hex");
  const headers = {
    "Content-Type": "application/json",
    "Wave-Signature": `t=${timestamp},v1=${digest}`,
  };
  return { method: "POST", headers, body };
}

export function createWaveRouter(ledger: Ledger) {
  const sessions = new Map<string, Session>();
  const router = Router().use(json(), (request, response, next) => {
    if (request.get("Authorization")?.startsWith(KEY_PREFIX)) return next();
    return response.status(401).json({ code: "no-matching-api-key", message: "Unknown key" });
  });

  router.post("/", async (request, response) => {
    const body = creationSchema.parse(request.body);
    const payment = ledger.buildPayment({
      operator: "wave",
      orderId: body.client_reference ?? "",
      payerPhone: body.restrict_payer_mobile ?? null,
      amount: Number(body.amount),
    });
    if (sendCreateFault(payment, response, { code: "service-unavailable", message: "" })) return;
    payment.returnUrls = { success: body.success_url, failure: body.error_url };
    const session = {
      id: `cos-${payment.id}`,
      body,
      payment,
      launchUrl: getPaymentPageUrl(request, payment.id),
      createdAt: Date.now(),
      isExpiredByMerchant: false,
    };
    sessions.set(session.id, session);
    // Wave's webhook URL is registered in its portal; here it derives from the key and return URL.
    const country = request.get("Authorization")?.slice(KEY_PREFIX.length);
    const url = new URL(`../paymentCallback/wave/${country}`, body.success_url).href;
    await ledger.startPayment(payment, {
      lifetimeMs: LIFETIME_MS,
      buildCallback(state, isForged) {
        const secret = isForged ? "forged" : CREDENTIALS.waveWebhookSecret;
        return state === "expired" ? null : { url, ...buildWebhook(session, state, secret) };
      },
    });
    sendCreateResponse(payment, response, () => response.json(formatSession(session)));
  });

  router.get("/search", (request, response) => {
    const result = [...sessions.values()]
      .filter(({ body }) => body.client_reference === request.query.client_reference)
      .map((session) => formatSession(session));
    response.json({ result });
  });

  router.all("/:id{/:action}", async (request, response) => {
    const session = sessions.get(request.params.id);
    if (!session) return response.status(404).json({ code: "checkout-session-not-found" });
    const { payment } = session;
    const route = `${request.method} ${request.params.action ?? "session"}`;
    if (route === "GET session") return response.json(formatSession(session));
    if (route === "POST expire") {
      if (getCheckoutStatus(session, payment.state) !== "open") return response.sendStatus(409);
      session.isExpiredByMerchant = true;
      await ledger.resolvePayment(payment.id, "expired");
      return response.end();
    }
    if (route !== "POST refund") return response.sendStatus(405);
    const wasRefunded = ledger.refunds.some(({ orderId }) => orderId === payment.orderId);
    if (wasRefunded || ledger.refundPayment(payment)) return response.end();
    return response.status(400).json({ code: "checkout-refund-failed", message: "" });
  });

  return Router().use("/v1/checkout/sessions", router);
}
