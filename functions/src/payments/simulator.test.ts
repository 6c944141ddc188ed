// Purchases through the production adapters, the operator simulator and the callback endpoint.
import { startCallbackServer } from "@test/functions/callbackServer";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { MINUTE_MS, ORDER_TIMEOUT_MS } from "@tamani/domain";
import pRetry from "p-retry";
import { CREDENTIALS } from "../../../dev/simulator/credentials";
import { createSimulatorOperators } from "../../../dev/simulator/operators";
import { startSimulator } from "../../../dev/simulator/server";
import { cancelOrder } from "../orders/cancelOrder";
import { expireOrders } from "../orders/expireOrders";
import { reconcilePayments } from "./reconcilePayments";

const CI_PHONE = "+2250512345678";
const PAYERS = {
  Wave: { operator: "wave", payerPhone: CI_PHONE },
  MTN: { operator: "mtn", payerPhone: CI_PHONE },
  Orange: { operator: "orange", payerPhone: CI_PHONE },
  "Moov JSON": { operator: "moov", payerPhone: CI_PHONE },
  "Moov SOAP": { operator: "moov", payerPhone: "+2290195123456" },
};
const ALL_PAYERS = Object.keys(PAYERS);
const CALLBACK_PAYERS = ["Wave", "MTN", "Orange"];

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** Starts a payment of 3 × 2,500 XOF. By default the payer waits for `answerPrompt`. */
async function startPurchase(payerName, scenario = "success", approvalDelayMs = ORDER_TIMEOUT_MS) {
  const harness = await createPurchaseHarness({ priceXof: 2500 });
  const simulator = await startSimulator({ port: 0, approvalDelayMs });
  const callbackServer = await startCallbackServer(() => harness.context);
  servers.push(simulator, callbackServer);
  harness.context.operators = createSimulatorOperators({
    simulatorUrl: simulator.url,
    functionsUrl: callbackServer.url,
    logger: harness.context.logger,
    getCurrentTime: Date.now,
  });
  const { ledger } = simulator;
  const payer = PAYERS[payerName];
  ledger.setNextScenario(payer.operator, scenario);
  const { order, orderId, paymentUrl } = await harness.startOrder({ ...payer, quantity: 3 });
  return {
    harness,
    ledger,
    order,
    paymentUrl,
    callbackStatusCodes: callbackServer.statusCodes,
    answerPrompt: (state = "succeeded") =>
      ledger.resolvePayment(ledger.findPayment(orderId).id, state),
    readStatus: async () => (await harness.readOrder(orderId)).status,
  };
}

describe.each(CALLBACK_PAYERS)("%s callback", (payerName) => {
  test.each(["success", "duplicate_callback", "reordered_callback"])(
    "delivers once in the %s scenario",
    async (scenario) => {
      const { harness, callbackStatusCodes, ...purchase } = await startPurchase(
        payerName,
        scenario,
      );
      await purchase.answerPrompt();
      expect(await purchase.readStatus()).toBe("paid");
      expect(await harness.readTickets()).toHaveLength(3);
      expect(new Set(callbackStatusCodes)).toEqual(new Set([200]));
    },
  );

  test("fails the order when the payer declines", async () => {
    const { harness, answerPrompt, readStatus } = await startPurchase(payerName);
    await answerPrompt("declined");
    expect(await readStatus()).toBe("failed");
    expect(await harness.readAllocatedCount()).toBe(0);
  });

  test("delivers nothing when it is forged", async () => {
    const purchase = await startPurchase(payerName, "forged_callback", 200);
    await pRetry(() => expect(purchase.callbackStatusCodes).toHaveLength(1), { minTimeout: 50 });
    expect(await purchase.readStatus()).toBe("pending");
    expect(await purchase.harness.readTickets()).toEqual([]);
  });

  test("loses no payment when it precedes the create response", async () => {
    const { harness } = await startPurchase(payerName, "early_callback");
    await reconcilePayments(harness.context);
    expect(await harness.readTickets()).toHaveLength(3);
  });
});

test.each(ALL_PAYERS)("%s: reconciliation delivers without a callback", async (payerName) => {
  const { harness, answerPrompt, readStatus } = await startPurchase(payerName, "no_callback");
  await answerPrompt();
  expect(await readStatus()).toBe("pending");
  await reconcilePayments(harness.context);
  expect(await harness.readTickets()).toHaveLength(3);
});

