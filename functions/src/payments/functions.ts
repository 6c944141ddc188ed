import type { Triggers } from "../runtime/triggers";

export function createPaymentFunctions(_triggers: Triggers) {
  return {};
}
