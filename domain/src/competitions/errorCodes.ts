export type CompetitionErrorCode = never;
