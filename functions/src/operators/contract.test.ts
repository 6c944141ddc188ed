import { randomUUID } from "node:crypto";
import {
  buildAttempt,
  createOperatorHarness,
  createStubHarness,
  getClosedServerUrl,
  startTestServer,
  waitUntil,
} from "@test/functions/operatorHarness";

const WAVE = { name: "Wave", operator: "wave" };
const MTN = { name: "MTN", operator: "mtn" };
const ORANGE = { name: "Orange", operator: "orange" };
const MOOV_SOAP = { name: "Moov SOAP", operator: "moov", country: "BJ" };
const MOOV_JSON = { name: "Moov JSON", operator: "moov", country: "BF" };

const UNAVAILABLE = { outcome: "refused", failureCode: "OPERATOR_UNAVAILABLE" };
const SESSION = { sessionId: "cos-1", paymentUrl: null, tokens: {} };

describe.each([WAVE, MTN, ORANGE, MOOV_SOAP, MOOV_JSON])("$name", (target) => {
  test("debits the amount once and reports the transaction id", async () => {
    const { adapter, ledger, completePayment } = await createOperatorHarness(target);
    const attempt = await completePayment();

    expect(await adapter.getPaymentStatus(attempt)).toEqual({
      state: "succeeded",
      transactionId: ledger.findPayment(attempt.orderId).transactionId,
    });
    expect(ledger.debits).toMatchObject([{ orderId: attempt.orderId, amount: 7500 }]);
  });

  test("stays pending until the payer acts", async () => {
    const { adapter, startPayment } = await createOperatorHarness(target);
    const { attempt, result } = await startPayment("no_action");

    expect(result.outcome).toBe("accepted");
    expect(await adapter.getPaymentStatus(attempt)).toEqual({ state: "pending" });
  });

  test("fails without a debit when the payer declines", async () => {
    const { adapter, ledger, completePayment } = await createOperatorHarness(target);
    const status = await adapter.getPaymentStatus(await completePayment("declined"));

    expect(status).toEqual({ state: "failed", failureCode: "DECLINED" });
    expect(ledger.debits).toEqual([]);
  });

  test("reports a success that sent no callback", async () => {
    const { adapter, callbacks, completePayment } = await createOperatorHarness(target);
    const status = await adapter.getPaymentStatus(await completePayment("no_callback"));

    expect(status.state).toBe("succeeded");
    expect(callbacks).toEqual([]);
  });

  test("reports a success that follows the order's expiry", async () => {
    const { adapter, clock, startPayment, resolvePayment } = await createOperatorHarness(target);
    const { attempt } = await startPayment("late_success");
    clock.offsetMs = 12 * 60_000;
    await resolvePayment(attempt, "succeeded");

    expect((await adapter.getPaymentStatus(attempt)).state).toBe("succeeded");
  });

  test("refuses when the connection is refused", async () => {
    const operatorUrl = await getClosedServerUrl();
    const { adapter } = await createOperatorHarness(target, { operatorUrl });

    expect(await adapter.createPayment(buildAttempt())).toEqual(UNAVAILABLE);
  });

  test("refuses when the create request is throttled", async () => {
    const { ledger, startPayment } = await createOperatorHarness(target);

    expect((await startPayment("throttled")).result).toEqual(UNAVAILABLE);
    expect(ledger.listPayments()).toEqual([]);
  });

  test("does not take an HTML page with status 200 for an acceptance", async () => {
    const { startPayment } = await createOperatorHarness(target);

    expect((await startPayment("html_response")).result.outcome).not.toBe("accepted");
  });

  test.each([
    [200, "<html>Request Rejected</html>"],
    [200, {}],
    [404, "<html>Not Found</html>"],
    [429, {}],
    [503, ""],
  ])("reports a status response %i %j as unavailable", async (status, body) => {
    const { adapter } = await createStubHarness(target, status, body);

    expect(await adapter.getPaymentStatus(buildAttempt({ session: SESSION }))).toEqual({
      state: "unavailable",
    });
  });

  test("logs a fault with the order id and no phone number, URL or credential", async () => {
    const { logEntries, startPayment } = await createOperatorHarness(target);
    const { attempt } = await startPayment("lost_response");

    expect(logEntries).toMatchObject([{ orderId: attempt.orderId, operator: target.operator }]);
    expect(JSON.stringify(logEntries)).not.toMatch(/0701020304|http|simulator|Bearer/);
  });
});

describe.each([WAVE, MTN, MOOV_SOAP, MOOV_JSON])("$name, given the payer's number", (target) => {
  test("finds a payment whose create response was lost, without a second debit", async () => {
    const { adapter, ledger, startPayment } = await createOperatorHarness(target);
    const { attempt, result } = await startPayment("lost_response");
    await waitUntil(() => expect(ledger.debits).toHaveLength(1));

    expect(result).toEqual({ outcome: "unknown" });
    expect((await adapter.getPaymentStatus(attempt)).state).toBe("succeeded");
    expect(ledger.listPayments()).toHaveLength(1);
  });

  test.each([500, 502, 503, 504])("leaves an unclassified %i unknown", async (status) => {
    const { adapter } = await createStubHarness(target, status, "<html></html>");

    expect(await adapter.createPayment(buildAttempt())).toEqual({ outcome: "unknown" });
  });

  test("has its outcome selected by the number's last four digits", async () => {
    const { adapter, ledger } = await createOperatorHarness(target);
    await adapter.createPayment(buildAttempt({ payerPhone: "+2250701029001" }));

    expect(ledger.listPayments()).toMatchObject([{ scenario: "declined" }]);
  });
});

