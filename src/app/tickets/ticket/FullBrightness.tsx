import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useSyncExternalStore } from "react";
import { Platform } from "react-native";

let lastChange: Promise<void> = Promise.resolve();

/** Changes run in order, so that full brightness is never read back as the user's own setting. */
function enqueueChange(change: () => Promise<void>): void {
  // Android rejects when its activity is gone, and the code is readable at any brightness.
  lastChange = lastChange.then(change).catch(() => {});
}

/** Returns the function that restores the user's brightness. */
function maximizeBrightness(): () => void {
  let previousBrightness: number | undefined;
  enqueueChange(async () => {
    previousBrightness = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () =>
    enqueueChange(async () => {
      // Android overrides only the app's window. iOS has no override to drop.
      if (Platform.OS === "android") await restoreSystemBrightnessAsync();
      else if (previousBrightness !== undefined) await setBrightnessAsync(previousBrightness);
    });
}

function BrightnessOverride() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => maximizeBrightness(), []);
  return null;
}

/** Keeps the display awake and at full brightness while its screen is in front. */
export function FullBrightness() {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppActive ? <BrightnessOverride /> : null;
}
