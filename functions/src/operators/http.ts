import { z } from "zod";
import type { AdapterEnvironment } from "./environment";
import type { CreateResult } from "./operator";

/** Longer than fetch's 10 s connect timeout, so that an unreachable host is reported as such. */
const REQUEST_TIMEOUT_MS = 15_000;

export interface OperatorRequest {
  /** Logged in place of the URL, which can hold a reference or a secret. */
  operation: string;
  orderId: string;
  method: "GET" | "POST";
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface OperatorResponse {
  /** "not_sent": no byte reached the operator. "no_response": the request may have arrived. */
  status: number | "not_sent" | "no_response";
  body: string;
}

export type SendRequest = (request: OperatorRequest) => Promise<OperatorResponse>;

const socketErrorSchema = z.object({ code: z.string().optional(), syscall: z.string().optional() });
const fetchErrorSchema = z.object({
  cause: socketErrorSchema.extend({ errors: z.array(socketErrorSchema).min(1).optional() }),
});

/** The same code (ETIMEDOUT, EHOSTUNREACH) can follow a write, so the system call decides. */
function isConnectionError({ code = "", syscall }: z.infer<typeof socketErrorSchema>): boolean {
  const isCertificateError = /CERT|UNABLE_TO_VERIFY_LEAF_SIGNATURE/.test(code);
  const isConnectTimeout = code === "UND_ERR_CONNECT_TIMEOUT";
  return (
    syscall === "connect" || syscall === "getaddrinfo" || isConnectTimeout || isCertificateError
  );
}

export function createRequestSender(environment: AdapterEnvironment): SendRequest {
  const { operator, country, logger } = environment;
  return async function sendRequest({ operation, orderId, url, ...init }) {
    const fields = { operator, country, operation, orderId };
    try {
      const response = await fetch(url, {
        ...init,
        // A redirect would forward the credentials, and could repeat a debit.
        redirect: "manual",
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const { status } = response;
      if (!response.ok) logger.warn("Operator returned an error status", { ...fields, status });
      return { status, body: await response.text() };
    } catch (error) {
      const cause = fetchErrorSchema.safeParse(error).data?.cause;
      const status = (cause?.errors ?? [cause ?? {}]).every(isConnectionError)
        ? "not_sent"
        : "no_response";
      logger.warn("Operator request failed", { ...fields, status, errorCode: cause?.code ?? null });
      return { status, body: "" };
    }
  };
}

export function isSuccess({ status }: OperatorResponse): boolean {
  return typeof status === "number" && status >= 200 && status < 300;
}

/** True when the request provably had no effect: it was not sent, or was answered with a 4xx. */
export function isRejection({ status }: OperatorResponse): boolean {
  if (typeof status !== "number") return status === "not_sent";
  // A proxy's timeout (408, 499) and a conflict (409) do not exclude an accepted request.
  return status >= 400 && status < 500 && ![408, 409, 499].includes(status);
}

export const UNAVAILABLE_REFUSAL: CreateResult = {
  outcome: "refused",
  failureCode: "OPERATOR_UNAVAILABLE",
};

/** A prompt on the payer's handset has no page to open and no token to keep. */
export const PROMPT_ACCEPTED: CreateResult = {
  outcome: "accepted",
  session: { sessionId: null, paymentUrl: null, tokens: {} },
};

/** Returns null for anything but JSON that matches `schema`, such as a firewall's HTML page. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Operators send the same field as a string or as a number. */
export const textSchema = z.union([z.string(), z.number()]).transform(String);

export function formatBasicCredentials(username: string, password: string): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}`;
}
