import { createVoteShop } from "@test/functions/voteShop";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { expireOrders } from "../orders/expireOrders";
import { reconcilePayments } from "../payments/reconcilePayments";
import { closeCompetitions } from "./closeCompetitions";

async function runJob(shop, elapsedMs) {
  shop.clock.now = shop.competition.endsAt + elapsedMs;
  await closeCompetitions(shop.context);
  return shop.readCompetition();
}

/** Moussa leads by 1 vote, and a payment of 10 votes for Aïcha is undecided. */
async function createCloseFinish() {
  const shop = await createVoteShop();
  shop.clock.now = shop.competition.endsAt - 1;
  await shop.buyVotes({ contestantId: "moussa", votePackId: "one" });
  return { shop, ...(await shop.startVote({ contestantId: "aicha" })) };
}

test("leaves a competition open until its end", async () => {
  expect(await runJob(await createVoteShop(), -1)).toMatchObject({ status: "open" });
});

test("closes a competition at its end, with a provisional ranking", async () => {
  const competition = await runJob(await createVoteShop(), 0);
  expect(competition).toMatchObject({ status: "closed", isRankingFinal: false });
});

test("leaves a cancelled competition as it is", async () => {
  const competition = await runJob(await createVoteShop({ status: "cancelled" }), DAY_MS);
  expect(competition).toMatchObject({ status: "cancelled", isRankingFinal: false });
});

test("names no winner when nobody voted", async () => {
  const competition = await runJob(await createVoteShop(), MINUTE_MS);
  expect(competition).toMatchObject({ isRankingFinal: true, winnerName: null });
});

test("waits for a pending order, whose votes then decide the winner", async () => {
  const { shop, orderId } = await createCloseFinish();
  expect(await runJob(shop, MINUTE_MS)).toMatchObject({ isRankingFinal: false, winnerName: null });
  await shop.confirmPayment(orderId);
  expect(await runJob(shop, 2 * MINUTE_MS)).toMatchObject({
    isRankingFinal: true,
    winnerName: "Aïcha Traoré",
  });
});

test("waits up to 24 hours for an expired order that the operator has not answered", async () => {
  const { shop } = await createCloseFinish();
  shop.clock.now += HOUR_MS;
  await expireOrders(shop.context);
  expect(await runJob(shop, DAY_MS - 1)).toMatchObject({ isRankingFinal: false });
  expect(await runJob(shop, DAY_MS)).toMatchObject({ winnerName: "Moussa Diop" });
});

test("waits for the last query of a declined payment", async () => {
  const { shop, orderId } = await createCloseFinish();
  shop.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
  await shop.sendCallback(orderId);
  expect(await runJob(shop, 20 * MINUTE_MS)).toMatchObject({ isRankingFinal: false });
  await reconcilePayments(shop.context);
  expect(await runJob(shop, 21 * MINUTE_MS)).toMatchObject({ isRankingFinal: true });
});

test("refunds a payment that is confirmed after the final result", async () => {
  const { shop, orderId } = await createCloseFinish();
  const finalCompetition = await runJob(shop, DAY_MS);
  await shop.confirmPayment(orderId);
  expect(await shop.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "LATE_PAYMENT",
  });
  expect(await shop.readCompetition()).toEqual(finalCompetition);
});

test("a settlement in flight cannot change the final ranking", async () => {
  const { shop, orderId } = await createCloseFinish();
  const { instance, attempts } = shop.createInterruptedInstance(() => runJob(shop, DAY_MS));
  await shop.confirmPayment(orderId, instance);
  expect(attempts.count).toBe(2);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  expect(await shop.readRanking()).toMatchObject([{ id: "moussa", votes: 1 }, { votes: 0 }]);
});
