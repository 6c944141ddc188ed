import { listEventsByIdContract, listEventsContract } from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";

const LIST_QUERY_NAMES = [
  listEventsContract.name,
  listEventsByIdContract.name,
  "listMapEvents",
  "listOrganizerEvents",
];

/** Returns the function that refreshes every list in which an event or a draft can appear. */
export function useInvalidateEventLists() {
  const queryClient = useQueryClient();
  return () => {
    for (const name of LIST_QUERY_NAMES) void queryClient.invalidateQueries({ queryKey: [name] });
  };
}
