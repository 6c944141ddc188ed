import { listEventsByIdContract, MAX_READS_PER_CALL, type ListedEvent } from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useRuntime, useStoredValue, type Runtime } from "@/contexts/runtime";
import { STORED_MEMBER, useMemberId } from "@/contexts/session";
import { useSessionUserId } from "../account/sessionState";
import { callFunction } from "../callFunction";
import { useIsOnline } from "../network";
import {
  getFavoriteIds,
  getStoredFavorites,
  mergeEvents,
  type FavoriteState,
} from "./favoriteState";
import { useServerFavorites } from "./serverFavorites";

async function downloadEvents(runtime: Runtime, userId: string | null, eventIds: string[]) {
  const { deviceStore } = runtime;
  const events: ListedEvent[] = [];
  for (let index = 0; index < eventIds.length; index += MAX_READS_PER_CALL) {
    const request = { eventIds: eventIds.slice(index, index + MAX_READS_PER_CALL) };
    events.push(...(await callFunction(runtime, listEventsByIdContract, request)).events);
  }
  // A member who has signed out meanwhile must leave nothing on the device.
  if (userId === (deviceStore.get(STORED_MEMBER)?.id ?? null))
    await deviceStore.update(getStoredFavorites(userId), (state) => mergeEvents(state, events));
  return events.length;
}

/** Downloads the favorites that this device has no copy of: those saved on another device. */
export function useMissingEventDownload() {
  const runtime = useRuntime();
  const userId = useMemberId();
  const state = useStoredValue(getStoredFavorites(userId));
  const missingIds = getFavoriteIds(state).filter(
    (id) => !state.events.some((event) => event.id === id),
  );
  const { isSuccess, error, refetch } = useQuery({
    queryKey: [listEventsByIdContract.name, userId, missingIds],
    queryFn: () => downloadEvents(runtime, userId, missingIds),
    enabled: missingIds.length > 0,
    staleTime: 0,
  });
  return { isComplete: missingIds.length === 0 || isSuccess, error, refetch };
}

/** On a member's new phone, an empty store means "no favorites" only once the server agrees. */
function useFirstSync({ saved }: FavoriteState) {
  const sessionUserId = useSessionUserId();
  const isOnline = useIsOnline();
  const { data: favorites, error, refetch } = useServerFavorites(sessionUserId);
  const isStored = favorites?.every(({ eventId }) => eventId in saved) ?? false;
  return { isComplete: sessionUserId === null || !isOnline || isStored, error, refetch };
}

/** Returns the device's copies of the favorite events at once, and refreshes them from the server. */
export function useFavoriteEvents() {
  const runtime = useRuntime();
  const userId = useMemberId();
  const state = useStoredValue(getStoredFavorites(userId));
  const pendingStep = [useFirstSync(state), useMissingEventDownload()].find(
    ({ isComplete }) => !isComplete,
  );
  const { refetch } = useQuery({
    queryKey: [listEventsByIdContract.name, userId],
    queryFn: () => downloadEvents(runtime, userId, getFavoriteIds(state)),
  });
  const { events } = state;
  return {
    data: events.length > 0 || !pendingStep ? events : undefined,
    error: pendingStep?.error ?? null,
    refetch: pendingStep?.refetch ?? refetch,
  };
}
