import type { CompetitionEditingErrorCode } from "@tamani/domain";

export const competitionEditing = {};

export const competitionEditingErrors: Record<CompetitionEditingErrorCode, string> = {};
