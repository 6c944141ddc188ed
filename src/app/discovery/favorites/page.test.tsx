import AsyncStorage from "@react-native-async-storage/async-storage";
import { listEventsByIdContract } from "@tamani/domain";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { onSnapshot } from "firebase/firestore";
import { moveGuestFavorites } from "@/lib/favorites/favorites";
import { getFavoriteIds, getStoredFavorites } from "@/lib/favorites/favoriteState";
import { MEMBER } from "@test/app/account";
import { backend, mockFunction, setDocument } from "@test/app/backend";
import { buildListedEvent, findEventCard } from "@test/app/discovery";
import { setAuthUser } from "@test/app/firebaseDoubles";
import { pressButton } from "@test/app/press";
import { createTestRuntime, renderScreen } from "@test/app/renderScreen";

const EVENT = buildListedEvent({ id: "zouglou", title: "Zouglou" });
const FAVORITE = { userId: MEMBER.id, eventId: EVENT.id, createdAt: 1 };
const FAVORITE_PATH = "users/awa/favorites/zouglou";
const REMOVE_LABEL = "Remove Zouglou from favorites";

function storeFavorite(userId) {
  return ({ deviceStore }) =>
    deviceStore.set(getStoredFavorites(userId), {
      saved: { zouglou: 1 },
      pending: {},
      events: [EVENT],
    });
}

/** Starts from the tabs, under which the synchronization runs. */
async function renderAsMember(options = {}) {
  const { navigation } = await renderScreen("Home", { member: MEMBER, ...options });
  await act(async () => navigation.navigate("Favorites"));
}

test("lists a guest's favorites offline", async () => {
  await renderScreen("Favorites", { isOnline: false, prepare: storeFavorite(null) });

  expect(await findEventCard("Zouglou")).toBeOnTheScreen();
});

test("shows that a favorite has been cancelled since it was saved", async () => {
  mockFunction(listEventsByIdContract, () => ({ events: [{ ...EVENT, status: "cancelled" }] }));

  await renderScreen("Favorites", { prepare: storeFavorite(null) });

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("reports a toggle that the device could not store", async () => {
  await renderScreen("Favorites", { prepare: storeFavorite(null) });
  AsyncStorage.setItem.mockImplementationOnce(() => Promise.reject(new Error("Disk full")));

  await pressButton(REMOVE_LABEL);

  expect(await screen.findByText(/free up/i)).toBeOnTheScreen();
});

test("lists a favorite that the member saved on another device", async () => {
  setDocument(FAVORITE_PATH, FAVORITE);
  mockFunction(listEventsByIdContract, () => ({ events: [EVENT] }));

  await renderAsMember();

  expect(await findEventCard("Zouglou")).toBeOnTheScreen();
});

test("a member's offline removal shows at once and is sent on reconnection", async () => {
  setDocument(FAVORITE_PATH, FAVORITE);
  await renderAsMember({ isOnline: false, prepare: storeFavorite(MEMBER.id) });

  await pressButton(REMOVE_LABEL);
  await screen.findByText("Tap the heart on an event.");
  expect(backend.documents.has(FAVORITE_PATH)).toBe(true);
  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(backend.documents.has(FAVORITE_PATH)).toBe(false));
});

test("a removal made during a lost session is sent after the next sign-in", async () => {
  setDocument(FAVORITE_PATH, FAVORITE);
  await renderAsMember({ prepare: storeFavorite(MEMBER.id) });
  setAuthUser(null);

  await pressButton(REMOVE_LABEL);
  await screen.findByText("Tap the heart on an event.");
  expect(backend.documents.has(FAVORITE_PATH)).toBe(true);
  setAuthUser({ uid: MEMBER.id });

  await waitFor(() => expect(backend.documents.has(FAVORITE_PATH)).toBe(false));
});

test("guest favorites that are moved to a member reach the server", async () => {
  await renderAsMember({
    async prepare(runtime) {
      await storeFavorite(null)(runtime);
      await moveGuestFavorites(runtime, MEMBER.id);
    },
  });

  await waitFor(() => expect(backend.documents.get(FAVORITE_PATH)).toEqual(FAVORITE));
});

test("moving guest favorites leaves none to the device's next guest", async () => {
  const runtime = await createTestRuntime();
  await storeFavorite(null)(runtime);

  await moveGuestFavorites(runtime, MEMBER.id);

  expect(getFavoriteIds(runtime.deviceStore.get(getStoredFavorites(null)))).toEqual([]);
});

test("a member's new phone shows no empty state before the server has answered", async () => {
  const listen = onSnapshot.getMockImplementation();
  onSnapshot.mockImplementation(() => () => {});
  setAuthUser({ uid: MEMBER.id });
  await renderAsMember();
  onSnapshot.mockImplementation(listen);

  expect(await screen.findByLabelText(/^Loading/)).toBeOnTheScreen();
  expect(screen.queryByText(/Tap the heart/)).toBeNull();
});
