import { MINUTE_MS, SECOND_MS, type Coordinates } from "@tamani/domain";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

export type DeviceLocation =
  | { status: "found"; position: Coordinates }
  | { status: "undetermined" | "denied" | "unavailable"; position: null };

/** expo-location has no timeout of its own, and a phone indoors may never get a position. */
function rejectAfterTimeout<T>(promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function readPosition(canPrompt: boolean): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: canPrompt,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Never rejects, and shows a system dialog only when `canPrompt` is set. */
export async function readLocation({ canPrompt }: { canPrompt: boolean }): Promise<DeviceLocation> {
  try {
    const { status } = await (canPrompt
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (status === PermissionStatus.UNDETERMINED) return { status: "undetermined", position: null };
    if (status === PermissionStatus.DENIED) return { status: "denied", position: null };
    return { status: "found", position: await rejectAfterTimeout(readPosition(canPrompt)) };
  } catch {
    return { status: "unavailable", position: null };
  }
}
