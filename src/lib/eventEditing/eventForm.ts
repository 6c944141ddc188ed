import {
  deleteEventDraftContract,
  getEventFormContract,
  publishEventContract,
  saveEventDraftContract,
} from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallableMutation, useCallableQuery } from "../callableHooks";
import { useInvalidateEventLists } from "./eventLists";

/** Never reused from the cache, because saving an old copy would undo later changes. */
export function useStoredEventForm(eventId: string) {
  return useCallableQuery(getEventFormContract, { eventId }, { staleTime: 0, gcTime: 0 });
}

// The lists refresh after a failure too, since a request whose response was lost may have succeeded.

export function useSaveEventDraft() {
  return useCallableMutation(saveEventDraftContract, { onSettled: useInvalidateEventLists() });
}

export function useDeleteEventDraft() {
  return useCallableMutation(deleteEventDraftContract, { onSettled: useInvalidateEventLists() });
}

export function usePublishEvent() {
  const queryClient = useQueryClient();
  return useCallableMutation(publishEventContract, {
    onSettled: useInvalidateEventLists(),
    // A refusal may come from sales made since the form was loaded.
    onError: () => void queryClient.invalidateQueries({ queryKey: [getEventFormContract.name] }),
  });
}
