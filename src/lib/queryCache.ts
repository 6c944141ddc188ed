import AsyncStorage from "@react-native-async-storage/async-storage";
import { getErrorCode, MINUTE_MS } from "@tamani/domain";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import { CACHE_LIFETIME_MS, deserializeCache, serializeCache } from "./queryCacheFormat";

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          getErrorCode(error) === "NETWORK" && failureCount < MAX_RETRY_COUNT,
      },
      // A paused mutation would run later, when the user no longer expects it.
      mutations: { networkMode: "always" },
    },
  });
}

export function createPersistOptions(): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "tamani.cache.v1",
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
