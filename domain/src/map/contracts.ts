import { z } from "zod";
import { cursorSchema, type Contract } from "../common";
import { listedEventSchema } from "../events";
import { boundsSchema } from "./bounds";

export const MAP_PAGE_SIZE = 50;

/**
 * Lists the published in-person events within `bounds` that have not ended, by start time.
 * `nextCursor` is null exactly when the area holds no further event.
 */
export const listMapEventsContract = {
  name: "listMapEvents",
  request: z.object({ bounds: boundsSchema, cursor: cursorSchema }),
  response: z.object({ events: z.array(listedEventSchema), nextCursor: cursorSchema }),
} satisfies Contract;
