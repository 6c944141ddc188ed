import { createHmac } from "node:crypto";

/** Hashes low-entropy values such as phone numbers. `purpose` keeps the uses unlinkable. */
export function createKeyedHash(hashKey: string, purpose: string, value: string): string {
  return createHmac("sha256", hashKey).update(`${purpose}:${value}`).digest("hex");
}
