import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import NetInfo from "@react-native-community/netinfo";
import { renderAsync, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
// Transforming every screen on a cold cache must not count against a test's timeout.
import "@/app/App";

jest.unmock("firebase/auth");
jest.unmock("firebase/firestore");
jest.unmock("firebase/functions");
jest.mock("expo-notifications", () => ({
  setNotificationHandler: () => {},
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ status: "undetermined", granted: false, canAskAgain: true }),
  getLastNotificationResponse: () => null,
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@rnmapbox/maps", () => ({
  setAccessToken: async () => {},
  setTelemetryEnabled: () => {},
}));
jest.mock("@react-native-google-signin/google-signin", () => ({ GoogleSignin: {} }));

beforeEach(() => {
  Object.assign(process.env, parseEnv(readFileSync(`${__dirname}/.env.example`, "utf8")));
  // The Firebase SDK is real here, so the device is offline and no request can leave the test.
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  globalThis.fetch = jest.fn().mockRejectedValue(new Error("The test has no network"));
});

test("the entry point renders onboarding with the values of .env.example", async () => {
  const consoleError = jest.spyOn(console, "error");
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("./index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  await renderAsync(<RootComponent />);

  expect(await screen.findByRole("button", { name: /guest/ })).toBeOnTheScreen();
  // A crashed background task shows only in the log.
  expect(consoleError.mock.calls.flat()).not.toContainEqual(expect.any(Error));
});

test("the entry point names a missing value", () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  expect(() => jest.isolateModules(() => jest.requireActual("./index"))).toThrow(
    "EXPO_PUBLIC_FIREBASE_APP_ID",
  );
});
