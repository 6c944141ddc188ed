import { createTestCaller } from "@test/functions/context";
import { createVoteShop } from "@test/functions/voteShop";
import { MINUTE_MS, ORDER_TIMEOUT_MS } from "@tamani/domain";
import { cancelOrder } from "./cancelOrder";
import { expireOrders } from "./expireOrders";

test("a paid pack adds its votes, its revenue and one row that names no voter or order", async () => {
  const shop = await createVoteShop();
  const { orderId } = await shop.buyVotes();
  const { receiptCode } = await shop.readOrder(orderId);
  expect(await shop.readVoteRows()).toEqual([
    { id: receiptCode, contestantId: "aicha", count: 10, createdAt: shop.clock.now },
  ]);
  expect(await shop.readRanking()).toMatchObject([{ id: "aicha", votes: 10 }, { votes: 0 }]);
  expect(await shop.readTotals(shop.competition.id)).toMatchObject({
    byItem: { aicha: { soldCount: 10, grossXof: 1000 } },
  });
});

test("an unpaid order adds no votes", async () => {
  const shop = await createVoteShop();
  await shop.startVote();
  expect(await shop.readCompetition()).toMatchObject({ voteCount: 0 });
  expect(await shop.readVoteRows()).toEqual([]);
});

test("counts once when the success callback arrives three times, twice concurrently", async () => {
  const shop = await createVoteShop();
  const { orderId } = await shop.startVote();
  shop.approvePayment(orderId);
  const answers = await Promise.all([
    shop.sendCallback(orderId),
    shop.sendCallback(orderId, shop.createInstance()),
  ]);
  // Both deliveries found the payment open, so they raced to settle it.
  expect(shop.script.queriedOrderIds).toEqual([orderId, orderId]);
  expect([...answers, await shop.sendCallback(orderId)]).toEqual([200, 200, 200]);
  expect(await shop.readVoteRows()).toHaveLength(1);
  expect((await shop.readRanking())[0].votes).toBe(10);
});

test("a guest's voter key follows the payer phone across devices, and a member's the account", async () => {
  const shop = await createVoteShop();
  async function readVoterKey(payerPhone, userId = null) {
    const options = { selection: shop.selectVotes(), payerPhone, caller: createTestCaller(userId) };
    return (await shop.readPayment((await shop.placeOrder(options)).orderId)).voterKey;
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
  const shop = await createVoteShop();
  shop.clock.now = shop.competition[field] + offsetMs;
  expect((await shop.startVote()).order.status).toBe("pending");
});

test.each([
  ["startsAt", -1, "VOTING_NOT_OPEN"],
  ["endsAt", 0, "VOTING_CLOSED"],
])("refuses an order at %s %i ms with %s", async (field, offsetMs, code) => {
  const shop = await createVoteShop();
  shop.clock.now = shop.competition[field] + offsetMs;
  await expect(shop.startVote()).rejects.toMatchObject({ code });
  expect(await shop.readOrders()).toEqual([]);
});

test.each([{ contestantId: "unknown" }, { votePackId: "unknown" }])(
  "refuses an order for %j",
  async (choice) => {
    const shop = await createVoteShop();
    await expect(shop.startVote(choice)).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await shop.readOrders()).toEqual([]);
  },
);

test("refuses a pack at another price than its own", async () => {
  const shop = await createVoteShop();
  const selection = { ...shop.selectVotes(), displayedAmountXof: 0 };
  await expect(shop.placeOrder({ selection })).rejects.toMatchObject({ code: "PRICE_CHANGED" });
  expect(await shop.readOrders()).toEqual([]);
});

test("refuses an order for a cancelled competition", async () => {
  const shop = await createVoteShop({ status: "cancelled" });
  await expect(shop.startVote()).rejects.toMatchObject({ code: "COMPETITION_CANCELLED" });
  expect(await shop.readOrders()).toEqual([]);
});

test("counts an order from before the end that is confirmed after the end and its expiry", async () => {
  const shop = await createVoteShop();
  shop.clock.now = shop.competition.endsAt - 1;
  const { orderId } = await shop.startVote();
  shop.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(shop.context);
  await shop.confirmPayment(orderId);
  expect(await shop.readCompetition()).toMatchObject({ voteCount: 10 });
});

test("a tie goes to whoever reached the count first, even within one millisecond", async () => {
  const shop = await createVoteShop();
  await shop.buyVotes({ contestantId: "moussa" });
  await shop.buyVotes({ contestantId: "aicha" });
  expect(await shop.readRanking()).toMatchObject([{ id: "moussa" }, { id: "aicha", votes: 10 }]);
});

test("an instance whose clock is behind cannot win a tie", async () => {
  const shop = await createVoteShop();
  await shop.buyVotes({ contestantId: "moussa" });
  const { orderId } = await shop.startVote({ contestantId: "aicha" });
  const getCurrentTime = () => shop.clock.now - MINUTE_MS;
  await shop.confirmPayment(orderId, shop.createInstance({ getCurrentTime }));
  expect(await shop.readRanking()).toMatchObject([{ id: "moussa" }, { id: "aicha", votes: 10 }]);
});

test("refunds a payment whose settlement is in flight when the competition is cancelled", async () => {
  const shop = await createVoteShop();
  const { orderId } = await shop.startVote();
  const { instance, attempts } = shop.createInterruptedInstance(shop.markCancelled);
  await shop.confirmPayment(orderId, instance);
  expect(attempts.count).toBe(2);
  expect(await shop.readOrder(orderId)).toMatchObject({
    status: "refund_pending",
    refundReason: "CANCELLED",
  });
  expect(await shop.readVoteRows()).toEqual([]);
});

test("refunds an order that is paid while its cancellation is in flight", async () => {
  const shop = await createVoteShop();
  const { orderId } = await shop.startVote();
  const { instance, attempts } = shop.createInterruptedInstance(() => shop.confirmPayment(orderId));
  await cancelOrder(instance, await shop.readOrder(orderId));
  expect(attempts.count).toBe(2);
  expect(await shop.readOrder(orderId)).toMatchObject({ status: "refund_pending" });
  expect(await shop.readTotals(shop.competition.id)).toMatchObject({ refundedXof: 1000 });
});
