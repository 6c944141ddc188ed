import type { AccountErrorCode } from "@tamani/domain";

export const account = {};

export const accountErrors: Record<AccountErrorCode, string> = {
  SIGN_IN_FAILED: "La connexion a échoué.",
};
