import type { AccountDeletionErrorCode } from "../accountDeletion/errorCodes";
import type { AccountErrorCode } from "../accounts/errorCodes";
import type { CompetitionEditingErrorCode } from "../competitionEditing/errorCodes";
import type { CompetitionErrorCode } from "../competitions/errorCodes";
import type { EventEditingErrorCode } from "../eventEditing/errorCodes";
import type { ImageErrorCode } from "../images/errorCodes";
import type { OrderErrorCode } from "../orders/errorCodes";
import type { ScanErrorCode } from "../scans/errorCodes";
import type { TicketErrorCode } from "../tickets/errorCodes";
import type { TransferErrorCode } from "../transfers/errorCodes";
import type { WorkspaceErrorCode } from "../workspace/errorCodes";
import type { AmountErrorCode } from "./money";
import type { PhoneErrorCode } from "./phone";

export type CommonErrorCode =
  | "NETWORK"
  | "INTERNAL"
  | "INVALID_REQUEST"
  | "SIGN_IN_REQUIRED"
  | "FORBIDDEN"
  | "NOT_FOUND"
  | "RATE_LIMITED"
  | "STORAGE_FAILED"
  | "REQUIRED"
  | "TOO_LONG"
  | AmountErrorCode
  | PhoneErrorCode;

/** The stable code of a refusal. The app translates it; form schemas use it as their message. */
export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | ImageErrorCode
  | OrderErrorCode
  | TicketErrorCode
  | CompetitionEditingErrorCode
  | CompetitionErrorCode
  | ScanErrorCode
  | WorkspaceErrorCode
  | EventEditingErrorCode
  | AccountDeletionErrorCode
  | TransferErrorCode;

/** Values that the translated message interpolates. */
export type ErrorDetails = Record<string, string | number>;

export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(details)}`, options);
    this.name = "DomainError";
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof DomainError ? error.code : "INTERNAL";
}
