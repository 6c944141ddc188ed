import type { Triggers } from "../runtime/triggers";

export function createMapFunctions(_triggers: Triggers) {
  return {};
}
