import { z } from "zod";
import { countSchema, idSchema, timeSchema } from "../common";

/** `events/{eventId}/ticketTypes/{id}`. */
export const ticketTypeSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  sortIndex: countSchema,
  priceXof: countSchema,
  capacity: countSchema,
  /** Tickets of pending and paid orders. Only the stock batcher changes it. */
  allocatedCount: countSchema,
  salesEndAt: timeSchema,
  /** Set by a cancellation, so that the stock batcher's precondition sees it. */
  isSalesClosed: z.boolean(),
});
export type TicketType = z.infer<typeof ticketTypeSchema>;

export function getRemainingCount(ticketType: TicketType): number {
  return ticketType.capacity - ticketType.allocatedCount;
}

export function getSalesStatus(
  ticketType: TicketType,
  now: number,
): "on_sale" | "sold_out" | "ended" {
  if (ticketType.isSalesClosed || now >= ticketType.salesEndAt) return "ended";
  return getRemainingCount(ticketType) > 0 ? "on_sale" : "sold_out";
}
