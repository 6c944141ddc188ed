import { createTestCaller } from "@test/functions/context";
import { createVoteHarness } from "@test/functions/voteHarness";
import { MINUTE_MS, ORDER_TIMEOUT_MS } from "@tamani/domain";
import { cancelOrder } from "./cancelOrder";
import { expireOrders } from "./expireOrders";

test("a paid pack adds its votes, its revenue and one row that names no voter or order", async () => {
  const harness = await createVoteHarness();
  const { orderId } = await harness.buyVotes();
  const { receiptCode } = await harness.readOrder(orderId);
  expect(await harness.readVoteRows()).toEqual([
    { id: receiptCode, contestantId: "aicha", count: 10, createdAt: harness.clock.now },
  ]);
  expect(await harness.readRanking()).toMatchObject([{ id: "aicha", votes: 10 }, { votes: 0 }]);
  expect(await harness.readTotals(harness.competition.id)).toMatchObject({
    byItem: { aicha: { soldCount: 10, grossXof: 1000 } },
  });
});

test("an unpaid order adds no votes", async () => {
  const harness = await createVoteHarness();
  await harness.startVote();
  expect(await harness.readCompetition()).toMatchObject({ voteCount: 0 });
  expect(await harness.readVoteRows()).toEqual([]);
});

test("counts once when the success callback arrives three times, twice concurrently", async () => {
  const harness = await createVoteHarness();
  const { orderId } = await harness.startVote();
  harness.approvePayment(orderId);
  const answers = await Promise.all([
    harness.sendCallback(orderId),
    harness.sendCallback(orderId, harness.createInstance()),
  ]);
  // Both deliveries found the payment open, so they raced to settle it.
  expect(harness.script.queriedOrderIds).toEqual([orderId, orderId]);
  expect([...answers, await harness.sendCallback(orderId)]).toEqual([200, 200, 200]);
  expect(await harness.readVoteRows()).toHaveLength(1);
  expect((await harness.readRanking())[0].votes).toBe(10);
});

test("a guest's voter key follows the payer phone across devices, and a member's the account", async () => {
  const harness = await createVoteHarness();
  async function readVoterKey(payerPhone, userId = null) {
    const options = {
      selection: harness.selectVotes(),
      payerPhone,
      caller: createTestCaller(userId),
    };
    return (await harness.readPayment((await harness.placeOrder(options)).orderId)).voterKey;
  }
  const guestKey = await readVoterKey("+2250500000001");
  const memberKey = await readVoterKey("+2250500000001", "member");
  expect(await readVoterKey("+2250500000001")).toBe(guestKey);
  expect(await readVoterKey("+2250500000002")).not.toBe(guestKey);
  expect(await readVoterKey("+2250500000002", "member")).toBe(memberKey);
  expect(memberKey).not.toBe(guestKey);
});

test.each([
  ["startsAt", 0],
  ["endsAt", -1],
])("accepts an order at %s %i ms", async (field, offsetMs) => {
  const harness = await createVoteHarness();
  harness.clock.now = harness.competition[field] + offsetMs;
  expect((await harness.startVote()).order.status).toBe("pending");
});

test.each([
  ["startsAt", -1, "VOTING_NOT_OPEN"],
  ["endsAt", 0, "VOTING_CLOSED"],
])("refuses an order at %s %i ms with %s", async (field, offsetMs, code) => {
  const harness = await createVoteHarness();
  harness.clock.now = harness.competition[field] + offsetMs;
  await expect(harness.startVote()).rejects.toMatchObject({ code });
  expect(await harness.readOrders()).toEqual([]);
});

test.each([{ contestantId: "unknown" }, { votePackId: "unknown" }])(
  "refuses an order for %j",
  async (choice) => {
    const harness = await createVoteHarness();
    await expect(harness.startVote(choice)).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await harness.readOrders()).toEqual([]);
  },
);

test("refuses a pack at another price than its own", async () => {
  const harness = await createVoteHarness();
  const selection = { ...harness.selectVotes(), displayedAmountXof: 0 };
  await expect(harness.placeOrder({ selection })).rejects.toMatchObject({ code: "PRICE_CHANGED" });
  expect(await harness.readOrders()).toEqual([]);
});

test("refuses an order for a cancelled competition", async () => {
  const harness = await createVoteHarness({ status: "cancelled" });
  await expect(harness.startVote()).rejects.toMatchObject({ code: "COMPETITION_CANCELLED" });
  expect(await harness.readOrders()).toEqual([]);
});

test("counts an order from before the end that is confirmed after the end and its expiry", async () => {
  const harness = await createVoteHarness();
  harness.clock.now = harness.competition.endsAt - 1;
  const { orderId } = await harness.startVote();
  harness.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(harness.context);
  await harness.confirmPayment(orderId);
  expect(await harness.readCompetition()).toMatchObject({ voteCount: 10 });
});

test("a tie goes to whoever reached the count first, even within one millisecond", async () => {
  const harness = await createVoteHarness();
  await harness.buyVotes({ contestantId: "moussa" });
  await harness.buyVotes({ contestantId: "aicha" });
  expect(await harness.readRanking()).toMatchObject([{ id: "moussa" }, { id: "aicha", votes: 10 }]);
});

test("an instance whose clock is behind cannot win a tie", async () => {
  const harness = await createVoteHarness();
  await harness.buyVotes({ contestantId: "moussa" });
  const { orderId } = await harness.startVote({ contestantId: "aicha" });
  const getCurrentTime = () => harness.clock.now - MINUTE_MS;
  await harness.confirmPayment(orderId, harness.createInstance({ getCurrentTime }));
  expect(await harness.readRanking()).toMatchObject([{ id: "moussa" }, { id: "aicha", votes: 10 }]);
});

test("refunds a payment whose settlement is in flight when the competition is cancelled", async () => {
  const harness = await createVoteHarness();
  const { orderId } = await harness.startVote();
  const { instance, attempts } = harness.createInterruptedInstance(harness.markCancelled);
  await harness.confirmPayment(orderId, instance);
  expect(attempts.count).toBe(2);
  expect(await harness.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
  expect(await harness.readVoteRows()).toEqual([]);
});

test("refunds an order that is paid while its cancellation is in flight", async () => {
  const harness = await createVoteHarness();
  const { orderId } = await harness.startVote();
  const { instance, attempts } = harness.createInterruptedInstance(() =>
    harness.confirmPayment(orderId),
  );
  await cancelOrder(instance, await harness.readOrder(orderId));
  expect(attempts.count).toBe(2);
  expect(await harness.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  expect(await harness.readTotals(harness.competition.id)).toMatchObject({ refundedXof: 1000 });
});
