import { json, Router, type RequestHandler } from "express";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { z } from "zod";
import { MINUTE_MS } from "@tamani/domain";
import { BASIC_AUTHORIZATION, CREDENTIALS } from "./credentials";
import {
  createTokenStore,
  sendCreateFault,
  sendCreateResponse,
  sendFirewallPage,
  TOKEN_LIFETIME_SECONDS,
} from "./faults";
import { getDebitedAmount, type Ledger, type Payment, type PaymentState } from "./ledger";

const STATUS_QUERIES_PER_SECOND = 10;
const CURRENCIES: Record<string, string> = {
  sandbox: "EUR",
  mtnivorycoast: "XOF",
  mtnbenin: "XOF",
};
const NOT_FOUND = { code: "RESOURCE_NOT_FOUND", message: "Requested resource was not found." };
const CONFLICT = { code: "RESOURCE_ALREADY_EXIST", message: "Duplicated reference id." };

// The reason is a string in real responses and an object in MTN's OpenAPI file; both appear here.
const STATUS_FIELDS: Record<PaymentState, object> = {
  pending: { status: "PENDING" },
  succeeded: { status: "SUCCESSFUL" },
  declined: { status: "FAILED", reason: "APPROVAL_REJECTED" },
  insufficient_funds: { status: "FAILED", reason: { code: "NOT_ENOUGH_FUNDS", message: "" } },
  expired: { status: "FAILED", reason: "EXPIRED" },
};

const transferSchema = z.object({
  amount: z.string().regex(/^[1-9]\d*$/),
  currency: z.string(),
  externalId: z.string(),
  payerMessage: z.string().min(1).max(160),
  payeeNote: z.string().min(1).max(160),
});
const requestToPaySchema = transferSchema.extend({
  payer: z.object({ partyIdType: z.literal("MSISDN"), partyId: z.string().regex(/^\d{11,13}$/) }),
});
const refundSchema = transferSchema.extend({ referenceIdToRefund: z.uuidv4() });

const validateTransfer: RequestHandler = (request, response, next) => {
  const { currency, payerMessage, payeeNote } = transferSchema.parse(request.body);
  z.uuidv4().parse(request.get("X-Reference-Id"));
  const expectedCurrency = CURRENCIES[request.get("X-Target-Environment") ?? ""];
  if (/[^A-Za-z0-9 ]/.test(payerMessage + payeeNote)) return sendFirewallPage(response);
  if (currency === expectedCurrency) return next();
  const code = expectedCurrency ? "INVALID_CURRENCY" : "NOT_ALLOWED_TARGET_ENVIRONMENT";
  return response.status(500).json({ code, message: code });
};

function createProduct(subscriptionKey: string) {
  const tokens = createTokenStore();
  const router = Router().use(json(), (request, response, next) => {
    const isAuthorized =
      request.path === "/token/"
        ? request.get("Authorization") === BASIC_AUTHORIZATION
        : tokens.isAuthorized(request);
    if (isAuthorized && request.get("Ocp-Apim-Subscription-Key") === subscriptionKey) return next();
    return response.status(401).json({ error: "login_failed" });
  });
  router.post("/token/", (request, response) => {
    if (Number(request.get("Content-Length")) > 0) return response.sendStatus(400);
    return response.json({
      access_token: tokens.issueToken(),
      token_type: "access_token",
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  });
  return { router, tokens };
}

function formatStatus(body: object, payment: Payment, state = payment.state) {
  return {
    ...body,
    amount: String(getDebitedAmount(payment)),
    financialTransactionId: payment.transactionId ?? undefined,
    ...STATUS_FIELDS[state],
  };
}

export function createMtnRouter(ledger: Ledger, isThrottling: boolean) {
  const collection = createProduct(CREDENTIALS.mtnCollectionKey);
  const disbursement = createProduct(CREDENTIALS.mtnDisbursementKey);
  const payments = new Map<string, { body: object; payment: Payment }>();
  const refunds = new Map<string, object>();
  const statusLimiter = new RateLimiterMemory({ points: STATUS_QUERIES_PER_SECOND, duration: 1 });

  collection.router.post("/v1_0/requesttopay", validateTransfer, async (request, response) => {
    const body = requestToPaySchema.parse(request.body);
    const referenceId = String(request.get("X-Reference-Id"));
    if (payments.has(referenceId)) return response.status(409).json(CONFLICT);
    const payment = ledger.buildPayment({
      operator: "mtn",
      orderId: body.externalId,
      payerPhone: `+${body.payer.partyId}`,
      amount: Number(body.amount),
    });
    if (collection.tokens.expireTokens(payment)) return response.sendStatus(401);
    if (sendCreateFault(payment, response, { code: "SERVICE_UNAVAILABLE", message: "" })) return;
    payments.set(referenceId, { body, payment });
    const url = request.get("X-Callback-Url");
    await ledger.startPayment(payment, {
      lifetimeMs: 5 * MINUTE_MS,
      buildCallback: (state) => {
        const headers = { "Content-Type": "application/json" };
        const status = JSON.stringify(formatStatus(body, payment, state));
        return url ? { url, method: "PUT", headers, body: status } : null;
      },
    });
    sendCreateResponse(payment, response, () => response.status(202).end());
  });

  collection.router.get("/v1_0/requesttopay/:referenceId", async (request, response) => {
    if (isThrottling) {
      const { consumedPoints } = await statusLimiter.penalty("status");
      if (consumedPoints > STATUS_QUERIES_PER_SECOND) return response.sendStatus(429);
    }
    const entry = payments.get(request.params.referenceId);
    if (!entry) return response.status(404).json(NOT_FOUND);
    return response.json(formatStatus(entry.body, entry.payment));
  });

  disbursement.router.post("/v2_0/refund", validateTransfer, (request, response) => {
    const { referenceIdToRefund, ...body } = refundSchema.parse(request.body);
    const referenceId = String(request.get("X-Reference-Id"));
    if (refunds.has(referenceId)) return response.status(409).json(CONFLICT);
    const payment = payments.get(referenceIdToRefund)?.payment;
    const isRefunded = payment !== undefined && ledger.refundPayment(payment);
    refunds.set(referenceId, {
      ...body,
      payee: { partyIdType: "MSISDN", partyId: payment?.payerPhone?.slice(1) },
      ...(isRefunded ? { status: "SUCCESSFUL" } : { status: "FAILED", reason: "NOT_ALLOWED" }),
    });
    return response.status(202).end();
  });

  disbursement.router.get("/v1_0/refund/:referenceId", (request, response) => {
    const refund = refunds.get(request.params.referenceId);
    response.status(refund ? 200 : 404).json(refund ?? NOT_FOUND);
  });

  return Router().use("/collection", collection.router).use("/disbursement", disbursement.router);
}
