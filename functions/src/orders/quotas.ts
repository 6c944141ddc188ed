import { DAY_MS, DomainError, MINUTE_MS, type Order } from "@tamani/domain";
import { Timestamp } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection } from "../runtime/collection";
import { createKeyedHash } from "../runtime/keyedHash";
import type { OptimisticTransaction } from "../runtime/optimisticTransaction";
import { getOrders } from "./orderDocument";

/** A limit on the orders of one subject. Usage is derived from them, so nothing is ever released. */
interface Quota {
  errorCode: "TOO_MANY_PENDING_ORDERS" | "TOO_MANY_PROMPTS" | "FREE_TICKET_LIMIT";
  maxUsage: number;
  retentionMs: number;
  getUsage: (order: Order, now: number) => number;
}

/** `orderQuotas/{hash of the quota and subject}`: the orders that may still count. */
interface QuotaDocument {
  orderIds: string[];
  deleteAt: Timestamp;
}

const PROMPT_WINDOW_MS = 10 * MINUTE_MS;

/** Per device or member. */
export const PENDING_ORDER_QUOTA: Quota = {
  errorCode: "TOO_MANY_PENDING_ORDERS",
  maxUsage: 3,
  retentionMs: DAY_MS,
  getUsage: ({ status }) => Number(status === "pending"),
};

/** Per payer phone. A prompt that was approved, or that an outage prevented, bothered nobody. */
export const PROMPT_QUOTA: Quota = {
  errorCode: "TOO_MANY_PROMPTS",
  maxUsage: 5,
  retentionMs: DAY_MS,
  getUsage: ({ paidAt, failureCode, createdAt }, now) =>
    Number(
      paidAt === null &&
        failureCode !== "OPERATOR_UNAVAILABLE" &&
        now < createdAt + PROMPT_WINDOW_MS,
    ),
};

/** Per member and event. */
export const FREE_TICKET_QUOTA: Quota = {
  errorCode: "FREE_TICKET_LIMIT",
  maxUsage: 10,
  retentionMs: 730 * DAY_MS,
  getUsage: ({ quantity }) => quantity,
};

/** Returns the step that counts a new order against `quota`, or throws the quota's error. */
export async function loadQuota(
  { firestore, hashKey }: Context,
  transaction: OptimisticTransaction,
  quota: Quota,
  subject: string,
) {
  const reference = getCollection<QuotaDocument>(firestore, "orderQuotas").doc(
    createKeyedHash(hashKey, quota.errorCode, subject),
  );
  const getOrderReferences = () =>
    (transaction.get(reference)?.orderIds ?? []).map((id) => getOrders(firestore).doc(id));
  await transaction.load(reference);
  await transaction.load(...getOrderReferences());

  return (newOrder: Order, now: number): void => {
    const countedOrders = getOrderReferences()
      .flatMap((orderReference) => transaction.get(orderReference) ?? [])
      .filter((order) => quota.getUsage(order, now) > 0);
    const usage = countedOrders.reduce((sum, order) => sum + quota.getUsage(order, now), 0);
    const remainingCount = quota.maxUsage - usage;
    if (quota.getUsage(newOrder, now) > remainingCount)
      throw new DomainError(quota.errorCode, { remainingCount });
    transaction.set(reference, {
      orderIds: [...countedOrders, newOrder].map(({ id }) => id),
      deleteAt: Timestamp.fromMillis(now + quota.retentionMs),
    });
  };
}
