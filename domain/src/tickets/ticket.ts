import { z } from "zod";
import { idSchema, timeSchema } from "../common";
import { eventSummarySchema } from "../events";

export const ticketStatusSchema = z.enum(["valid", "used", "transferred", "cancelled"]);

/** A ticket as its holder receives and stores it: everything that its screen needs. */
export const ticketSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  eventId: idSchema,
  event: eventSummarySchema,
  ticketTypeId: idSchema,
  ticketTypeName: z.string(),
  holderName: z.string(),
  qrSecret: z.string().length(32),
  status: ticketStatusSchema,
  usedAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
