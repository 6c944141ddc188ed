import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { DomainError } from "@tamani/domain";
import type { z } from "zod";

/** The door's data is too large for the device store, which loads every value at launch. */
export type DoorStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

export async function listKeys(storage: DoorStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Returns the value of each key, or null where it is absent or does not match `schema`. */
export async function readValues<T>(storage: DoorStorage, keys: string[], schema: z.ZodType<T>) {
  // AsyncStorage rejects an empty list of keys.
  const entries = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  return keys.map((key) => {
    try {
      return schema.parse(JSON.parse(entries.get(key) ?? ""));
    } catch {
      return null;
    }
  });
}

export async function writeValues(storage: DoorStorage, entries: [string, unknown][]) {
  if (entries.length === 0) return;
  await storage
    .multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]))
    .catch((cause: unknown) => {
      throw new DomainError("STORAGE_FAILED", {}, { cause });
    });
}

export async function removeKeys(storage: DoorStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}
