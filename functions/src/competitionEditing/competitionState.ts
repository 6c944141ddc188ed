import { DomainError, getCompetitionPhase, type Competition } from "@tamani/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getCompetitions } from "../competitions/collections";
import type { Context } from "../context";
import { requireMember, type Caller } from "../runtime/caller";
import { requireData } from "../runtime/collection";
import { getCompetitionDrafts } from "./collections";

/** Reads and locks the competition or the draft, and refuses anyone but its organizer. */
export async function readCompetitionState(
  firestore: Firestore,
  transaction: Transaction,
  competitionId: string,
  organizerId: string,
) {
  const snapshots = await Promise.all([
    transaction.get(getCompetitions(firestore).doc(competitionId)),
    transaction.get(getCompetitionDrafts(firestore).doc(competitionId)),
  ]);
  const state = { competition: snapshots[0].data(), draft: snapshots[1].data() };
  const stored = state.competition ?? state.draft;
  if (stored && stored.organizerId !== organizerId) throw new DomainError("FORBIDDEN");
  return state;
}

/** Returns the competition, and refuses anyone but its organizer. */
export async function requireOwnCompetition(
  { firestore }: Context,
  caller: Caller,
  competitionId: string,
): Promise<Competition> {
  const userId = requireMember(caller);
  const competition = requireData(await getCompetitions(firestore).doc(competitionId).get());
  if (competition.organizerId !== userId) throw new DomainError("FORBIDDEN");
  return competition;
}

/** Refuses a competition that is cancelled or over. */
export function requireActiveCompetition(competition: Competition, now: number): void {
  const phase = getCompetitionPhase(competition, now);
  if (phase === "cancelled") throw new DomainError("COMPETITION_CANCELLED");
  if (phase === "provisional" || phase === "final")
    throw new DomainError("COMPETITION_ALREADY_ENDED");
}
