import { createCompetitionEditingHarness } from "@test/functions/competitionEditing";
import { createContext } from "../context";
import {
  advanceCancellation,
  cancelCompetition,
  previewCompetitionCancellation,
  runCompetitionCancellations,
} from "./cancelCompetition";
import { getCompetitionStatistics } from "./getCompetitionStatistics";

const PAGE_SIZE = 2;
let harness;

const callHandler = (handler) => handler(harness.context, harness.organizer, harness.request);
const buyVotePacks = (length) => Promise.all(Array.from({ length }, () => harness.buyVotes()));
const readStatuses = async () => (await harness.readOrders()).map(({ status }) => status).sort();

function createJobContext(instance = harness.context) {
  return createContext(instance, { ...instance.settings, maxBatchSize: PAGE_SIZE });
}

async function cancelAndRunJob() {
  await callHandler(cancelCompetition);
  await runCompetitionCancellations(createJobContext());
}

beforeEach(async () => {
  harness = await createCompetitionEditingHarness();
});

test("the preview counts paid and pending orders, and the money to return", async () => {
  await Promise.all([buyVotePacks(2), harness.startVote()]);

  expect(await callHandler(previewCompetitionCancellation)).toEqual({
    paidOrderCount: 2,
    pendingOrderCount: 1,
    refundXof: 2000,
  });
});

test("voting stops before the job has run", async () => {
  await callHandler(cancelCompetition);

  await expect(harness.startVote()).rejects.toMatchObject({ code: "COMPETITION_CANCELLED" });
  expect(await harness.readOrders()).toEqual([]);
});

test("a cancellation at the end time is refused", async () => {
  const storedData = await harness.readStoredData();
  harness.clock.now = harness.competition.endsAt;

  await expect(callHandler(cancelCompetition)).rejects.toMatchObject({
    code: "COMPETITION_ALREADY_ENDED",
  });
  expect(await harness.readStoredData()).toEqual(storedData);
});

test("a repeat after the job queues nothing", async () => {
  await cancelAndRunJob();

  await callHandler(cancelCompetition);

  expect((await callHandler(getCompetitionStatistics)).isCancellationPending).toBe(false);
});

test("the job refunds every paid order, over several pages", async () => {
  await buyVotePacks(5);

  await cancelAndRunJob();

  expect(await readStatuses()).toEqual(Array(5).fill("refund_pending"));
  expect(await callHandler(getCompetitionStatistics)).toMatchObject({
    isCancellationPending: false,
    totals: { soldCount: 0, grossXof: 5000, refundedXof: 5000 },
  });
});

test("the job leaves ticket orders as they are", async () => {
  await harness.buyTickets();

  await cancelAndRunJob();

  expect(await readStatuses()).toEqual(["paid"]);
});

test("a run after a crash refunds the remaining orders once", async () => {
  await buyVotePacks(3);
  await callHandler(cancelCompetition);
  await advanceCancellation(createJobContext(), harness.competition.id);
  const { instance } = harness.createInterruptedInstance(() => Promise.reject(new Error("crash")));
  await runCompetitionCancellations(createJobContext(instance));
  expect(await readStatuses()).toEqual(["paid", "refund_pending", "refund_pending"]);

  await runCompetitionCancellations(createJobContext());

  expect(await readStatuses()).toEqual(Array(3).fill("refund_pending"));
  expect((await callHandler(getCompetitionStatistics)).totals.refundedXof).toBe(3000);
});

test("overlapping runs refund an order once", async () => {
  await buyVotePacks(1);
  await callHandler(cancelCompetition);
  const { instance, attempts } = harness.createInterruptedInstance(cancelAndRunJob);

  await runCompetitionCancellations(instance);

  expect(attempts.count).toBe(1);
  expect((await callHandler(getCompetitionStatistics)).totals.refundedXof).toBe(1000);
});

test("a pending order that is paid after the job is refunded", async () => {
  const { orderId } = await harness.startVote();
  await cancelAndRunJob();

  await harness.confirmPayment(orderId);

  expect(await harness.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
});

test("a settlement that read the open competition refunds instead of counting", async () => {
  const { orderId } = await harness.startVote();
  const { instance, attempts } = harness.createInterruptedInstance(() =>
    callHandler(cancelCompetition),
  );

  await harness.confirmPayment(orderId, instance);

  expect(attempts.count).toBe(2);
  expect(await readStatuses()).toEqual(["refund_pending"]);
  expect(await harness.readVoteRows()).toEqual([]);
});

test("an order that commits after the job's last page expires without a debit", async () => {
  const { instance } = harness.createInterruptedInstance(cancelAndRunJob);

  await harness.startOrder({ selection: harness.selectVotes() }, instance);

  expect(await readStatuses()).toEqual(["expired"]);
  expect(harness.script.debitRequests).toEqual([]);
});
