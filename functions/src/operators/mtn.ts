import { RateLimiterMemory, RateLimiterQueue } from "rate-limiter-flexible";
import { z } from "zod";
import type { FailureCode } from "@tamani/domain";
import { createBearerSender } from "./accessToken";
import { getOrderTarget } from "./callback";
import { confirmPayment } from "./confirmPayment";
import { getCallbackUrl, MERCHANT_NAME, type AdapterEnvironment } from "./environment";
import {
  createRequestSender,
  formatBasicCredentials,
  isRejection,
  parseJson,
  PROMPT_ACCEPTED,
  textSchema,
  type OperatorResponse,
  type SendRequest,
} from "./http";
import type { OperatorAdapter, PaymentAttempt } from "./operator";
import type { MtnSettings } from "./settings";

/** A status query that would wait longer is reported as unavailable, and repeated later. */
const MAX_QUEUE_SECONDS = 3;

const FAILURE_CODES: Record<string, FailureCode> = {
  APPROVAL_REJECTED: "DECLINED",
  PAYMENT_NOT_APPROVED: "DECLINED",
  TRANSACTION_CANCELED: "DECLINED",
  EXPIRED: "PROMPT_TIMED_OUT",
  COULD_NOT_PERFORM_TRANSACTION: "PROMPT_TIMED_OUT",
  NOT_ENOUGH_FUNDS: "INSUFFICIENT_FUNDS",
  LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED: "INSUFFICIENT_FUNDS",
  PAYER_LIMIT_REACHED: "LIMIT_REACHED",
  PAYER_NOT_FOUND: "ACCOUNT_NOT_USABLE",
  PAYEE_NOT_FOUND: "OPERATOR_UNAVAILABLE",
  PAYEE_NOT_ALLOWED_TO_RECEIVE: "OPERATOR_UNAVAILABLE",
  NOT_ALLOWED: "OPERATOR_UNAVAILABLE",
  NOT_ALLOWED_TARGET_ENVIRONMENT: "OPERATOR_UNAVAILABLE",
  INVALID_CALLBACK_URL_HOST: "OPERATOR_UNAVAILABLE",
  INVALID_CURRENCY: "OPERATOR_UNAVAILABLE",
  SERVICE_UNAVAILABLE: "OPERATOR_UNAVAILABLE",
};

const errorSchema = z.object({ code: z.string() }).transform(({ code }) => code);

const transactionSchema = z.object({
  status: z.string(),
  amount: textSchema.nullish(),
  currency: z.string().nullish(),
  externalId: textSchema.nullish(),
  financialTransactionId: textSchema.nullish(),
  reason: z.union([z.string(), errorSchema]).nullish().catch(null),
});

function getFailureCode(reason: string | null | undefined): FailureCode {
  // As a failure reason this usually means insufficient funds; as an HTTP error it is unclassified.
  if (reason === "INTERNAL_PROCESSING_ERROR") return "INSUFFICIENT_FUNDS";
  return FAILURE_CODES[reason ?? ""] ?? "DECLINED";
}

/** 409 means that this reference was accepted earlier. A 200 is the firewall's HTML page. */
function isAccepted({ status }: OperatorResponse): boolean {
  return status === 202 || status === 409;
}

function isNotFound({ status, body }: OperatorResponse): boolean {
  return status === 404 && parseJson(errorSchema, body) === "RESOURCE_NOT_FOUND";
}

function isPermanentRefusal({ status, body }: OperatorResponse): boolean {
  if (status === 500) return (parseJson(errorSchema, body) ?? "") in FAILURE_CODES;
  return status === 400 || status === 403;
}

function createProductSender(
  settings: MtnSettings,
  product: "collection" | "disbursement",
  environment: AdapterEnvironment,
): SendRequest {
  const { subscriptionKey, apiUser, apiKey } = settings[product];
  const productUrl = `${settings.baseUrl}/${product}`;
  const keyHeader = { "Ocp-Apim-Subscription-Key": subscriptionKey };
  const tokenRequest = {
    url: `${productUrl}/token/`,
    headers: { ...keyHeader, Authorization: formatBasicCredentials(apiUser, apiKey) },
  };
  const sendRequest = createRequestSender(environment);
  const sendWithToken = createBearerSender(sendRequest, tokenRequest, environment.getCurrentTime);
  const commonHeaders = { ...keyHeader, "X-Target-Environment": settings.targetEnvironment };
  return ({ url, headers, ...request }) =>
    sendWithToken({ ...request, url: productUrl + url, headers: { ...commonHeaders, ...headers } });
}

