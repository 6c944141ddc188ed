import type { Event, getEventStatisticsContract } from "@tamani/domain";
import { getCompetitions } from "../competitions/collections";
import type { Context } from "../context";
import type { Handler } from "../runtime/triggers";
import { readAdmittedCount } from "../scans/admissionTotals";
import { requireOwnEvent } from "./access";
import { readEventSales, readTotals } from "./eventSales";

/** Sales totals leave out refunded votes, which a competition's public count keeps. */
async function readVoteCount(context: Context, { id, organizerId }: Event): Promise<number | null> {
  const competitions = await getCompetitions(context.firestore)
    .where("organizerId", "==", organizerId)
    .where("eventId", "==", id)
    .get();
  if (competitions.empty) return null;
  const totals = await Promise.all(
    competitions.docs.map((competition) => readTotals(context, competition.data())),
  );
  return totals.reduce((sum, { soldCount }) => sum + soldCount, 0);
}

/** Reads totals only, so its cost does not grow with the number of tickets. */
export const getEventStatistics: Handler<typeof getEventStatisticsContract> = async (
  context,
  caller,
  { eventId },
) => {
  const event = await requireOwnEvent(context, caller, eventId);
  const [sales, admittedCount, voteCount] = await Promise.all([
    readEventSales(context, event),
    readAdmittedCount(context, eventId),
    readVoteCount(context, event),
  ]);
  return { ...sales, admittedCount, voteCount };
};