test("a create request that times out after it was sent is unknown", async () => {
  const controller = new AbortController();
  const timeoutSpy = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(controller.signal);
  const { url: operatorUrl } = await startTestServer(() => controller.abort());
  const { adapter } = await createOperatorHarness(MOOV_SOAP, { operatorUrl });

  expect(await adapter.createPayment(buildAttempt())).toEqual({ outcome: "unknown" });
  timeoutSpy.mockRestore();
});

test.each([WAVE, MTN, MOOV_SOAP])("$name reports insufficient funds", async (target) => {
  const { adapter, completePayment } = await createOperatorHarness(target);

  expect(await adapter.getPaymentStatus(await completePayment("insufficient_funds"))).toEqual({
    state: "failed",
    failureCode: "INSUFFICIENT_FUNDS",
  });
});

test.each([WAVE, MTN, ORANGE])("$name refuses during an announced outage", async (target) => {
  const { ledger, startPayment } = await createOperatorHarness(target);

  expect((await startPayment("outage")).result).toEqual(UNAVAILABLE);
  expect(ledger.listPayments()).toEqual([]);
});

describe.each([WAVE, MTN, ORANGE])("$name callbacks", (target) => {
  test("name the order, even before the create response", async () => {
    const { adapter, callbacks, startPayment } = await createOperatorHarness(target);
    const { attempt } = await startPayment("early_callback");

    expect(callbacks[0].path).toContain(`/paymentCallback/${target.operator}/CI`);
    expect(adapter.readCallback(callbacks[0])).toEqual({ kind: "order", orderId: attempt.orderId });
  });

  test.each([
    ["forged_callback", 1, "pending"],
    ["duplicate_callback", 2, "succeeded"],
    ["reordered_callback", 2, "succeeded"],
  ])("do not alter the status in the %s scenario", async (scenario, callbackCount, state) => {
    const { adapter, callbacks, startPayment } = await createOperatorHarness(target);
    const { attempt } = await startPayment(scenario);
    await waitUntil(() => expect(callbacks).toHaveLength(callbackCount));

    expect((await adapter.getPaymentStatus(attempt)).state).toBe(state);
  });

  test("are rejected when malformed", async () => {
    const { adapter } = await createOperatorHarness(target);
    const request = { orderId: "../orders", headers: {}, rawBody: Buffer.from("{") };

    expect(adapter.readCallback(request)).toEqual({ kind: "rejected" });
  });
});

describe.each([MTN, ORANGE])("$name access tokens", (target) => {
  const countTokenRequests = (requests) => requests.filter(({ url }) => /token/.test(url)).length;

  test("are renewed after a 401, with one debit", async () => {
    const { ledger, logEntries, completePayment } = await createOperatorHarness(target);
    await completePayment("expired_token");

    expect(logEntries).toMatchObject([{ status: 401 }]);
    expect(ledger.debits).toHaveLength(1);
  });

  test("are requested once for concurrent payments", async () => {
    const { adapter, requests } = await createStubHarness(target, 202, "");
    await Promise.all([1, 2, 3].map(() => adapter.createPayment(buildAttempt())));
    await adapter.createPayment(buildAttempt());

    expect(countTokenRequests(requests)).toBe(1);
  });

  test("are renewed 10 minutes before they expire", async () => {
    const { adapter, clock, requests } = await createStubHarness(target, 202, "");
    await adapter.createPayment(buildAttempt());
    clock.offsetMs = 50 * 60_000;
    await adapter.createPayment(buildAttempt());

    expect(countTokenRequests(requests)).toBe(2);
  });
});

describe.each([WAVE, MTN])("$name, which returns amounts and has refunds", (target) => {
  test("reports a different amount as a mismatch", async () => {
    const { adapter, completePayment } = await createOperatorHarness(target);
    const status = await adapter.getPaymentStatus(await completePayment("amount_mismatch"));

    expect(status).toEqual({ state: "mismatch", field: "amount", reportedValue: "75" });
  });

  test("reports a payment that it never received as not found", async () => {
    const { adapter } = await createOperatorHarness(target);

    expect(await adapter.getPaymentStatus(buildAttempt())).toEqual({ state: "not_found" });
  });

  test("refunds once when the refund is repeated", async () => {
    const { adapter, ledger, completePayment } = await createOperatorHarness(target);
    const attempt = await completePayment();
    const refundReference = randomUUID();

    expect(await adapter.refundPayment(attempt, refundReference)).toBe("succeeded");
    expect(await adapter.refundPayment(attempt, refundReference)).toBe("succeeded");
    expect(ledger.refunds).toMatchObject([{ orderId: attempt.orderId, amount: 7500 }]);
  });

  test("reports a failed refund", async () => {
    const { adapter, ledger, completePayment } = await createOperatorHarness(target);
    const attempt = await completePayment("refund_failure");

    expect(await adapter.refundPayment(attempt, randomUUID())).toBe("failed");
    expect(ledger.refunds).toEqual([]);
  });

  test.each([200, 503])("keeps a refund pending on an HTML page with status %i", async (status) => {
    const { adapter } = await createStubHarness(target, status, "<html></html>");
    const attempt = buildAttempt({ session: SESSION });

    expect(await adapter.refundPayment(attempt, randomUUID())).toBe("pending");
  });
});
