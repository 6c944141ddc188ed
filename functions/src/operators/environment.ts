import type { Country, Operator } from "@tamani/domain";
import type { Logger } from "../context";

export interface OperatorEnvironment {
  /** The public base URL of the functions, without a trailing slash. */
  functionsUrl: string;
  logger: Logger;
  getCurrentTime: () => number;
}

export interface AdapterEnvironment extends OperatorEnvironment {
  operator: Operator;
  country: Country;
}

/** Operators reject accents and punctuation in free text, so event titles are never sent. */
export const MERCHANT_NAME = "Tamani";

export function getCallbackUrl(
  { functionsUrl, operator, country }: Omit<AdapterEnvironment, "logger" | "getCurrentTime">,
  orderId: string,
): string {
  return `${functionsUrl}/paymentCallback/${operator}/${country}/${orderId}`;
}

export function getReturnUrl({ functionsUrl }: AdapterEnvironment, orderId: string): string {
  return `${functionsUrl}/paymentReturn/${orderId}`;
}
