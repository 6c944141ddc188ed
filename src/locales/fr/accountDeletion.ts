import type { AccountDeletionErrorCode } from "@tamani/domain";

export const accountDeletion = {};

export const accountDeletionErrors: Record<AccountDeletionErrorCode, string> = {};
