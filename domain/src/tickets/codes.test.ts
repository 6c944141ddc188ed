import { createHmac } from "node:crypto";
import {
  createEntryCode,
  createQrPayload,
  formatCode,
  normalizeCode,
  parseQrPayload,
} from "./codes";

const QR_SECRET = "0123456789abcdef0123456789abcdef";

test("the QR payload holds the first 16 bytes of the HMAC of the ticket id", () => {
  const mac = createHmac("sha256", QR_SECRET).update("ticket1").digest().subarray(0, 16);
  expect(createQrPayload("ticket1", QR_SECRET)).toBe(`TM1.ticket1.${mac.toString("base64url")}`);
});

test("parsing a payload returns its ticket id", () => {
  expect(parseQrPayload(createQrPayload("ticket1", QR_SECRET))).toBe("ticket1");
});

test("parsing another QR code returns null", () => {
  expect(parseQrPayload("https://example.com/menu")).toBeNull();
});

test("the entry code is three groups of four Crockford Base32 characters", () => {
  expect(formatCode(createEntryCode("ticket1", QR_SECRET))).toMatch(
    /^([0-9A-HJKMNP-TV-Z]{4}-?){3}$/,
  );
});

test("normalizing forgives case, separators and look-alike letters", () => {
  expect(normalizeCode(" 7kq2 m9xo-4ltb ")).toBe("7KQ2M9X041TB");
});
