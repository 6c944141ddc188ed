import { getCurrentPositionAsync } from "expo-location";
import { readLocation } from "./location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({ status: "granted" }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the location is unavailable when no position arrives within 8 seconds", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const location = readLocation({ canPrompt: false });
  await jest.advanceTimersByTimeAsync(8000);

  expect(await location).toEqual({ status: "unavailable", position: null });
});

test("the location is unavailable when location services are off", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await readLocation({ canPrompt: false })).toEqual({
    status: "unavailable",
    position: null,
  });
});
