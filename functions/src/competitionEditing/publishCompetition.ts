import { isDeepStrictEqual } from "node:util";
import {
  DomainError,
  getLockedFields,
  HOUR_MS,
  isCompetitionLocked,
  validateCompetitionForm,
  type Competition,
  type CompetitionForm,
  type CompetitionInput,
  type publishCompetitionContract,
} from "@tamani/domain";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getCompetitions } from "../competitions/collections";
import { getEvents } from "../events/collections";
import { enforceRateLimit, type RateLimit } from "../runtime/rateLimit";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { getCompetitionDrafts } from "./collections";
import { readCompetitionState, requireActiveCompetition } from "./competitionState";
import { buildListing, createForm, readListing, replaceListing, type Listing } from "./listing";

const PUBLISH_LIMIT: RateLimit = { name: "publishCompetition", maxCount: 60, windowMs: HOUR_MS };

function requireValidInput(form: CompetitionForm, now: number): CompetitionInput {
  const { input, issues } = validateCompetitionForm(form, now);
  if (input) return input;
  throw new DomainError(issues[0]?.code ?? "INVALID_REQUEST", {
    fields: issues.map(({ field }) => field).join(", "),
  });
}

/** Events and competitions share `salesTotals`, so they must never share an id. */
async function requireUnusedId(firestore: Firestore, transaction: Transaction, id: string) {
  const event = await transaction.get(getEvents(firestore).doc(id));
  if (event.exists) throw new DomainError("FORBIDDEN");
}

/** An event never changes owner, so the read needs no lock. */
async function requireOwnLinkedEvent(
  firestore: Firestore,
  { eventId, organizerId }: Pick<Competition, "eventId" | "organizerId">,
): Promise<void> {
  if (eventId === null) return;
  const event = (await getEvents(firestore).doc(eventId).get()).data();
  if (event?.organizerId !== organizerId) throw new DomainError("INVALID_LINKED_EVENT");
}

/** Writes only the presentation, so that the vote counts stay as they are. */
function updateLockedListing(
  firestore: Firestore,
  transaction: Transaction,
  listing: Listing,
  previous: Listing,
): void {
  const lockedFields = getLockedFields(createForm(previous));
  if (!isDeepStrictEqual(getLockedFields(createForm(listing)), lockedFields))
    throw new DomainError("COMPETITION_LOCKED");
  const { id, name, description, coverImageId, eventId } = listing.competition;
  const presentation = { name, description, coverImageId, eventId };
  transaction.update(getCompetitions(firestore).doc(id), presentation);
}

/** A repeat finds the competition published with the same values, and changes nothing. */
export const publishCompetition: Handler<typeof publishCompetitionContract> = async (
  context,
  caller,
  { competitionId, form },
) => {
  const { firestore } = context;
  const organizer = await requireOrganizer(context, caller);
  await enforceRateLimit(context, PUBLISH_LIMIT, organizer.id);
  await requireOwnLinkedEvent(firestore, { eventId: form.eventId, organizerId: organizer.id });

  await firestore.runTransaction(async (transaction) => {
    const state = await readCompetitionState(firestore, transaction, competitionId, organizer.id);
    const previous =
      state.competition && (await readListing(firestore, transaction, state.competition));
    const now = context.getCurrentTime();
    if (previous) requireActiveCompetition(previous.competition, now);
    else await requireUnusedId(firestore, transaction, competitionId);
    const createdAt = previous?.competition.createdAt ?? now;
    const listing = buildListing(competitionId, organizer, requireValidInput(form, now), createdAt);

    if (previous && isCompetitionLocked(previous.competition, now))
      updateLockedListing(firestore, transaction, listing, previous);
    else replaceListing(firestore, transaction, listing, previous);
    if (state.draft) transaction.delete(getCompetitionDrafts(firestore).doc(competitionId));
  });
  return {};
};
