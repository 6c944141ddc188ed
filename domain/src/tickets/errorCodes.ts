export type TicketErrorCode = "INVALID_CLAIM_CODE";
