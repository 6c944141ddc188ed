import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

export type CameraAccess = "loading" | "granted" | "unasked" | "denied" | "blocked" | "failed";

export function useCameraAccess() {
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  function getAccess(): CameraAccess {
    if (!permission) return "loading";
    if (permission.granted) return hasFailed ? "failed" : "granted";
    if (permission.status === "undetermined") return "unasked";
    return permission.canAskAgain ? "denied" : "blocked";
  }

  return {
    access: getAccess(),
    reportFailure: () => setHasFailed(true),
    requestAccess() {
      setHasFailed(false);
      void requestPermission();
    },
  };
}
