import {
  DomainError,
  type deleteCompetitionDraftContract,
  type saveCompetitionDraftContract,
} from "@tamani/domain";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { enforceDraftLimit } from "../workspace/draftLimit";
import { getCompetitionDrafts } from "./collections";
import { readCompetitionState } from "./competitionState";

export const saveCompetitionDraft: Handler<typeof saveCompetitionDraftContract> = async (
  context,
  caller,
  { competitionId: id, form },
) => {
  const { id: organizerId } = await requireOrganizer(context, caller);
  const drafts = getCompetitionDrafts(context.firestore);
  await context.firestore.runTransaction(async (transaction) => {
    const state = await readCompetitionState(context.firestore, transaction, id, organizerId);
    if (state.competition) throw new DomainError("COMPETITION_ALREADY_PUBLISHED");
    if (!state.draft)
      await enforceDraftLimit(transaction, drafts, organizerId, "TOO_MANY_COMPETITION_DRAFTS");
    transaction.set(drafts.doc(id), { id, organizerId, form, updatedAt: context.getCurrentTime() });
  });
  return {};
};

/** A draft that is already gone counts as deleted, so that a retry succeeds. */
export const deleteCompetitionDraft: Handler<typeof deleteCompetitionDraftContract> = async (
  context,
  caller,
  { competitionId },
) => {
  const { firestore } = context;
  const organizer = await requireOrganizer(context, caller);
  await firestore.runTransaction(async (transaction) => {
    const state = await readCompetitionState(firestore, transaction, competitionId, organizer.id);
    if (state.competition) throw new DomainError("COMPETITION_ALREADY_PUBLISHED");
    transaction.delete(getCompetitionDrafts(firestore).doc(competitionId));
  });
  return {};
};
