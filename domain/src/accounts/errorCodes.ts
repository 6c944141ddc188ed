export type AccountErrorCode = "SIGN_IN_FAILED";
