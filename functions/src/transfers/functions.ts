import type { Triggers } from "../runtime/triggers";

export function createTransferFunctions(_triggers: Triggers) {
  return {};
}
