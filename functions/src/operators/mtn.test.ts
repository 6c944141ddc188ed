import { randomUUID } from "node:crypto";
import {
  buildAttempt,
  createOperatorHarness,
  createStubHarness,
} from "@test/functions/operatorHarness";

const MTN = { operator: "mtn" };

test("a repeated create request is accepted without a second prompt", async () => {
  const { adapter, ledger, startPayment } = await createOperatorHarness(MTN);
  const { attempt } = await startPayment("no_action");

  expect((await adapter.createPayment(attempt)).outcome).toBe("accepted");
  expect(ledger.listPayments()).toHaveLength(1);
});

test("pays in EUR in the sandbox", async () => {
  const settings = { targetEnvironment: "sandbox" };
  const { adapter, completePayment } = await createOperatorHarness(MTN, { settings });

  expect((await adapter.getPaymentStatus(await completePayment())).state).toBe("succeeded");
});

test.each([
  ["a configuration error sent as HTTP 500", { targetEnvironment: "mtnghana" }],
  ["wrong credentials", { collection: { subscriptionKey: "a", apiUser: "b", apiKey: "c" } }],
])("refuses on %s", async (_name, settings) => {
  const { ledger, startPayment } = await createOperatorHarness(MTN, { settings });

  expect((await startPayment()).result.outcome).toBe("refused");
  expect(ledger.listPayments()).toEqual([]);
});

test("leaves an internal error on create unknown", async () => {
  const { adapter } = await createStubHarness(MTN, 500, { code: "INTERNAL_PROCESSING_ERROR" });

  expect(await adapter.createPayment(buildAttempt())).toEqual({ outcome: "unknown" });
});

test.each([
  [{ status: "CREATED" }, { state: "pending" }],
  [{ status: "FAILED", reason: "EXPIRED" }, { failureCode: "PROMPT_TIMED_OUT" }],
  [{ status: "FAILED", reason: { code: "PAYER_LIMIT_REACHED" } }, { failureCode: "LIMIT_REACHED" }],
  [{ status: "SUCCESSFUL", amount: 7500, financialTransactionId: 42 }, { transactionId: "42" }],
  [{ status: "SUCCESSFUL", amount: "7500.00" }, { state: "succeeded" }],
  [{ status: "SUCCESSFUL", amount: "7.500" }, { field: "amount" }],
  [{ status: "SUCCESSFUL", currency: "EUR" }, { field: "currency" }],
  [{ status: "SUCCESSFUL", externalId: "other" }, { field: "reference" }],
])("reads the status %j as %j", async (body, expected) => {
  const { adapter } = await createStubHarness(MTN, 200, body);

  expect(await adapter.getPaymentStatus(buildAttempt())).toMatchObject(expected);
});

test("keeps a refund pending while MTN processes it", async () => {
  const { adapter } = await createStubHarness(MTN, 200, { status: "PENDING" });

  expect(await adapter.refundPayment(buildAttempt(), randomUUID())).toBe("pending");
});

test("queues status queries past the limit, and defers those past the queue", async () => {
  const settings = { statusQueriesPerSecond: 1 };
  const { adapter, logEntries, completePayment } = await createOperatorHarness(MTN, {
    settings,
    isThrottling: true,
  });
  const attempt = await completePayment();
  const statuses = await Promise.all(
    Array.from({ length: 20 }, () => adapter.getPaymentStatus(attempt)),
  );

  const states = statuses.map(({ state }) => state);
  expect(states.slice(0, 3)).toEqual(["succeeded", "succeeded", "succeeded"]);
  expect(states.at(-1)).toBe("unavailable");
  expect(logEntries).toEqual([]);
});
