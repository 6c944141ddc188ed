import {
  buildAttempt,
  createOperatorHarness,
  createStubHarness,
  waitUntil,
} from "@test/functions/operatorHarness";

const ORANGE = { operator: "orange" };

test.each([
  ["success", true],
  ["forged_callback", false],
])("checks the notification token in the %s scenario", async (scenario, isAuthentic) => {
  const { adapter, callbacks, startPayment } = await createOperatorHarness(ORANGE);
  const { attempt } = await startPayment(scenario);
  await waitUntil(() => expect(callbacks).toHaveLength(1));

  expect(adapter.hasCallbackToken(callbacks[0], attempt)).toBe(isAuthentic);
});

test("accepts no notification token before the session is stored", async () => {
  const { adapter } = await createOperatorHarness(ORANGE);
  const request = { orderId: "a", headers: {}, rawBody: Buffer.from("{}") };

  expect(adapter.hasCallbackToken(request, buildAttempt())).toBe(false);
});

test("refuses when the create response is lost, since nobody has the payment page", async () => {
  const { startPayment } = await createOperatorHarness(ORANGE);

  expect((await startPayment("lost_response")).result.outcome).toBe("refused");
});

test("pays in OUV in the sandbox", async () => {
  const { startPayment } = await createOperatorHarness(ORANGE, { settings: { segment: "dev" } });

  expect((await startPayment()).result.outcome).toBe("accepted");
});

test.each([
  ["INITIATED", 11, "pending"],
  ["INITIATED", 61, "failed"],
  ["PENDING", 61, "pending"],
  ["EXPIRED", 11, "failed"],
])("reads %s after %i minutes as %s", async (status, ageMinutes, state) => {
  const { adapter } = await createStubHarness(ORANGE, 201, { status });
  const tokens = { payToken: "a", issuedAt: String(Date.now() - ageMinutes * 60_000) };

  expect((await adapter.getPaymentStatus(buildAttempt({ session: { tokens } }))).state).toBe(state);
});
