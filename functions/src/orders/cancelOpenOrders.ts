import type { Query } from "firebase-admin/firestore";
import type { Context } from "../context";
import { cancelOrder } from "./cancelOrder";
import type { OrderDocument } from "./orderDocument";

/**
 * Cancels one page of the pending and paid orders of `query`, and returns them. A cancelled order
 * leaves the query, so a job needs no cursor and ends on an empty page.
 */
export async function cancelOpenOrders(
  context: Context,
  query: Query<OrderDocument>,
  pageSize: number,
): Promise<OrderDocument[]> {
  const { docs } = await query.where("status", "in", ["pending", "paid"]).limit(pageSize).get();
  const orders = docs.map((document) => document.data());
  await Promise.all(orders.map((order) => cancelOrder(context, order)));
  return orders;
}
