import { z } from "zod";
import { cityIdSchema, cursorSchema, idSchema, type Contract } from "../common";
import { dayRangeSchema } from "./dayRange";
import { categorySchema, eventModeSchema, eventSchema } from "./event";

/** The most documents that one call of a list reads. */
export const MAX_READS_PER_CALL = 60;
export const EVENT_PAGE_SIZE = 12;
/**
 * Firestore allows a query 100 filters and sort orders in disjunctive normal form. `listEvents` has
 * up to 7 filters per city and 3 sort orders.
 */
const MAX_CITY_COUNT = 13;

/** What a card, a pin or the reminder of a favorite shows. */
export const listedEventSchema = eventSchema.pick({
  id: true,
  title: true,
  category: true,
  mode: true,
  cityId: true,
  venue: true,
  address: true,
  lat: true,
  lng: true,
  startsAt: true,
  endsAt: true,
  timeZone: true,
  coverImageId: true,
  status: true,
  minPriceXof: true,
});
export type ListedEvent = z.infer<typeof listedEventSchema>;

const eventFiltersSchema = z.object({
  searchText: z.string().max(100),
  cityIds: z.array(cityIdSchema).min(1).max(MAX_CITY_COUNT).nullable(),
  category: categorySchema.nullable(),
  mode: eventModeSchema.nullable(),
  /** Days in each event's own time zone. An event matches when any part of it falls within them. */
  dayRange: dayRangeSchema.nullable(),
});
export type EventFilters = z.infer<typeof eventFiltersSchema>;

export const EMPTY_EVENT_FILTERS: EventFilters = {
  searchText: "",
  cityIds: null,
  category: null,
  mode: null,
  dayRange: null,
};

/**
 * Lists published events that have not ended, by start time. A page can be short, or empty, and
 * still have a `nextCursor`.
 */
export const listEventsContract = {
  name: "listEvents",
  request: eventFiltersSchema.extend({ cursor: cursorSchema }),
  response: z.object({ events: z.array(listedEventSchema), nextCursor: cursorSchema }),
} satisfies Contract;

/** Returns events of any status, and omits an id that does not exist. */
export const listEventsByIdContract = {
  name: "listEventsById",
  request: z.object({ eventIds: z.array(idSchema).min(1).max(MAX_READS_PER_CALL) }),
  response: z.object({ events: z.array(listedEventSchema) }),
} satisfies Contract;
