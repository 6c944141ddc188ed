import { en } from "./en";
import { fr } from "./fr";
import { createI18n } from "./i18n";

function flattenEntries(section, prefix = "") {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getKeys(locale) {
  return flattenEntries(locale)
    .map(([key]) => key)
    .sort();
}

test("French and English have the same keys", () => {
  expect(getKeys(en)).toEqual(getKeys(fr));
});

test("French never breaks a line before a two-part punctuation mark", () => {
  expect(flattenEntries(fr).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});

test("an amount in a message follows the language", () => {
  expect(createI18n("en").t("errors.PRICE_CHANGED", { amountXof: 12_000 })).toContain(
    "12,000\u00a0F\u00a0CFA",
  );
});
