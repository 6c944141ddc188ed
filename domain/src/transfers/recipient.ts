import { z } from "zod";
import { countrySchema, e164Schema, normalizePhoneNumber, type PhoneInput } from "../common";

const MAX_EMAIL_LENGTH = 254;
export const MAX_RECIPIENT_TEXT_LENGTH = 500;

const emailSchema = z.email().max(MAX_EMAIL_LENGTH).toLowerCase();

export const recipientSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("email"), identifier: emailSchema }),
  z.object({ kind: z.literal("phone"), identifier: e164Schema }),
]);
export type Recipient = z.infer<typeof recipientSchema>;

/** Removes what a keyboard or a paste from the contacts adds: "Awa <awa@example.com>". */
function cleanRecipientText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim()
    .replace(/^[^<>@]*<([^<>]+)>$/, "$1")
    .replace(/^(mailto|tel):/i, "")
    .replace(/\s*([@.])\s*/g, "$1")
    .replace(/[.,;]$/, "");
}

/** True while `text` reads as a number without a calling code, whose country must be chosen. */
export function isNationalNumber(text: string): boolean {
  return /^(?!00)\d[^\p{L}@]*$/u.test(cleanRecipientText(text));
}

function parseRecipient({ country, text }: PhoneInput): Recipient | { error: string } {
  if (text.length > MAX_RECIPIENT_TEXT_LENGTH) return { error: "TOO_LONG" };
  const cleanText = cleanRecipientText(text);
  if (cleanText === "") return { error: "REQUIRED" };
  if (/[\p{L}@]/u.test(cleanText)) {
    const { data: email } = emailSchema.safeParse(cleanText);
    return email ? { kind: "email", identifier: email } : { error: "INVALID_RECIPIENT" };
  }
  const phone = normalizePhoneNumber(cleanText, country);
  return "e164" in phone ? { kind: "phone", identifier: phone.e164 } : phone;
}

/** The value of the recipient field: the typed text, and the country of a national number. */
export const recipientInputSchema = z
  .object({ country: countrySchema, text: z.string() })
  .transform((input, context) => {
    const result = parseRecipient(input);
    if (!("error" in result)) return result;
    context.addIssue(result.error);
    return z.NEVER;
  });
