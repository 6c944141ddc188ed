import type { User } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

export function getUsers(firestore: Firestore) {
  return getCollection<User>(firestore, "users");
}

/** Finds the account of `email`, which must be normalized. */
export function createEmailQuery(firestore: Firestore, email: string) {
  return getUsers(firestore).where("email", "==", email).limit(1);
}
