import { z } from "zod";
import { countSchema, idSchema, timeSchema } from "../common";

/** In Crockford Base32 characters. */
export const RECEIPT_CODE_LENGTH = 12;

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
