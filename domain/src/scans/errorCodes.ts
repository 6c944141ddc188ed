export type ScanErrorCode = never;
