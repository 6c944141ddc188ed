import {
  grantStaffAccessContract,
  listEventStaffContract,
  revokeStaffAccessContract,
} from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallableMutation, useCallableQuery } from "../callableHooks";

export function useEventStaff(eventId: string) {
  return useCallableQuery(listEventStaffContract, { eventId });
}

/** Also after a failure, because a request whose answer was lost may have taken effect. */
function useStaffMutationOptions() {
  const queryClient = useQueryClient();
  return {
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: [listEventStaffContract.name] }),
  };
}

export function useGrantStaffAccess() {
  return useCallableMutation(grantStaffAccessContract, useStaffMutationOptions());
}

export function useRevokeStaffAccess() {
  return useCallableMutation(revokeStaffAccessContract, useStaffMutationOptions());
}
