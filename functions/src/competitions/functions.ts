import type { Triggers } from "../runtime/triggers";

export function createCompetitionFunctions(_triggers: Triggers) {
  return {};
}
