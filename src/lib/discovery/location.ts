import { MINUTE_MS } from "@tamani/domain";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { readLocation, type DeviceLocation } from "@/services/location";

const LOCATION_QUERY_KEY = ["location"];
const LOCATION_STALE_TIME_MS = 5 * MINUTE_MS;

/** Returns undefined while loading. It shows no dialog, and the position stays in memory. */
export function useLocation(): DeviceLocation | undefined {
  return useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: () => readLocation({ canPrompt: false }),
    // Without a position, check on every return to the app: the user may come from its settings.
    staleTime: ({ state }) => (state.data?.position ? LOCATION_STALE_TIME_MS : 0),
    refetchOnMount: false,
    networkMode: "always",
  }).data;
}

/** Asks for the permission if needed, resolves to the location, and updates `useLocation`. */
export function useLocationRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => readLocation({ canPrompt: true }),
    async onSuccess(location) {
      await queryClient.cancelQueries({ queryKey: LOCATION_QUERY_KEY });
      queryClient.setQueryData(LOCATION_QUERY_KEY, location);
    },
  });
}
