import { createHmac } from "node:crypto";
import { MINUTE_MS } from "@tamani/domain";
import { isEqualInConstantTime } from "./callback";

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function computeDigest(secret: string, timestamp: string, body: Buffer | string): string {
  return createHmac("sha256", secret).update(timestamp).update(body).digest("hex");
}

export function createWaveSignature(secret: string, body: string, now: number): string {
  const timestamp = String(Math.floor(now / 1000));
  return `t=${timestamp},v1=${computeDigest(secret, timestamp, body)}`;
}

/** `header` has several `v1` entries while a secret is being rotated. */
export function isValidWaveSignature(
  secret: string,
  header: string,
  rawBody: Buffer,
  now: number,
): boolean {
  const entries = header.split(",").map((entry) => entry.trim().split("="));
  const timestamp = entries.find(([name]) => name === "t")?.[1] ?? "";
  const isRecent = Math.abs(now - Number(timestamp) * 1000) <= MAX_CLOCK_SKEW_MS;
  const digest = computeDigest(secret, timestamp, rawBody);
  return (
    isRecent &&
    entries.some(([name, value = ""]) => name === "v1" && isEqualInConstantTime(value, digest))
  );
}
