import { z } from "zod";
import { parseAmountXof, type ErrorCode } from "../common";

export const MAX_NUMBER_TEXT_LENGTH = 24;

/** A price as the organizer typed it. A draft stores this text; publishing parses it. */
export const priceTextSchema = z.string().max(MAX_NUMBER_TEXT_LENGTH, "TOO_LONG");

/** Parses the text of a price field into XOF. */
export const priceFieldSchema = priceTextSchema
  .trim()
  .min(1, "REQUIRED")
  .transform((priceText, context) => {
    const result = parseAmountXof(priceText);
    if ("amountXof" in result) return result.amountXof;
    context.addIssue(result.error);
    return z.NEVER;
  });

/** Parses a count from 1 to `maxCount`, which is typed like an amount: "1 000" or "1.000". */
export function createCountFieldSchema(maxCount: number, errorCode: ErrorCode) {
  return z
    .string()
    .trim()
    .min(1, "REQUIRED")
    .transform((countText, context) => {
      const result = parseAmountXof(countText);
      const count = "amountXof" in result ? result.amountXof : 0;
      if (count >= 1 && count <= maxCount) return count;
      context.addIssue(errorCode);
      return z.NEVER;
    });
}
