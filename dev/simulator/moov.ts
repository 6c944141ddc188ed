import { createDecipheriv } from "node:crypto";
import { json, Router, text, type Response } from "express";
import { XMLBuilder, XMLParser } from "fast-xml-parser";
import { z } from "zod";
import { MINUTE_MS } from "@tamani/domain";
import { BASIC_AUTHORIZATION, CREDENTIALS } from "./credentials";
import { sendCreateFault, sendCreateResponse } from "./faults";
import type { Ledger, Payment, PaymentState } from "./ledger";

/** Moov documents no lifetime. */
const LIFETIME_MS = 5 * MINUTE_MS;

const STATUSES: Record<PaymentState, { soap: string; json: string }> = {
  pending: { soap: "100", json: "15" },
  succeeded: { soap: "0", json: "0" },
  declined: { soap: "92", json: "12" },
  insufficient_funds: { soap: "10", json: "12" },
  expired: { soap: "92", json: "12" },
};
const SOAP_NO_SUCH_TRANSACTION = "94";
const SOAP_INVALID_CREDENTIALS = "98";

const msisdnSchema = z.string().regex(/^\d{11,13}$/);
const messageSchema = z.string().regex(/^[A-Za-z0-9 ]+$/);

const soapPushSchema = z.object({
  token: z.string(),
  msisdn: msisdnSchema,
  message: messageSchema,
  amount: z.string().regex(/^[1-9]\d*$/),
  externaldata1: z.string(),
  externaldata2: z.string(),
  fee: z.literal("0"),
});
const soapQuerySchema = z.object({ token: z.string(), request: z.object({ transid: z.string() }) });
const soapRequestSchema = z.object({
  Envelope: z.object({
    Body: z.union([
      z.object({ PushWithPending: soapPushSchema }),
      z.object({ getTransactionStatus: soapQuerySchema }),
    ]),
  }),
});

const jsonQuerySchema = z.object({ "request-id": z.string() });
const jsonPushSchema = jsonQuerySchema.extend({
  destination: msisdnSchema,
  amount: z.coerce.number().int().positive(),
  message: messageSchema,
  remarks: messageSchema,
  "extended-data": z.object({}),
});

function isValidToken(token: string): boolean {
  const decipher = createDecipheriv("aes-256-cbc", CREDENTIALS.moovEncryptionKey, Buffer.alloc(16));
  const plaintext = decipher.setAutoPadding(false).update(token, "base64", "utf8");
  return plaintext.startsWith(`0:${CREDENTIALS.username}:${CREDENTIALS.password}`);
}

function sendSoap(response: Response, operation: string, wrapper: object) {
  const envelope = {
    "S:Envelope": {
      "@_xmlns:S": "http://schemas.xmlsoap.org/soap/envelope/",
      "S:Body": {
        [`ns2:${operation}Response`]: { "@_xmlns:ns2": "http://api.merchant.tlc.com/", ...wrapper },
      },
    },
  };
  response.type("text/xml").send(new XMLBuilder({ ignoreAttributes: false }).build(envelope));
}

function formatSoapResult(payment: Payment | undefined) {
  if (!payment) return { status: SOAP_NO_SUCH_TRANSACTION };
  const status = STATUSES[payment.state].soap;
  const description = status === "0" ? "SUCCESS" : payment.state;
  return { status, description, referenceid: payment.transactionId ?? undefined };
}

export function createMoovRouter(ledger: Ledger) {
  const payments = new Map<string, Payment>();
  const xmlParser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });
  const router = Router();

  /** A repeated push is a second debit: Moov is not known to deduplicate. */
  async function pushPayment(
    { orderId, msisdn, amount }: { orderId: string; msisdn: string; amount: number },
    response: Response,
    sendResult: (payment: Payment) => void,
  ) {
    const payerPhone = `+${msisdn}`;
    const payment = ledger.buildPayment({ operator: "moov", orderId, payerPhone, amount });
    if (sendCreateFault(payment, response)) return;
    payments.set(orderId, payment);
    await ledger.startPayment(payment, { lifetimeMs: LIFETIME_MS });
    sendCreateResponse(payment, response, () => sendResult(payment));
  }

  const parseXmlBody = text({ type: ["application/xml", "application/soap+xml"] });
  router.post("/com.tlc.merchant.api/UssdPush", parseXmlBody, async (request, response) => {
    const { Body } = soapRequestSchema.parse(xmlParser.parse(request.body ?? "")).Envelope;
    if ("getTransactionStatus" in Body) {
      const { token, request: query } = Body.getTransactionStatus;
      const result = isValidToken(token)
        ? formatSoapResult(payments.get(query.transid))
        : { status: SOAP_INVALID_CREDENTIALS };
      return sendSoap(response, "getTransactionStatus", { response: result });
    }
    const { token, msisdn, amount, externaldata1: orderId } = Body.PushWithPending;
    const sendResult = (result: object) => sendSoap(response, "PushWithPending", { result });
    if (!isValidToken(token)) return sendResult({ status: SOAP_INVALID_CREDENTIALS });
    await pushPayment({ orderId, msisdn, amount: Number(amount) }, response, (payment) =>
      sendResult({ ...formatSoapResult(payment), transid: orderId }),
    );
  });

  router.use("/apiaccess", json(), (request, response, next) =>
    request.get("Authorization") === BASIC_AUTHORIZATION ? next() : response.sendStatus(401),
  );

  router.post("/apiaccess/Deduction", async (request, response) => {
    z.literal("mror-transaction-ussd").parse(request.get("command-id"));
    const { "request-id": orderId, destination, amount } = jsonPushSchema.parse(request.body);
    await pushPayment({ orderId, msisdn: destination, amount }, response, () =>
      response.json({ status: "0", "request-id": orderId, message: "Prompt sent" }),
    );
  });

  router.post("/apiaccess/SearchTransactionByExtID", (request, response) => {
    z.literal("process-check-transaction").parse(request.get("command-id"));
    const query = jsonQuerySchema.parse(request.body);
    const payment = payments.get(query["request-id"]);
    const state = payment?.state ?? "pending";
    response.json({
      ...query,
      status: STATUSES[state].json,
      "trans-id": payment?.transactionId,
      statusdescription: state,
    });
  });

  return router;
}
