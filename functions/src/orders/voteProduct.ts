import { DomainError, getCompetitionPhase, type VoteOrder } from "@tamani/domain";
import {
  getCompetitions,
  getContestants,
  getVotePacks,
  getVoteRows,
} from "../competitions/collections";
import { createReceiptCode } from "../competitions/receiptCode";
import type { Context } from "../context";
import type { OptimisticTransaction } from "../runtime/optimisticTransaction";
import type { Product, Quote } from "./product";

type VoteSelection = Pick<VoteOrder, "competitionId" | "contestantId" | "votePackId">;

const REFUSAL_CODES = {
  upcoming: "VOTING_NOT_OPEN",
  provisional: "VOTING_CLOSED",
  final: "VOTING_CLOSED",
  cancelled: "COMPETITION_CANCELLED",
} as const;

async function loadListing(
  { firestore }: Context,
  transaction: OptimisticTransaction,
  { competitionId, contestantId }: VoteSelection,
) {
  const competitionReference = getCompetitions(firestore).doc(competitionId);
  const contestantReference = getContestants(firestore, competitionId).doc(contestantId);
  await transaction.load(competitionReference, contestantReference);

  function getListing() {
    const competition = transaction.get(competitionReference);
    const contestant = transaction.get(contestantReference);
    if (!competition || !contestant)
      throw new DomainError("NOT_FOUND", { collection: "contestants" });
    return { competition, contestant };
  }
  return { getListing, competitionReference, contestantReference };
}

export async function loadVoteQuote(
  context: Context,
  transaction: OptimisticTransaction,
  selection: VoteSelection,
) {
  const { competitionId, votePackId } = selection;
  const votePackReference = getVotePacks(context.firestore, competitionId).doc(votePackId);
  const [{ getListing }] = await Promise.all([
    loadListing(context, transaction, selection),
    transaction.load(votePackReference),
  ]);
  return (now: number): Quote => {
    const { competition, contestant } = getListing();
    const phase = getCompetitionPhase(competition, now);
    if (phase !== "open") throw new DomainError(REFUSAL_CODES[phase]);
    const votePack = transaction.get(votePackReference);
    if (!votePack) throw new DomainError("NOT_FOUND", { collection: "votePacks" });
    return {
      kind: "vote",
      competitionId,
      contestantId: contestant.id,
      votePackId,
      receiptCode: null,
      title: competition.name,
      coverImageId: competition.coverImageId,
      timeZone: competition.timeZone,
      itemName: contestant.name,
      quantity: votePack.votes,
      amountXof: votePack.priceXof,
    };
  };
}

export async function loadVoteProduct(
  context: Context,
  transaction: OptimisticTransaction,
  selection: VoteSelection,
): Promise<Product> {
  const { getListing, competitionReference, contestantReference } = await loadListing(
    context,
    transaction,
    selection,
  );
  return {
    getOrganizerId: () => getListing().competition.organizerId,

    getRefundReason() {
      const { status, isRankingFinal } = getListing().competition;
      if (status === "cancelled") return "CANCELLED";
      return isRankingFinal ? "LATE_PAYMENT" : null;
    },

    // Votes are unlimited.
    changeStock() {},

    // Writing the competition puts a precondition on it. So this commit fails if the competition
    // was cancelled or made final since it was read, and the rows of all instances have one order.
    deliver({ quantity: count }, _payment, now) {
      const { competition, contestant } = getListing();
      const createdAt = Math.max(now, (competition.lastVoteAt ?? 0) + 1);
      const row = { id: createReceiptCode(), contestantId: contestant.id, count, createdAt };
      transaction.set(getVoteRows(context.firestore, competition.id).doc(row.id), row);
      transaction.update(contestantReference, {
        votes: contestant.votes + count,
        voteCountReachedAt: createdAt,
      });
      transaction.update(competitionReference, {
        voteCount: competition.voteCount + count,
        lastVoteAt: createdAt,
      });
      return { receiptCode: row.id };
    },
  };
}
