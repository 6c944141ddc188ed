import { getOnlineUrlContract } from "@tamani/domain";
import { useCallableQuery } from "../callableHooks";

/** Never cached on disk or reused, because a purchase or a transfer changes the answer. */
export function useOnlineUrl(eventId: string) {
  return useCallableQuery(getOnlineUrlContract, { eventId }, { staleTime: 0, gcTime: 0 });
}
