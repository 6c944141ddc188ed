import { z } from "zod";
import { cursorSchema, emptySchema, idSchema, localeSchema, timeSchema } from "../common";
import { eventSummarySchema } from "../events";
import { recipientSchema } from "./recipient";

/** A repeat with the same ticket and recipient succeeds and changes nothing. */
export const transferTicketContract = {
  name: "transferTicket",
  request: z.object({
    ticketId: idSchema,
    recipient: recipientSchema,
    /** The language of the SMS to a phone recipient. */
    locale: localeSchema,
  }),
  response: emptySchema,
};

const unclaimedTransferSchema = z.object({
  id: idSchema,
  recipientPhone: z.string(),
  event: eventSummarySchema,
  ticketTypeName: z.string(),
  createdAt: timeSchema,
});
export type UnclaimedTransfer = z.infer<typeof unclaimedTransferSchema>;

/** The caller's transfers to a phone that await a claim, newest first, until the event ends. */
export const listUnclaimedTransfersContract = {
  name: "listUnclaimedTransfers",
  request: z.object({ cursor: cursorSchema }),
  response: z.object({ transfers: z.array(unclaimedTransferSchema), nextCursor: cursorSchema }),
};

/** Gives the unclaimed ticket to its sender. A repeat succeeds and changes nothing. */
export const cancelTransferContract = {
  name: "cancelTransfer",
  request: z.object({ transferId: idSchema }),
  response: emptySchema,
};
