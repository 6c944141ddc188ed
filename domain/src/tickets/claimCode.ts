import { z } from "zod";
import { DAY_MS, MINUTE_MS } from "../common";

export const CLAIM_CODE_LENGTH = 8;
const MAX_INPUT_LENGTH = 500;

export const claimPurposeSchema = z.enum(["recovery", "transfer"]);
export type ClaimPurpose = z.infer<typeof claimPurposeSchema>;

/** The recipient of a transfer did not ask for the code, and may have to install the app first. */
export const CLAIM_CODE_LIFETIMES_MS: Record<ClaimPurpose, number> = {
  recovery: 15 * MINUTE_MS,
  transfer: DAY_MS,
};

/** An SMS code as typed, or pasted with its whole message. Outputs the digits alone. */
export const claimCodeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, "TOO_LONG")
  .transform((codeInput, context) => {
    const digitGroups = codeInput
      .normalize("NFKC")
      .replace(/[\p{Cf}\p{Pd}\s.]/gu, "")
      .match(/\d+/g);
    const [code, otherCode] = (digitGroups ?? []).filter(
      (digits) => digits.length === CLAIM_CODE_LENGTH,
    );
    if (code && !otherCode) return code;
    context.addIssue(codeInput.trim() === "" ? "REQUIRED" : "MALFORMED_CLAIM_CODE");
    return z.NEVER;
  });
