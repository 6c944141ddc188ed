import { z } from "zod";
import { countSchema, emptySchema } from "../common";
import { preferencesSchema, userSchema } from "./user";

const guestPurchasesSchema = z.object({ ticketCount: countSchema, orderCount: countSchema });
/** What was bought on the calling device without an account. */
export type GuestPurchases = z.infer<typeof guestPurchasesSchema>;

/** Creates the caller's `users/{id}` on the first sign-in. The identity comes from Auth. */
export const registerMemberContract = {
  name: "registerMember",
  request: preferencesSchema,
  response: z.object({ user: userSchema, guestPurchases: guestPurchasesSchema }),
};

export const countGuestPurchasesContract = {
  name: "countGuestPurchases",
  request: emptySchema,
  response: guestPurchasesSchema,
};

/** Gives the device's guest orders and tickets to the member. A repeat moves whatever remains. */
export const moveGuestPurchasesContract = {
  name: "moveGuestPurchases",
  request: emptySchema,
  response: emptySchema,
};
