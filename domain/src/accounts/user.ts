import { z } from "zod";
import { localeSchema, timeSchema } from "../common";

export const themeSchema = z.enum(["system", "light", "dark"]);
export type ThemePreference = z.infer<typeof themeSchema>;

export const preferencesSchema = z.object({
  locale: localeSchema,
  theme: themeSchema,
  notificationsEnabled: z.boolean(),
});

/** `users/{id}`. The member writes the preferences and `displayName`; the server writes the rest. */
export const userSchema = preferencesSchema.extend({
  id: z.string(),
  provider: z.enum(["google", "apple"]),
  displayName: z.string(),
  /** Lowercase. */
  email: z.string().nullable(),
  isOrganizer: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;
