import { createOperatorHarness } from "@test/functions/operatorHarness";
import { createSimulatorSmsGateway } from "../../../dev/simulator/operators";

const MTN = { operator: "mtn" };

test.each(["wave", "orange"])("the %s page pays and leads to the return page", async (operator) => {
  const { ledger, startPayment } = await createOperatorHarness({ operator });
  const { attempt } = await startPayment("no_action");
  const { paymentUrl } = attempt.session;
  const page = await (await fetch(paymentUrl)).text();
  const [, approvalPath] = page.match(/formaction="([^"]+)">Approve/);
  const response = await fetch(new URL(approvalPath, paymentUrl), {
    method: "POST",
    redirect: "manual",
  });

  expect(response.headers.get("Location")).toContain(`/paymentReturn/${attempt.orderId}`);
  expect(ledger.debits).toHaveLength(1);
});

test("the control endpoint resolves a payment once, by its order id", async () => {
  const { simulator, startPayment } = await createOperatorHarness(MTN);
  const { attempt } = await startPayment("no_action");
  const url = `${simulator.url}/control/payments/${attempt.orderId}/approve`;

  expect((await fetch(url, { method: "POST" })).status).toBe(200);
  expect((await fetch(url, { method: "POST" })).status).toBe(409);
  expect(await (await fetch(`${simulator.url}/control/debits`)).json()).toHaveLength(1);
});

test("throttling answers MTN status queries past the limit with 429", async () => {
  const harness = await createOperatorHarness(MTN, { isThrottling: true });
  const attempt = await harness.completePayment();
  await Promise.all(Array.from({ length: 100 }, () => harness.adapter.getPaymentStatus(attempt)));

  expect(harness.logEntries).toContainEqual(expect.objectContaining({ status: 429 }));
});

test("the dashboard shows an SMS as text", async () => {
  const { simulator } = await createOperatorHarness(MTN);
  await createSimulatorSmsGateway(simulator.url).sendSms("+2250701020304", "<i>code</i>");

  expect(await (await fetch(simulator.url)).text()).toContain("&#60;i&#62;code");
});
