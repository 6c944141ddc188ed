import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { DeviceStore } from "./deviceStore";

const COUNTER = { key: "counter.v1", schema: z.number(), defaultValue: 0 };

test("a value survives a restart", async () => {
  await (await DeviceStore.load()).set(COUNTER, 3);
  expect((await DeviceStore.load()).get(COUNTER)).toBe(3);
});

test("concurrent updates all apply", async () => {
  const store = await DeviceStore.load();
  await Promise.all([1, 2, 3].map(() => store.update(COUNTER, (count) => count + 1)));
  expect(store.get(COUNTER)).toBe(3);
});

test("a corrupt entry reads as the default", async () => {
  await AsyncStorage.setItem("tamani.store.counter.v1", "{");
  expect((await DeviceStore.load()).get(COUNTER)).toBe(0);
});

test("a failed write is reported and keeps the previous value", async () => {
  const store = await DeviceStore.load();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await expect(store.set(COUNTER, 1)).rejects.toMatchObject({ code: "STORAGE_FAILED" });
  expect(store.get(COUNTER)).toBe(0);
});

test("removing by prefix keeps the other values", async () => {
  const memberCounter = { ...COUNTER, key: "member/awa/counter.v1" };
  const store = await DeviceStore.load();
  await store.set(COUNTER, 1);
  await store.set(memberCounter, 2);
  await store.removeAll("member/awa/");
  expect([store.get(COUNTER), store.get(memberCounter)]).toEqual([1, 0]);
});
