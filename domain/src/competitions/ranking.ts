import type { Contestant } from "./competition";

type Score = Pick<Contestant, "id" | "votes" | "voteCountReachedAt">;

function compareScores(left: Score, right: Score): number {
  return (
    right.votes - left.votes ||
    (left.voteCountReachedAt ?? 0) - (right.voteCountReachedAt ?? 0) ||
    (left.id < right.id ? -1 : 1)
  );
}

/** Orders by votes, descending. A tie goes to whoever reached the count first, then to the id. */
export function rankContestants<T extends Score>(contestants: readonly T[]): T[] {
  return [...contestants].sort(compareScores);
}
