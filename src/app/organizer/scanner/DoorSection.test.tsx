import AsyncStorage from "@react-native-async-storage/async-storage";
import { listDoorEventsContract, uploadScansContract } from "@tamani/domain";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildUser } from "@test/builders";
import { STORED_MEMBER } from "@/contexts/session";
import { DoorList } from "@/lib/door/doorList";
import { ScanQueue } from "@/lib/door/scanQueue";
import { getListPrefix, readListHeaders } from "@/lib/door/storedLists";

const event = buildEvent();

async function storeList(userId) {
  const list = await DoorList.load(AsyncStorage, getListPrefix(userId, event.id));
  list.state = { event, soldCount: 0, clockOffsetMs: 0, cursor: "end", downloadedAt: 1 };
  await list.save();
}

test("a staff grant leads to the event's scanner", async () => {
  mockFunction(listDoorEventsContract, () => ({ events: [event] }));
  const { navigation } = await renderScreen("Profile", { member: buildUser() });

  await pressButton(/Scan tickets/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Scanner",
    params: { eventId: event.id },
  });
  await screen.findByRole("progressbar", { name: "Loading" });
});

test("a guest asks for no door events", async () => {
  const listDoorEvents = mockFunction(listDoorEventsContract, () => ({ events: [event] }));

  await renderScreen("Profile");

  expect(listDoorEvents).not.toHaveBeenCalled();
});

test("offline, an organizer reaches the scanner of a downloaded list", async () => {
  const member = buildUser({ isOrganizer: true });
  await storeList(member.id);

  await renderScreen("Profile", { member, isOnline: false });

  expect(await screen.findByRole("button", { name: /Scan tickets/ })).toBeOnTheScreen();
});

test("signing out removes the member's lists", async () => {
  const member = buildUser();
  await storeList(member.id);
  const { runtime } = await renderScreen("Profile", { member });
  expect(await readListHeaders(AsyncStorage, member.id)).toHaveLength(1);

  await act(() => runtime.deviceStore.set(STORED_MEMBER, null));

  await waitFor(async () => expect(await readListHeaders(AsyncStorage, member.id)).toEqual([]));
});

test("queued scans upload on reconnection, with the scanner closed", async () => {
  const scan = {
    scanId: "scan",
    code: { kind: "ticketId", value: "a" },
    gateName: null,
    scannedAt: 1,
  };
  await (await ScanQueue.load(AsyncStorage)).addScan(event.id, { ...scan, qrDigest: "digest" });
  const uploadScans = mockFunction(uploadScansContract, () => ({}));
  await renderScreen("Profile", { member: buildUser(), isOnline: false });

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(uploadScans).toHaveBeenCalledTimes(1));
  expect(uploadScans.mock.lastCall[0]).toMatchObject({ eventId: event.id, scans: [scan] });
});
