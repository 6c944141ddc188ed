import { DAY_MS, type Competition, type Contestant, type VotePack } from "@tamani/domain";
import { createId, START_TIME } from "./builders";

/** Builds a competition that is open at `START_TIME`. */
export function buildCompetition(overrides: Partial<Competition> = {}): Competition {
  return {
    id: createId(),
    organizerId: "organizer",
    organizerName: "Lagune Productions",
    eventId: null,
    name: "Voix d’Or",
    description: "Le grand concours de chant, départagé par le public.",
    coverImageId: null,
    startsAt: START_TIME - DAY_MS,
    endsAt: START_TIME + 2 * DAY_MS,
    timeZone: "Africa/Abidjan",
    status: "open",
    voteCount: 0,
    lastVoteAt: null,
    isRankingFinal: false,
    winnerName: null,
    createdAt: START_TIME - 2 * DAY_MS,
    ...overrides,
  };
}

export function buildContestant(overrides: Partial<Contestant> = {}): Contestant {
  return {
    id: "aicha",
    competitionId: "competition",
    name: "Aïcha Traoré",
    photoImageId: null,
    sortIndex: 0,
    votes: 0,
    voteCountReachedAt: null,
    ...overrides,
  };
}

export function buildVotePack(overrides: Partial<VotePack> = {}): VotePack {
  return { id: "ten", competitionId: "competition", votes: 10, priceXof: 1000, ...overrides };
}
