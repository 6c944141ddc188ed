import type { User } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

export function getUsers(firestore: Firestore) {
  return getCollection<User>(firestore, "users");
}
