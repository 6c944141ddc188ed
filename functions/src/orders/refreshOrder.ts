import type { refreshOrderContract } from "@tamani/domain";
import { checkPaymentOnRequest } from "../payments/checkPayment";
import type { Handler } from "../runtime/triggers";
import { expireOrder } from "./expireOrders";
import { readOwnPurchase } from "./readOrders";

/** Also expires an overdue order, so that the buyer does not wait for the next run of the job. */
export const refreshOrder: Handler<typeof refreshOrderContract> = async (
  context,
  caller,
  { orderId },
) => {
  const requestTime = context.getCurrentTime();
  const purchase = await readOwnPurchase(context, caller, orderId);
  const checkedPurchase = await checkPaymentOnRequest(context, purchase);
  const { status, expiresAt } = checkedPurchase.order;
  const { order } =
    status === "pending" && expiresAt <= requestTime
      ? await expireOrder(context, checkedPurchase.order, requestTime)
      : checkedPurchase;
  return { order, serverTime: context.getCurrentTime() };
};
