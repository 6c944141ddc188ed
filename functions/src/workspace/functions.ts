import type { Triggers } from "../runtime/triggers";

export function createWorkspaceFunctions(_triggers: Triggers) {
  return {};
}
