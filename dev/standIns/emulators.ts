import { browserLocalPersistence, connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { createFirebaseClients, type FirebaseClients } from "@/services/firebase";
import { getFunctionsUrl, PORTS, PROJECT_ID } from "../addresses";

export function connectToEmulators(host: string, isBrowser: boolean): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: "demo" },
    getFunctionsUrl(host),
    isBrowser ? browserLocalPersistence : undefined,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  return clients;
}
