import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from "libphonenumber-js/max";
import { z } from "zod";
import { countrySchema, type Country } from "./countries";

export type PhoneErrorCode =
  "INVALID_NUMBER" | "LEGACY_CI_NUMBER" | "NOT_MOBILE" | "UNSUPPORTED_COUNTRY";

export type PhoneResult = { e164: string; country: Country } | { error: PhoneErrorCode };

const LEGACY_DIGIT_COUNT = 8;

function isLegacyNumber(phoneNumber: PhoneNumber | undefined, callingCode: string): boolean {
  return (
    phoneNumber?.countryCallingCode === callingCode &&
    phoneNumber.nationalNumber.length === LEGACY_DIGIT_COUNT
  );
}

function parseDigits(digits: string, defaultCountry: Country): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(digits, defaultCountry);
  // Every number in Benin gained the prefix 01 in 2024, so the conversion is unambiguous.
  return isLegacyNumber(phoneNumber, "229")
    ? parsePhoneNumberFromString(`+22901${phoneNumber?.nationalNumber}`)
    : phoneNumber;
}

function parseWithOptionalPlus(digits: string, defaultCountry: Country): PhoneNumber | undefined {
  const phoneNumber = parseDigits(digits, defaultCountry);
  if (phoneNumber?.isValid() || digits.startsWith("+")) return phoneNumber;
  const international = parseDigits(`+${digits}`, defaultCountry);
  const isXofNumber =
    international?.isValid() && countrySchema.safeParse(international.country).success;
  return isXofNumber ? international : phoneNumber;
}

/** Converts a mobile number, as typed or pasted, to E.164. */
export function normalizePhoneNumber(phoneInput: string, defaultCountry: Country): PhoneResult {
  const digits = phoneInput
    .normalize("NFKC")
    .replace(/[\p{Cf}\p{Pd}\s.()]/gu, "")
    .replace(/^\+?00/, "+");
  if (!/^\+?\d+$/.test(digits)) return { error: "INVALID_NUMBER" };

  const phoneNumber = parseWithOptionalPlus(digits, defaultCountry);
  if (!phoneNumber?.isValid()) {
    // The prefix that an 8-digit Ivorian number lacks depends on its carrier and cannot be guessed.
    return { error: isLegacyNumber(phoneNumber, "225") ? "LEGACY_CI_NUMBER" : "INVALID_NUMBER" };
  }
  const country = countrySchema.safeParse(phoneNumber.country);
  if (!country.success) return { error: "UNSUPPORTED_COUNTRY" };
  const type = phoneNumber.getType();
  if (type !== "MOBILE" && type !== "FIXED_LINE_OR_MOBILE") return { error: "NOT_MOBILE" };
  return { e164: phoneNumber.number, country: country.data };
}

/** A mobile number of the XOF area that is already in E.164 form. */
export const e164Schema = z
  .string()
  .max(16)
  .refine((phone) => {
    const result = normalizePhoneNumber(phone, "CI");
    return "e164" in result && result.e164 === phone;
  }, "INVALID_NUMBER");

/** The value of a phone form field: the selected country and the typed text. Outputs E.164. */
export const phoneInputSchema = z
  .object({ country: countrySchema, text: z.string() })
  .transform(({ country, text }, context) => {
    const result = normalizePhoneNumber(text, country);
    if ("e164" in result) return result.e164;
    context.addIssue(text.trim() === "" ? "REQUIRED" : result.error);
    return z.NEVER;
  });
export type PhoneInput = z.input<typeof phoneInputSchema>;

export function getPhoneCountry(e164: string): Country {
  return countrySchema.parse(parsePhoneNumberFromString(e164)?.country);
}

export function getCallingCode(country: Country): string {
  return `+${getCountryCallingCode(country)}`;
}

export function formatPhoneNumber(
  e164: string,
  format: "NATIONAL" | "INTERNATIONAL" = "INTERNATIONAL",
): string {
  const text = parsePhoneNumberFromString(e164)?.format(format) ?? e164;
  // Ivorians write five pairs of digits, whereas libphonenumber joins the last two.
  return e164.startsWith("+225") ? text.replace(/ (\d{2})(\d{2})$/, " $1 $2") : text;
}
