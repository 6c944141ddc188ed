import type { Favorite } from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import { deleteDoc, doc, setDoc, type Firestore } from "firebase/firestore";
import { useEffect } from "react";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { STORED_MEMBER } from "@/contexts/session";
import { useSessionUserId } from "../account/sessionState";
import { useIsOnline } from "../network";
import { useMissingEventDownload } from "./favoriteEvents";
import {
  acknowledgeChanges,
  getStoredFavorites,
  mergeEvents,
  type FavoriteChanges,
} from "./favoriteState";
import { useServerFavorites } from "./serverFavorites";

const MAX_UPLOAD_RETRY_COUNT = 3;

function writeChanges(firestore: Firestore, userId: string, changes: FavoriteChanges) {
  const writes = Object.entries(changes).map(([eventId, createdAt]) => {
    const reference = doc(firestore, "users", userId, "favorites", eventId);
    if (createdAt === null) return deleteDoc(reference);
    return setDoc(reference, { userId, eventId, createdAt } satisfies Favorite);
  });
  return Promise.all(writes);
}

/** The SDK forgets its write queue at a restart, so a change stays on the device until acknowledged. */
function usePendingUpload(userId: string | null): void {
  const { deviceStore, firebase } = useRuntime();
  const { pending } = useStoredValue(getStoredFavorites(userId));
  const isOnline = useIsOnline();
  const { mutate: uploadChanges } = useMutation({
    async mutationFn(ownerId: string) {
      const storedFavorites = getStoredFavorites(ownerId);
      const changes = deviceStore.get(storedFavorites).pending;
      await writeChanges(firebase.firestore, ownerId, changes);
      if (deviceStore.get(STORED_MEMBER)?.id === ownerId)
        await deviceStore.update(storedFavorites, (state) => acknowledgeChanges(state, changes));
    },
    retry: MAX_UPLOAD_RETRY_COUNT,
  });

  useEffect(() => {
    if (userId !== null && isOnline && Object.keys(pending).length > 0) uploadChanges(userId);
  }, [isOnline, pending, uploadChanges, userId]);
}

function useServerCopy(userId: string | null): void {
  const { deviceStore } = useRuntime();
  const { data: favorites } = useServerFavorites(userId);
  const { mutate: storeFavorites } = useMutation({
    mutationFn: (saved: Record<string, number>) =>
      deviceStore.update(getStoredFavorites(userId), (state) =>
        mergeEvents({ ...state, saved }, []),
      ),
  });

  useEffect(() => {
    if (favorites)
      storeFavorites(Object.fromEntries(favorites.map((item) => [item.eventId, item.createdAt])));
  }, [favorites, storeFavorites]);
}

/** Keeps a member's favorites on the device and on the server alike. Mount it once. */
export function useFavoriteSync(): void {
  const userId = useSessionUserId();
  usePendingUpload(userId);
  useServerCopy(userId);
  useMissingEventDownload();
}
