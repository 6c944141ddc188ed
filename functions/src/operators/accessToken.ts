import { z } from "zod";
import { MINUTE_MS } from "@tamani/domain";
import { parseJson, type OperatorRequest, type SendRequest } from "./http";

const RENEWAL_MARGIN_MS = 10 * MINUTE_MS;

const tokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive(),
});

/** Returns a sender that adds a cached Bearer token, and renews it once after a 401. */
export function createBearerSender(
  sendRequest: SendRequest,
  tokenRequest: Pick<OperatorRequest, "url" | "headers" | "body">,
  getCurrentTime: () => number,
): SendRequest {
  let cachedToken: { value: string; renewAt: number } | null = null;
  let renewal: Promise<string | null> | null = null;

  async function requestToken(orderId: string): Promise<string | null> {
    const response = await sendRequest({
      ...tokenRequest,
      operation: "token",
      orderId,
      method: "POST",
    });
    const token = parseJson(tokenSchema, response.body);
    if (!token) return null;
    const lifetimeMs = token.expires_in * 1000;
    const renewAt = getCurrentTime() + Math.max(lifetimeMs - RENEWAL_MARGIN_MS, lifetimeMs / 2);
    cachedToken = { value: token.access_token, renewAt };
    return token.access_token;
  }

  async function getToken(orderId: string): Promise<string | null> {
    if (cachedToken && getCurrentTime() < cachedToken.renewAt) return cachedToken.value;
    renewal ??= requestToken(orderId).finally(() => (renewal = null));
    return renewal;
  }

  const sendWithToken: SendRequest = async (request) => {
    const token = await getToken(request.orderId);
    if (token === null) return { status: "not_sent", body: "" };
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const response = await sendRequest({ ...request, headers });
    if (response.status === 401 && cachedToken?.value === token) cachedToken = null;
    return response;
  };

  return async (request) => {
    const response = await sendWithToken(request);
    return response.status === 401 ? sendWithToken(request) : response;
  };
}
