import { z } from "zod";
import { localeSchema, timeSchema } from "../common";

export const themeSchema = z.enum(["system", "light", "dark"]);
export type ThemePreference = z.infer<typeof themeSchema>;

export const preferencesSchema = z.object({
  locale: localeSchema,
  theme: themeSchema,
  notificationsEnabled: z.boolean(),
});

const providerSchema = z.enum(["google", "apple"]);
export type Provider = z.infer<typeof providerSchema>;

/** `users/{id}`. The member writes the preferences and `displayName`; the server writes the rest. */
export const userSchema = preferencesSchema.extend({
  id: z.string(),
  provider: providerSchema,
  /** Empty until the member enters one, if the provider gave none. */
  displayName: z.string(),
  /** Lowercase, and verified by the provider. */
  email: z.string().nullable(),
  isOrganizer: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;