export function createMtnAdapter(
  settings: MtnSettings,
  environment: AdapterEnvironment,
): OperatorAdapter {
  const currency = settings.targetEnvironment === "sandbox" ? "EUR" : "XOF";
  const sendCollection = createProductSender(settings, "collection", environment);
  const sendDisbursement = createProductSender(settings, "disbursement", environment);
  const statusQueue = new RateLimiterQueue(
    new RateLimiterMemory({ points: settings.statusQueriesPerSecond, duration: 1 }),
    { maxQueueSize: settings.statusQueriesPerSecond * MAX_QUEUE_SECONDS },
  );

  function formatBody({ orderId, amountXof }: PaymentAttempt, fields: object): string {
    return JSON.stringify({
      amount: String(amountXof),
      currency,
      externalId: orderId,
      payerMessage: MERCHANT_NAME,
      payeeNote: `${MERCHANT_NAME} ${orderId}`,
      ...fields,
    });
  }

  async function queryStatus(sendRequest: SendRequest, url: string, orderId: string) {
    const isWithinLimit = await statusQueue.removeTokens(1).then(
      () => true,
      () => false,
    );
    if (!isWithinLimit) return { status: "not_sent", body: "" } as const;
    return sendRequest({ operation: "status", orderId, method: "GET", url, headers: {} });
  }

  return {
    async createPayment(attempt) {
      const response = await sendCollection({
        operation: "create",
        orderId: attempt.orderId,
        method: "POST",
        url: "/v1_0/requesttopay",
        headers: {
          "Content-Type": "application/json",
          "X-Reference-Id": attempt.reference,
          "X-Callback-Url": getCallbackUrl(environment, attempt.orderId),
        },
        body: formatBody(attempt, {
          payer: { partyIdType: "MSISDN", partyId: attempt.payerPhone.slice(1) },
        }),
      });
      if (isAccepted(response)) return PROMPT_ACCEPTED;
      // MTN sends definite rejections as HTTP 500 too, so the code is read before the status.
      const failureCode = FAILURE_CODES[parseJson(errorSchema, response.body) ?? ""];
      if (!failureCode && !isRejection(response)) return { outcome: "unknown" };
      return { outcome: "refused", failureCode: failureCode ?? "OPERATOR_UNAVAILABLE" };
    },

    async getPaymentStatus(attempt) {
      const url = `/v1_0/requesttopay/${attempt.reference}`;
      const response = await queryStatus(sendCollection, url, attempt.orderId);
      if (isNotFound(response)) return { state: "not_found" };
      const payment = response.status === 200 && parseJson(transactionSchema, response.body);
      if (!payment) return { state: "unavailable" };
      if (payment.status === "FAILED") {
        return { state: "failed", failureCode: getFailureCode(payment.reason) };
      }
      if (payment.status !== "SUCCESSFUL") return { state: "pending" };
      const { externalId: reference, financialTransactionId: transactionId } = payment;
      return confirmPayment(attempt, { ...payment, reference, transactionId }, currency);
    },

    readCallback: ({ orderId }) => getOrderTarget(orderId),

    async refundPayment(attempt, refundReference) {
      const creation = await sendDisbursement({
        operation: "refund",
        orderId: attempt.orderId,
        method: "POST",
        url: "/v2_0/refund",
        headers: { "Content-Type": "application/json", "X-Reference-Id": refundReference },
        body: formatBody(attempt, { referenceIdToRefund: attempt.reference }),
      });
      // Queried even after a refusal, because an earlier call may have been accepted.
      const url = `/v1_0/refund/${refundReference}`;
      const response = await queryStatus(sendDisbursement, url, attempt.orderId);
      if (isNotFound(response)) return isPermanentRefusal(creation) ? "failed" : "pending";
      const refund = response.status === 200 ? parseJson(transactionSchema, response.body) : null;
      if (refund?.status === "SUCCESSFUL") return "succeeded";
      return refund?.status === "FAILED" ? "failed" : "pending";
    },
  };
}
