import { PROJECT_ID } from "../addresses";

export const FIREBASE_ARGUMENTS = ["--config", "firebase.dev.json", "--project", PROJECT_ID];

/** Keeps the Google and Expo tools from contacting their cloud services. */
export const LOCAL_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  FUNCTIONS_DISCOVERY_TIMEOUT: "60",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};
