import {
  DomainError,
  type deleteEventDraftContract,
  type saveEventDraftContract,
} from "@tamani/domain";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { getEventDrafts } from "./collections";
import { readEventState } from "./eventState";

export const MAX_DRAFT_COUNT = 20;

export const saveEventDraft: Handler<typeof saveEventDraftContract> = async (
  context,
  caller,
  { eventId, form },
) => {
  const { firestore } = context;
  const { id: organizerId } = await requireOrganizer(context, caller);
  await firestore.runTransaction(async (transaction) => {
    const { event, draft } = await readEventState(firestore, transaction, { eventId, organizerId });
    if (event) throw new DomainError("EVENT_ALREADY_PUBLISHED");
    if (!draft) {
      const ownDrafts = getEventDrafts(firestore).where("organizerId", "==", organizerId);
      const { count } = (await transaction.get(ownDrafts.count())).data();
      if (count >= MAX_DRAFT_COUNT)
        throw new DomainError("TOO_MANY_EVENT_DRAFTS", { maximum: MAX_DRAFT_COUNT });
    }
    transaction.set(getEventDrafts(firestore).doc(eventId), {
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
