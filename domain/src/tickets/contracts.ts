import { z } from "zod";
import { cursorSchema } from "../common";
import { ticketSchema } from "./ticket";

/** The caller's tickets, except those transferred away. */
export const listTicketsContract = {
  name: "listTickets",
  request: z.object({ cursor: cursorSchema }),
  response: z.object({ tickets: z.array(ticketSchema), nextCursor: cursorSchema }),
};
