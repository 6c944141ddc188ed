import AsyncStorage from "@react-native-async-storage/async-storage";
import { storeTickets } from "@test/app/wallet";
import { buildTicket, createId } from "@test/builders";
import { DeviceStore } from "@/services/deviceStore";
import { listWalletTickets, readWallet, updateWallet } from "./walletStore";

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

async function createStore(tickets) {
  const deviceStore = await DeviceStore.load();
  await storeTickets(tickets)({ deviceStore });
  return { deviceStore, baseline: readWallet(deviceStore, null) };
}

async function readAfterRestart() {
  return listWalletTickets(readWallet(await DeviceStore.load(), null));
}

test("keeps the other tickets when one is unreadable", async () => {
  const [damagedTicket, intactTicket] = [buildTicket(), buildTicket()];
  await createStore([{ ...damagedTicket, qrSecret: 7 }, intactTicket]);
  expect(await readAfterRestart()).toEqual([intactTicket]);
});

test("replaces an unreadable ticket when it is downloaded again", async () => {
  const ticket = buildTicket();
  await createStore([{ ...ticket, qrSecret: 7 }]);
  await createStore([ticket]);
  expect(await readAfterRestart()).toEqual([ticket]);
});

test("does not let a slow response overwrite a newer ticket", async () => {
  const ticket = buildTicket();
  const { deviceStore, baseline } = await createStore([ticket]);
  await storeTickets([{ ...ticket, status: "used" }])({ deviceStore });
  await updateWallet(deviceStore, null, { baseline, saved: [ticket] });
  expect(await readAfterRestart()).toMatchObject([{ status: "used" }]);
});

test("does not let a slow response bring back a removed ticket", async () => {
  const ticket = buildTicket();
  const { deviceStore, baseline } = await createStore([ticket]);
  await updateWallet(deviceStore, null, { baseline, removed: [ticket] });
  await updateWallet(deviceStore, null, { baseline, saved: [ticket] });
  expect(await readAfterRestart()).toEqual([]);
});

test("writes nothing when the tickets have not changed", async () => {
  const ticket = buildTicket();
  const { deviceStore } = await createStore([ticket]);
  AsyncStorage.setItem.mockClear();
  await storeTickets([JSON.parse(JSON.stringify(ticket))])({ deviceStore });
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test("stores nothing for a member who has signed out", async () => {
  const { deviceStore } = await createStore([]);
  await expect(storeTickets([buildTicket()], "awa")({ deviceStore })).rejects.toMatchObject({
    code: "SIGN_IN_REQUIRED",
  });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("keeps every entry below Android's limit with 6,000 tickets", async () => {
  await createStore(Array.from({ length: 6000 }, () => buildTicket({ orderId: createId() })));
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = entries.map(([, json]) => Buffer.byteLength(json));
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeGreaterThan(
    ANDROID_ENTRY_LIMIT_BYTES,
  );
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});
