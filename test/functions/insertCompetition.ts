import type { Competition, Contestant, VotePack } from "@tamani/domain";
import {
  getCompetitions,
  getContestants,
  getVotePacks,
  getVoteRows,
} from "../../functions/src/competitions/collections";
import { createReceiptCode } from "../../functions/src/competitions/receiptCode";
import type { Context } from "../../functions/src/context";
import { buildCompetition, buildContestant, buildVotePack } from "../competitionBuilders";

const DEFAULT_CONTESTANTS = [
  { id: "aicha", name: "Aïcha Traoré" },
  { id: "moussa", name: "Moussa Diop" },
];
const DEFAULT_VOTE_PACKS = [
  { id: "one", votes: 1, priceXof: 200 },
  { id: "ten", votes: 10, priceXof: 1000 },
];

/** Stores an open competition. A contestant that is given `votes` gets one matching vote row. */
export async function insertCompetition(
  { firestore }: Context,
  competitionOverrides: Partial<Competition> = {},
  contestantOverrides: Partial<Contestant>[] = DEFAULT_CONTESTANTS,
  votePackOverrides: Partial<VotePack>[] = DEFAULT_VOTE_PACKS,
) {
  const { id: competitionId, ...fields } = buildCompetition(competitionOverrides);
  const contestants = contestantOverrides.map((overrides, sortIndex) =>
    buildContestant({
      competitionId,
      sortIndex,
      voteCountReachedAt: overrides.votes ? fields.startsAt + sortIndex : null,
      ...overrides,
    }),
  );
  const votePacks = votePackOverrides.map((pack) => buildVotePack({ competitionId, ...pack }));
  const voteRows = contestants.flatMap(({ id, votes, voteCountReachedAt: createdAt }) =>
    createdAt ? [{ id: createReceiptCode(), contestantId: id, count: votes, createdAt }] : [],
  );
  const competition: Competition = {
    ...fields,
    id: competitionId,
    voteCount: voteRows.reduce((sum, { count }) => sum + count, 0),
    lastVoteAt: voteRows.at(-1)?.createdAt ?? null,
  };

  const batch = firestore.batch().set(getCompetitions(firestore).doc(competitionId), competition);
  for (const contestant of contestants)
    batch.set(getContestants(firestore, competitionId).doc(contestant.id), contestant);
  for (const votePack of votePacks)
    batch.set(getVotePacks(firestore, competitionId).doc(votePack.id), votePack);
  for (const voteRow of voteRows)
    batch.set(getVoteRows(firestore, competitionId).doc(voteRow.id), voteRow);
  await batch.commit();
  return { competition, contestants, votePacks, voteRows };
}
