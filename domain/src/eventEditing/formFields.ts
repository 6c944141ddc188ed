import { z } from "zod";
import { parseAmountXof } from "../common";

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
