import { z } from "zod";
import {
  countSchema,
  cursorSchema,
  e164Schema,
  emptySchema,
  idSchema,
  localeSchema,
} from "../common";
import { claimCodeSchema, claimPurposeSchema } from "./claimCode";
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

/** Sends a code only when tickets qualify, and answers the same either way. */
export const requestClaimCodeContract = {
  name: "requestClaimCode",
  request: z.object({ phone: e164Schema, purpose: claimPurposeSchema, locale: localeSchema }),
  response: emptySchema,
};

/** Moves to the caller the tickets that the code was sent for. */
export const claimTicketsContract = {
  name: "claimTickets",
  request: z.object({ phone: e164Schema, code: claimCodeSchema }),
  response: z.object({ ticketCount: countSchema }),
};
