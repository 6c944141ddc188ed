import type { Triggers } from "../runtime/triggers";

export function createTicketFunctions(_triggers: Triggers) {
  return {};
}
