import { Appearance } from "react-native";
import { STORED_SETTINGS } from "@/contexts/settings";
import { createTestRuntime } from "@test/app/renderScreen";
import { syncNativeTheme } from "./nativeTheme";

const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

test("applies the stored theme at launch", async () => {
  const { deviceStore } = await createTestRuntime({ settings: { theme: "dark" } });
  syncNativeTheme(deviceStore);
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("removes the override when the system theme is selected", async () => {
  const { deviceStore } = await createTestRuntime({ settings: { theme: "light" } });
  syncNativeTheme(deviceStore);
  await deviceStore.update(STORED_SETTINGS, (settings) => ({ ...settings, theme: "system" }));
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});
