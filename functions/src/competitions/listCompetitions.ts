import type { CompetitionPeriod, listCompetitionsContract } from "@tamani/domain";
import type { Context } from "../context";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { getCompetitions } from "./collections";

const PAGE_SIZE = 20;

const SORT_ORDERS = {
  open: { sortField: "endsAt", direction: "asc" },
  upcoming: { sortField: "startsAt", direction: "asc" },
  closed: { sortField: "endsAt", direction: "desc" },
} as const;

function createQuery({ firestore, getCurrentTime }: Context, period: CompetitionPeriod) {
  const competitions = getCompetitions(firestore);
  const now = getCurrentTime();
  switch (period) {
    case "open":
      return competitions.where("status", "==", "open").where("endsAt", ">", now);
    case "upcoming":
      return competitions.where("status", "==", "open").where("startsAt", ">", now);
    case "closed":
      return competitions.where("status", "in", ["open", "closed"]).where("endsAt", "<=", now);
  }
}

/** A page of open competitions can be short or empty although `nextCursor` is set. */
export const listCompetitions: Handler<typeof listCompetitionsContract> = async (
  context,
  _caller,
  { period, cursor },
) => {
  const { items, nextCursor } = await readPage(createQuery(context, period), {
    ...SORT_ORDERS[period],
    pageSize: PAGE_SIZE,
    cursor,
  });
  const now = context.getCurrentTime();
  const competitions = items.filter(({ startsAt }) => period !== "open" || startsAt <= now);
  return { competitions, nextCursor };
};
