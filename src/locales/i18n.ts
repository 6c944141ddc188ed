// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { formatAmountXof, formatInteger, type Locale } from "@tamani/domain";
import { createInstance } from "i18next";
import { en } from "./en";
import { fr } from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export function createI18n(locale: Locale) {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { fr: { translation: fr }, en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add("integer", (value, language) =>
    formatInteger(value, language as Locale),
  );
  i18n.services.formatter?.add("amount", (value, language) =>
    formatAmountXof(value, language as Locale),
  );
  return i18n;
}
