import { listedEventSchema, type ListedEvent } from "@tamani/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime, useStoredValue, type Runtime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";
import { useToast } from "@/contexts/toast";
import { useFormat } from "../format";
import {
  applyChanges,
  getFavoriteIds,
  getStoredFavorites,
  mergeEvents,
  type FavoriteState,
} from "./favoriteState";

/** Bounds the device storage that favorites take to about 100 KB. */
const MAX_FAVORITE_COUNT = 200;

function useOwnerFavoriteIds(userId: string | null): string[] {
  const state = useStoredValue(getStoredFavorites(userId));
  return useMemo(() => getFavoriteIds(state), [state]);
}

/** Returns the event ids that the member, or else the guest, has saved. */
export function useFavoriteIds(): string[] {
  return useOwnerFavoriteIds(useMemberId());
}

/** Returns the event ids saved on this device without an account, whoever is signed in. */
export function useGuestFavorites(): string[] {
  return useOwnerFavoriteIds(null);
}

function toggleEvent(state: FavoriteState, event: ListedEvent, isMember: boolean): FavoriteState {
  const change = { [event.id]: getFavoriteIds(state).includes(event.id) ? null : Date.now() };
  const nextState = isMember
    ? { ...state, pending: { ...state.pending, ...change } }
    : { ...state, saved: applyChanges(state.saved, change) };
  return mergeEvents(nextState, [listedEventSchema.parse(event)]);
}

/** A toggle is written to the device only; `useFavoriteSync` sends a member's to the server. */
export function useFavorite(event: ListedEvent) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { deviceStore } = useRuntime();
  const showToast = useToast();
  const userId = useMemberId();
  const favoriteIds = useFavoriteIds();
  const isFavorite = favoriteIds.includes(event.id);

  function toggleFavorite(): void {
    if (!isFavorite && favoriteIds.length >= MAX_FAVORITE_COUNT)
      return showToast(t("discovery.favorites.limit", { maxCount: MAX_FAVORITE_COUNT }));
    deviceStore
      .update(getStoredFavorites(userId), (state) => toggleEvent(state, event, userId !== null))
      .catch((error: unknown) => showToast(formatError(error)));
  }

  return { isFavorite, toggleFavorite };
}

/** Moves the device's guest favorites to a member. It needs no network, and is safe to repeat. */
export async function moveGuestFavorites({ deviceStore }: Runtime, userId: string): Promise<void> {
  const guestFavorites = getStoredFavorites(null);
  const { saved, events } = deviceStore.get(guestFavorites);
  await deviceStore.update(getStoredFavorites(userId), (state) =>
    mergeEvents({ ...state, pending: { ...state.pending, ...saved } }, events),
  );
  await deviceStore.set(guestFavorites, guestFavorites.defaultValue);
}
