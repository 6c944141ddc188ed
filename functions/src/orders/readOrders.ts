import type { getReceiptContract, listOrdersContract } from "@tamani/domain";
import { DomainError } from "@tamani/domain";
import type { Context } from "../context";
import type { Caller } from "../runtime/caller";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { readPurchase, type Purchase } from "./changeOrder";
import { getOrders } from "./orderDocument";

const PAGE_SIZE = 30;

/** Accepts the device's guest orders too, so that signing in does not interrupt a payment. */
export async function readOwnPurchase(
  context: Context,
  { ownerKey, deviceOwnerKey }: Caller,
  orderId: string,
): Promise<Purchase> {
  const purchase = await readPurchase(context, orderId);
  if (purchase && [ownerKey, deviceOwnerKey].includes(purchase.order.ownerKey)) return purchase;
  throw new DomainError("NOT_FOUND", { collection: "orders" });
}

export const listOrders: Handler<typeof listOrdersContract> = async (context, caller, request) => {
  const { items, nextCursor } = await readPage(
    getOrders(context.firestore).where("ownerKey", "==", caller.ownerKey),
    { sortField: "createdAt", direction: "desc", pageSize: PAGE_SIZE, cursor: request.cursor },
  );
  return { orders: items, nextCursor };
};

export const getReceipt: Handler<typeof getReceiptContract> = async (context, caller, request) => {
  const { order, payment } = await readOwnPurchase(context, caller, request.orderId);
  return { order, payerPhone: payment.payerPhone, operatorReference: payment.transactionId };
};
