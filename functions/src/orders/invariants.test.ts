// ORDER_SCENARIO_COUNT sets the number of random scenarios, each of about 55 orders.
import { createRoundRunner, scenarioArbitrary } from "@test/functions/purchaseScenario";
import { createVoteHarness } from "@test/functions/voteHarness";
import { HOUR_MS, MINUTE_MS, orderStatusSchema } from "@tamani/domain";
import fc from "fast-check";
import { listManualRefunds, recordRefund } from "../admin/payments";
import { reconcilePayments } from "../payments/reconcilePayments";
import { expireOrders } from "./expireOrders";

const SCENARIO_COUNT = Number(process.env.ORDER_SCENARIO_COUNT ?? 4);
const SEED = 20270110;

function sumField(orders, field, statuses) {
  return orders
    .filter(({ status }) => statuses.includes(status))
    .reduce((sum, order) => sum + order[field], 0);
}

function expectTotalsOfPaidOrders(totals, orders) {
  expect(totals.soldCount).toBe(sumField(orders, "quantity", ["paid"]));
  expect(totals.grossXof - totals.refundedXof).toBe(sumField(orders, "amountXof", ["paid"]));
}

async function expectConsistentStock(harness, orders, capacity) {
  const allocatedCount = await harness.readAllocatedCount();
  expect(allocatedCount).toBeLessThanOrEqual(capacity);
  expect(allocatedCount).toBe(sumField(orders, "quantity", ["pending", "paid"]));
  expectTotalsOfPaidOrders(await harness.readTotals(), orders);
}

/** The row of an order that was paid stays in the ledger after a cancellation. */
async function expectConsistentVotes(harness, orders) {
  const [rows, ranking, competition] = await Promise.all([
    harness.readVoteRows(),
    harness.readRanking(),
    harness.readCompetition(),
  ]);
  const sumRows = (selectedRows) => selectedRows.reduce((sum, { count }) => sum + count, 0);
  const paidOrders = orders.filter(({ paidAt }) => paidAt !== null);
  expect(rows.map((row) => [row.id, row.contestantId, row.count]).sort()).toEqual(
    paidOrders.map((order) => [order.receiptCode, order.contestantId, order.quantity]).sort(),
  );
  expect(new Set(rows.map(({ createdAt }) => createdAt)).size).toBe(rows.length);
  expect(competition.voteCount).toBe(sumRows(rows));
  for (const { id, votes, voteCountReachedAt } of ranking) {
    const ownRows = rows.filter(({ contestantId }) => contestantId === id);
    expect(votes).toBe(sumRows(ownRows));
    expect(voteCountReachedAt).toBe(ownRows.at(-1)?.createdAt ?? null);
  }
  expectTotalsOfPaidOrders(await harness.readTotals(competition.id), orders);
}

async function expectConsistentCounts(harness, capacity) {
  const orders = await harness.readOrders();
  const selectKind = (expectedKind) => orders.filter(({ kind }) => kind === expectedKind);
  await expectConsistentStock(harness, selectKind("ticket"), capacity);
  await expectConsistentVotes(harness, selectKind("vote"));
  return orders;
}

/** Ends any outage, lets the jobs catch up and has the administrator send the manual refunds. */
async function finishPayments(harness) {
  harness.script.isAvailable = true;
  harness.clock.now += HOUR_MS;
  await expireOrders(harness.context);
  await reconcilePayments(harness.context);
  const manualRefunds = await listManualRefunds(harness.context);
  await Promise.all(
    manualRefunds.map(({ orderId }) => recordRefund(harness.context, { orderId, note: "Sent" })),
  );
  return manualRefunds.map(({ orderId }) => orderId);
}

async function expectDeliveryOrRefundPerDebit(harness, orders, manualRefundIds) {
  const { statuses, debitRequests, refundRequests } = harness.script;
  const tickets = await harness.readTickets();
  for (const { id, kind, status, quantity, paidAt } of orders) {
    const selectOwn = (items) => items.filter(({ orderId }) => orderId === id);
    const isDebited = statuses.get(id)?.state === "succeeded";
    const apiRefunds = new Set(selectOwn(refundRequests).map((each) => each.refundReference));
    expect(selectOwn(debitRequests).length).toBeLessThanOrEqual(1);
    expect(isDebited ? ["paid", "refunded"] : ["failed", "expired"]).toContain(status);
    expect(apiRefunds.size + Number(manualRefundIds.includes(id))).toBe(
      Number(status === "refunded"),
    );
    // A cancelled order keeps its ticket documents, which the event's cancellation invalidates.
    expect(selectOwn(tickets)).toHaveLength(kind === "vote" || paidAt === null ? 0 : quantity);
  }
}

test(
  "stock, totals, tickets, votes and refunds stay consistent under random interleavings and crashes",
  async () => {
    const seenStates = new Set();
    let orderCount = 0;
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ capacity, rounds, cancellationIndex }) => {
        const harness = await createVoteHarness({}, { capacity });
        const runRound = createRoundRunner(harness);
        for (const [index, round] of rounds.entries()) {
          const cancellations =
            index === cancellationIndex ? [harness.closeSales(), harness.markCancelled()] : [];
          await Promise.all([runRound(round), ...cancellations]);
          const orders = await expectConsistentCounts(harness, capacity);
          orders.forEach(({ kind, status }) => seenStates.add(`${kind} ${status}`));
        }
        const manualRefundIds = await finishPayments(harness);
        const orders = await expectConsistentCounts(harness, capacity);
        await expectDeliveryOrRefundPerDebit(harness, orders, manualRefundIds);
        orders.forEach(({ kind, status }) => seenStates.add(`${kind} ${status}`));
        orderCount += orders.length;
      }),
      // Concurrent runs do not replay exactly, so shrinking would mislead.
      { seed: SEED, numRuns: SCENARIO_COUNT, unbiased: true, endOnFailure: true },
    );
    expect(seenStates).toEqual(
      new Set(
        orderStatusSchema.options.flatMap((status) => [`ticket ${status}`, `vote ${status}`]),
      ),
    );
    process.stdout.write(`Checked ${orderCount} orders in ${SCENARIO_COUNT} scenarios\n`);
  },
  SCENARIO_COUNT * MINUTE_MS,
);
