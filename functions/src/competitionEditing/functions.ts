import {
  cancelCompetitionContract,
  deleteCompetitionDraftContract,
  getCompetitionFormContract,
  getCompetitionStatisticsContract,
  listOrganizerCompetitionsContract,
  previewCompetitionCancellationContract,
  publishCompetitionContract,
  saveCompetitionDraftContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import {
  cancelCompetition,
  previewCompetitionCancellation,
  runCompetitionCancellations,
} from "./cancelCompetition";
import { deleteCompetitionDraft, saveCompetitionDraft } from "./drafts";
import { getCompetitionForm } from "./getCompetitionForm";
import { getCompetitionStatistics } from "./getCompetitionStatistics";
import { listOrganizerCompetitions } from "./listOrganizerCompetitions";
import { publishCompetition } from "./publishCompetition";

export function createCompetitionEditingFunctions(triggers: Triggers) {
  return {
    cancelCompetition: triggers.createCallable(cancelCompetitionContract, cancelCompetition),
    deleteCompetitionDraft: triggers.createCallable(
      deleteCompetitionDraftContract,
      deleteCompetitionDraft,
    ),
    getCompetitionForm: triggers.createCallable(getCompetitionFormContract, getCompetitionForm),
    getCompetitionStatistics: triggers.createCallable(
      getCompetitionStatisticsContract,
      getCompetitionStatistics,
    ),
    listOrganizerCompetitions: triggers.createCallable(
      listOrganizerCompetitionsContract,
      listOrganizerCompetitions,
    ),
    previewCompetitionCancellation: triggers.createCallable(
      previewCompetitionCancellationContract,
      previewCompetitionCancellation,
    ),
    publishCompetition: triggers.createCallable(publishCompetitionContract, publishCompetition),
    runCompetitionCancellations: triggers.createJob("every 1 minutes", runCompetitionCancellations),
    saveCompetitionDraft: triggers.createCallable(
      saveCompetitionDraftContract,
      saveCompetitionDraft,
    ),
  };
}
