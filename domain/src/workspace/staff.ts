import { z } from "zod";
import { userSchema } from "../accounts";
import { emptySchema, idSchema, type Contract } from "../common";
import { MAX_RECIPIENT_TEXT_LENGTH, recipientInputSchema } from "../transfers";

export const MAX_STAFF_COUNT = 100;

/** Reads a typed or pasted e-mail as a transfer does. The country only matters for a phone. */
const staffEmailSchema = z
  .string()
  .max(MAX_RECIPIENT_TEXT_LENGTH, "STAFF_EMAIL_INVALID")
  .transform((text, context) => {
    const { data: recipient } = recipientInputSchema.safeParse({ country: "CI", text });
    if (recipient?.kind === "email") return recipient.identifier;
    context.addIssue(text.trim() === "" ? "REQUIRED" : "STAFF_EMAIL_INVALID");
    return z.NEVER;
  });

export const staffFormSchema = z.object({ email: staffEmailSchema });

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
