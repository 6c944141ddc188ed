import type { Triggers } from "../runtime/triggers";

export function createAccountDeletionFunctions(_triggers: Triggers) {
  return {};
}