test.each(["Wave", "MTN", "Moov JSON", "Moov SOAP"])(
  "%s: a lost create response leads to one debit and its tickets",
  async (payerName) => {
    const { harness, ledger, answerPrompt } = await startPurchase(payerName, "lost_response");
    await answerPrompt();
    await reconcilePayments(harness.context);
    expect(ledger.debits).toHaveLength(1);
    expect(await harness.readTickets()).toHaveLength(3);
  },
);

test("Wave: the payment page is recovered after a lost create response", async () => {
  const { paymentUrl } = await startPurchase("Wave", "lost_response");
  expect(paymentUrl).toMatch(/^http/);
});

test.each(["MTN", "Orange", "Moov JSON", "Moov SOAP"])(
  "%s: a payment after expiry gets its tickets",
  async (payerName) => {
    const { harness, answerPrompt, readStatus } = await startPurchase(payerName);
    harness.clock.now += ORDER_TIMEOUT_MS;
    await expireOrders(harness.context);
    expect(await readStatus()).toBe("expired");
    await answerPrompt();
    await reconcilePayments(harness.context);
    expect(await harness.readTickets()).toHaveLength(3);
  },
);

test("Wave: expiry withdraws the session, so that it cannot be paid", async () => {
  const { harness, answerPrompt, readStatus } = await startPurchase("Wave");
  harness.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(harness.context);
  expect(await readStatus()).toBe("expired");
  expect(await answerPrompt()).toBe(false);
});

test.each(["Wave", "MTN"])("%s: a debit of 75 instead of 7500 is flagged", async (payerName) => {
  const { harness, ledger, order, answerPrompt } = await startPurchase(
    payerName,
    "amount_mismatch",
  );
  await answerPrompt();
  expect(ledger.findPayment(order.id).amount).toBe(7500);
  expect(await harness.readTickets()).toEqual([]);
  expect(await harness.readOrder(order.id)).toMatchObject({ isUnderReview: true });
  expect(await harness.readPayment(order.id)).toMatchObject({
    state: "mismatch",
    mismatch: { field: "amount", reportedValue: "75" },
  });
});

test.each(CALLBACK_PAYERS)("%s: an outage fails the order", async (payerName) => {
  const { harness, order } = await startPurchase(payerName, "outage");
  expect(order).toMatchObject({ status: "failed", failureCode: "OPERATOR_UNAVAILABLE" });
  expect(await harness.readAllocatedCount()).toBe(0);
});

test.each([
  ["Wave", "success", "refunded", 1],
  ["MTN", "success", "refunded", 1],
  ["Wave", "refund_failure", "refund_manual", 0],
  ["MTN", "refund_failure", "refund_manual", 0],
  ["Orange", "success", "refund_manual", 0],
  ["Moov JSON", "success", "refund_manual", 0],
])("%s: a refund in the %s scenario ends as %s", async (payerName, scenario, state, count) => {
  const { harness, ledger, order, answerPrompt } = await startPurchase(payerName, scenario);
  await answerPrompt();
  await reconcilePayments(harness.context);
  await cancelOrder(harness.context, order);
  harness.clock.now += MINUTE_MS;
  await Promise.all([
    reconcilePayments(harness.context),
    reconcilePayments(harness.createInstance()),
  ]);
  expect(await harness.readPayment(order.id)).toMatchObject({ state });
  expect(ledger.refunds).toMatchObject(Array(count).fill({ amount: 7500 }));
});

test.each(ALL_PAYERS)("%s: logs name the order and no phone or secret", async (payerName) => {
  const { harness, order, answerPrompt } = await startPurchase(payerName, "expired_token");
  await answerPrompt();
  await reconcilePayments(harness.context);
  const { session } = await harness.readPayment(order.id);
  const privateValues = [
    PAYERS[payerName].payerPhone.slice(-8),
    CREDENTIALS.password,
    ...Object.values(session?.tokens ?? {}),
    ...(await harness.readTickets()).flatMap(({ qrSecret, entryCode }) => [qrSecret, entryCode]),
  ];
  const logText = JSON.stringify(harness.logEntries);
  expect(privateValues.filter((value) => logText.includes(value))).toEqual([]);
  expect(new Set(harness.logEntries.map(({ orderId }) => orderId))).toEqual(new Set([order.id]));
});
