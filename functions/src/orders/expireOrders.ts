import { once } from "node:events";
import pMap from "p-map";
import type { Context } from "../context";
import { checkPayment } from "../payments/checkPayment";
import { processPages } from "../runtime/processPages";
import { changeOrder, readPurchase, type Purchase } from "./changeOrder";
import { getOrders, type OrderDocument } from "./orderDocument";
import { runOrderTask } from "./runOrderTask";

const PAGE_SIZE = 500;
const QUERY_CONCURRENCY = 50;
/** How long expiry waits for the last status queries of a page of orders. */
const LAST_QUERY_TIMEOUT_MS = 5000;

/** Runs a last status query for each order, but stops waiting for slow operators. */
async function queryBeforeExpiry(context: Context, orders: OrderDocument[]): Promise<void> {
  const timeout = AbortSignal.timeout(LAST_QUERY_TIMEOUT_MS);
  const queryOrder = ({ id }: OrderDocument) =>
    runOrderTask(context, id, async () => {
      const purchase = timeout.aborted ? undefined : await readPurchase(context, id);
      if (purchase) await checkPayment(context, purchase);
    });
  const startedOrders = orders.filter((order) => order.isPaymentStarted);
  await Promise.race([
    pMap(startedOrders, queryOrder, { concurrency: QUERY_CONCURRENCY }),
    once(timeout, "abort"),
  ]);
}

/**
 * Expires `knownOrder` and releases its stock, if it is pending and its timeout is at or before
 * `cutoffTime`. An open payment stays under reconciliation, so a late debit is still honored.
 */
export function expireOrder(
  context: Context,
  knownOrder: OrderDocument,
  cutoffTime: number,
): Promise<Purchase> {
  return changeOrder(context, "stock", knownOrder, ({ order }) =>
    order.status === "pending" && order.expiresAt <= cutoffTime
      ? { order: { status: "expired" } }
      : {},
  );
}

export async function expireOrders(context: Context): Promise<void> {
  const now = context.getCurrentTime();
  const overdueOrders = getOrders(context.firestore)
    .where("status", "==", "pending")
    .where("expiresAt", "<=", now)
    .orderBy("expiresAt");
  await processPages(overdueOrders, PAGE_SIZE, async (orders) => {
    await queryBeforeExpiry(context, orders);
    await pMap(orders, (order) =>
      runOrderTask(context, order.id, () => expireOrder(context, order, now)),
    );
  });
}
