import type { Triggers } from "../runtime/triggers";

export function createOrderFunctions(_triggers: Triggers) {
  return {};
}
