import { preferencesSchema } from "@tamani/domain";
import { getLocales } from "expo-localization";
import { useCallback } from "react";
import { z } from "zod";
import type { StoredValue } from "@/services/deviceStore";
import { useRuntime, useStoredValue } from "./runtime";

const settingsSchema = preferencesSchema.extend({ isOnboarded: z.boolean() });
export type Settings = z.infer<typeof settingsSchema>;

export const STORED_SETTINGS: StoredValue<Settings> = {
  key: "settings.v1",
  schema: settingsSchema,
  defaultValue: {
    locale: getLocales()[0]?.languageCode === "en" ? "en" : "fr",
    theme: "system",
    notificationsEnabled: true,
    isOnboarded: false,
  },
};

export function useSettings(): Settings {
  return useStoredValue(STORED_SETTINGS);
}

export function useUpdateSettings() {
  const { deviceStore } = useRuntime();
  return useCallback(
    (changes: Partial<Settings>) =>
      deviceStore.update(STORED_SETTINGS, (settings) => ({ ...settings, ...changes })),
    [deviceStore],
  );
}
