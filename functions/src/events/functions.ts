import type { Triggers } from "../runtime/triggers";

export function createEventFunctions(_triggers: Triggers) {
  return {};
}
