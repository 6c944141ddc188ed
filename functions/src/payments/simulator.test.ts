// Purchases through the production adapters, the operator simulator and the callback endpoint.
import { startCallbackServer } from "@test/functions/callbackServer";
import { createShop } from "@test/functions/shop";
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
  const shop = await createShop({ priceXof: 2500 });
  const simulator = await startSimulator({ port: 0, approvalDelayMs });
  const callbackServer = await startCallbackServer(() => shop.context);
  servers.push(simulator, callbackServer);
  shop.context.operators = createSimulatorOperators({
    simulatorUrl: simulator.url,
    functionsUrl: callbackServer.url,
    logger: shop.context.logger,
    getCurrentTime: Date.now,
  });
  const { ledger } = simulator;
  const payer = PAYERS[payerName];
  ledger.setNextScenario(payer.operator, scenario);
  const { order, orderId, paymentUrl } = await shop.startOrder({ ...payer, quantity: 3 });
  return {
    shop,
    ledger,
    order,
    paymentUrl,
    callbackStatusCodes: callbackServer.statusCodes,
    answerPrompt: (state = "succeeded") =>
      ledger.resolvePayment(ledger.findPayment(orderId).id, state),
    readStatus: async () => (await shop.readOrder(orderId)).status,
  };
}

describe.each(CALLBACK_PAYERS)("%s callback", (payerName) => {
  test.each(["success", "duplicate_callback", "reordered_callback"])(
    "delivers once in the %s scenario",
    async (scenario) => {
      const { shop, callbackStatusCodes, ...purchase } = await startPurchase(payerName, scenario);
      await purchase.answerPrompt();
      expect(await purchase.readStatus()).toBe("paid");
      expect(await shop.readTickets()).toHaveLength(3);
      expect(new Set(callbackStatusCodes)).toEqual(new Set([200]));
    },
  );

  test("fails the order when the payer declines", async () => {
    const { shop, answerPrompt, readStatus } = await startPurchase(payerName);
    await answerPrompt("declined");
    expect(await readStatus()).toBe("failed");
    expect(await shop.readAllocatedCount()).toBe(0);
  });

  test("delivers nothing when it is forged", async () => {
    const purchase = await startPurchase(payerName, "forged_callback", 200);
    await pRetry(() => expect(purchase.callbackStatusCodes).toHaveLength(1), { minTimeout: 50 });
    expect(await purchase.readStatus()).toBe("pending");
    expect(await purchase.shop.readTickets()).toEqual([]);
  });

  test("loses no payment when it precedes the create response", async () => {
    const { shop } = await startPurchase(payerName, "early_callback");
    await reconcilePayments(shop.context);
    expect(await shop.readTickets()).toHaveLength(3);
  });
});

test.each(ALL_PAYERS)("%s: reconciliation delivers without a callback", async (payerName) => {
  const { shop, answerPrompt, readStatus } = await startPurchase(payerName, "no_callback");
  await answerPrompt();
  expect(await readStatus()).toBe("pending");
  await reconcilePayments(shop.context);
  expect(await shop.readTickets()).toHaveLength(3);
});

test.each(["Wave", "MTN", "Moov JSON", "Moov SOAP"])(
  "%s: a lost create response leads to one debit and its tickets",
  async (payerName) => {
    const { shop, ledger, answerPrompt } = await startPurchase(payerName, "lost_response");
    await answerPrompt();
    await reconcilePayments(shop.context);
    expect(ledger.debits).toHaveLength(1);
    expect(await shop.readTickets()).toHaveLength(3);
  },
);

test("Wave: the payment page is recovered after a lost create response", async () => {
  const { paymentUrl } = await startPurchase("Wave", "lost_response");
  expect(paymentUrl).toMatch(/^http/);
});

test.each(["MTN", "Orange", "Moov JSON", "Moov SOAP"])(
  "%s: a payment after expiry gets its tickets",
  async (payerName) => {
    const { shop, answerPrompt, readStatus } = await startPurchase(payerName);
    shop.clock.now += ORDER_TIMEOUT_MS;
    await expireOrders(shop.context);
    expect(await readStatus()).toBe("expired");
    await answerPrompt();
    await reconcilePayments(shop.context);
    expect(await shop.readTickets()).toHaveLength(3);
  },
);

test("Wave: expiry withdraws the session, so that it cannot be paid", async () => {
  const { shop, answerPrompt, readStatus } = await startPurchase("Wave");
  shop.clock.now += ORDER_TIMEOUT_MS;
  await expireOrders(shop.context);
  expect(await readStatus()).toBe("expired");
  expect(await answerPrompt()).toBe(false);
});

test.each(["Wave", "MTN"])("%s: a debit of 75 instead of 7500 is flagged", async (payerName) => {
  const { shop, ledger, order, answerPrompt } = await startPurchase(payerName, "amount_mismatch");
  await answerPrompt();
  expect(ledger.findPayment(order.id).amount).toBe(7500);
  expect(await shop.readTickets()).toEqual([]);
  expect(await shop.readOrder(order.id)).toMatchObject({ isUnderReview: true });
  expect(await shop.readPayment(order.id)).toMatchObject({
    state: "mismatch",
    mismatch: { field: "amount", reportedValue: "75" },
  });
});

test.each(CALLBACK_PAYERS)("%s: an outage fails the order", async (payerName) => {
  const { shop, order } = await startPurchase(payerName, "outage");
  expect(order).toMatchObject({ status: "failed", failureCode: "OPERATOR_UNAVAILABLE" });
  expect(await shop.readAllocatedCount()).toBe(0);
});

test.each([
  ["Wave", "success", "refunded", 1],
  ["MTN", "success", "refunded", 1],
  ["Wave", "refund_failure", "refund_manual", 0],
  ["MTN", "refund_failure", "refund_manual", 0],
  ["Orange", "success", "refund_manual", 0],
  ["Moov JSON", "success", "refund_manual", 0],
])("%s: a refund in the %s scenario ends as %s", async (payerName, scenario, state, count) => {
  const { shop, ledger, order, answerPrompt } = await startPurchase(payerName, scenario);
  await answerPrompt();
  await reconcilePayments(shop.context);
  await cancelOrder(shop.context, order);
  shop.clock.now += MINUTE_MS;
  await Promise.all([reconcilePayments(shop.context), reconcilePayments(shop.createInstance())]);
  expect(await shop.readPayment(order.id)).toMatchObject({ state });
  expect(ledger.refunds).toMatchObject(Array(count).fill({ amount: 7500 }));
});

test.each(ALL_PAYERS)("%s: logs name the order and no phone or secret", async (payerName) => {
  const { shop, order, answerPrompt } = await startPurchase(payerName, "expired_token");
  await answerPrompt();
  await reconcilePayments(shop.context);
  const { session } = await shop.readPayment(order.id);
  const privateValues = [
    PAYERS[payerName].payerPhone.slice(-8),
    CREDENTIALS.password,
    ...Object.values(session?.tokens ?? {}),
    ...(await shop.readTickets()).flatMap(({ qrSecret, entryCode }) => [qrSecret, entryCode]),
  ];
  const logText = JSON.stringify(shop.logEntries);
  expect(privateValues.filter((value) => logText.includes(value))).toEqual([]);
  expect(new Set(shop.logEntries.map(({ orderId }) => orderId))).toEqual(new Set([order.id]));
});
