import { z } from "zod";

/** `soldCount` is net of refunds; net revenue is `grossXof - refundedXof`. */
const totalSchema = z.object({
  soldCount: z.number().default(0),
  grossXof: z.number().default(0),
  refundedXof: z.number().default(0),
});

/** `salesTotals/{eventId or competitionId}`: incremented by settlement, read by the organizer. */
export const salesTotalsSchema = totalSchema.extend({
  organizerId: z.string(),
  /** Keyed by ticket type id or contestant id. */
  byItem: z.record(z.string(), totalSchema).default({}),
  /** Keyed by operator; free orders are absent. */
  byOperator: z.record(z.string(), totalSchema).default({}),
  /** Keyed by `getDayKey` of the payment, in the time zone of the event or competition. */
  byDay: z.record(z.string(), totalSchema).default({}),
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;
