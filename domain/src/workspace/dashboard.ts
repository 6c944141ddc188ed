import { z } from "zod";
import {
  countSchema,
  cursorSchema,
  emptySchema,
  idSchema,
  personNameSchema,
  type Contract,
} from "../common";
import { eventDraftSchema } from "../eventEditing";
import { eventSchema, ticketTypeSchema } from "../events";
import { salesTotalsSchema } from "../orders";

/** Gives the caller the organizer role. `displayName` becomes the name shown on their events. */
export const becomeOrganizerContract = {
  name: "becomeOrganizer",
  request: z.object({ displayName: personNameSchema }),
  response: emptySchema,
} satisfies Contract;

const dashboardDraftSchema = eventDraftSchema
  .pick({ id: true, title: true, coverImageId: true, updatedAt: true })
  .extend({ status: z.literal("draft") });
export type DashboardDraft = z.infer<typeof dashboardDraftSchema>;

const dashboardEventSchema = eventSchema
  .pick({
    id: true,
    title: true,
    coverImageId: true,
    startsAt: true,
    endsAt: true,
    timeZone: true,
    status: true,
  })
  .extend({ soldCount: countSchema, capacity: countSchema, netXof: countSchema });
export type DashboardEvent = z.infer<typeof dashboardEventSchema>;

export type DashboardEntry = DashboardDraft | DashboardEvent;

/** Lists the caller's upcoming events, soonest first; then drafts and past events, latest first. */
export const listOrganizerEventsContract = {
  name: "listOrganizerEvents",
  request: z.object({ cursor: cursorSchema }),
  response: z.object({
    entries: z.array(z.discriminatedUnion("status", [dashboardDraftSchema, dashboardEventSchema])),
    nextCursor: cursorSchema,
  }),
} satisfies Contract;

const eventStatisticsSchema = z.object({
  totals: salesTotalsSchema,
  ticketTypes: z.array(ticketTypeSchema.pick({ id: true, name: true })),
  capacity: countSchema,
  admittedCount: countSchema,
  /** Null when no competition names the event. */
  voteCount: countSchema.nullable(),
});
export type EventStatistics = z.infer<typeof eventStatisticsSchema>;

export const getEventStatisticsContract = {
  name: "getEventStatistics",
  request: z.object({ eventId: idSchema }),
  response: eventStatisticsSchema,
} satisfies Contract;
