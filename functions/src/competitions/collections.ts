import type { Competition, Contestant, VotePack, VoteRow } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection } from "../runtime/collection";

export function getCompetitions(firestore: Firestore) {
  return getCollection<Competition>(firestore, "competitions");
}

export function getContestants(firestore: Firestore, competitionId: string) {
  return getCollection<Contestant>(firestore, `competitions/${competitionId}/contestants`);
}

export function getVotePacks(firestore: Firestore, competitionId: string) {
  return getCollection<VotePack>(firestore, `competitions/${competitionId}/votePacks`);
}

export function getVoteRows(firestore: Firestore, competitionId: string) {
  return getCollection<VoteRow>(firestore, `competitions/${competitionId}/votes`);
}
