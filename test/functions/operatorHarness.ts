import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import pRetry from "p-retry";
import { getSimulatorSettings } from "../../dev/simulator/operators";
import { startSimulator } from "../../dev/simulator/server";
import { createOperatorRegistry } from "../../functions/src/operators/registry";

const cleanups: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

/** Starts a server for one test, on a free port. */
export async function startTestServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  const close = () => server.close().closeAllConnections();
  cleanups.push(close);
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close };
}

/** Returns the address of a server that this test started and stopped. */
export async function getClosedServerUrl() {
  const { url, close } = await startTestServer(() => {});
  close();
  return url;
}

export async function startTestSimulator(options = {}) {
  const simulator = await startSimulator({ port: 0, approvalDelayMs: 0, ...options });
  cleanups.push(simulator.close);
  return simulator;
}

export function waitUntil(assertion: () => unknown) {
  return pRetry(assertion, { retries: 500, factor: 1, minTimeout: 10 });
}

export function buildAttempt(overrides = {}) {
  return {
    orderId: randomBytes(13).toString("hex"),
    reference: randomUUID(),
    amountXof: 7500,
    payerPhone: "+2250701020304",
    session: null,
    ...overrides,
  };
}

/** Connects one production adapter to its own simulator, and records its callbacks and logs. */
export async function createOperatorHarness(
  { operator, country = "CI" },
  { settings = {}, operatorUrl = null, isThrottling = false } = {},
) {
  const simulator = await startTestSimulator({ isThrottling });
  const callbacks = [];
  const functionsServer = await startTestServer(async (request, response) => {
    const { url: path, headers } = request;
    const orderId = path.split("/")[4] ?? null;
    callbacks.push({ path, orderId, headers, rawBody: await buffer(request) });
    response.end();
  });
  const logEntries = [];
  const recordLog = (message, fields) => logEntries.push({ message, ...fields });
  const clock = { offsetMs: 0 };
  const defaults = getSimulatorSettings(operatorUrl ?? simulator.url)[country][operator];
  const adapter = createOperatorRegistry(
    { [country]: { [operator]: { ...defaults, ...settings } } },
    {
      functionsUrl: functionsServer.url,
      logger: { info: recordLog, warn: recordLog, error: recordLog },
      getCurrentTime: () => Date.now() + clock.offsetMs,
    },
  )[country][operator];
  const { ledger } = simulator;

  async function startPayment(scenario = "success") {
    ledger.setNextScenario(operator, scenario);
    const attempt = buildAttempt();
    const result = await adapter.createPayment(attempt);
    return { result, attempt: { ...attempt, session: result.session ?? null } };
  }

  /** Starts a payment and waits for the simulated payer's answer. */
  async function completePayment(scenario = "success") {
    const { attempt } = await startPayment(scenario);
    await waitUntil(() => expect(ledger.findPayment(attempt.orderId).state).not.toBe("pending"));
    return attempt;
  }

  function resolvePayment({ orderId }, state) {
    return ledger.resolvePayment(ledger.findPayment(orderId).id, state);
  }

  return {
    adapter,
    simulator,
    ledger,
    callbacks,
    logEntries,
    clock,
    startPayment,
    completePayment,
    resolvePayment,
  };
}

/** Connects an adapter to a server that answers every request, tokens aside, with one response. */
export async function createStubHarness(target, status, body, settings = {}) {
  const requests = [];
  const { url } = await startTestServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    if (request.url.includes("token")) response.end('{"access_token":"a","expires_in":3600}');
    else response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  return { ...(await createOperatorHarness(target, { operatorUrl: url, settings })), requests };
}
