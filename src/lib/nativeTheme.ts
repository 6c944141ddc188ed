import { Appearance } from "react-native";
import { STORED_SETTINGS } from "@/contexts/settings";
import type { DeviceStore } from "@/services/deviceStore";

/** Applies the selected theme to what the system draws: dialogs, pickers and the navigation bar. */
export function syncNativeTheme(deviceStore: DeviceStore): void {
  let appliedTheme = "system";
  function applyTheme() {
    const { theme } = deviceStore.get(STORED_SETTINGS);
    if (theme === appliedTheme) return;
    appliedTheme = theme;
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  }
  applyTheme();
  deviceStore.subscribe(applyTheme);
}
