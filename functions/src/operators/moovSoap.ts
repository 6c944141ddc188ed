import { createCipheriv } from "node:crypto";
import { XMLBuilder, XMLParser } from "fast-xml-parser";
import { z } from "zod";
import type { FailureCode } from "@tamani/domain";
import { confirmPayment } from "./confirmPayment";
import { MERCHANT_NAME, type AdapterEnvironment } from "./environment";
import { createRequestSender, isRejection, UNAVAILABLE_REFUSAL, PROMPT_ACCEPTED } from "./http";
import type { OperatorAdapter } from "./operator";
import type { MoovSoapSettings } from "./settings";

const SUCCESS_STATUS = "0";
const PENDING_STATUS = "100";

/** Sources disagree on 91, 94, 95 and 98, so those, like 99 and -1, decide nothing. */
function getFailureCode(status: string): FailureCode | null {
  const code = Number(status);
  if ([1, 2, 4].includes(code)) return "OPERATOR_UNAVAILABLE";
  if ([3, 6, 7, 9, 555].includes(code)) return "ACCOUNT_NOT_USABLE";
  if ([8, 10].includes(code)) return "INSUFFICIENT_FUNDS";
  if (code >= 11 && code <= 20) return "LIMIT_REACHED";
  return code === 92 ? "DECLINED" : null;
}

const resultSchema = z.object({
  status: z.string().regex(/^-?\d+$/),
  referenceid: z.string().optional(),
});

const wrapperSchema = z
  .object({ result: resultSchema, response: resultSchema, return: resultSchema })
  .partial()
  .transform((wrapper) => wrapper.result ?? wrapper.response ?? wrapper.return);

const envelopeSchema = z.object({
  Envelope: z.object({ Body: z.record(z.string(), wrapperSchema) }),
});

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false });
// Values stay strings, because ids have leading zeros.
const xmlParser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });

function parseSoapResult(operation: string, xml: string) {
  try {
    return envelopeSchema.parse(xmlParser.parse(xml)).Envelope.Body[`${operation}Response`] ?? null;
  } catch {
    return null;
  }
}

/** The token never changes, so it is as secret as the password. */
export function createSoapToken(
  settings: Pick<MoovSoapSettings, "username" | "password" | "encryptionKey">,
): string {
  const cipher = createCipheriv("aes-256-cbc", settings.encryptionKey, Buffer.alloc(16));
  const plaintext = `0:${settings.username}:${settings.password}`;
  return Buffer.concat([cipher.update(plaintext), cipher.final()]).toString("base64");
}

export function createMoovSoapAdapter(
  settings: MoovSoapSettings,
  environment: AdapterEnvironment,
): OperatorAdapter {
  const sendRequest = createRequestSender(environment);
  const token = createSoapToken(settings);

  async function callOperation(operation: string, orderId: string, fields: object) {
    const body = xmlBuilder.build({
      "soapenv:Envelope": {
        "@_xmlns:soapenv": "http://schemas.xmlsoap.org/soap/envelope/",
        "@_xmlns:api": "http://api.merchant.tlc.com/",
        "soapenv:Body": { [`api:${operation}`]: { token, ...fields } },
      },
    });
    const headers = { "Content-Type": `${settings.contentType}; charset=utf-8` };
    const { url } = settings;
    const response = await sendRequest({ operation, orderId, method: "POST", url, headers, body });
    return { response, result: parseSoapResult(operation, response.body) };
  }

  return {
    // The push blocks while the prompt is displayed, so a timeout ("unknown") is routine.
    async createPayment({ orderId, amountXof, payerPhone }) {
      const { response, result } = await callOperation("PushWithPending", orderId, {
        msisdn: payerPhone.slice(1),
        message: MERCHANT_NAME,
        amount: amountXof,
        externaldata1: orderId,
        externaldata2: orderId,
        fee: 0,
      });
      if (!result) return isRejection(response) ? UNAVAILABLE_REFUSAL : { outcome: "unknown" };
      if (result.status === SUCCESS_STATUS || result.status === PENDING_STATUS) {
        return PROMPT_ACCEPTED;
      }
      const failureCode = getFailureCode(result.status);
      return failureCode ? { outcome: "refused", failureCode } : { outcome: "unknown" };
    },

    async getPaymentStatus(attempt) {
      const { result } = await callOperation("getTransactionStatus", attempt.orderId, {
        request: { transid: attempt.orderId },
      });
      if (result?.status === SUCCESS_STATUS) {
        return confirmPayment(attempt, { transactionId: result.referenceid });
      }
      if (result?.status === PENDING_STATUS) return { state: "pending" };
      const failureCode = result && getFailureCode(result.status);
      // "Not permitted" can describe the query itself, which says nothing about the payment.
      if (!failureCode || failureCode === "OPERATOR_UNAVAILABLE") return { state: "unavailable" };
      return { state: "failed", failureCode };
    },

    readCallback: () => ({ kind: "rejected" }),
  };
}
