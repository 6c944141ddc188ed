import { useEffect, useMemo, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { AppState } from "react-native";
import type { z } from "zod";
import { useRuntime } from "@/contexts/runtime";
import { getOwnerKeyPrefix, useMemberId } from "@/contexts/session";

/** The form still holds the values, and there is no visible screen to report the failure on. */
function ignoreStorageError() {}

/**
 * Stores unsaved values when the app leaves the foreground, where the system may terminate it, and
 * restores them when the form named `formId` next opens. Returns whether it restored any.
 */
export function useFormBackup<Values extends FieldValues>(
  formId: string,
  { formState: { isDirty }, getValues, reset }: UseFormReturn<Values>,
  schema: z.ZodType<Values>,
): boolean {
  const { deviceStore } = useRuntime();
  const key = `${getOwnerKeyPrefix(useMemberId())}formBackup/${formId}.v1`;
  const definition = useMemo(
    () => ({ key, schema: schema.nullable(), defaultValue: null }),
    [key, schema],
  );
  const [initialBackup] = useState(() => deviceStore.get(definition));

  useEffect(() => {
    if (initialBackup) reset(initialBackup, { keepDefaultValues: true });
  }, [initialBackup, reset]);

  useEffect(() => {
    if (!isDirty) return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") deviceStore.set(definition, getValues()).catch(ignoreStorageError);
    });
    // Runs once the changes are saved or discarded, and not when the app is terminated.
    return () => {
      subscription.remove();
      deviceStore.removeAll(definition.key).catch(ignoreStorageError);
    };
  }, [definition, deviceStore, getValues, isDirty]);

  return initialBackup !== null;
}
