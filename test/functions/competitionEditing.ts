import type { Competition, CompetitionForm } from "@tamani/domain";
import { getCompetitionForm } from "../../functions/src/competitionEditing/getCompetitionForm";
import { publishCompetition } from "../../functions/src/competitionEditing/publishCompetition";
import { insertUser } from "./context";
import { readCollection } from "./editing";
import { createVoteHarness } from "./voteHarness";

/** Adds the organizer of its competition to a vote harness. */
export async function createCompetitionEditingHarness(overrides: Partial<Competition> = {}) {
  const harness = await createVoteHarness(overrides);
  const { context, competition } = harness;
  const request = { competitionId: competition.id };
  const { caller } = await insertUser(context, { id: competition.organizerId, isOrganizer: true });
  const paths = [
    "competitions",
    `competitions/${competition.id}/contestants`,
    `competitions/${competition.id}/votePacks`,
    "competitionDrafts",
    "competitionCancellations",
  ];
  const readForm = () => getCompetitionForm(context, caller, request);
  return {
    ...harness,
    request,
    organizer: caller,
    readForm,
    async editCompetition(changes: Partial<CompetitionForm>) {
      const form = { ...(await readForm()).form, ...changes };
      return publishCompetition(context, caller, { ...request, form });
    },
    readStoredData: () => Promise.all(paths.map((path) => readCollection(context, path))),
  };
}
