import type { TransferErrorCode } from "@tamani/domain";

export const transfers = {};

export const transfersErrors: Record<TransferErrorCode, string> = {};
