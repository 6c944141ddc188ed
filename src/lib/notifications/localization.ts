import type { Locale } from "@tamani/domain";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/contexts/settings";

/** What a function outside React needs to write text in the selected language. */
export interface Localization {
  t: TFunction;
  locale: Locale;
}

export function useLocalization(): Localization {
  const { t } = useTranslation();
  const { locale } = useSettings();
  return useMemo(() => ({ t, locale }), [locale, t]);
}
