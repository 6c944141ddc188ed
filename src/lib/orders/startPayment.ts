import { getErrorCode, startPaymentContract, type Operator } from "@tamani/domain";
import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { Linking } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { callFunction } from "../callFunction";
import { cacheOrderResponse } from "./order";

const MAX_RETRY_COUNT = 2;
const MUTATION_KEY = [startPaymentContract.name];

/** Wave and Orange are paid through a link; the others send a prompt to the payer's phone. */
export function hasPaymentPage(operator: Operator): boolean {
  return operator === "wave" || operator === "orange";
}

/**
 * Requests the debit and opens the operator's page, if it has one. The server debits at most once,
 * so a repeat only reopens the page. Call it only in answer to a press.
 */
export function useStartPayment() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (orderId: string) => {
      const response = await callFunction(runtime, startPaymentContract, { orderId });
      cacheOrderResponse(queryClient, response);
      if (response.paymentUrl) await Linking.openURL(response.paymentUrl);
      return response;
    },
    retry: (failureCount, error) =>
      getErrorCode(error) === "NETWORK" && failureCount < MAX_RETRY_COUNT,
  });
}

/** Also true for a request that the previous screen began. */
export function useIsPaymentStarting(orderId: string): boolean {
  const mutationCount = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => state.variables === orderId,
  });
  return mutationCount > 0;
}
