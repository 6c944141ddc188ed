export type CompetitionEditingErrorCode = never;
