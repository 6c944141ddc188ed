import type { Triggers } from "../runtime/triggers";

export function createAccountFunctions(_triggers: Triggers) {
  return {};
}
