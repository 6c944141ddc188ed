import {
  getErrorCode,
  idSchema,
  listOrdersContract,
  orderSchema,
  refreshOrderContract,
  SECOND_MS,
  type Order,
  type OrderStatus,
} from "@tamani/domain";
import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRuntime } from "@/contexts/runtime";
import { callFunction } from "../callFunction";
import { useLiveDocument } from "../liveQuery";
import type { OrderResponse } from "./attempts";

const POLL_INTERVAL_MS = 6 * SECOND_MS;

/** An order only moves to a higher rank, so the rank tells which of two copies is newer. */
const STATUS_RANKS: Record<OrderStatus, number> = {
  pending: 1,
  failed: 2,
  expired: 2,
  paid: 3,
  refund_pending: 4,
  refunded: 5,
};

function getRank({ status, isPaymentStarted }: Order): number {
  return status === "pending" && !isPaymentStarted ? 0 : STATUS_RANKS[status];
}

function selectNewerOrder(preferred: Order | null | undefined, other: Order | undefined) {
  return !preferred || (other && getRank(other) > getRank(preferred)) ? other : preferred;
}

function getQueryKey(orderId: string) {
  return [refreshOrderContract.name, orderId];
}

function measureClockOffset({ order, serverTime }: OrderResponse) {
  return { order, clockOffsetMs: serverTime - Date.now() };
}

/** Lets the payment screen show a callable's answer before its listener connects. */
export function cacheOrderResponse(queryClient: QueryClient, response: OrderResponse): void {
  queryClient.setQueryData(getQueryKey(response.order.id), measureClockOffset(response));
}

/**
 * Follows an order through a listener and, while it is pending, by polling, which covers a lost
 * callback and a listener that cannot connect. `data` is null when the caller has no such order.
 */
export function useOrder(orderId: string) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isValidId = idSchema.safeParse(orderId).success;
  const listener = useLiveDocument(isValidId ? `orders/${orderId}` : null, orderSchema);
  const poll = useQuery({
    queryKey: getQueryKey(orderId),
    queryFn: () =>
      callFunction(runtime, refreshOrderContract, { orderId }).then(measureClockOffset),
    enabled: isValidId,
    retry: false,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: ({ state }) => {
      const status = selectNewerOrder(listener.data, state.data?.order)?.status ?? "pending";
      return status === "pending" && getErrorCode(state.error) !== "NOT_FOUND" && POLL_INTERVAL_MS;
    },
  });
  const isUnknown = !isValidId || getErrorCode(poll.error) === "NOT_FOUND";
  const order = isUnknown ? null : selectNewerOrder(listener.data, poll.data?.order);

  useEffect(() => {
    if (order?.status) void queryClient.invalidateQueries({ queryKey: [listOrdersContract.name] });
  }, [order?.status, order?.isUnderReview, queryClient]);

  return {
    data: order,
    error: poll.error,
    refetch: poll.refetch,
    /** Server time minus device time; null until the server has answered. */
    clockOffsetMs: poll.data?.clockOffsetMs ?? null,
  };
}

export type OrderQuery = ReturnType<typeof useOrder>;
