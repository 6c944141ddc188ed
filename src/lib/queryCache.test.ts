import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, listedEventSchema, listEventsContract } from "@tamani/domain";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { buildEvent } from "@test/builders";
import { getLiveQueryKey } from "./liveQuery";
import { createPersistOptions, createQueryClient } from "./queryCache";
import { MAX_CACHE_LENGTH } from "./queryCacheFormat";

const STORAGE_KEY = "tamani.cache.v1";
const meta = { isPersisted: true };

function getEventKey(event) {
  return getLiveQueryKey(`events/${event.id}`);
}

function saveCache(queryClient) {
  return persistQueryClientSave({ queryClient, ...createPersistOptions() });
}

/** Each event is saved a millisecond after the previous one. */
async function saveEvents(events, { updatedAt = Date.now(), isPersisted = true } = {}) {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(["live"], { meta: { isPersisted } });
  events.forEach((event, index) =>
    queryClient.setQueryData(getEventKey(event), event, { updatedAt: updatedAt + index }),
  );
  await saveCache(queryClient);
}

async function restoreCache() {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions() });
  return queryClient;
}

async function restoreEvents(events) {
  const queryClient = await restoreCache();
  return events.map((event) => queryClient.getQueryData(getEventKey(event)));
}

test("a list is readable after two restarts", async () => {
  const queryClient = createQueryClient();
  const queryKey = [listEventsContract.name, {}];
  const data = await queryClient.fetchInfiniteQuery({
    queryKey,
    queryFn: () => ({ events: [listedEventSchema.parse(buildEvent())], nextCursor: null }),
    initialPageParam: null,
    meta,
  });
  await saveCache(queryClient);

  await saveCache(await restoreCache());

  expect((await restoreCache()).getQueryData(queryKey)).toEqual(data);
});

test("a query that is not marked as persisted stays off the disk", async () => {
  await saveEvents([buildEvent()], { isPersisted: false });

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeFalsy();
});

test("a full cache stays within its bound by dropping the oldest entries", async () => {
  const events = Array.from({ length: 200 }, () => buildEvent({ description: "x".repeat(4000) }));

  await saveEvents(events);

  expect((await AsyncStorage.getItem(STORAGE_KEY)).length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  expect(await restoreEvents([events[0], events[199]])).toEqual([undefined, events[199]]);
});

test("a truncated entry is dropped and the others are kept", async () => {
  const events = [buildEvent(), buildEvent()];
  await saveEvents(events);

  await AsyncStorage.setItem(STORAGE_KEY, (await AsyncStorage.getItem(STORAGE_KEY)).slice(0, -50));

  expect(await restoreEvents(events)).toEqual([undefined, events[1]]);
});

test("a document that does not match its schema is dropped", async () => {
  const events = [buildEvent({ artists: null }), buildEvent()];

  await saveEvents(events);

  expect(await restoreEvents(events)).toEqual([undefined, events[1]]);
});

test("a response that does not match its contract is dropped", async () => {
  const queryClient = createQueryClient();
  const queryKey = [listEventsContract.name, {}];
  await queryClient.fetchQuery({ queryKey, queryFn: () => ({ events: [{ id: 1 }] }), meta });

  await saveCache(queryClient);

  expect((await restoreCache()).getQueryData(queryKey)).toBeUndefined();
});

test("an entry older than two weeks is dropped", async () => {
  const events = [buildEvent()];

  await saveEvents(events, { updatedAt: Date.now() - 15 * DAY_MS });

  expect(await restoreEvents(events)).toEqual([undefined]);
});
