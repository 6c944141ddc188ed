import {
  claimTicketsContract,
  listOrdersContract,
  listTicketsContract,
  requestClaimCodeContract,
} from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallableMutation } from "../callableHooks";

export function useRequestClaimCode() {
  return useCallableMutation(requestClaimCodeContract);
}

export function useClaimTickets() {
  const queryClient = useQueryClient();
  return useCallableMutation(claimTicketsContract, {
    // Also after a failure: the tickets may have moved although the response was lost.
    onSettled() {
      // A reset makes an empty wallet show as loading, not as empty, until the tickets arrive.
      void queryClient.resetQueries({ queryKey: [listTicketsContract.name] });
      void queryClient.resetQueries({ queryKey: [listOrdersContract.name] });
    },
  });
}
