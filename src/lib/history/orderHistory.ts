import {
  getReceiptContract,
  listOrdersContract,
  orderSchema,
  type Order,
  type ResponseOf,
} from "@tamani/domain";
import { useEffect } from "react";
import { z } from "zod";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { getOwnerKeyPrefix, useMemberId } from "@/contexts/session";
import type { StoredValue } from "@/services/deviceStore";
import { useCallablePages, useCallableQuery } from "../callableHooks";

const STORED_ORDER_COUNT = 100;
const storedOrdersSchema = z.array(orderSchema);
const NO_ORDERS: Order[] = [];

/** The latest orders that History showed, for use without a connection. */
function defineStoredOrders(userId: string | null): StoredValue<Order[]> {
  return {
    key: `${getOwnerKeyPrefix(userId)}history.v1`,
    schema: storedOrdersSchema,
    defaultValue: NO_ORDERS,
  };
}

function selectOrders({ orders }: ResponseOf<typeof listOrdersContract>): Order[] {
  return orders;
}

/** The caller's orders, newest first. They are fetched again whenever `isVisible` becomes true. */
export function useOrderHistory(isVisible: boolean) {
  const { deviceStore } = useRuntime();
  const userId = useMemberId();
  const storedOrders = useStoredValue(defineStoredOrders(userId));
  const query = useCallablePages(listOrdersContract, {}, selectOrders, {
    enabled: isVisible,
    staleTime: 0,
  });
  const orders = query.data;

  useEffect(() => {
    if (!orders) return;
    // The orders stay on the server, so a full device only costs the offline copy.
    deviceStore
      .set(defineStoredOrders(userId), orders.slice(0, STORED_ORDER_COUNT))
      .catch(() => {});
  }, [deviceStore, orders, userId]);

  return { ...query, data: orders ?? (storedOrders.length > 0 ? storedOrders : undefined) };
}

export type Receipt = ResponseOf<typeof getReceiptContract>;

/** Until the server answers, `data` holds History's copy of the order and `isPartial` is true. */
export function useReceipt(orderId: string) {
  const storedOrders = useStoredValue(defineStoredOrders(useMemberId()));
  const query = useCallableQuery(getReceiptContract, { orderId }, { staleTime: 0 });
  const order = storedOrders.find(({ id }) => id === orderId);
  const data: Receipt | undefined =
    query.data ?? (order && { order, payerPhone: null, operatorReference: null });
  return { ...query, data, isPartial: query.data === undefined };
}
