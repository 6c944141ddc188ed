import { DomainError } from "@tamani/domain";
import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Firestore,
} from "firebase-admin/firestore";

/** Types a collection that only these functions write. */
export function getCollection<T extends DocumentData>(firestore: Firestore, path: string) {
  return firestore.collection(path) as CollectionReference<T, T>;
}

export function requireData<T>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (!data) throw new DomainError("NOT_FOUND", { collection: snapshot.ref.parent.id });
  return data;
}
