import { z } from "zod";
import { MINUTE_MS } from "@tamani/domain";
import { createBearerSender } from "./accessToken";
import { getOrderTarget, isEqualInConstantTime } from "./callback";
import { confirmPayment } from "./confirmPayment";
import {
  getCallbackUrl,
  getReturnUrl,
  MERCHANT_NAME,
  type AdapterEnvironment,
} from "./environment";
import {
  createRequestSender,
  formatBasicCredentials,
  isSuccess,
  parseJson,
  textSchema,
  UNAVAILABLE_REFUSAL,
} from "./http";
import type { OperatorAdapter } from "./operator";
import type { OrangeSettings } from "./settings";

export const MAX_ORANGE_URL_LENGTH = 120;

/** An abandoned payment stays INITIATED forever. Its token lasts 10 minutes by default. */
const ABANDONMENT_TIMEOUT_MS = 60 * MINUTE_MS;

const creationSchema = z.object({
  pay_token: z.string().min(1),
  notif_token: z.string().min(1),
  payment_url: z.url({ protocol: /^https?$/ }),
});

const statusSchema = z.object({
  status: z.string(),
  order_id: textSchema.nullish(),
  txnid: textSchema.nullish(),
  amount: textSchema.nullish(),
});

const notificationSchema = z.object({ notif_token: z.string() });

export function createOrangeAdapter(
  settings: OrangeSettings,
  environment: AdapterEnvironment,
): OperatorAdapter {
  const { getCurrentTime } = environment;
  const tokenRequest = {
    url: `${settings.baseUrl}/oauth/v3/token`,
    headers: {
      Authorization: formatBasicCredentials(settings.clientId, settings.clientSecret),
      "Content-Type": "application/x-www-form-urlencoded",
      Accept: "application/json",
    },
    body: "grant_type=client_credentials",
  };
  const sendRequest = createRequestSender(environment);
  const sendWithToken = createBearerSender(sendRequest, tokenRequest, getCurrentTime);

  function postJson(operation: "webpayment" | "transactionstatus", orderId: string, body: object) {
    return sendWithToken({
      operation,
      orderId,
      method: "POST",
      url: `${settings.baseUrl}/orange-money-webpay/${settings.segment}/v1/${operation}`,
      headers: { "Content-Type": "application/json", Accept: "application/json" },
      body: JSON.stringify({ order_id: orderId, ...body }),
    });
  }

  return {
    async createPayment({ orderId, amountXof }) {
      const response = await postJson("webpayment", orderId, {
        merchant_key: settings.merchantKey,
        currency: settings.segment === "dev" ? "OUV" : "XOF",
        amount: amountXof,
        return_url: getReturnUrl(environment, orderId),
        cancel_url: getReturnUrl(environment, orderId),
        notif_url: getCallbackUrl(environment, orderId),
        lang: "fr",
        reference: MERCHANT_NAME,
      });
      const creation = isSuccess(response) && parseJson(creationSchema, response.body);
      // Without `payment_url` nobody can pay, so even a lost response is a safe refusal.
      if (!creation) return UNAVAILABLE_REFUSAL;
      const tokens = {
        payToken: creation.pay_token,
        notificationToken: creation.notif_token,
        issuedAt: String(getCurrentTime()),
      };
      const session = { sessionId: null, paymentUrl: creation.payment_url, tokens };
      return { outcome: "accepted", session };
    },

    async getPaymentStatus(attempt) {
      if (!attempt.session) return { state: "not_found" };
      const { payToken, issuedAt } = attempt.session.tokens;
      const response = await postJson("transactionstatus", attempt.orderId, {
        amount: attempt.amountXof,
        pay_token: payToken,
      });
      const payment = isSuccess(response) && parseJson(statusSchema, response.body);
      if (!payment) return { state: "unavailable" };
      const { status, order_id: reference, txnid: transactionId, amount } = payment;
      if (status === "SUCCESS")
        return confirmPayment(attempt, { reference, transactionId, amount });
      if (status === "FAILED") return { state: "failed", failureCode: "DECLINED" };
      const isAbandoned =
        status === "INITIATED" && getCurrentTime() > Number(issuedAt) + ABANDONMENT_TIMEOUT_MS;
      return status === "EXPIRED" || isAbandoned
        ? { state: "failed", failureCode: "PROMPT_TIMED_OUT" }
        : { state: "pending" };
    },

    readCallback({ orderId, rawBody }) {
      const notification = parseJson(notificationSchema, rawBody.toString());
      return notification ? getOrderTarget(orderId) : { kind: "rejected" };
    },

    hasCallbackToken({ rawBody }, { session }) {
      const actual = parseJson(notificationSchema, rawBody.toString())?.notif_token;
      const expected = session?.tokens.notificationToken;
      return !!actual && !!expected && isEqualInConstantTime(actual, expected);
    },
  };
}
