import { z } from "zod";
import { countSchema, cursorSchema, emptySchema, idSchema, type Contract } from "../common";
import { competitionSchema, contestantSchema } from "../competitions";
import { salesTotalsSchema } from "../orders";
import { competitionFormSchema } from "./competitionForm";

const competitionRequestSchema = z.object({ competitionId: idSchema });

/** The app chooses the id of a new competition, so that a repeated request names the same one. */
const formRequestSchema = competitionRequestSchema.extend({ form: competitionFormSchema });

/** Returns a draft or a published competition as the editor's form. */
export const getCompetitionFormContract = {
  name: "getCompetitionForm",
  request: competitionRequestSchema,
  response: z.object({
    /** `locked`: voting is open or about to open, and `getLockedFields` can no longer change. */
    status: z.enum(["draft", "published", "locked", "ended", "cancelled"]),
    form: competitionFormSchema,
  }),
} satisfies Contract;

export const saveCompetitionDraftContract = {
  name: "saveCompetitionDraft",
  request: formRequestSchema,
  response: emptySchema,
} satisfies Contract;

export const deleteCompetitionDraftContract = {
  name: "deleteCompetitionDraft",
  request: competitionRequestSchema,
  response: emptySchema,
} satisfies Contract;

/** Publishes a new competition, or the changes to a published one. */
export const publishCompetitionContract = {
  name: "publishCompetition",
  request: formRequestSchema,
  response: emptySchema,
} satisfies Contract;

export const previewCompetitionCancellationContract = {
  name: "previewCompetitionCancellation",
  request: competitionRequestSchema,
  response: z.object({
    paidOrderCount: countSchema,
    pendingOrderCount: countSchema,
    refundXof: countSchema,
  }),
} satisfies Contract;

export const cancelCompetitionContract = {
  name: "cancelCompetition",
  request: competitionRequestSchema,
  response: emptySchema,
} satisfies Contract;

const draftEntrySchema = competitionSchema
  .pick({ id: true, name: true, coverImageId: true })
  .extend({ status: z.literal("draft") });

const competitionEntrySchema = competitionSchema
  .omit({ description: true })
  .extend({ soldCount: countSchema, netXof: countSchema });
export type DashboardCompetition = z.infer<typeof competitionEntrySchema>;

/** Lists the caller's current competitions, by nearest end; then drafts and past ones, latest first. */
export const listOrganizerCompetitionsContract = {
  name: "listOrganizerCompetitions",
  request: z.object({ cursor: cursorSchema }),
  response: z.object({
    entries: z.array(z.discriminatedUnion("status", [draftEntrySchema, competitionEntrySchema])),
    nextCursor: cursorSchema,
  }),
} satisfies Contract;

const competitionStatisticsSchema = z.object({
  totals: salesTotalsSchema,
  contestants: z.array(contestantSchema.pick({ id: true, name: true })),
  /** True from a cancellation until its job has closed every order. */
  isCancellationPending: z.boolean(),
});
export type CompetitionStatistics = z.infer<typeof competitionStatisticsSchema>;

export const getCompetitionStatisticsContract = {
  name: "getCompetitionStatistics",
  request: competitionRequestSchema,
  response: competitionStatisticsSchema,
} satisfies Contract;
