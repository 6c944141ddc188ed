import { z } from "zod";
import { emptySchema, idSchema, type Contract } from "../common";
import { userSchema } from "../accounts";

export const MAX_STAFF_COUNT = 100;
const MAX_EMAIL_LENGTH = 254;

export const staffFormSchema = z.object({
  /** Keyboards add a capital and spaces, and a pasted address can carry invisible characters. */
  email: z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cf}]/gu, "").toLowerCase())
    .min(1, "REQUIRED")
    .max(MAX_EMAIL_LENGTH, { error: "TOO_LONG", abort: true })
    .regex(/^[^@]+@[^@]+\.[^@.]+$/, "STAFF_EMAIL_INVALID"),
});

const staffMemberSchema = userSchema.pick({ id: true, displayName: true, email: true });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const listEventStaffContract = {
  name: "listEventStaff",
  request: z.object({ eventId: idSchema }),
  response: z.object({ staff: z.array(staffMemberSchema) }),
} satisfies Contract;

/** Gives the account with this e-mail access to the event's scanner. A repeat changes nothing. */
export const grantStaffAccessContract = {
  name: "grantStaffAccess",
  request: staffFormSchema.extend({ eventId: idSchema }),
  response: staffMemberSchema,
} satisfies Contract;

export const revokeStaffAccessContract = {
  name: "revokeStaffAccess",
  request: z.object({ eventId: idSchema, userId: idSchema }),
  response: emptySchema,
} satisfies Contract;
