import type { Triggers } from "../runtime/triggers";

export function createScanFunctions(_triggers: Triggers) {
  return {};
}
