export type AccountDeletionErrorCode = "ACCOUNT_HAS_OPEN_SALES" | "TICKET_COUNT_CHANGED";
