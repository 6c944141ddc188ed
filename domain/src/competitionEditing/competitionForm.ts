import { z } from "zod";
import { idSchema, MINUTE_MS, TIME_ZONES, timeSchema } from "../common";
import type { Competition } from "../competitions";
import { eventFormSchema, MAX_NUMBER_TEXT_LENGTH, priceTextSchema } from "../eventEditing";
import { imageIdSchema } from "../images";

/** In UTF-16 code units, as a text input's `maxLength` counts them. */
export const COMPETITION_TEXT_LENGTHS = { name: 120, description: 5000, contestantName: 80 };
export const MIN_CONTESTANT_COUNT = 2;
export const MAX_CONTESTANT_COUNT = 50;
export const MAX_VOTE_PACK_COUNT = 6;

/** An edit commits some time after its check, and must never commit after the first order. */
const LOCK_MARGIN_MS = MINUTE_MS;

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

// The app chooses the ids, so that a repeated request names the same contestants and packs.
const contestantFormSchema = z.object({
  id: idSchema,
  name: z.string().max(COMPETITION_TEXT_LENGTHS.contestantName),
  photoImageId: imageIdSchema.nullable(),
});
const votePackFormSchema = z.object({
  id: idSchema,
  votes: z.string().max(MAX_NUMBER_TEXT_LENGTH),
  price: priceTextSchema,
});

/** The editor's fields as typed: bounded in size, and possibly incomplete. */
export const competitionFormSchema = z.object({
  coverImageId: imageIdSchema.nullable(),
  name: z.string().max(COMPETITION_TEXT_LENGTHS.name),
  description: z.string().max(COMPETITION_TEXT_LENGTHS.description),
  eventId: idSchema.nullable(),
  timeZone: z.enum(Object.values(TIME_ZONES)),
  startsAt: eventFormSchema.shape.startsAt,
  endsAt: eventFormSchema.shape.endsAt,
  contestants: z.array(contestantFormSchema).max(MAX_CONTESTANT_COUNT).refine(hasUniqueIds),
  votePacks: z.array(votePackFormSchema).max(MAX_VOTE_PACK_COUNT).refine(hasUniqueIds),
});
export type CompetitionForm = z.infer<typeof competitionFormSchema>;

/** `competitionDrafts/{id}`. Publishing deletes it and creates the competition under the same id. */
export const competitionDraftSchema = z.object({
  id: idSchema,
  organizerId: z.string(),
  updatedAt: timeSchema,
  form: competitionFormSchema,
});
export type CompetitionDraft = z.infer<typeof competitionDraftSchema>;

export function isCompetitionLocked({ startsAt }: Pick<Competition, "startsAt">, now: number) {
  return now >= startsAt - LOCK_MARGIN_MS;
}

/** Returns the fields with which an organizer could pick the winner once voting is open. */
export function getLockedFields(form: CompetitionForm) {
  const { startsAt, endsAt, timeZone, contestants, votePacks } = form;
  return { startsAt, endsAt, timeZone, contestants, votePacks };
}
