import { browserLocalPersistence, connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClients, type FirebaseClients } from "@/services/firebase";
import { PORTS, PROJECT_ID } from "../addresses";

export function connectToEmulators(host: string, isBrowser: boolean): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: "demo" },
    isBrowser ? browserLocalPersistence : undefined,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return clients;
}
