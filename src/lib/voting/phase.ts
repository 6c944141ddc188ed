import {
  getCompetitionPhase,
  getServerTimeContract,
  SECOND_MS,
  type CompetitionPhase,
  type ListedCompetition,
} from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useRuntime } from "@/contexts/runtime";
import { callFunction } from "../callFunction";

export function hasRanking(phase: CompetitionPhase): boolean {
  return phase !== "upcoming" && phase !== "cancelled";
}

/** Server time minus device time; 0 until the server has answered. */
export function useClockOffset(): number {
  const runtime = useRuntime();
  const { data } = useQuery({
    queryKey: [getServerTimeContract.name],
    queryFn: async () => {
      const { serverTime } = await callFunction(runtime, getServerTimeContract, {});
      return serverTime - Date.now();
    },
  });
  return data ?? 0;
}

function subscribeToSeconds(listener: () => void) {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns the phase by the server's clock, and renders again only when it changes. */
export function useCompetitionPhase(competition: ListedCompetition): CompetitionPhase {
  const clockOffsetMs = useClockOffset();
  return useSyncExternalStore(subscribeToSeconds, () =>
    getCompetitionPhase(competition, Date.now() + clockOffsetMs),
  );
}
