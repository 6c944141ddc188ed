export type TransferErrorCode = never;
