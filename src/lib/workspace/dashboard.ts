import {
  becomeOrganizerContract,
  getEventStatisticsContract,
  listOrganizerEventsContract,
  SECOND_MS,
  type ResponseOf,
} from "@tamani/domain";
import { useIsFocused } from "@react-navigation/native";
import { useRuntime } from "@/contexts/runtime";
import { STORED_MEMBER } from "@/contexts/session";
import { useCallableMutation, useCallablePages, useCallableQuery } from "../callableHooks";

const STATISTICS_INTERVAL_MS = 30 * SECOND_MS;

const selectEntries = (page: ResponseOf<typeof listOrganizerEventsContract>) => page.entries;

/** Query options that refetch whenever the screen comes back into view, as after a scan or an edit. */
export function useFocusRefetchOptions() {
  return { enabled: useIsFocused(), staleTime: 0 };
}

export function useBecomeOrganizer() {
  const { deviceStore } = useRuntime();
  return useCallableMutation(becomeOrganizerContract, {
    // The listener on the user document may deliver the role after the Dashboard has opened.
    onSuccess: (_response, { displayName }) =>
      deviceStore.update(
        STORED_MEMBER,
        (member) => member && { ...member, displayName, isOrganizer: true },
      ),
  });
}

/** The list is stored, because it is the organizer's way to the scanner at a venue with no network. */
export function useOrganizerEvents() {
  return useCallablePages(listOrganizerEventsContract, {}, selectEntries, {
    ...useFocusRefetchOptions(),
    isPersisted: true,
  });
}

export function useEventStatistics(eventId: string) {
  return useCallableQuery(
    getEventStatisticsContract,
    { eventId },
    { ...useFocusRefetchOptions(), refetchInterval: STATISTICS_INTERVAL_MS },
  );
}
