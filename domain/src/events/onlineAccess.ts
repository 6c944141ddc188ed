import { z } from "zod";
import { idSchema, type Contract } from "../common";

/** `onlineUrl` is null unless the caller holds a ticket for the event, or organizes it. */
export const getOnlineUrlContract = {
  name: "getOnlineUrl",
  request: z.object({ eventId: idSchema }),
  response: z.object({ onlineUrl: z.url({ protocol: /^https?$/ }).nullable() }),
} satisfies Contract;
