import { z } from "zod";
import { cityIdSchema, idSchema, timeSchema } from "../common";
import { categorySchema, eventModeSchema } from "../events";
import { imageIdSchema } from "../images";
import { MAX_NUMBER_TEXT_LENGTH, priceTextSchema } from "./formFields";

/** In UTF-16 code units, as a text input's `maxLength` counts them. */
export const EVENT_TEXT_LENGTHS = {
  title: 120,
  description: 5000,
  venue: 100,
  address: 200,
  onlineUrl: 2000,
  artist: 80,
  ticketTypeName: 60,
};
export const MAX_ARTIST_COUNT = 30;
export const MAX_TICKET_TYPE_COUNT = 10;

/** 9999-12-31: date formatting throws past the range of `Date`. */
const MAX_TIME = Date.UTC(9999, 11, 31);
const formTimeSchema = timeSchema.max(MAX_TIME).nullable();

const ticketTypeFormSchema = z.object({
  /** Chosen by the app, so that a repeated request names the same ticket type. */
  id: idSchema,
  name: z.string().max(EVENT_TEXT_LENGTHS.ticketTypeName),
  price: priceTextSchema,
  capacity: z.string().max(MAX_NUMBER_TEXT_LENGTH),
  /** Null sells until the event ends. */
  salesEndAt: formTimeSchema,
});
export type TicketTypeForm = z.infer<typeof ticketTypeFormSchema>;

/** The editor's fields as typed: bounded in size, and possibly incomplete. */
export const eventFormSchema = z.object({
  coverImageId: imageIdSchema.nullable(),
  title: z.string().max(EVENT_TEXT_LENGTHS.title),
  category: categorySchema.nullable(),
  description: z.string().max(EVENT_TEXT_LENGTHS.description),
  artists: z
    .array(z.object({ name: z.string().max(EVENT_TEXT_LENGTHS.artist) }))
    .max(MAX_ARTIST_COUNT),
  mode: eventModeSchema,
  cityId: cityIdSchema.nullable(),
  venue: z.string().max(EVENT_TEXT_LENGTHS.venue),
  address: z.string().max(EVENT_TEXT_LENGTHS.address),
  position: z
    .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
    .nullable(),
  onlineUrl: z.string().max(EVENT_TEXT_LENGTHS.onlineUrl),
  startsAt: formTimeSchema,
  endsAt: formTimeSchema,
  ticketTypes: z
    .array(ticketTypeFormSchema)
    .max(MAX_TICKET_TYPE_COUNT)
    .refine((ticketTypes) => new Set(ticketTypes.map(({ id }) => id)).size === ticketTypes.length),
});
export type EventForm = z.infer<typeof eventFormSchema>;

/** `eventDrafts/{id}`. Publishing deletes it and creates the event under the same id. */
export const eventDraftSchema = z.object({
  id: idSchema,
  organizerId: z.string(),
  /** May be empty. */
  title: z.string(),
  coverImageId: imageIdSchema.nullable(),
  updatedAt: timeSchema,
  form: eventFormSchema,
});
export type EventDraft = z.infer<typeof eventDraftSchema>;
