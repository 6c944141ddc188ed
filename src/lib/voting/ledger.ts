// Reads the public vote rows from Firestore itself, so that no function of ours vouches for them.
import {
  contestantSchema,
  DomainError,
  rankContestants,
  voteRowSchema,
  type Contestant,
} from "@tamani/domain";
import { useMutation, useQuery } from "@tanstack/react-query";
import {
  collection,
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  sum,
  where,
  type Firestore,
  type Query,
} from "firebase/firestore";
import type { z } from "zod";
import { useRuntime } from "@/contexts/runtime";
import { getCompetitionPath } from "./competition";

const LATEST_VOTE_COUNT = 10;

export interface RecountLine extends Contestant {
  /** The sum of the contestant's public rows. It must equal `votes`. */
  recountedVotes: number;
}

function throwNetworkError(cause: unknown): never {
  throw new DomainError("NETWORK", {}, { cause });
}

function getVoteRows(firestore: Firestore, competitionId: string) {
  return collection(firestore, `${getCompetitionPath(competitionId)}/votes`);
}

async function readDocuments<T>(source: Query, schema: z.ZodType<T>): Promise<T[]> {
  const { docs } = await getDocsFromServer(source).catch(throwNetworkError);
  return docs.map((document) => schema.parse(document.data()));
}

async function sumVotes(rows: Query): Promise<number> {
  const result = await getAggregateFromServer(rows, { votes: sum("count") }).catch(
    throwNetworkError,
  );
  return result.data().votes;
}

/**
 * Sums the rows first and reads the totals second, so a sum above its total is always an error. A
 * sum below it may only lack votes that arrived in between, so it is taken again up to the time at
 * which that total was reached.
 */
async function recountVotes(firestore: Firestore, competitionId: string): Promise<RecountLine[]> {
  const contestants = collection(firestore, `${getCompetitionPath(competitionId)}/contestants`);
  const selectRows = ({ id }: Contestant) =>
    query(getVoteRows(firestore, competitionId), where("contestantId", "==", id));

  const sumsById = new Map<string, number>();
  await Promise.all(
    (await readDocuments(contestants, contestantSchema)).map(async (contestant) => {
      sumsById.set(contestant.id, await sumVotes(selectRows(contestant)));
    }),
  );

  const ranking = rankContestants(await readDocuments(contestants, contestantSchema));
  return Promise.all(
    ranking.map(async (contestant) => {
      const firstSum = sumsById.get(contestant.id) ?? 0;
      if (firstSum >= contestant.votes) return { ...contestant, recountedVotes: firstSum };
      const timeLimit = where("createdAt", "<=", contestant.voteCountReachedAt ?? 0);
      const recountedVotes = await sumVotes(query(selectRows(contestant), timeLimit));
      return { ...contestant, recountedVotes };
    }),
  );
}

export function useRecount(competitionId: string) {
  const { firestore } = useRuntime().firebase;
  return useMutation({ mutationFn: () => recountVotes(firestore, competitionId) });
}

/** Fetched on request: at a peak, a listener would download hundreds of rows a minute. */
export function useLatestVotes(competitionId: string) {
  const { firestore } = useRuntime().firebase;
  return useQuery({
    queryKey: ["latestVotes", competitionId],
    queryFn: () => {
      const rows = getVoteRows(firestore, competitionId);
      const latestRows = query(rows, orderBy("createdAt", "desc"), limit(LATEST_VOTE_COUNT));
      return readDocuments(latestRows, voteRowSchema);
    },
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** Finds the row of a canonical receipt code. `data` is null when there is none. */
export function useReceiptLookup(competitionId: string, receiptCode: string | null) {
  const { firestore } = useRuntime().firebase;
  return useQuery({
    queryKey: ["voteRow", competitionId, receiptCode],
    queryFn: async () => {
      const rows = getVoteRows(firestore, competitionId);
      const matchingRows = query(rows, where("id", "==", receiptCode));
      return (await readDocuments(matchingRows, voteRowSchema))[0] ?? null;
    },
    enabled: receiptCode !== null,
  });
}
