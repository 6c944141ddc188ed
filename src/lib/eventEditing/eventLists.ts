import {
  getEventStatisticsContract,
  listEventsByIdContract,
  listEventsContract,
  listMapEventsContract,
  listOrganizerEventsContract,
} from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";

const AFFECTED_CONTRACTS = [
  listEventsContract,
  listEventsByIdContract,
  listMapEventsContract,
  listOrganizerEventsContract,
  getEventStatisticsContract,
];

/** Returns the function that refreshes every query in which an event or a draft can appear. */
export function useInvalidateEventLists() {
  const queryClient = useQueryClient();
  return () => {
    for (const { name } of AFFECTED_CONTRACTS)
      void queryClient.invalidateQueries({ queryKey: [name] });
  };
}
