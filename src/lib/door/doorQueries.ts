import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  listDoorEventsContract,
  listScanConflictsContract,
  searchDoorAttendeesContract,
  selectOpenDoors,
  type DoorEvent,
  type ResponseOf,
} from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import type { Member } from "@/contexts/session";
import { useCallablePages, useCallableQuery } from "../callableHooks";
import { useCurrentTime } from "../clock";
import { readListHeaders } from "./storedLists";

/**
 * The current events that `member` has a staff grant for. An organizer has none for their own, so
 * theirs are those whose list is on the device. Both are available offline after a restart.
 */
export function useDoorEvents(member: Member) {
  const now = useCurrentTime();
  const { data: granted, refetch: refetchGranted } = useCallableQuery(
    listDoorEventsContract,
    {},
    { isPersisted: true },
  );
  const { data: headers = [], refetch: refetchHeaders } = useQuery({
    queryKey: ["doorListHeaders", member.id, member.isOrganizer],
    queryFn: async () => (member.isOrganizer ? readListHeaders(AsyncStorage, member.id) : []),
    networkMode: "always",
  });
  const refresh = useCallback(() => {
    void refetchGranted({ cancelRefetch: false });
    void refetchHeaders();
  }, [refetchGranted, refetchHeaders]);

  const eventsById = new Map<string, DoorEvent>();
  for (const event of [...headers.map((header) => header.event), ...(granted?.events ?? [])])
    eventsById.set(event.id, event);
  return { events: selectOpenDoors([...eventsById.values()], now), refresh };
}

function selectAttendees(page: ResponseOf<typeof searchDoorAttendeesContract>) {
  return page.attendees;
}

export function useDoorSearch(eventId: string, searchText: string) {
  return useCallablePages(searchDoorAttendeesContract, { eventId, searchText }, selectAttendees, {
    staleTime: 0,
    gcTime: 0,
  });
}

function selectConflicts(page: ResponseOf<typeof listScanConflictsContract>) {
  return page.conflicts;
}

export function useScanConflicts(eventId: string) {
  return useCallablePages(listScanConflictsContract, { eventId }, selectConflicts, {
    staleTime: 0,
  });
}
