import type { ScanErrorCode } from "@tamani/domain";

export const door = {};

export const doorErrors: Record<ScanErrorCode, string> = {};
