import { z } from "zod";
import { confirmPayment } from "./confirmPayment";
import { MERCHANT_NAME, type AdapterEnvironment } from "./environment";
import {
  createRequestSender,
  formatBasicCredentials,
  isRejection,
  isSuccess,
  parseJson,
  textSchema,
  PROMPT_ACCEPTED,
  UNAVAILABLE_REFUSAL,
} from "./http";
import type { OperatorAdapter } from "./operator";
import type { MoovJsonSettings } from "./settings";

const SUCCESS_STATUS = "0";
const FAILURE_STATUS = "12";
const PENDING_STATUS = "15";

/** Every XOF country has a three-digit calling code. */
const CALLING_CODE = /^\+\d{3}/;

const resultSchema = z.object({
  status: textSchema,
  "trans-id": textSchema.nullish(),
  "request-id": textSchema.nullish(),
  amount: textSchema.nullish(),
});

export function createMoovJsonAdapter(
  settings: MoovJsonSettings,
  environment: AdapterEnvironment,
): OperatorAdapter {
  const sendRequest = createRequestSender(environment);

  async function sendCommand(operation: string, url: string, orderId: string, fields = {}) {
    const headers = {
      Authorization: formatBasicCredentials(settings.username, settings.password),
      "Content-Type": "application/json",
      "command-id": operation,
    };
    const body = JSON.stringify({ "request-id": orderId, ...fields });
    const response = await sendRequest({ operation, orderId, method: "POST", url, headers, body });
    const result = isSuccess(response) ? parseJson(resultSchema, response.body) : null;
    return { response, result };
  }

  return {
    async createPayment({ orderId, amountXof, payerPhone }) {
      const { response, result } = await sendCommand(
        "mror-transaction-ussd",
        settings.pushUrl,
        orderId,
        {
          destination: payerPhone.replace(settings.hasCallingCode ? "+" : CALLING_CODE, ""),
          amount: amountXof,
          message: MERCHANT_NAME,
          remarks: `${MERCHANT_NAME} ${orderId}`,
          "extended-data": {},
        },
      );
      // Here success may only mean that the prompt was sent, so the status query decides.
      if (result?.status === SUCCESS_STATUS) return PROMPT_ACCEPTED;
      if (result?.status === FAILURE_STATUS) return { outcome: "refused", failureCode: "DECLINED" };
      return isRejection(response) ? UNAVAILABLE_REFUSAL : { outcome: "unknown" };
    },

    async getPaymentStatus(attempt) {
      const { statusCommand, statusUrl } = settings;
      const { result } = await sendCommand(statusCommand, statusUrl, attempt.orderId);
      if (result?.status === SUCCESS_STATUS) {
        const { "request-id": reference, "trans-id": transactionId, amount } = result;
        return confirmPayment(attempt, { reference, transactionId, amount });
      }
      if (result?.status === FAILURE_STATUS) return { state: "failed", failureCode: "DECLINED" };
      return { state: result?.status === PENDING_STATUS ? "pending" : "unavailable" };
    },

    readCallback: () => ({ kind: "rejected" }),
  };
}
