import { preferencesSchema, userSchema } from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import type { z } from "zod";
import { useRuntime } from "@/contexts/runtime";
import { getOwnerKeyPrefix, STORED_MEMBER } from "@/contexts/session";
import { useUpdateSettings } from "@/contexts/settings";
import type { StoredValue } from "@/services/deviceStore";

const profileChangesSchema = preferencesSchema
  .extend({ displayName: userSchema.shape.displayName })
  .partial();
type ProfileChanges = z.infer<typeof profileChangesSchema>;

/** Changes that the user document lacks so far. Firestore's own queue ends with the process. */
export function getUnsentChangesDefinition(
  userId: string | null,
): StoredValue<ProfileChanges | null> {
  return {
    key: `${getOwnerKeyPrefix(userId)}unsentProfileChanges.v1`,
    schema: profileChangesSchema.nullable(),
    defaultValue: null,
  };
}

/** Applies changes on the device at once. `useSessionSync` sends a member's to the server. */
export function useUpdateProfile() {
  const { deviceStore } = useRuntime();
  const updateSettings = useUpdateSettings();
  return useMutation({
    async mutationFn(changes: ProfileChanges) {
      const { displayName, ...preferences } = changes;
      const userId = deviceStore.get(STORED_MEMBER)?.id;
      if (userId !== undefined)
        await deviceStore.update(getUnsentChangesDefinition(userId), (unsentChanges) => ({
          ...unsentChanges,
          ...changes,
        }));
      await updateSettings(preferences);
      if (displayName !== undefined)
        await deviceStore.update(STORED_MEMBER, (member) => member && { ...member, displayName });
    },
  });
}
