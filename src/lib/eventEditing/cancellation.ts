import {
  cancelEventContract,
  getEventJobProgressContract,
  previewEventCancellationContract,
  SECOND_MS,
} from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "@/contexts/runtime";
import { useCallableMutation, useCallableQuery } from "../callableHooks";
import { callFunction } from "../callFunction";
import { useInvalidateEventLists } from "./eventLists";

const PROGRESS_INTERVAL_MS = 4 * SECOND_MS;

/** Never reused from the cache, because the organizer decides on these figures. */
export function useCancellationPreview(eventId: string) {
  return useCallableQuery(
    previewEventCancellationContract,
    { eventId },
    { staleTime: 0, gcTime: 0 },
  );
}

export function useCancelEvent() {
  return useCallableMutation(cancelEventContract, { onSettled: useInvalidateEventLists() });
}

/** Polls until the job is done. */
export function useEventJobProgress(eventId: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [getEventJobProgressContract.name, eventId],
    queryFn: () => callFunction(runtime, getEventJobProgressContract, { eventId }),
    refetchInterval: ({ state }) => state.data?.phase !== "done" && PROGRESS_INTERVAL_MS,
    gcTime: 0,
  });
}
