import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { AppState } from "react-native";
import { restartFirestoreOnReconnection } from "./firestoreConnection";
import { connectQueriesToDevice } from "./network";

jest.mock("firebase/firestore", () => ({
  disableNetwork: jest.fn(async () => {}),
  enableNetwork: jest.fn(async () => {}),
}));

test("a return to the app reads the network state again", () => {
  connectQueriesToDevice();
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  changeAppState("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("a reconnection restarts Firestore's streams", async () => {
  const unsubscribe = restartFirestoreOnReconnection({});
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  unsubscribe();
  await waitFor(() => expect(enableNetwork).toHaveBeenCalledTimes(1));
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});
