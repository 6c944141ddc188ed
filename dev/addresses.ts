import { FUNCTIONS_REGION } from "@tamani/domain";

export const PROJECT_ID = "demo-tamani";

/** The emulator ports are repeated in firebase.dev.json. */
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, simulator: 4010, metro: 8081 };

/** The `api` function of dev/functions, which serves every other one under its name. */
export function getFunctionsUrl(host = "127.0.0.1"): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/api`;
}

export function getSimulatorUrl(host = "127.0.0.1"): string {
  return `http://${host}:${PORTS.simulator}`;
}
