import { z } from "zod";
import { countSchema, idSchema, timeSchema } from "../common";

export const categorySchema = z.enum([
  "concert",
  "party",
  "exhibition",
  "festival",
  "show",
  "ceremony",
  "other",
]);
export type Category = z.infer<typeof categorySchema>;

export const eventModeSchema = z.enum(["in_person", "online"]);

/** The part of an event that each of its tickets carries, so that a ticket displays offline. */
export const eventSummarySchema = z.object({
  title: z.string(),
  mode: eventModeSchema,
  cityId: z.string(),
  venue: z.string().nullable(),
  address: z.string().nullable(),
  startsAt: timeSchema,
  endsAt: timeSchema,
  timeZone: z.string(),
  coverImageId: z.string().nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

/** A public event. Drafts may be incomplete, so they are stored apart. */
export const eventSchema = eventSummarySchema.extend({
  id: idSchema,
  organizerId: z.string(),
  organizerName: z.string(),
  description: z.string(),
  category: categorySchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  artists: z.array(z.string()),
  status: z.enum(["published", "cancelled", "ended"]),
  minPriceXof: countSchema,
  createdAt: timeSchema,
});
export type Event = z.infer<typeof eventSchema>;

/** `eventSecrets/{eventId}`: readable by the organizer, and by holders through a callable. */
export interface EventSecrets {
  organizerId: string;
  onlineUrl: string | null;
}

/** The stored `ended` status lags behind the clock, so every check goes through this function. */
export function getEventStatus(
  event: Pick<Event, "status" | "endsAt">,
  now: number,
): Event["status"] {
  return event.status === "published" && now >= event.endsAt ? "ended" : event.status;
}
