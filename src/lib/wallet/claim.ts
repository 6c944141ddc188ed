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
      void queryClient.invalidateQueries({ queryKey: [listTicketsContract.name] });
      void queryClient.invalidateQueries({ queryKey: [listOrdersContract.name] });
    },
  });
}
