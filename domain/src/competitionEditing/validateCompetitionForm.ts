import { z } from "zod";
import { createLineSchema, DAY_MS, type ErrorCode } from "../common";
import { createCountFieldSchema, priceFieldSchema } from "../eventEditing";
import {
  COMPETITION_TEXT_LENGTHS,
  competitionFormSchema,
  MIN_CONTESTANT_COUNT,
  type CompetitionForm,
} from "./competitionForm";

const MAX_PACK_VOTES = 10_000;
const MAX_VOTING_PERIOD_MS = 366 * DAY_MS;

interface FormIssue {
  /** The field's name in the form, as "votePacks.0.price". */
  field: string;
  code: ErrorCode;
}

const { shape } = competitionFormSchema;
const contestantNameSchema = createLineSchema(COMPETITION_TEXT_LENGTHS.contestantName);
const packVotesSchema = createCountFieldSchema(MAX_PACK_VOTES, "INVALID_PACK_VOTES");
const packPriceSchema = priceFieldSchema.pipe(z.number().positive("FREE_VOTE_PACK"));

/** Turns a complete form into the values of a competition. It checks each field by itself. */
const competitionInputSchema = competitionFormSchema.extend({
  name: createLineSchema(COMPETITION_TEXT_LENGTHS.name),
  description: shape.description.normalize("NFC").trim().min(1, "REQUIRED"),
  startsAt: z.number("REQUIRED"),
  endsAt: z.number("REQUIRED"),
  contestants: z
    .array(shape.contestants.element.extend({ name: contestantNameSchema }))
    .min(MIN_CONTESTANT_COUNT, "TOO_FEW_CONTESTANTS"),
  votePacks: z
    .array(shape.votePacks.element.extend({ votes: packVotesSchema, price: packPriceSchema }))
    .min(1, "NO_VOTE_PACK"),
});
export type CompetitionInput = z.output<typeof competitionInputSchema>;

function findEndError({ startsAt, endsAt }: CompetitionForm, now: number): ErrorCode | null {
  if (endsAt === null) return null;
  if (endsAt <= now) return "VOTING_ENDS_IN_PAST";
  const periodMs = endsAt - (startsAt ?? now);
  if (periodMs <= 0) return "VOTING_ENDS_BEFORE_START";
  return periodMs > MAX_VOTING_PERIOD_MS ? "VOTING_TOO_LONG" : null;
}

/** Returns the index of each value that repeats an earlier one. Absent values never repeat. */
function findDuplicateIndexes(values: unknown[]): number[] {
  return values.flatMap((value, index) => (value && values.indexOf(value) < index ? [index] : []));
}

function findDuplicateIssues({ contestants, votePacks }: CompetitionForm): FormIssue[] {
  const names = contestants.map(({ name }) => contestantNameSchema.safeParse(name).data);
  const voteCounts = votePacks.map(({ votes }) => packVotesSchema.safeParse(votes).data);
  return [
    ...findDuplicateIndexes(names.map((name) => name?.toLowerCase())).map((index): FormIssue => ({
      field: `contestants.${index}.name`,
      code: "DUPLICATE_CONTESTANT_NAME",
    })),
    ...findDuplicateIndexes(voteCounts).map((index): FormIssue => ({
      field: `votePacks.${index}.votes`,
      code: "DUPLICATE_PACK_VOTES",
    })),
  ];
}

/** Every rule of publishing, for the form and the server. `input` is null if there is an issue. */
export function validateCompetitionForm(
  form: CompetitionForm,
  now: number,
): { input: CompetitionInput | null; issues: FormIssue[] } {
  const result = competitionInputSchema.safeParse(form);
  const issues = findDuplicateIssues(form);
  const endError = findEndError(form, now);
  if (endError) issues.push({ field: "endsAt", code: endError });
  for (const { path, message } of result.error?.issues ?? [])
    issues.push({ field: path.join("."), code: message as ErrorCode });
  return { input: result.success && issues.length === 0 ? result.data : null, issues };
}
