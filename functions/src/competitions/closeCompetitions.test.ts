import { createVoteHarness } from "@test/functions/voteHarness";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { expireOrders } from "../orders/expireOrders";
import { reconcilePayments } from "../payments/reconcilePayments";
import { closeCompetitions } from "./closeCompetitions";

async function runJob(harness, elapsedMs) {
  harness.clock.now = harness.competition.endsAt + elapsedMs;
  await closeCompetitions(harness.context);
  return harness.readCompetition();
}

/** Moussa leads by 1 vote, and a payment of 10 votes for Aïcha is undecided. */
async function createCloseFinish() {
  const harness = await createVoteHarness();
  harness.clock.now = harness.competition.endsAt - 1;
  await harness.buyVotes({ contestantId: "moussa", votePackId: "one" });
  return { harness, ...(await harness.startVote({ contestantId: "aicha" })) };
}

test("leaves a competition open until its end", async () => {
  expect(await runJob(await createVoteHarness(), -1)).toMatchObject({ status: "open" });
});

test("closes a competition at its end, with a provisional ranking", async () => {
  const competition = await runJob(await createVoteHarness(), 0);
  expect(competition).toMatchObject({ status: "closed", isRankingFinal: false });
});

test("leaves a cancelled competition as it is", async () => {
  const competition = await runJob(await createVoteHarness({ status: "cancelled" }), DAY_MS);
  expect(competition).toMatchObject({ status: "cancelled", isRankingFinal: false });
});

test("names no winner when nobody voted", async () => {
  const competition = await runJob(await createVoteHarness(), MINUTE_MS);
  expect(competition).toMatchObject({ isRankingFinal: true, winnerName: null });
});

test("waits for a pending order, whose votes then decide the winner", async () => {
  const { harness, orderId } = await createCloseFinish();
  expect(await runJob(harness, MINUTE_MS)).toMatchObject({
    isRankingFinal: false,
    winnerName: null,
  });
  await harness.confirmPayment(orderId);
  expect(await runJob(harness, 2 * MINUTE_MS)).toMatchObject({
    isRankingFinal: true,
    winnerName: "Aïcha Traoré",
  });
});

test("waits up to 24 hours for an expired order that the operator has not answered", async () => {
  const { harness } = await createCloseFinish();
  harness.clock.now += HOUR_MS;
  await expireOrders(harness.context);
  expect(await runJob(harness, DAY_MS - 1)).toMatchObject({ isRankingFinal: false });
  expect(await runJob(harness, DAY_MS)).toMatchObject({ winnerName: "Moussa Diop" });
});

test("waits for the last query of a declined payment", async () => {
  const { harness, orderId } = await createCloseFinish();
  harness.script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
  await harness.sendCallback(orderId);
  expect(await runJob(harness, 20 * MINUTE_MS)).toMatchObject({ isRankingFinal: false });
  await reconcilePayments(harness.context);
  expect(await runJob(harness, 21 * MINUTE_MS)).toMatchObject({ isRankingFinal: true });
});

test("refunds a payment that is confirmed after the final result", async () => {
  const { harness, orderId } = await createCloseFinish();
  const finalCompetition = await runJob(harness, DAY_MS);
  await harness.confirmPayment(orderId);
  expect(await harness.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "LATE_PAYMENT",
  });
  expect(await harness.readCompetition()).toEqual(finalCompetition);
});

test("a settlement in flight cannot change the final ranking", async () => {
  const { harness, orderId } = await createCloseFinish();
  const { instance, attempts } = harness.createInterruptedInstance(() => runJob(harness, DAY_MS));
  await harness.confirmPayment(orderId, instance);
  expect(attempts.count).toBe(2);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  expect(await harness.readRanking()).toMatchObject([{ id: "moussa", votes: 1 }, { votes: 0 }]);
});
