import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base32crockford, base64urlnopad } from "@scure/base";

const MAC_BYTE_COUNT = 16;
const ENTRY_CODE_LENGTH = 12;
const QR_PAYLOAD_PATTERN = /^TM1\.([A-Za-z0-9][A-Za-z0-9_-]{0,127})\.[A-Za-z0-9_-]{22}$/;

function computeMac(qrSecret: string, message: string): Uint8Array {
  return hmac(sha256, utf8ToBytes(qrSecret), utf8ToBytes(message)).slice(0, MAC_BYTE_COUNT);
}

export function createQrPayload(ticketId: string, qrSecret: string): string {
  return `TM1.${ticketId}.${base64urlnopad.encode(computeMac(qrSecret, ticketId))}`;
}

/** Returns the ticket id that `qrPayload` names, or null for any other QR code. Does not verify. */
export function parseQrPayload(qrPayload: string): string | null {
  return QR_PAYLOAD_PATTERN.exec(qrPayload)?.[1] ?? null;
}

/** Returns the Crockford Base32 code that is printed under the QR code for manual entry. */
export function createEntryCode(ticketId: string, qrSecret: string): string {
  return base32crockford
    .encode(computeMac(qrSecret, `entry:${ticketId}`))
    .slice(0, ENTRY_CODE_LENGTH);
}

/** Groups a code by four characters: "7KQ2-M9XD-41TB". */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, "$1-");
}

/** Converts a typed Crockford Base32 code to its canonical form, forgiving case, spaces and O/0. */
export function normalizeCode(codeInput: string): string {
  return codeInput
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\p{Cf}\p{Pd}\s.]/gu, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}
