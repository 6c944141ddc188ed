import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, TIME_ZONES, tokenizeSearchText } from "@tamani/domain";
import { publishCompetition } from "../../functions/src/competitionEditing/publishCompetition";
import { closeCompetitions } from "../../functions/src/competitions/closeCompetitions";
import type { Context } from "../../functions/src/context";
import { createOrder } from "../../functions/src/orders/createOrder";
import { settleOrder } from "../../functions/src/orders/settleOrder";
import { startPayment } from "../../functions/src/payments/startPayment";
import { TEST_LOGINS } from "../testLogins";
import { createBuyer } from "./buyers";
import { createSalesContext, createSeedCaller } from "./salesContext";
import { SEED_COMPETITIONS, type SeedCompetition } from "./seedCompetition";
import { storeArtwork } from "./storeArtwork";

/** The hour at which voting opens and closes, in Abidjan, whose time is UTC. */
const SCHEDULE_HOUR = 20;
const VOTE_PACKS = [
  { id: "1", votes: 1, priceXof: 200 },
  { id: "10", votes: 10, priceXof: 1500 },
  { id: "50", votes: 50, priceXof: 6000 },
  { id: "100", votes: 100, priceXof: 10_000 },
];

function getContestantId(name: string): string {
  return tokenizeSearchText(name).join("-");
}

function getSchedule(seed: SeedCompetition, now: number) {
  const todayTime = Math.floor(now / DAY_MS) * DAY_MS + SCHEDULE_HOUR * HOUR_MS;
  return {
    startsAt: todayTime + seed.startDayOffset * DAY_MS,
    endsAt: todayTime + seed.endDayOffset * DAY_MS,
  };
}

function createContextAtTime(context: Context, time: number): Context {
  return { ...context, getCurrentTime: () => time };
}

async function publishSeed(context: Context, seed: SeedCompetition): Promise<void> {
  const now = context.getCurrentTime();
  const schedule = getSchedule(seed, now);
  const [coverImageId, contestants] = await Promise.all([
    storeArtwork(context, seed.artwork),
    Promise.all(
      seed.contestants.map(async ({ name, portrait }) => ({
        id: getContestantId(name),
        name,
        photoImageId: await storeArtwork(context, `contestant-${portrait}`),
      })),
    ),
  ]);
  const { name, description, eventId } = seed;
  const votePacks = VOTE_PACKS.map(({ id, votes, priceXof }) => ({
    id,
    votes: String(votes),
    price: String(priceXof),
  }));
  const form = { name, description, eventId, coverImageId, contestants, votePacks, ...schedule };
  await publishCompetition(
    createContextAtTime(context, Math.min(now, schedule.startsAt) - DAY_MS),
    createSeedCaller(TEST_LOGINS.organizer.id),
    { competitionId: seed.id, form: { ...form, timeZone: TIME_ZONES.CI } },
  );
}

/** Returns the votes in the order of their times, which accelerate towards the end or today. */
function planVotes(seed: SeedCompetition, now: number) {
  const { startsAt, endsAt } = getSchedule(seed, now);
  const periodMs = Math.min(now, endsAt) - startsAt;
  const votes = seed.contestants.flatMap(({ name, orderCount }, contestantIndex) =>
    Array.from({ length: orderCount }, (_, index) => {
      const position = (index + (contestantIndex + 1) / (seed.contestants.length + 1)) / orderCount;
      return {
        ...createBuyer(`${seed.id}/${name}/${index}`),
        competitionId: seed.id,
        contestantId: getContestantId(name),
        votePack: VOTE_PACKS.at(-1 - (index % VOTE_PACKS.length)) as (typeof VOTE_PACKS)[number],
        time: startsAt + Math.round(periodMs * position ** 0.7),
      };
    }),
  );
  return votes.sort((left, right) => left.time - right.time);
}

async function startVote(salesContext: Context, vote: ReturnType<typeof planVotes>[number]) {
  const { competitionId, contestantId, votePack, operator, payerPhone, time } = vote;
  const context = createContextAtTime(salesContext, time);
  const caller = createSeedCaller(null);
  const { order } = await createOrder(context, caller, {
    idempotencyKey: randomUUID(),
    item: { kind: "vote", competitionId, contestantId, votePackId: votePack.id },
    displayedAmountXof: votePack.priceXof,
    payment: { operator, payerPhone },
    locale: "fr",
  });
  await startPayment(context, caller, { orderId: order.id });
  return order;
}

async function seedCompetition(context: Context, seed: SeedCompetition): Promise<void> {
  await publishSeed(context, seed);
  const votes = planVotes(seed, context.getCurrentTime());
  const orders = await Promise.all(votes.map((vote) => startVote(context, vote)));
  // The commit queue keeps the order of these calls, so each vote row gets its planned time.
  await Promise.all(
    orders.map((order) =>
      settleOrder(createContextAtTime(context, order.createdAt), order, {
        state: "succeeded",
        transactionId: `TX${order.id}`,
      }),
    ),
  );
}

/** Publishes the test organizer's competitions and pays their votes, through the real handlers. */
export async function seedCompetitions(baseContext: Context): Promise<void> {
  const context = createSalesContext(baseContext);
  await Promise.all(SEED_COMPETITIONS.map((seed) => seedCompetition(context, seed)));
  await closeCompetitions(context);
}
