export type AccountDeletionErrorCode = never;
