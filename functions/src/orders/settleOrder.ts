import type { Context } from "../context";
import type { PaymentStatus } from "../operators/operator";
import { createStateFields, isAwaitingDebit } from "../payments/paymentDocument";
import { changeOrder, type Purchase, type PurchaseChange, type PurchaseStep } from "./changeOrder";
import type { OrderDocument } from "./orderDocument";
import { acceptDebit, markFailed } from "./transitions";

type FinalStatus = Extract<PaymentStatus, { state: "succeeded" | "failed" | "mismatch" }>;

function decideSettlement(step: PurchaseStep, status: FinalStatus): PurchaseChange {
  if (!isAwaitingDebit(step.payment)) return {};
  switch (status.state) {
    case "succeeded":
      return acceptDebit(step, status.transactionId);
    case "failed":
      return step.payment.state === "failed" ? {} : markFailed(step, status.failureCode);
    case "mismatch":
      // An administrator has already resolved it.
      if (step.payment.mismatch) return {};
      return {
        order: { isUnderReview: true },
        payment: {
          ...createStateFields("mismatch", step.now),
          mismatch: { field: status.field, reportedValue: status.reportedValue },
        },
      };
  }
}

/** Applies the operator's authenticated answer in one commit. Repeats change nothing. */
export async function settleOrder(
  context: Context,
  order: OrderDocument,
  status: FinalStatus,
): Promise<Purchase> {
  // A late ticket payment must take stock again; votes have none.
  const isStockUnchanged = order.status === "pending" || order.kind === "vote";
  const queueName = status.state === "succeeded" && isStockUnchanged ? "totals" : "stock";
  const result = await changeOrder(context, queueName, order, (step) =>
    decideSettlement(step, status),
  );
  if (result.isChanged && status.state === "mismatch")
    context.logger.error("Payment differs from its order", {
      orderId: order.id,
      field: status.field,
    });
  return result;
}
