import {
  getCompetitionStatisticsContract,
  listCompetitionsContract,
  listOrganizerCompetitionsContract,
  SECOND_MS,
  type ResponseOf,
} from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallablePages, useCallableQuery } from "../callableHooks";
import { useFocusRefetchOptions } from "../workspace/dashboard";

const STATISTICS_INTERVAL_MS = 15 * SECOND_MS;
const DEPENDENT_CONTRACTS = [
  listCompetitionsContract,
  listOrganizerCompetitionsContract,
  getCompetitionStatisticsContract,
];

const selectEntries = (page: ResponseOf<typeof listOrganizerCompetitionsContract>) => page.entries;

export function useOrganizerCompetitions() {
  return useCallablePages(listOrganizerCompetitionsContract, {}, selectEntries, {
    ...useFocusRefetchOptions(),
    isPersisted: true,
  });
}

export function useCompetitionStatistics(competitionId: string) {
  return useCallableQuery(
    getCompetitionStatisticsContract,
    { competitionId },
    { ...useFocusRefetchOptions(), refetchInterval: STATISTICS_INTERVAL_MS },
  );
}

/** Returns the function that refreshes every query in which a competition or a draft can appear. */
export function useInvalidateCompetitions() {
  const queryClient = useQueryClient();
  return () =>
    DEPENDENT_CONTRACTS.forEach(
      ({ name }) => void queryClient.invalidateQueries({ queryKey: [name] }),
    );
}
