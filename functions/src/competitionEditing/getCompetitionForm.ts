import {
  DomainError,
  getCompetitionPhase,
  isCompetitionLocked,
  type Competition,
  type getCompetitionFormContract,
} from "@tamani/domain";
import { requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { readCompetitionState } from "./competitionState";
import { createForm, readListing } from "./listing";

function getEditingStatus(competition: Competition, now: number) {
  const phase = getCompetitionPhase(competition, now);
  if (phase === "cancelled") return "cancelled";
  if (phase === "provisional" || phase === "final") return "ended";
  return isCompetitionLocked(competition, now) ? "locked" : "published";
}

export const getCompetitionForm: Handler<typeof getCompetitionFormContract> = async (
  { firestore, getCurrentTime },
  caller,
  { competitionId },
) => {
  const organizerId = requireMember(caller);
  return firestore.runTransaction(
    async (transaction) => {
      const state = await readCompetitionState(firestore, transaction, competitionId, organizerId);
      if (state.draft) return { status: "draft", form: state.draft.form } as const;
      if (!state.competition) throw new DomainError("NOT_FOUND");
      return {
        status: getEditingStatus(state.competition, getCurrentTime()),
        form: createForm(await readListing(firestore, transaction, state.competition)),
      } as const;
    },
    { readOnly: true },
  );
};
