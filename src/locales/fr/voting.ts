import type { CompetitionErrorCode } from "@tamani/domain";

export const voting = {};

export const votingErrors: Record<CompetitionErrorCode, string> = {};
