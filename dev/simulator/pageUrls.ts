import type { Request } from "express";

/** Replaces the loopback address with the one that a phone uses to reach this computer. */
export function getPublicUrl(url: string): string {
  return url.replace("//127.0.0.1:", `//${process.env.DEV_HOST || "127.0.0.1"}:`);
}

/** The hosted page of a Wave or Orange payment. */
export function getPaymentPageUrl(request: Request, paymentId: string): string {
  return getPublicUrl(`http://${request.get("Host")}/pay/${paymentId}`);
}
