import { formatCode, type exportVotesContract } from "@tamani/domain";
import { requireData } from "../runtime/collection";
import { readCsvPage } from "../runtime/csv";
import type { Handler } from "../runtime/triggers";
import { getCompetitions, getContestants, getVoteRows } from "./collections";

const HEADERS = {
  fr: ["Reçu", "Candidat", "Identifiant du candidat", "Votes", "Heure", "Heure Unix (ms)"],
  en: ["Receipt", "Contestant", "Contestant ID", "Votes", "Time", "Unix time (ms)"],
};

/** Public, like the rows. New rows sort last, so an export during voting skips none. */
export const exportVotes: Handler<typeof exportVotesContract> = async (
  { firestore },
  _caller,
  { competitionId, locale, cursor },
) => {
  const [competition, contestants] = await Promise.all([
    getCompetitions(firestore).doc(competitionId).get(),
    getContestants(firestore, competitionId).get(),
  ]);
  const { timeZone } = requireData(competition);
  const namesById = new Map(contestants.docs.map((item) => [item.id, item.data().name]));
  return readCsvPage(getVoteRows(firestore, competitionId), {
    sortField: "createdAt",
    direction: "asc",
    cursor,
    header: HEADERS[locale],
    createRow: ({ id, contestantId, count, createdAt }) => [
      formatCode(id),
      namesById.get(contestantId) ?? null,
      contestantId,
      count,
      { time: createdAt, timeZone },
      createdAt,
    ],
  });
};
