import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from "firebase-admin/firestore";
import { createBatcher } from "./batcher";

/** Concurrent reads share one request. Each is sent after its call, so none is stale. */
export function createDocumentReader(firestore: Firestore) {
  const enqueue = createBatcher(
    { maxBatchSize: Infinity, intervalMs: 0 },
    (getReferences: () => DocumentReference[]) => firestore.getAll(...getReferences()),
  );
  return <T extends DocumentData>(reference: DocumentReference<T>) =>
    enqueue("", reference) as Promise<DocumentSnapshot<T>>;
}

export type DocumentReader = ReturnType<typeof createDocumentReader>;
