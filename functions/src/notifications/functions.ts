import type { Triggers } from "../runtime/triggers";

export function createNotificationFunctions(_triggers: Triggers) {
  return {};
}
