import type {
  Competition,
  CompetitionForm,
  CompetitionInput,
  Contestant,
  User,
  VotePack,
} from "@tamani/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getCompetitions, getContestants, getVotePacks } from "../competitions/collections";

/** The public documents that the editor's form describes. */
export interface Listing {
  competition: Competition;
  /** In the organizer's order. */
  contestants: Contestant[];
  /** From smallest to largest. */
  votePacks: VotePack[];
}

export async function readListing(
  firestore: Firestore,
  transaction: Transaction,
  competition: Competition,
): Promise<Listing> {
  const [contestants, votePacks] = await Promise.all([
    transaction.get(getContestants(firestore, competition.id).orderBy("sortIndex")),
    transaction.get(getVotePacks(firestore, competition.id).orderBy("votes")),
  ]);
  return {
    competition,
    contestants: contestants.docs.map((document) => document.data()),
    votePacks: votePacks.docs.map((document) => document.data()),
  };
}

/** Builds a listing that has no votes. */
export function buildListing(
  competitionId: string,
  organizer: User,
  { contestants, votePacks, ...fields }: CompetitionInput,
  createdAt: number,
): Listing {
  return {
    competition: {
      ...fields,
      id: competitionId,
      organizerId: organizer.id,
      organizerName: organizer.displayName,
      status: "open",
      voteCount: 0,
      lastVoteAt: null,
      isRankingFinal: false,
      winnerName: null,
      createdAt,
    },
    contestants: contestants.map((contestant, sortIndex) => ({
      ...contestant,
      competitionId,
      sortIndex,
      votes: 0,
      voteCountReachedAt: null,
    })),
    votePacks: votePacks
      .map(({ id, votes, price }) => ({ id, competitionId, votes, priceXof: price }))
      .sort((left, right) => left.votes - right.votes),
  };
}

export function createForm({ competition, contestants, votePacks }: Listing): CompetitionForm {
  const { coverImageId, name, description, eventId, timeZone, startsAt, endsAt } = competition;
  return {
    coverImageId,
    name,
    description,
    eventId,
    timeZone,
    startsAt,
    endsAt,
    contestants: contestants.map(({ id, name, photoImageId }) => ({ id, name, photoImageId })),
    votePacks: votePacks.map(({ id, votes, priceXof }) => ({
      id,
      votes: String(votes),
      price: String(priceXof),
    })),
  };
}

/** Writes `listing`, and deletes what only `previous` has. */
export function replaceListing(
  firestore: Firestore,
  transaction: Transaction,
  listing: Listing,
  previous: Listing | undefined,
): void {
  const { id: competitionId } = listing.competition;
  const contestants = getContestants(firestore, competitionId);
  const votePacks = getVotePacks(firestore, competitionId);
  const findRemoved = (part: "contestants" | "votePacks") =>
    (previous?.[part] ?? []).filter(({ id }) => !listing[part].some((kept) => kept.id === id));

  transaction.set(getCompetitions(firestore).doc(competitionId), listing.competition);
  for (const item of listing.contestants) transaction.set(contestants.doc(item.id), item);
  for (const item of listing.votePacks) transaction.set(votePacks.doc(item.id), item);
  for (const { id } of findRemoved("contestants")) transaction.delete(contestants.doc(id));
  for (const { id } of findRemoved("votePacks")) transaction.delete(votePacks.doc(id));
}
