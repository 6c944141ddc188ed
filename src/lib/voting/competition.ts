import {
  competitionSchema,
  contestantSchema,
  idSchema,
  rankContestants,
  votePackSchema,
} from "@tamani/domain";
import { useMemo } from "react";
import { useLiveCollection, useLiveDocument } from "../liveQuery";

const OPTIONS = { isPersisted: true };

/** An id from a malformed link maps to a document that cannot exist, and so reads as not found. */
export function getCompetitionPath(competitionId: string): string {
  return `competitions/${idSchema.catch("-").parse(competitionId)}`;
}

/** Listens to a competition. `data` is null when it does not exist. */
export function useCompetition(competitionId: string) {
  return useLiveDocument(getCompetitionPath(competitionId), competitionSchema, OPTIONS);
}

/** Listens to the contestants, from first to last. */
export function useRanking(competitionId: string) {
  const path = `${getCompetitionPath(competitionId)}/contestants`;
  const query = useLiveCollection(path, contestantSchema, OPTIONS);
  const data = useMemo(() => query.data && rankContestants(query.data), [query.data]);
  return { ...query, data };
}

/** Listens to the vote packs, from smallest to largest. */
export function useVotePacks(competitionId: string) {
  const path = `${getCompetitionPath(competitionId)}/votePacks`;
  const query = useLiveCollection(path, votePackSchema, OPTIONS);
  const data = useMemo(
    () => query.data && [...query.data].sort((left, right) => left.votes - right.votes),
    [query.data],
  );
  return { ...query, data };
}
