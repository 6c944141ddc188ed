import { bytesToHex } from "@noble/hashes/utils.js";
import { envelopeSchema } from "@tamani/domain";
import { getRandomValues } from "expo-crypto";
import type { DeviceStore, StoredValue } from "@/services/deviceStore";

const STORED_DEVICE_ID: StoredValue<string | null> = {
  key: "deviceId.v1",
  schema: envelopeSchema.shape.deviceId,
  defaultValue: null,
};

/** Returns the guest credential of this device, and creates it on the first launch. */
export async function loadDeviceId(deviceStore: DeviceStore): Promise<string> {
  const storedId = deviceStore.get(STORED_DEVICE_ID);
  if (storedId) return storedId;
  const deviceId = bytesToHex(getRandomValues(new Uint8Array(32)));
  await deviceStore.set(STORED_DEVICE_ID, deviceId);
  return deviceId;
}
