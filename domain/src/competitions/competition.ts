import { z } from "zod";
import { countSchema, idSchema, timeSchema } from "../common";

/** `competitions/{id}`: public. Drafts may be incomplete, so they are stored apart. */
export const competitionSchema = z.object({
  id: idSchema,
  organizerId: z.string(),
  organizerName: z.string(),
  /** One of the organizer's events, whose statistics then show these votes. */
  eventId: idSchema.nullable(),
  name: z.string(),
  description: z.string(),
  coverImageId: z.string().nullable(),
  startsAt: timeSchema,
  endsAt: timeSchema,
  timeZone: z.string(),
  /** `open` from publication, which may precede `startsAt`, until a job writes `closed`. */
  status: z.enum(["open", "closed", "cancelled"]),
  /** The sum of the contestants' votes. Only settlement changes it. */
  voteCount: countSchema,
  /** The time of the latest vote row. */
  lastVoteAt: timeSchema.nullable(),
  isRankingFinal: z.boolean(),
  /** Set with `isRankingFinal`, unless nobody received a vote. */
  winnerName: z.string().nullable(),
  createdAt: timeSchema,
});
export type Competition = z.infer<typeof competitionSchema>;

/** `competitions/{competitionId}/contestants/{id}`. */
export const contestantSchema = z.object({
  id: idSchema,
  competitionId: idSchema,
  name: z.string(),
  photoImageId: z.string().nullable(),
  /** The organizer's order, used until voting opens. */
  sortIndex: countSchema,
  votes: countSchema,
  /** The time of the contestant's latest vote row. */
  voteCountReachedAt: timeSchema.nullable(),
});
export type Contestant = z.infer<typeof contestantSchema>;

/** `competitions/{competitionId}/votePacks/{id}`. A pack is never free. */
export const votePackSchema = z.object({
  id: idSchema,
  competitionId: idSchema,
  votes: z.number().int().positive(),
  priceXof: z.number().int().positive(),
});
export type VotePack = z.infer<typeof votePackSchema>;

/** `provisional`: voting has ended, but payments started before the end can still count. */
export type CompetitionPhase = "upcoming" | "open" | "provisional" | "final" | "cancelled";

/** The stored `closed` status lags behind the clock, so every check goes through this function. */
export function getCompetitionPhase(
  competition: Pick<Competition, "status" | "startsAt" | "endsAt" | "isRankingFinal">,
  now: number,
): CompetitionPhase {
  if (competition.status === "cancelled") return "cancelled";
  if (competition.isRankingFinal) return "final";
  if (competition.status === "closed" || now >= competition.endsAt) return "provisional";
  return now < competition.startsAt ? "upcoming" : "open";
}
