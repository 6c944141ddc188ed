import {
  DomainError,
  formatAmountXof,
  formatInteger,
  formatTime,
  getCity,
  type ErrorCode,
  type ErrorDetails,
  type EventSummary,
  type TimeFormat,
} from "@tamani/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/contexts/settings";

/** Returns the formatters of the selected language. */
export function useFormat() {
  const { t } = useTranslation();
  const { locale } = useSettings();
  return useMemo(() => {
    const formatErrorCode = (code: string, details?: ErrorDetails): string =>
      t(`errors.${code as ErrorCode}`, { ...details, defaultValue: t("errors.INTERNAL") });
    return {
      formatAmount: (amountXof: number, unit?: "F") => formatAmountXof(amountXof, locale, unit),
      formatPrice: (priceXof: number, unit?: "F") =>
        priceXof === 0 ? t("common.free") : formatAmountXof(priceXof, locale, unit),
      formatInteger: (value: number) => formatInteger(value, locale),
      formatTime: (time: number, timeZone: string, format: TimeFormat) =>
        formatTime(time, timeZone, format, locale),
      formatVenue: ({ mode, venue, cityId }: Pick<EventSummary, "mode" | "venue" | "cityId">) =>
        mode === "online" ? t("common.online") : `${venue}, ${getCity(cityId).name}`,
      formatAddress: ({ mode, venue, address, cityId }: EventSummary) =>
        mode === "online"
          ? t("common.online")
          : [venue, address, getCity(cityId).name].filter(Boolean).join(", "),
      formatErrorCode,
      formatError: (error: unknown) =>
        error instanceof DomainError
          ? formatErrorCode(error.code, error.details)
          : formatErrorCode("INTERNAL"),
    };
  }, [locale, t]);
}
