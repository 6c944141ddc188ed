import { z } from "zod";
import { countSchema, emptySchema, idSchema, type Contract } from "../common";
import { eventSchema } from "../events";
import { imageIdSchema } from "../images";
import { eventFormSchema } from "./eventForm";
import { ticketTypeStockSchema } from "./validateEventForm";

const eventRequestSchema = z.object({ eventId: idSchema });

/** The app chooses the id of a new event, so that a repeated request names the same one. */
const formRequestSchema = eventRequestSchema.extend({ form: eventFormSchema });

/** The handler checks the size, so that an oversized file gets its own error code. */
export const uploadImageContract = {
  name: "uploadImage",
  request: z.object({ base64: z.string() }),
  response: z.object({ imageId: imageIdSchema }),
} satisfies Contract;

/** Returns a draft or a published event as the editor's form. */
export const getEventFormContract = {
  name: "getEventForm",
  request: eventRequestSchema,
  response: z.object({
    status: z.enum(["draft", ...eventSchema.shape.status.options]),
    form: eventFormSchema,
    stocks: z.array(ticketTypeStockSchema),
  }),
} satisfies Contract;

export const saveEventDraftContract = {
  name: "saveEventDraft",
  request: formRequestSchema,
  response: emptySchema,
} satisfies Contract;

export const deleteEventDraftContract = {
  name: "deleteEventDraft",
  request: eventRequestSchema,
  response: emptySchema,
} satisfies Contract;

/** Publishes a new event, or the changes to a published one. */
export const publishEventContract = {
  name: "publishEvent",
  request: formRequestSchema,
  response: emptySchema,
} satisfies Contract;

export const previewEventCancellationContract = {
  name: "previewEventCancellation",
  request: eventRequestSchema,
  response: z.object({
    /** One per ticket sold, since each ticket admits one person. */
    holderCount: countSchema,
    refundXof: countSchema,
    /** Tickets whose payment is still pending. */
    pendingCount: countSchema,
  }),
} satisfies Contract;

export const cancelEventContract = {
  name: "cancelEvent",
  request: eventRequestSchema,
  response: emptySchema,
} satisfies Contract;

const eventJobProgressSchema = z.object({
  phase: z.enum(["orders", "tickets", "done"]),
  /** Tickets sold or pending when the job was queued. */
  ticketCount: countSchema,
  /** Tickets covered so far in this phase. */
  processedCount: countSchema,
});
export type EventJobProgress = z.infer<typeof eventJobProgressSchema>;

/** Reports on the job that carries the event's latest change or cancellation to its tickets. */
export const getEventJobProgressContract = {
  name: "getEventJobProgress",
  request: eventRequestSchema,
  response: eventJobProgressSchema,
} satisfies Contract;
