import { base32crockford } from "@scure/base";
import { z } from "zod";
import { countSchema, idSchema, timeSchema } from "../common";
import { normalizeCode } from "../tickets/codes";

/** In Crockford Base32 characters. */
const RECEIPT_CODE_LENGTH = 12;

/** Keeps 60 bits of `randomBytes`, which must hold at least 8 bytes. */
export function encodeReceiptCode(randomBytes: Uint8Array): string {
  return base32crockford.encode(randomBytes).slice(0, RECEIPT_CODE_LENGTH);
}

/** Converts a typed receipt code to the id of its vote row. */
export const receiptCodeInputSchema = z
  .string()
  .overwrite(normalizeCode)
  .min(1, "REQUIRED")
  .regex(new RegExp(`^[0-9A-Z]{${RECEIPT_CODE_LENGTH}}$`), "INVALID_RECEIPT_CODE");

/** `competitions/{competitionId}/votes/{id}`: the public record of one paid order. */
export const voteRowSchema = z.object({
  /** The voter's receipt code. It is random, so it reveals neither the order nor the phone. */
  id: idSchema,
  contestantId: idSchema,
  count: countSchema,
  /** Increases strictly from row to row of a competition, in the order of their commits. */
  createdAt: timeSchema,
});
export type VoteRow = z.infer<typeof voteRowSchema>;
