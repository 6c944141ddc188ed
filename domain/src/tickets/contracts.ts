import { z } from "zod";
import { cursorSchema, idSchema } from "../common";
import { ticketSchema } from "./ticket";

/** The caller's tickets, newest first, except those transferred away. */
export const listTicketsContract = {
  name: "listTickets",
  request: z.object({
    cursor: cursorSchema,
    /** Restricts the list to the tickets of one order. */
    orderId: idSchema.optional(),
  }),
  response: z.object({ tickets: z.array(ticketSchema), nextCursor: cursorSchema }),
};
