import { z } from "zod";
import { idSchema, timeSchema } from "../common";

/** `staffGrants/{eventId}_{userId}`: scanner access to one event. */
export const staffGrantSchema = z.object({
  id: z.string(),
  eventId: idSchema,
  userId: z.string(),
  createdAt: timeSchema,
});
export type StaffGrant = z.infer<typeof staffGrantSchema>;

export function getStaffGrantId(eventId: string, userId: string): string {
  return `${eventId}_${userId}`;
}
