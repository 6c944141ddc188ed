import type { TicketErrorCode } from "@tamani/domain";

export const wallet = {};

export const walletErrors: Record<TicketErrorCode, string> = {
  INVALID_CLAIM_CODE: "Ce code est incorrect ou a expiré.",
};
