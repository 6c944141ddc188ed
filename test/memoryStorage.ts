import type { DoorStorage } from "@/lib/door/storage";

/** The part of AsyncStorage that the door uses, over a map that a test can inspect. */
export function createMemoryStorage(entries = new Map<string, string>()) {
  const storage: DoorStorage = {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  return { ...storage, entries };
}
