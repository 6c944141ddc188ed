import type { Order, SalesTotals } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

/** `orders/{id}`. */
export type OrderDocument = Order & {
  /** The buyer's `Caller.ownerKey`. It changes when a guest's orders move to an account. */
  ownerKey: string;
};

export function getOrders(firestore: Firestore) {
  return getCollection<OrderDocument>(firestore, "orders");
}

export function getSalesTotals(firestore: Firestore) {
  return getCollection<SalesTotals>(firestore, "salesTotals");
}
