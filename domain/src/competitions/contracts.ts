import { z } from "zod";
import { cursorSchema, emptySchema, idSchema, localeSchema, timeSchema } from "../common";
import { csvPageSchema } from "../workspace";
import { competitionSchema } from "./competition";

export const competitionPeriodSchema = z.enum(["open", "upcoming", "closed"]);
export type CompetitionPeriod = z.infer<typeof competitionPeriodSchema>;

const listedCompetitionSchema = competitionSchema.omit({ description: true });
export type ListedCompetition = z.infer<typeof listedCompetitionSchema>;

/** Open ones by nearest end, upcoming ones by nearest start, closed ones by latest end. */
export const listCompetitionsContract = {
  name: "listCompetitions",
  request: z.object({ period: competitionPeriodSchema, cursor: cursorSchema }),
  response: z.object({ competitions: z.array(listedCompetitionSchema), nextCursor: cursorSchema }),
};

/** Lets the voting screens ignore a wrong device clock. */
export const getServerTimeContract = {
  name: "getServerTime",
  request: emptySchema,
  response: z.object({ serverTime: timeSchema }),
};

/** Every public vote row, oldest first. */
export const exportVotesContract = {
  name: "exportVotes",
  request: z.object({ competitionId: idSchema, locale: localeSchema, cursor: cursorSchema }),
  response: csvPageSchema,
};
