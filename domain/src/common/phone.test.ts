import { e164Schema, formatPhoneNumber, normalizePhoneNumber, phoneInputSchema } from "./phone";
import phoneCases from "./phoneCases.json";

test.each(phoneCases)("normalizes $id", ({ input, defaultCountry, expected }) => {
  expect(normalizePhoneNumber(input, defaultCountry)).toEqual(expected);
});

test("the server schema refuses a number that is not in E.164 form", () => {
  expect(e164Schema.safeParse("0701234567").success).toBe(false);
});

test("the form schema reports the error code of an 8-digit Ivorian number", () => {
  const { error } = phoneInputSchema.safeParse({ country: "CI", text: "07 12 34 56" });
  expect(error.issues[0].message).toBe("LEGACY_CI_NUMBER");
});

test.each([
  ["+2250501234567", "NATIONAL", "05 01 23 45 67"],
  ["+2250501234567", "INTERNATIONAL", "+225 05 01 23 45 67"],
  ["+221771234567", "INTERNATIONAL", "+221 77 123 45 67"],
])("groups the digits of %s as its country does (%s)", (e164, format, expected) => {
  expect(formatPhoneNumber(e164, format)).toBe(expected);
});
