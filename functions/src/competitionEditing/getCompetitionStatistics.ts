import type { getCompetitionStatisticsContract } from "@tamani/domain";
import { getContestants } from "../competitions/collections";
import type { Handler } from "../runtime/triggers";
import { readTotals } from "../workspace/eventSales";
import { getCompetitionCancellations } from "./collections";
import { requireOwnCompetition } from "./competitionState";

/** Reads totals only, so its cost does not grow with the number of votes. */
export const getCompetitionStatistics: Handler<typeof getCompetitionStatisticsContract> = async (
  context,
  caller,
  { competitionId },
) => {
  const { firestore } = context;
  const competition = await requireOwnCompetition(context, caller, competitionId);
  // The job is read first, so that a finished cancellation never comes with earlier totals.
  const cancellation = await getCompetitionCancellations(firestore).doc(competitionId).get();
  const [totals, contestants] = await Promise.all([
    readTotals(context, competition),
    getContestants(firestore, competitionId).orderBy("sortIndex").get(),
  ]);
  return {
    totals,
    contestants: contestants.docs.map((document) => document.data()),
    isCancellationPending: cancellation.exists,
  };
};
