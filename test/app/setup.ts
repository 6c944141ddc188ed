import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { resetBackend } from "./backend";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => {
  const { randomUUID, getRandomValues } = jest.requireActual("node:crypto");
  return { randomUUID, getRandomValues };
});
// Native layout does not run under Jest, so FlashList is told the size of a phone and of a row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
jest.mock("firebase/auth", () => jest.requireActual("./firebaseDoubles").authDouble);
jest.mock("firebase/firestore", () => jest.requireActual("./firebaseDoubles").firestoreDouble);
jest.mock("firebase/functions", () => jest.requireActual("./firebaseDoubles").functionsDouble);

configure({ asyncUtilTimeout: 10_000 });

// Query observers are notified from a timer, outside the `act` scope of whatever caused the change.
notifyManager.setNotifyFunction((notify) => act(notify));

// The query cache schedules garbage collection days ahead, which must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  jest.clearAllMocks();
  resetBackend();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
