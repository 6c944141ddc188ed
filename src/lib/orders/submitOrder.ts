import { createOrderContract, getErrorCode, type Order } from "@tamani/domain";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/contexts/runtime";
import { useSettings } from "@/contexts/settings";
import { playHaptic } from "@/services/haptics";
import { callFunction } from "../callFunction";
import { useAttemptStore, type OrderResponse, type OrderValues } from "./attempts";
import { cacheOrderResponse } from "./order";
import { useStartPayment } from "./startPayment";

/** After these errors the order may exist, so the next attempt must repeat the key. */
function isOutcomeUnknown(error: unknown): boolean {
  return ["NETWORK", "INTERNAL"].includes(getErrorCode(error));
}

function isExpiredUnstarted({ order, serverTime }: OrderResponse): boolean {
  const isOverdue = order.status === "pending" && serverTime >= order.expiresAt;
  return !order.isPaymentStarted && (order.status === "expired" || isOverdue);
}

interface SubmitCallbacks {
  onCreated: (order: Order) => void;
  onError?: (error: Error) => void;
}

/** Creates an order exactly once, whatever is repeated or lost, then starts its payment. */
export function useSubmitOrder({ onCreated, onError }: SubmitCallbacks) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { locale } = useSettings();
  const attemptStore = useAttemptStore();
  const startPayment = useStartPayment();

  async function sendAttempt(values: OrderValues) {
    const idempotencyKey = await attemptStore.reserveKey(values);
    try {
      const request = { ...values, idempotencyKey, locale };
      return { ...(await callFunction(runtime, createOrderContract, request)), idempotencyKey };
    } catch (error) {
      if (!isOutcomeUnknown(error)) await attemptStore.removeAttempt(idempotencyKey);
      throw error;
    }
  }

  async function createOrder(values: OrderValues): Promise<Order> {
    let response = await sendAttempt(values);
    // A repeated key can return an order that expired while its first response was lost.
    if (isExpiredUnstarted(response)) {
      await attemptStore.removeAttempt(response.idempotencyKey);
      response = await sendAttempt(values);
    }
    await attemptStore.saveOrderId(response.idempotencyKey, response.order.id);
    cacheOrderResponse(queryClient, response);
    return response.order;
  }

  const mutation = useMutation({ mutationFn: createOrder });

  // These callbacks run only while the screen is mounted, so a buyer who left is not debited.
  function submitOrder(values: OrderValues): void {
    mutation.mutate(values, {
      onSuccess(order) {
        if (order.status === "pending") startPayment.mutate(order.id);
        onCreated(order);
      },
      onError(error) {
        playHaptic("error");
        onError?.(error);
      },
    });
  }

  return {
    submitOrder,
    isSubmitting: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
