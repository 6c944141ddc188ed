import AsyncStorage from "@react-native-async-storage/async-storage";
import { SECOND_MS, uploadScansContract } from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useRuntime, type Runtime } from "@/contexts/runtime";
import { useMember } from "@/contexts/session";
import { callFunction } from "../callFunction";
import type { CallServer } from "./doorServer";
import { ScanQueue } from "./scanQueue";
import { removeStaleLists } from "./storedLists";

const UPLOAD_INTERVAL_MS = 15 * SECOND_MS;

const queues = new WeakMap<Runtime, Promise<ScanQueue>>();

/** The scanner and the background upload share one queue. */
export function loadScanQueue(runtime: Runtime): Promise<ScanQueue> {
  const queue = queues.get(runtime) ?? ScanQueue.load(AsyncStorage);
  queues.set(runtime, queue);
  queue.catch(() => queues.delete(runtime));
  return queue;
}

export function createServerCaller(runtime: Runtime, userId: string | null): CallServer {
  return (contract, request) => callFunction(runtime, contract, request, { userId });
}

/**
 * Uploads queued scans as whoever is signed in: at launch, on reconnection, on return to the app
 * and at an interval. Also removes the lists that the device must no longer hold.
 */
export function useScanQueueSync(): void {
  const runtime = useRuntime();
  const userId = useMember()?.id ?? null;

  const uploadQueue = useMemo(() => {
    const refusedEventIds = new Set<string>();
    return async () => {
      const queue = await loadScanQueue(runtime);
      await queue.upload(createServerCaller(runtime, userId), refusedEventIds);
      return null;
    };
  }, [runtime, userId]);

  useQuery({
    queryKey: [uploadScansContract.name, userId],
    queryFn: uploadQueue,
    enabled: userId !== null,
    refetchInterval: UPLOAD_INTERVAL_MS,
    retry: false,
    notifyOnChangeProps: [],
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => {
    void removeStaleLists(AsyncStorage, userId, Date.now());
  }, [userId]);
}
