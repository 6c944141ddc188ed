import { randomUUID } from "node:crypto";
import {
  buildAttempt,
  createOperatorHarness,
  createStubHarness,
  waitUntil,
} from "@test/functions/operatorHarness";
import { createWaveSignature, isValidWaveSignature } from "./waveSignature";

const WAVE = { operator: "wave" };

describe("signature verification", () => {
  const SIGNED_AT = 1_800_000_000_000;
  const DIGEST = "b307a1d6f4ae77aa9831d8354a2f007016875c9dd3ae014135bc13684194ea81";
  const HEADER = `t=1800000000,v1=${DIGEST}`;
  const BODY =
    '{"id": "EV_example1", "type": "checkout.session.completed", "data": {"id": "cos-example1", "amount": "10000", "currency": "XOF", "checkout_status": "complete", "payment_status": "succeeded"}}';
  const verifySignature = ({ header = HEADER, body = BODY, now = SIGNED_AT }) =>
    isValidWaveSignature("example", header, Buffer.from(body), now);

  test.each([
    ["the test vector", {}],
    ["one valid digest among several", { header: `t=1800000000,v1=00,v1=${DIGEST}` }],
  ])("accepts %s", (_name, overrides) => expect(verifySignature(overrides)).toBe(true));

  test.each([
    ["a re-serialized body", { body: JSON.stringify(JSON.parse(BODY)) }],
    ["a timestamp over 5 minutes old", { now: SIGNED_AT + 301_000 }],
    ["a timestamp over 5 minutes ahead", { now: SIGNED_AT - 301_000 }],
    ["a header without a timestamp", { header: `v1=${DIGEST}` }],
    ["a header without a digest", { header: "t=1800000000" }],
  ])("rejects %s", (_name, overrides) => expect(verifySignature(overrides)).toBe(false));
});

test("rejects a webhook signed with another secret", async () => {
  const { adapter, callbacks, startPayment } = await createOperatorHarness(WAVE);
  await startPayment("forged_callback");
  await waitUntil(() => expect(callbacks).toHaveLength(1));

  expect(adapter.readCallback(callbacks[0])).toEqual({ kind: "rejected" });
});

test("correlates a failure webhook by its session id", async () => {
  const { adapter, callbacks, startPayment, resolvePayment } = await createOperatorHarness(WAVE);
  const { attempt } = await startPayment("no_action");
  await resolvePayment(attempt, "declined");

  const { sessionId } = attempt.session;
  expect(adapter.readCallback(callbacks[0])).toEqual({ kind: "session", sessionId });
});

test("ignores an authentic event of another type", async () => {
  const { adapter } = await createOperatorHarness(WAVE, { settings: { webhookSecret: "secret" } });
  const body = '{"id": "EV_1", "type": "test.test_event", "data": {}}';
  const headers = { "wave-signature": createWaveSignature("secret", body, Date.now()) };

  expect(adapter.readCallback({ orderId: null, headers, rawBody: Buffer.from(body) })).toEqual({
    kind: "ignored",
  });
});

test("stays pending after a failed attempt while the session cannot be expired", async () => {
  const { adapter, requests } = await createStubHarness(WAVE, 200, {
    id: "cos-1",
    amount: "7500",
    currency: "XOF",
    checkout_status: "open",
    last_payment_error: { code: "insufficient-funds" },
  });
  const status = await adapter.getPaymentStatus(buildAttempt({ session: { sessionId: "cos-1" } }));

  expect(status).toEqual({ state: "pending" });
  expect(requests[1].url).toMatch(/cos-1\/expire$/);
});

test("a cancelled session can no longer be paid", async () => {
  const { adapter, startPayment, resolvePayment } = await createOperatorHarness(WAVE);
  const { attempt } = await startPayment("no_action");
  await adapter.cancelPayment(attempt);

  expect(await resolvePayment(attempt, "succeeded")).toBe(false);
  expect((await adapter.getPaymentStatus(attempt)).state).toBe("failed");
});

test("cancelling a paid session leaves it paid", async () => {
  const { adapter, completePayment } = await createOperatorHarness(WAVE);
  const attempt = await completePayment();
  await adapter.cancelPayment(attempt);

  expect((await adapter.getPaymentStatus(attempt)).state).toBe("succeeded");
});

test("recovers the payment page when the create response was lost", async () => {
  const { adapter, startPayment } = await createOperatorHarness(WAVE);
  const { attempt } = await startPayment("no_action");

  expect(await adapter.getPaymentStatus({ ...attempt, session: null })).toEqual({
    state: "pending",
    session: attempt.session,
  });
});

test("refunds a payment whose session was never stored", async () => {
  const { adapter, completePayment } = await createOperatorHarness(WAVE);
  const attempt = await completePayment();

  expect(await adapter.refundPayment({ ...attempt, session: null }, randomUUID())).toBe(
    "succeeded",
  );
});

test("signs requests when the key has a signing secret", async () => {
  const { adapter, requests } = await createStubHarness(
    WAVE,
    400,
    {},
    { requestSigningSecret: "s" },
  );
  await adapter.createPayment(buildAttempt());

  const [{ headers, body }] = requests;
  expect(isValidWaveSignature("s", headers["wave-signature"], body, Date.now())).toBe(true);
});
