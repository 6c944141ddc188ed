import type { Context } from "../context";
import { changeOrder, type Purchase } from "./changeOrder";
import type { OrderDocument } from "./orderDocument";
import { markCancelled, markForRefund } from "./transitions";

/**
 * Closes an order of a cancelled event or competition, whatever its status has become, and
 * releases its stock. A paid order moves to `refund_pending` and leaves the totals. A pending one
 * expires, and is refunded if its debit is confirmed later. Tickets are not touched. Repeats change
 * nothing, and concurrent calls share commits.
 */
export function cancelOrder(context: Context, knownOrder: OrderDocument): Promise<Purchase> {
  return changeOrder(context, "stock", knownOrder, (step) => {
    if (step.order.status === "paid") return markForRefund(step, "CANCELLED");
    return step.order.status === "pending" ? markCancelled() : {};
  });
}
