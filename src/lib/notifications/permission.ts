import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { useRuntime } from "@/contexts/runtime";
import type { StoredValue } from "@/services/deviceStore";

const PERMISSION_QUERY_KEY = ["pushPermission"];

export const STORED_HAS_PROMPTED: StoredValue<boolean> = {
  key: "notificationPrompt.v1",
  schema: z.boolean(),
  defaultValue: false,
};

/** Reads the permission again at each return to the app, which may come from the system settings. */
export function usePushPermission() {
  const { push, deviceStore } = useRuntime();
  const queryClient = useQueryClient();
  const { data: permission, dataUpdatedAt: checkedAt } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    async mutationFn() {
      await deviceStore.set(STORED_HAS_PROMPTED, true);
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
    },
  });
  return { permission, checkedAt, requestPermission };
}
