import type { Triggers } from "../runtime/triggers";

export function createOperatorFunctions(_triggers: Triggers) {
  return {};
}
