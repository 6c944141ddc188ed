import { randomInt } from "node:crypto";
import {
  CLAIM_CODE_LENGTH,
  CLAIM_CODE_LIFETIMES_MS,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type ClaimPurpose,
  type ErrorCode,
  type Locale,
} from "@tamani/domain";
import { Timestamp } from "firebase-admin/firestore";
import type { Context } from "../context";
import type { Caller } from "../runtime/caller";
import { enforceRateLimit, type RateLimit } from "../runtime/rateLimit";
import { getClaimCodeReference, hashClaimCode } from "./claimCodeDocument";

const CALLER_LIMIT = { name: "claimCodesPerCaller", maxCount: 10, windowMs: HOUR_MS };
/** A device id costs nothing to replace, but carriers put many subscribers behind one address. */
const ADDRESS_LIMIT = { name: "claimCodesPerAddress", maxCount: 300, windowMs: HOUR_MS };
const PHONE_HOURLY_LIMIT = { name: "claimCodesPerPhoneHour", maxCount: 5, windowMs: HOUR_MS };
const PHONE_DAILY_LIMIT = { name: "claimCodesPerPhoneDay", maxCount: 10, windowMs: DAY_MS };

const RECOVERY_MINUTES = CLAIM_CODE_LIFETIMES_MS.recovery / MINUTE_MS;
const TRANSFER_HOURS = CLAIM_CODE_LIFETIMES_MS.transfer / HOUR_MS;

/** Each text fits one SMS in the GSM alphabet, which has no curly apostrophe or no-break space. */
const SMS_TEXTS: Record<Locale, Record<ClaimPurpose, (code: string) => string>> = {
  fr: {
    recovery: (code) =>
      `Tamani : votre code pour retrouver vos billets est ${code}. Il est valable ${RECOVERY_MINUTES} min. Ne le donnez à personne.`,
    transfer: (code) =>
      `Un billet vous attend dans l'application Tamani. Ouvrez Billets, puis Recevoir un billet. Votre code est ${code}. Il est valable ${TRANSFER_HOURS} h.`,
  },
  en: {
    recovery: (code) =>
      `Tamani: your code to recover your tickets is ${code}. It is valid for ${RECOVERY_MINUTES} min. Do not share it with anyone.`,
    transfer: (code) =>
      `A ticket is waiting for you in the Tamani app. Open Tickets, then Receive a ticket. Your code is ${code}. It is valid for ${TRANSFER_HOURS} h.`,
  },
};

/** Counts one code for `phone`, or refuses. Call it before anything that leads to `sendClaimCode`. */
export async function consumeClaimCodeLimits(
  context: Context,
  caller: Caller,
  phone: string,
  errorCode: ErrorCode,
): Promise<void> {
  // The caller's limits come first, so that a refused caller cannot use up a phone's allowance.
  const limits: [RateLimit, string][] = [
    [CALLER_LIMIT, caller.ownerKey],
    [ADDRESS_LIMIT, caller.ipAddress],
    [PHONE_HOURLY_LIMIT, phone],
    [PHONE_DAILY_LIMIT, phone],
  ];
  for (const [limit, subject] of limits) await enforceRateLimit(context, limit, subject, errorCode);
}

/**
 * Replaces the code of `phone` for `purpose` and sends it. A gateway failure is logged and not
 * thrown: an error would reveal that tickets qualify, and the recipient can ask for a new code.
 */
export async function sendClaimCode(
  context: Context,
  { phone, purpose, locale }: { phone: string; purpose: ClaimPurpose; locale: Locale },
): Promise<void> {
  const code = String(randomInt(10 ** CLAIM_CODE_LENGTH)).padStart(CLAIM_CODE_LENGTH, "0");
  const expiresAt = context.getCurrentTime() + CLAIM_CODE_LIFETIMES_MS[purpose];
  await getClaimCodeReference(context, phone, purpose).set({
    purpose,
    codeHash: hashClaimCode(context, phone, code),
    expiresAt,
    failedAttemptCount: 0,
    claim: null,
    deleteAt: Timestamp.fromMillis(expiresAt),
  });
  try {
    await context.sms.sendSms(phone, SMS_TEXTS[locale][purpose](code));
  } catch (error) {
    context.logger.error("Sending a claim code failed", { purpose, cause: String(error) });
  }
}
