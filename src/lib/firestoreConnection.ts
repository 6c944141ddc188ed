import { onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";

/**
 * Firestore detects a reconnection only through a browser's `online` event. On a phone, its
 * listeners would otherwise wait out a backoff of about a minute.
 */
export function restartFirestoreOnReconnection(firestore: Firestore): () => void {
  return onlineManager.subscribe((isOnline) => {
    if (isOnline) void disableNetwork(firestore).then(() => enableNetwork(firestore));
  });
}
