import type { Triggers } from "../runtime/triggers";

export function createEventEditingFunctions(_triggers: Triggers) {
  return {};
}
