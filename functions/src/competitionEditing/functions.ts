import type { Triggers } from "../runtime/triggers";

export function createCompetitionEditingFunctions(_triggers: Triggers) {
  return {};
}
