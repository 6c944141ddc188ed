import { randomBytes } from "node:crypto";
import { base32crockford } from "@scure/base";
import { RECEIPT_CODE_LENGTH } from "@tamani/domain";

export function createReceiptCode(): string {
  return base32crockford.encode(randomBytes(RECEIPT_CODE_LENGTH)).slice(0, RECEIPT_CODE_LENGTH);
}
