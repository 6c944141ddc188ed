import { NOTIFICATION_PAGE_SIZE, notificationSchema, type Notification } from "@tamani/domain";
import { collection, limit, onSnapshot, orderBy, query, where } from "firebase/firestore";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "@/contexts/runtime";
import { STORED_MEMBER } from "@/contexts/session";
import type { DeviceStore } from "@/services/deviceStore";
import { defineLatestEntries } from "./inbox";

/** The inbox screen reads from the server by itself, and the next launch listens again. */
function ignoreFailure(): void {}

/** Returns the entries that were not stored yet. A device's first snapshot is history, not news. */
async function storeEntries(deviceStore: DeviceStore, userId: string, entries: Notification[]) {
  let newEntries: Notification[] = [];
  await deviceStore.update(defineLatestEntries(userId), (storedEntries) => {
    if (deviceStore.get(STORED_MEMBER)?.id !== userId)
      throw new Error(`Member "${userId}" signed out before the inbox was stored`);
    if (storedEntries)
      newEntries = entries.filter(({ id }) => !storedEntries.some((entry) => entry.id === id));
    return entries;
  });
  return newEntries;
}

/** Keeps the member's newest entries on the device, and reports each arrival once, newest first. */
export function useInboxListener(
  userId: string | null,
  onArrival: (entries: Notification[]) => void,
): void {
  const { firebase, deviceStore } = useRuntime();
  const reportArrival = useEffectEvent((entries: Notification[]) => {
    if (entries.length > 0) onArrival(entries);
  });

  useEffect(() => {
    if (userId === null) return;
    return onSnapshot(
      query(
        collection(firebase.firestore, "notifications"),
        where("userId", "==", userId),
        orderBy("createdAt", "desc"),
        limit(NOTIFICATION_PAGE_SIZE),
      ),
      // Without it, the server's confirmation of an empty inbox would raise no snapshot.
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache) return;
        // An entry of a kind that this version of the app does not know is left out.
        const entries = docs.flatMap(
          (item) => notificationSchema.safeParse(item.data()).data ?? [],
        );
        storeEntries(deviceStore, userId, entries).then(
          (newEntries) => reportArrival(newEntries),
          ignoreFailure,
        );
      },
      ignoreFailure,
    );
  }, [deviceStore, firebase, userId]);
}
