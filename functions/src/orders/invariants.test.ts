// ORDER_SCENARIO_COUNT sets the number of random scenarios, each of about 40 orders.
import { createRoundPlayer, scenarioArbitrary } from "@test/functions/purchaseScenario";
import { createShop } from "@test/functions/shop";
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

async function expectConsistentCounts(shop, capacity) {
  const [orders, allocatedCount, totals] = await Promise.all([
    shop.readOrders(),
    shop.readAllocatedCount(),
    shop.readTotals(),
  ]);
  expect(allocatedCount).toBeLessThanOrEqual(capacity);
  expect(allocatedCount).toBe(sumField(orders, "quantity", ["pending", "paid"]));
  expect(totals.soldCount).toBe(sumField(orders, "quantity", ["paid"]));
  expect(totals.grossXof - totals.refundedXof).toBe(sumField(orders, "amountXof", ["paid"]));
  return orders;
}

/** Ends any outage, lets the jobs catch up and has the administrator send the manual refunds. */
async function finishPayments(shop) {
  shop.script.isAvailable = true;
  shop.clock.now += HOUR_MS;
  await expireOrders(shop.context);
  await reconcilePayments(shop.context);
  const manualRefunds = await listManualRefunds(shop.context);
  await Promise.all(
    manualRefunds.map(({ orderId }) => recordRefund(shop.context, { orderId, note: "Sent" })),
  );
  return manualRefunds.map(({ orderId }) => orderId);
}

async function expectTicketsOrRefundPerDebit(shop, orders, manualRefundIds) {
  const { statuses, debitRequests, refundRequests } = shop.script;
  const tickets = await shop.readTickets();
  for (const { id, status, quantity, paidAt } of orders) {
    const selectOwn = (items) => items.filter(({ orderId }) => orderId === id);
    const isDebited = statuses.get(id)?.state === "succeeded";
    const apiRefunds = new Set(selectOwn(refundRequests).map((each) => each.refundReference));
    expect(selectOwn(debitRequests).length).toBeLessThanOrEqual(1);
    expect(isDebited ? ["paid", "refunded"] : ["failed", "expired"]).toContain(status);
    expect(apiRefunds.size + Number(manualRefundIds.includes(id))).toBe(
      Number(status === "refunded"),
    );
    // A cancelled order keeps its ticket documents, which the event's cancellation invalidates.
    expect(selectOwn(tickets)).toHaveLength(paidAt === null ? 0 : quantity);
  }
}

test(
  "stock, totals, tickets and refunds stay consistent under random interleavings and crashes",
  async () => {
    const seenStatuses = new Set();
    let orderCount = 0;
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ capacity, rounds, cancellationIndex }) => {
        const shop = await createShop({ capacity });
        const playRound = createRoundPlayer(shop);
        for (const [index, round] of rounds.entries()) {
          await Promise.all([playRound(round), index === cancellationIndex && shop.closeSales()]);
          const orders = await expectConsistentCounts(shop, capacity);
          orders.forEach(({ status }) => seenStatuses.add(status));
        }
        const manualRefundIds = await finishPayments(shop);
        const orders = await expectConsistentCounts(shop, capacity);
        await expectTicketsOrRefundPerDebit(shop, orders, manualRefundIds);
        orders.forEach(({ status }) => seenStatuses.add(status));
        orderCount += orders.length;
      }),
      // Concurrent runs do not replay exactly, so shrinking would mislead.
      { seed: SEED, numRuns: SCENARIO_COUNT, unbiased: true, endOnFailure: true },
    );
    expect(seenStatuses).toEqual(new Set(orderStatusSchema.options));
    process.stdout.write(`Checked ${orderCount} orders in ${SCENARIO_COUNT} scenarios\n`);
  },
  SCENARIO_COUNT * MINUTE_MS,
);
