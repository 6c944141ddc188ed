import { randomUUID } from "node:crypto";
import type { Request, Response } from "express";
import { MINUTE_MS } from "@tamani/domain";
import type { Payment } from "./ledger";

export const TOKEN_LIFETIME_SECONDS = (60 * MINUTE_MS) / 1000;

const FIREWALL_PAGE = "<html><body><h1>Request Rejected</h1>Support ID: 1842</body></html>";

export function sendFirewallPage(response: Response, status = 200) {
  response.status(status).type("html").send(FIREWALL_PAGE);
}

/** Answers a create request that the scenario stops before acceptance, and returns true if so. */
export function sendCreateFault({ scenario }: Payment, response: Response, outageBody?: object) {
  if (scenario === "outage" && outageBody) response.status(503).json(outageBody);
  else if (scenario === "outage") sendFirewallPage(response, 503);
  else if (scenario === "throttled") response.status(429).json({ message: "Too many requests" });
  else if (scenario === "html_response") sendFirewallPage(response);
  return response.headersSent;
}

/** Answers an accepted create request, unless the scenario loses the response. */
export function sendCreateResponse({ scenario }: Payment, response: Response, send: () => void) {
  if (scenario === "lost_response") response.destroy();
  else send();
}

export function createTokenStore() {
  const expiryTimes = new Map<string, number>();
  const interruptedOrderIds = new Set<string>();
  return {
    issueToken() {
      const token = randomUUID();
      expiryTimes.set(`Bearer ${token}`, Date.now() + TOKEN_LIFETIME_SECONDS * 1000);
      return token;
    },

    isAuthorized: (request: Request) =>
      Date.now() < (expiryTimes.get(request.get("Authorization") ?? "") ?? 0),

    /** Expires every token on the first create request of an expired_token payment. */
    expireTokens({ scenario, orderId }: Payment): boolean {
      if (scenario !== "expired_token" || interruptedOrderIds.has(orderId)) return false;
      interruptedOrderIds.add(orderId);
      expiryTimes.clear();
      return true;
    },
  };
}
