import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import type { Dependencies } from "../../functions/src/context";
import { getFunctionsUrl, getSimulatorUrl, PORTS, PROJECT_ID } from "../addresses";
import { createSimulatorOperators, createSimulatorSmsGateway } from "../simulator/operators";

/** Connects to the emulators and the operator simulator. Call it once per process. */
export function createDevDependencies(): Dependencies {
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = "none";
  const app = initializeApp({ projectId: PROJECT_ID }, "dev");
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    operators: createSimulatorOperators({
      simulatorUrl: getSimulatorUrl(),
      functionsUrl: getFunctionsUrl(),
      logger,
      getCurrentTime: Date.now,
    }),
    sms: createSimulatorSmsGateway(getSimulatorUrl()),
    logger,
    hashKey: "development-only-hash-key-0123456789",
    getCurrentTime: Date.now,
  };
}
