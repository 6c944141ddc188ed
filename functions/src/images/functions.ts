import type { Triggers } from "../runtime/triggers";

export function createImageFunctions(_triggers: Triggers) {
  return {};
}
