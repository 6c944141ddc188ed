import AsyncStorage from "@react-native-async-storage/async-storage";
import { DomainError } from "@tamani/domain";
import type { z } from "zod";

const KEY_PREFIX = "tamani.store.";

/** Declares a value kept on the device. A change of format needs a new key and a migration. */
export interface StoredValue<T> {
  /** Ends with the format version: "settings.v1". */
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

async function listStorageKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + keyPrefix));
}

/** Small durable values, loaded once at launch so that screens read them synchronously. */
export class DeviceStore {
  private readonly values = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(private readonly storedJson: Map<string, string | null>) {}

  static async load(): Promise<DeviceStore> {
    try {
      return new DeviceStore(new Map(await AsyncStorage.multiGet(await listStorageKeys(""))));
    } catch (cause) {
      // An empty store in its place would overwrite the device id, and so lose a guest's tickets.
      throw new DomainError("STORAGE_FAILED", {}, { cause });
    }
  }

  get<T>(definition: StoredValue<T>): T {
    if (!this.values.has(definition.key)) this.values.set(definition.key, this.parse(definition));
    return this.values.get(definition.key) as T;
  }

  /**
   * Applies `getNextValue` after earlier updates. Readers see the new value only once it is on
   * disk, so the app never shows as saved what a restart would lose.
   */
  update<T>(definition: StoredValue<T>, getNextValue: (value: T) => T): Promise<void> {
    return this.enqueue(async () => {
      const value = getNextValue(this.get(definition));
      await AsyncStorage.setItem(KEY_PREFIX + definition.key, JSON.stringify(value)).catch(
        (cause: unknown) => {
          throw new DomainError("STORAGE_FAILED", { key: definition.key }, { cause });
        },
      );
      this.values.set(definition.key, value);
    });
  }

  set<T>(definition: StoredValue<T>, value: T): Promise<void> {
    return this.update(definition, () => value);
  }

  /** Resets every value whose key starts with `keyPrefix` to its default. */
  removeAll(keyPrefix: string): Promise<void> {
    return this.enqueue(async () => {
      const storageKeys = await listStorageKeys(keyPrefix);
      await AsyncStorage.multiRemove(storageKeys);
      for (const storageKey of storageKeys) {
        this.storedJson.delete(storageKey);
        this.values.delete(storageKey.slice(KEY_PREFIX.length));
      }
    });
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private parse<T>({ key, schema, defaultValue }: StoredValue<T>): T {
    const json = this.storedJson.get(KEY_PREFIX + key);
    if (!json) return defaultValue;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return defaultValue;
    }
  }

  private enqueue(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite
      .then(write)
      .then(() => this.listeners.forEach((listener) => listener()));
    // The caller receives the rejection; the queue only needs to continue.
    this.lastWrite = result.catch(() => {});
    return result;
  }
}
