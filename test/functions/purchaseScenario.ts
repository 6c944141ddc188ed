// Random purchase scenarios for property-based tests: the actions, and how each is performed.
import { DomainError, MINUTE_MS } from "@tamani/domain";
import fc from "fast-check";
import type { Context } from "../../functions/src/context";
import { cancelOrder } from "../../functions/src/orders/cancelOrder";
import { expireOrders } from "../../functions/src/orders/expireOrders";
import { refreshOrder } from "../../functions/src/orders/refreshOrder";
import { reconcilePayments } from "../../functions/src/payments/reconcilePayments";
import { startPayment } from "../../functions/src/payments/startPayment";
import type { VoteHarness } from "./voteHarness";

const ACTION_WEIGHTS = {
  order: 20,
  orderWithoutPayment: 2,
  startPayment: 2,
  approveWithCallback: 11,
  approveWithoutCallback: 4,
  decline: 2,
  repeatCallback: 3,
  refresh: 1,
  cancel: 2,
  expire: 3,
  reconcile: 1,
  toggleOutage: 1,
};

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as keyof typeof ACTION_WEIGHTS),
      weight,
    })),
  ),
  /** Two healthy instances, one that crashes before each commit, and one that crashes after. */
  instanceIndex: fc.constantFrom(0, 1, 0, 1, 0, 1, 0, 1, 2, 3),
  /** Counted from the newest order, so that concurrent actions often meet on one order. */
  orderOffset: fc.nat(9),
  quantity: fc.integer({ min: 1, max: 4 }),
  /** Null orders tickets. */
  vote: fc.option(
    fc.record({
      contestantId: fc.constantFrom("aicha", "moussa"),
      votePackId: fc.constantFrom("one", "ten"),
    }),
    { freq: 2 },
  ),
  operator: fc.constantFrom("mtn" as const, "orange" as const),
});

/** The actions of a round run concurrently, after the clock has advanced. */
const roundArbitrary = fc.record({
  elapsedMinutes: fc.constantFrom(0, 0, 1, 3, 10),
  actions: fc.array(actionArbitrary, { minLength: 6, maxLength: 14 }),
});

export const scenarioArbitrary = fc.record({
  capacity: fc.integer({ min: 10, max: 110 }),
  rounds: fc.array(roundArbitrary, { minLength: 15, maxLength: 20 }),
  /** The round in which the event and the competition are cancelled; most scenarios end before it. */
  cancellationIndex: fc.integer({ min: 10, max: 40 }),
});

type ValueOf<A> = A extends fc.Arbitrary<infer Value> ? Value : never;

class CrashError extends Error {}

function createCrashingInstance(harness: VoteHarness, isCommitApplied: boolean): Context {
  const firestore = Object.create(harness.context.firestore);
  firestore.batch = () => {
    const batch = harness.context.firestore.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      if (isCommitApplied) await commit();
      throw new CrashError();
    };
    return batch;
  };
  return harness.createInstance({ firestore });
}

/** Returns a function that plays one round. The operator answers only prompts that it received. */
export function createRoundRunner(harness: VoteHarness) {
  const { script } = harness;
  const instances = [
    harness.context,
    harness.createInstance(),
    createCrashingInstance(harness, false),
    createCrashingInstance(harness, true),
  ];
  const purchases: Awaited<ReturnType<VoteHarness["placeOrder"]>>[] = [];

  async function performAction(action: ValueOf<typeof actionArbitrary>): Promise<unknown> {
    const { name, quantity, operator, vote } = action;
    const instance = instances[action.instanceIndex]!;
    if (name === "expire") return expireOrders(instance);
    if (name === "reconcile") return reconcilePayments(instance);
    if (name === "toggleOutage") return (script.isAvailable = quantity > 1);
    if (name === "order" || name === "orderWithoutPayment") {
      const selection = vote ? harness.selectVotes(vote) : undefined;
      const purchase = await harness.placeOrder({ quantity, operator, selection }, instance);
      purchases.push(purchase);
      return name === "order" && startPayment(instance, purchase.caller, purchase);
    }

    const purchase = purchases.at(-1 - action.orderOffset);
    if (!purchase) return;
    const { caller, order, orderId } = purchase;
    if (name === "startPayment") return startPayment(instance, caller, { orderId });
    if (name === "refresh") return refreshOrder(instance, caller, { orderId });
    if (name === "cancel") return cancelOrder(instance, order);

    const isPrompted = script.debitRequests.some((request) => request.orderId === orderId);
    if (isPrompted && !script.statuses.has(orderId) && name !== "repeatCallback") {
      if (name !== "decline") harness.approvePayment(orderId);
      else script.statuses.set(orderId, { state: "failed", failureCode: "DECLINED" });
    }
    return (
      name !== "approveWithoutCallback" && harness.sendCallback(orderId, instance, order.operator!)
    );
  }

  return async function runRound(round: ValueOf<typeof roundArbitrary>): Promise<void> {
    harness.clock.now += round.elapsedMinutes * MINUTE_MS;
    const results = await Promise.allSettled(round.actions.map(performAction));
    for (const result of results) {
      if (result.status === "fulfilled") continue;
      const isExpected =
        result.reason instanceof DomainError || result.reason instanceof CrashError;
      if (!isExpected) throw result.reason;
    }
  };
}
