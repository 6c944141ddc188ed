import { DAY_MS, MINUTE_MS, rankContestants, type Competition } from "@tamani/domain";
import pMap from "p-map";
import type { Context } from "../context";
import { getOrders } from "../orders/orderDocument";
import { getPayments } from "../payments/paymentDocument";
import { processPages } from "../runtime/processPages";
import { getCompetitions, getContestants } from "./collections";

const PAGE_SIZE = 50;
/** Lets an order that was accepted just before the end reach the database. */
const MIN_PROVISIONAL_PERIOD_MS = MINUTE_MS;
const MAX_PROVISIONAL_PERIOD_MS = DAY_MS;

/** The queries follow the order of a payment's states, so that one in transition is not missed. */
async function hasUndecidedOrder({ firestore }: Context, competitionId: string): Promise<boolean> {
  const orders = getOrders(firestore).where("competitionId", "==", competitionId);
  const payments = getPayments(firestore).where("competitionId", "==", competitionId);
  const queries = [
    orders.where("status", "==", "pending"),
    payments.where("state", "in", ["open", "mismatch", "unresolved"]),
    // A reported failure is queried again, and can still turn out to be a debit.
    payments.where("state", "==", "failed").where("nextCheckAt", ">", 0),
    // Those queries can also end in a flag.
    payments.where("state", "in", ["mismatch", "unresolved"]),
  ];
  for (const query of queries) {
    if (!(await query.limit(1).get()).empty) return true;
  }
  return false;
}

async function isRankingDecided(context: Context, { id, endsAt }: Competition): Promise<boolean> {
  const elapsedMs = context.getCurrentTime() - endsAt;
  if (elapsedMs >= MAX_PROVISIONAL_PERIOD_MS) return true;
  return elapsedMs >= MIN_PROVISIONAL_PERIOD_MS && !(await hasUndecidedOrder(context, id));
}

/** Every settlement writes the competition, so each commits before this or finds it final. */
async function closeCompetition(context: Context, knownCompetition: Competition): Promise<void> {
  const { firestore } = context;
  const reference = getCompetitions(firestore).doc(knownCompetition.id);
  const isRankingFinal = await isRankingDecided(context, knownCompetition);
  if (!isRankingFinal && knownCompetition.status === "closed") return;

  await firestore.runTransaction(async (transaction) => {
    const competition = (await transaction.get(reference)).data();
    if (!competition || competition.status === "cancelled" || competition.isRankingFinal) return;
    if (competition.endsAt !== knownCompetition.endsAt) return;
    const { docs } = await transaction.get(getContestants(firestore, competition.id));
    const [leader] = rankContestants(docs.map((document) => document.data()));
    const winnerName = isRankingFinal && leader?.votes ? leader.name : null;
    transaction.update(reference, { status: "closed", isRankingFinal, winnerName });
  });
}

/** Writes `closed` after the end, and makes the ranking final once no payment can change it. */
export function closeCompetitions(context: Context): Promise<void> {
  const query = getCompetitions(context.firestore)
    .where("status", "in", ["open", "closed"])
    .where("isRankingFinal", "==", false)
    .where("endsAt", "<=", context.getCurrentTime())
    .orderBy("endsAt");
  return processPages(query, PAGE_SIZE, (competitions) =>
    pMap(competitions, (competition) => closeCompetition(context, competition), {
      stopOnError: false,
    }),
  );
}
