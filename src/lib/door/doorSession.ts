import AsyncStorage from "@react-native-async-storage/async-storage";
import { gateNameSchema, getDoorListContract, idSchema, SECOND_MS } from "@tamani/domain";
import { onlineManager, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useSyncExternalStore } from "react";
import { useRuntime } from "@/contexts/runtime";
import type { StoredValue } from "@/services/deviceStore";
import { Door } from "./door";
import { createServerCaller, loadScanQueue } from "./scanQueueSync";

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export const STORED_GATE_NAME: StoredValue<string | null> = {
  key: "gateName.v1",
  schema: gateNameSchema.nullable(),
  defaultValue: null,
};

/** Loads the stored list and queue, and releases them when the scanner closes. */
export function useDoor(userId: string, eventId: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ["door", userId, eventId],
    queryFn: async () =>
      Door.open(
        {
          userId,
          // An id from a malformed link reads as an event that does not exist.
          eventId: idSchema.catch("none").parse(eventId),
          storage: AsyncStorage,
          callServer: createServerCaller(runtime, userId),
          isOnline: () => onlineManager.isOnline(),
          getDeviceTime: Date.now,
          createScanId: randomUUID,
        },
        await loadScanQueue(runtime),
      ),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
  });
}

/** Follows the door's counters, and refreshes its list while the device is online. */
export function useDoorStatus(door: Door, eventId: string) {
  const snapshot = useSyncExternalStore(door.subscribe, door.getSnapshot);
  const queuedCount = useSyncExternalStore(door.queue.subscribe, () =>
    door.queue.countScans(eventId),
  );
  const { error, refetch } = useQuery({
    queryKey: [getDoorListContract.name, eventId],
    queryFn: ({ signal }) => door.refresh(signal).then(() => null),
    enabled: !snapshot.isRefused,
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
  return {
    ...snapshot,
    queuedCount,
    refreshError: error,
    refresh: () => refetch({ cancelRefetch: false }),
  };
}

export type DoorStatus = ReturnType<typeof useDoorStatus>;
