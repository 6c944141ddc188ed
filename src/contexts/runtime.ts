import { createContext, use, useSyncExternalStore } from "react";
import type { Services } from "@/services";
import type { DeviceStore, StoredValue } from "@/services/deviceStore";

/** The injected services and the state that is loaded before the first screen. */
export interface Runtime extends Services {
  deviceStore: DeviceStore;
  deviceId: string;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeContext");
  return runtime;
}

export function useStoredValue<T>(definition: StoredValue<T>): T {
  const { deviceStore } = useRuntime();
  return useSyncExternalStore(deviceStore.subscribe, () => deviceStore.get(definition));
}
