import type { Locale } from "@tamani/domain";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/contexts/settings";

/** What a function outside React needs to write text in the selected language. */
export interface Wording {
  t: TFunction;
  locale: Locale;
}

export function useWording(): Wording {
  const { t } = useTranslation();
  const { locale } = useSettings();
  return useMemo(() => ({ t, locale }), [locale, t]);
}
