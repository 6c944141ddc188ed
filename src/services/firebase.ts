import AsyncStorage from "@react-native-async-storage/async-storage";
import { FUNCTIONS_REGION } from "@tamani/domain";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";

declare module "firebase/auth" {
  // Exported by the React Native build of the package, but missing from its default types.
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function getProductionFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  functionsUrl: string,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
  };
}
