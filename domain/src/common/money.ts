import type { Locale } from "./locale";

export type AmountErrorCode = "INVALID_AMOUNT" | "AMOUNT_HAS_DECIMALS" | "AMOUNT_TOO_LARGE";

export const MAX_PRICE_XOF = 2_000_000;

const NO_BREAK_SPACE = "\u00a0";
const CURRENCY_UNIT = /^(xof|f ?cfa|cfa)|(xof|(f|fr|frs|francs?)\.? ?(cfa)?|cfa)$/i;
const INTEGER = /^(\d+|[1-9]\d{0,2}([ .,]\d{3})+)$/;
const DECIMAL_PART = /[.,](\d{1,2})$/;

/** Parses a price as people type it: "5 000", "5.000", "5,000" or "5000 FCFA". */
export function parseAmountXof(
  amountInput: string,
): { amountXof: number } | { error: AmountErrorCode } {
  const text = amountInput
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(CURRENCY_UNIT, "")
    .trim();
  const integerText = text.replace(DECIMAL_PART, "");
  if (!INTEGER.test(integerText)) return { error: "INVALID_AMOUNT" };
  // "5.00" is as likely a mistyped 5.000 as it is 5, so zero decimals are refused too.
  if (integerText !== text) return { error: "AMOUNT_HAS_DECIMALS" };
  const amountXof = Number(integerText.replace(/\D/g, ""));
  return amountXof > MAX_PRICE_XOF ? { error: "AMOUNT_TOO_LARGE" } : { amountXof };
}

/** Groups thousands without Intl, whose separators differ between Android versions. */
export function formatInteger(value: number, locale: Locale): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, locale === "fr" ? NO_BREAK_SPACE : ",");
}

export function formatAmountXof(
  amountXof: number,
  locale: Locale,
  unit: "F CFA" | "F" = "F CFA",
): string {
  return `${formatInteger(amountXof, locale)} ${unit}`.replace(/ /g, NO_BREAK_SPACE);
}
