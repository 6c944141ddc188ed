import {
  DomainError,
  type deleteEventDraftContract,
  type saveEventDraftContract,
} from "@tamani/domain";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { enforceDraftLimit } from "../workspace/draftLimit";
import { getEventDrafts } from "./collections";
import { readEventState } from "./eventState";

export const saveEventDraft: Handler<typeof saveEventDraftContract> = async (
  context,
  caller,
  { eventId, form },
) => {
  const { firestore } = context;
  const { id: organizerId } = await requireOrganizer(context, caller);
  const drafts = getEventDrafts(firestore);
  await firestore.runTransaction(async (transaction) => {
    const { event, draft } = await readEventState(firestore, transaction, { eventId, organizerId });
    if (event) throw new DomainError("EVENT_ALREADY_PUBLISHED");
    if (!draft) await enforceDraftLimit(transaction, drafts, organizerId, "TOO_MANY_EVENT_DRAFTS");
    transaction.set(drafts.doc(eventId), {
      id: eventId,
      organizerId,
      title: form.title.trim(),
      coverImageId: form.coverImageId,
      updatedAt: context.getCurrentTime(),
      form,
    });
  });
  return {};
};

/** A draft that is already gone counts as deleted, so that a retry succeeds. */
export const deleteEventDraft: Handler<typeof deleteEventDraftContract> = async (
  context,
  caller,
  { eventId },
) => {
  const { firestore } = context;
  const { id: organizerId } = await requireOrganizer(context, caller);
  await firestore.runTransaction(async (transaction) => {
    const { event } = await readEventState(firestore, transaction, { eventId, organizerId });
    if (event) throw new DomainError("EVENT_ALREADY_PUBLISHED");
    transaction.delete(getEventDrafts(firestore).doc(eventId));
  });
  return {};
};
