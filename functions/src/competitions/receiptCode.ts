import { randomBytes } from "node:crypto";
import { encodeReceiptCode } from "@tamani/domain";

export function createReceiptCode(): string {
  return encodeReceiptCode(randomBytes(8));
}
