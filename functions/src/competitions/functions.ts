import {
  exportVotesContract,
  getServerTimeContract,
  listCompetitionsContract,
} from "@tamani/domain";
import { EXPORT_OPTIONS, type Triggers } from "../runtime/triggers";
import { closeCompetitions } from "./closeCompetitions";
import { exportVotes } from "./exportVotes";
import { listCompetitions } from "./listCompetitions";

export function createCompetitionFunctions(triggers: Triggers) {
  return {
    closeCompetitions: triggers.createJob("every 1 minutes", closeCompetitions),
    exportVotes: triggers.createCallable(exportVotesContract, exportVotes, EXPORT_OPTIONS),
    getServerTime: triggers.createCallable(getServerTimeContract, async (context) => ({
      serverTime: context.getCurrentTime(),
    })),
    listCompetitions: triggers.createCallable(listCompetitionsContract, listCompetitions),
  };
}
