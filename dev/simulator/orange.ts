import { randomUUID } from "node:crypto";
import { json, Router, urlencoded } from "express";
import { z } from "zod";
import { MINUTE_MS } from "@tamani/domain";
import { BASIC_AUTHORIZATION, CREDENTIALS } from "./credentials";
import { createTokenStore, sendCreateFault, TOKEN_LIFETIME_SECONDS } from "./faults";
import type { Ledger, Payment, PaymentState } from "./ledger";
import { getPaymentPageUrl } from "./pageUrls";

const API_PATH = "/orange-money-webpay/:segment/v1";
const EXPIRED_CREDENTIALS = { code: 42, message: "Expired credentials", description: "" };

// An abandoned payment stays INITIATED after its token expires.
const STATUSES: Record<PaymentState, string> = {
  pending: "INITIATED",
  expired: "INITIATED",
  succeeded: "SUCCESS",
  declined: "FAILED",
  insufficient_funds: "FAILED",
};

const urlSchema = z.url().max(120);
const creationSchema = z.object({
  merchant_key: z.literal(CREDENTIALS.orangeMerchantKey),
  currency: z.string(),
  order_id: z.string().min(1).max(30),
  amount: z.int().positive(),
  return_url: urlSchema,
  cancel_url: urlSchema,
  notif_url: urlSchema,
  lang: z.literal("fr"),
  reference: z.string().regex(/^[A-Za-z0-9 ]{0,30}$/),
});
const querySchema = z.object({ order_id: z.string(), amount: z.number(), pay_token: z.string() });

export function createOrangeRouter(ledger: Ledger) {
  const tokens = createTokenStore();
  const payments = new Map<string, { payment: Payment; payToken: string }>();
  const router = Router();

  router.post("/oauth/v3/token", urlencoded(), (request, response) => {
    if (request.get("Accept") !== "application/json") return response.sendStatus(406);
    if (request.get("Authorization") !== BASIC_AUTHORIZATION) {
      return response.status(401).json({ code: 41, message: "Invalid credentials" });
    }
    z.object({ grant_type: z.literal("client_credentials") }).parse(request.body);
    return response.json({
      token_type: "Bearer",
      access_token: tokens.issueToken(),
      expires_in: String(TOKEN_LIFETIME_SECONDS),
    });
  });

  router.use(API_PATH, json(), (request, response, next) =>
    tokens.isAuthorized(request) ? next() : response.status(401).json(EXPIRED_CREDENTIALS),
  );

  router.post(`${API_PATH}/webpayment`, async (request, response) => {
    const body = creationSchema.parse(request.body);
    z.literal(request.params.segment === "dev" ? "OUV" : "XOF").parse(body.currency);
    const { order_id: orderId, amount } = body;
    if (payments.has(orderId)) return response.status(403).json({ message: "Order exists" });
    const payment = ledger.buildPayment({ operator: "orange", orderId, payerPhone: null, amount });
    if (tokens.expireTokens(payment)) return response.status(401).json(EXPIRED_CREDENTIALS);
    if (sendCreateFault(payment, response)) return;
    // Without the response nobody has the page's address, so nobody can pay.
    if (payment.scenario === "lost_response") return response.destroy();
    payment.returnUrls = { success: body.return_url, failure: body.cancel_url };
    const [payToken, notificationToken] = [randomUUID(), randomUUID()];
    payments.set(orderId, { payment, payToken });
    await ledger.startPayment(payment, {
      lifetimeMs: 10 * MINUTE_MS,
      buildCallback(state, isForged) {
        if (state === "expired") return null;
        const notification = JSON.stringify({
          status: STATUSES[state],
          notif_token: isForged ? randomUUID() : notificationToken,
          txnid: payment.transactionId,
        });
        const headers = { "Content-Type": "application/json" };
        return { url: body.notif_url, method: "POST", headers, body: notification };
      },
    });
    return response.status(201).json({
      status: 201,
      message: "OK",
      pay_token: payToken,
      payment_url: getPaymentPageUrl(request, payment.id),
      notif_token: notificationToken,
    });
  });

  router.post(`${API_PATH}/transactionstatus`, (request, response) => {
    const query = querySchema.parse(request.body);
    const entry = payments.get(query.order_id);
    if (entry?.payToken !== query.pay_token || entry.payment.amount !== query.amount) {
      return response.status(400).json({ code: 24, message: "Invalid body field" });
    }
    const { state, orderId, transactionId } = entry.payment;
    return response
      .status(201)
      .json({ status: STATUSES[state], order_id: orderId, txnid: transactionId });
  });

  return router;
}
