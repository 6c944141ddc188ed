import type {
  getCompetitionStatisticsContract,
  listOrganizerCompetitionsContract,
  ResponseOf,
} from "@tamani/domain";
import { getCompetitions, getContestants } from "../competitions/collections";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { readDashboardPage } from "../workspace/dashboardPage";
import { readTotals } from "../workspace/eventSales";
import { getCompetitionCancellations, getCompetitionDrafts } from "./collections";
import { requireOwnCompetition } from "./competitionState";

type Entry = ResponseOf<typeof listOrganizerCompetitionsContract>["entries"][number];

export const listOrganizerCompetitions: Handler<typeof listOrganizerCompetitionsContract> = async (
  context,
  caller,
  { cursor },
) => {
  const organizer = await requireOrganizer(context, caller);
  return readDashboardPage(
    {
      items: getCompetitions(context.firestore).where("organizerId", "==", organizer.id),
      drafts: getCompetitionDrafts(context.firestore).where("organizerId", "==", organizer.id),
      async readItemEntry(competition): Promise<Entry> {
        const { soldCount, grossXof, refundedXof } = await readTotals(context, competition);
        return { ...competition, soldCount, netXof: grossXof - refundedXof };
      },
      createDraftEntry: ({ id, form }): Entry => ({
        id,
        name: form.name.trim(),
        coverImageId: form.coverImageId,
        status: "draft",
      }),
    },
    context.getCurrentTime(),
    cursor,
  );
};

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
