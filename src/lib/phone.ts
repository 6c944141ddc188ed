import { formatPhoneNumber, getPhoneCountry, type Country, type PhoneInput } from "@tamani/domain";
import { useSelectedCity } from "./discovery/selectedCity";

const FALLBACK_COUNTRY = "CI";

/** The country in which to read a number that belongs to no event. */
export function useDefaultCountry(): Country {
  return useSelectedCity()?.country ?? FALLBACK_COUNTRY;
}

/** Returns the value of a phone field that shows `e164`, or of an empty one. */
export function createPhoneInput(e164: string | null, defaultCountry: Country): PhoneInput {
  return e164 === null
    ? { country: defaultCountry, text: "" }
    : { country: getPhoneCountry(e164), text: formatPhoneNumber(e164, "NATIONAL") };
}

/** Formats a phone number so that it stays on one line. */
export function formatUnbrokenPhone(e164: string, format?: "NATIONAL"): string {
  return formatPhoneNumber(e164, format).replaceAll(" ", "\u00a0");
}
