import { z } from "zod";
import { idSchema, timeSchema } from "../common";

/** `users/{userId}/favorites/{eventId}`. */
export const favoriteSchema = z.object({
  userId: z.string(),
  eventId: idSchema,
  createdAt: timeSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
