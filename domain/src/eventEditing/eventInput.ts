import { z } from "zod";
import { cityIdSchema, createLineSchema } from "../common";
import { categorySchema } from "../events";
import { EVENT_TEXT_LENGTHS, eventFormSchema } from "./eventForm";
import { createCountFieldSchema, priceFieldSchema } from "./formFields";

const MAX_CAPACITY = 200_000;

/** An e-mail address would otherwise parse as a link with a user name. */
const HTTPS_URL_WITHOUT_USER = /^https:\/\/[^\s/@]+(\/\S*)?$/i;

const { shape: formShape } = eventFormSchema;

function requireValue<Value>(schema: z.ZodType<Value, Value>) {
  return z.custom<Value>((value) => value !== null, "REQUIRED").pipe(schema);
}

export const capacitySchema = createCountFieldSchema(MAX_CAPACITY, "INVALID_CAPACITY");

const onlineUrlSchema = z
  .string()
  .trim()
  .min(1, "REQUIRED")
  .transform((text) => (/^\w+:\/\//.test(text) ? text : `https://${text}`))
  .pipe(z.string().regex(HTTPS_URL_WITHOUT_USER, "INVALID_ONLINE_URL"))
  .pipe(z.url({ hostname: z.regexes.domain, normalize: true, error: "INVALID_ONLINE_URL" }));

const artistsSchema = formShape.artists.transform((artists) => {
  const nameSchema = createLineSchema(EVENT_TEXT_LENGTHS.artist);
  return [...new Set(artists.flatMap(({ name }) => nameSchema.safeParse(name).data ?? []))];
});

const ticketTypeInputSchema = formShape.ticketTypes.element.extend({
  name: createLineSchema(EVENT_TEXT_LENGTHS.ticketTypeName),
  price: priceFieldSchema,
  capacity: capacitySchema,
});

const commonInputSchema = eventFormSchema.extend({
  title: createLineSchema(EVENT_TEXT_LENGTHS.title),
  category: requireValue(categorySchema),
  description: formShape.description.normalize("NFC").trim().min(1, "REQUIRED"),
  artists: artistsSchema,
  cityId: requireValue(cityIdSchema),
  startsAt: requireValue(formShape.startsAt.unwrap()),
  endsAt: requireValue(formShape.endsAt.unwrap()),
  ticketTypes: z.array(ticketTypeInputSchema).min(1, "NO_TICKET_TYPE"),
});

/** The form keeps what was typed for the other mode; the event does not. */
const discardedSchema = z.unknown().transform(() => null);

/** Turns a complete form into the values of an event. It checks each field by itself. */
export const eventInputSchema = z.discriminatedUnion("mode", [
  commonInputSchema.extend({
    mode: z.literal("in_person"),
    venue: createLineSchema(EVENT_TEXT_LENGTHS.venue),
    address: createLineSchema(EVENT_TEXT_LENGTHS.address),
    position: requireValue(formShape.position.unwrap()),
    onlineUrl: discardedSchema,
  }),
  commonInputSchema.extend({
    mode: z.literal("online"),
    venue: discardedSchema,
    address: discardedSchema,
    position: discardedSchema,
    onlineUrl: onlineUrlSchema,
  }),
]);
export type EventInput = z.output<typeof eventInputSchema>;
