import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Makes queries pause while offline, and refetch on reconnection and on return to the app. */
export function connectQueriesToDevice(): void {
  // The default probe polls a third-party URL, which costs data and can fail while ours works.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports no network change that happened while the app was in the background.
      if (state === "active") void NetInfo.refresh();
      setFocused(state === "active");
    });
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
