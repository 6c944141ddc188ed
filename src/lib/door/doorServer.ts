import { getErrorCode, type Contract, type RequestOf, type ResponseOf } from "@tamani/domain";

/** Calls a function as the signed-in member. */
export type CallServer = <C extends Contract>(
  contract: C,
  request: RequestOf<C>,
) => Promise<ResponseOf<C>>;

/** Any other failure leaves the member's access unknown, and the door keeps working offline. */
export function isAccessRefused(error: unknown): boolean {
  return ["FORBIDDEN", "NOT_FOUND"].includes(getErrorCode(error));
}
