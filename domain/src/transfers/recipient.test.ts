import { isNationalNumber, recipientInputSchema } from "./recipient";

function parseInput(text, country = "CI") {
  return recipientInputSchema.safeParse({ country, text });
}

test.each([
  " Awa@Example.COM ",
  "awa @example. com",
  "awa@example.com.",
  "mailto:awa@example.com",
  "Awa Koné <awa@example.com>",
  "\u202aawa＠example.com\u202c",
])("reads %j as an e-mail", (text) => {
  expect(parseInput(text).data).toEqual({ kind: "email", identifier: "awa@example.com" });
});

test.each([
  ["07 01 02 03 04", "CI", "+2250701020304"],
  ["07.01.02.03.04", "CI", "+2250701020304"],
  ["77 123 45 67", "SN", "+221771234567"],
  ["tel:+221 77 123 45 67", "CI", "+221771234567"],
])("reads %j in %s as a phone number", (text, country, identifier) => {
  expect(parseInput(text, country).data).toEqual({ kind: "phone", identifier });
});

test.each([
  [" ", "REQUIRED"],
  ["Awa", "INVALID_RECIPIENT"],
  ["awa@example", "INVALID_RECIPIENT"],
  ["awa kone@example.com", "INVALID_RECIPIENT"],
  ["awa@example.com, Moussa <moussa@example.com>", "INVALID_RECIPIENT"],
  ["07 01 02", "INVALID_NUMBER"],
  ["07 01 02 03", "LEGACY_CI_NUMBER"],
])("refuses %j with %s", (text, code) => {
  expect(parseInput(text).error.issues[0].message).toBe(code);
});

test.each([
  ["07 01", true],
  ["+225 07", false],
  ["00225", false],
  ["2pac@", false],
  ["", false],
])("%j needs a country: %s", (text, expected) => {
  expect(isNationalNumber(text)).toBe(expected);
});
