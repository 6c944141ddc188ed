import fc from "fast-check";
import { formatAmountXof, MAX_PRICE_XOF, parseAmountXof } from "./money";

test.each([
  "5000",
  "5 000",
  "5.000",
  "5,000",
  "5000 FCFA",
  "5\u202f000 F CFA",
  "5000f",
  "XOF 5000",
  " 5000 francs ",
])("parses %j as 5000", (amountInput) => {
  expect(parseAmountXof(amountInput)).toEqual({ amountXof: 5000 });
});

test.each(["2500,50", "2 500.5", "5.00"])("refuses the decimals of %j", (amountInput) => {
  expect(parseAmountXof(amountInput)).toEqual({ error: "AMOUNT_HAS_DECIMALS" });
});

test.each(["", "-500", "5k", "50 00", "0.500", "1e3"])("refuses %j as invalid", (amountInput) => {
  expect(parseAmountXof(amountInput)).toEqual({ error: "INVALID_AMOUNT" });
});

test("refuses an amount above the maximum", () => {
  expect(parseAmountXof(String(MAX_PRICE_XOF + 1))).toEqual({ error: "AMOUNT_TOO_LARGE" });
});

test("formats with no-break spaces and the language's separator", () => {
  expect(formatAmountXof(10_000, "fr")).toBe("10\u00a0000\u00a0F\u00a0CFA");
  expect(formatAmountXof(10_000, "en")).toBe("10,000\u00a0F\u00a0CFA");
});

test("parses every formatted amount back to its value", () => {
  const property = fc.property(
    fc.nat(MAX_PRICE_XOF),
    fc.constantFrom("fr", "en"),
    (amountXof, locale) => {
      expect(parseAmountXof(formatAmountXof(amountXof, locale))).toEqual({ amountXof });
    },
  );
  fc.assert(property, { seed: 1 });
});
