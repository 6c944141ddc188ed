import { z } from "zod";
import { cursorSchema, idSchema, localeSchema, type Contract } from "../common";
import { ticketSchema } from "../tickets";
import { csvPageSchema } from "./csvPage";

/** A transferred ticket is not an attendee: the ticket that replaced it is. */
export const attendeeStatusSchema = ticketSchema.shape.status.exclude(["transferred"]);

/** A ticket as its event's organizer sees it: without its secret, entry code or order id. */
export const attendeeSchema = ticketSchema
  .pick({ id: true, holderName: true, ticketTypeName: true, usedAt: true, createdAt: true })
  .extend({ holderPhone: z.string().nullable(), status: attendeeStatusSchema });
export type Attendee = z.infer<typeof attendeeSchema>;

export const attendeeSearchSchema = z.object({
  /** Prefixes of the words of a name, or a complete phone number. Empty matches everyone. */
  searchText: z.string().max(100),
  /** Null matches every status. */
  status: attendeeStatusSchema.nullable(),
  cursor: cursorSchema,
});
export type AttendeeSearch = z.infer<typeof attendeeSearchSchema>;

export const listAttendeesContract = {
  name: "listAttendees",
  request: attendeeSearchSchema.extend({ eventId: idSchema }),
  response: z.object({ attendees: z.array(attendeeSchema), nextCursor: cursorSchema }),
} satisfies Contract;

export const exportAttendeesContract = {
  name: "exportAttendees",
  request: z.object({ eventId: idSchema, locale: localeSchema, cursor: cursorSchema }),
  response: csvPageSchema,
} satisfies Contract;
