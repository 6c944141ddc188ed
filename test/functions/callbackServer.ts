import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import type { Context } from "../../functions/src/context";
import { handlePaymentCallback } from "../../functions/src/payments/paymentCallback";

/** Serves the callback endpoint in this process. `getInstance` is called for each request. */
export async function startCallbackServer(getInstance: () => Context) {
  const statusCodes: number[] = [];
  const arrivals: { path: string; time: number }[] = [];
  const server = createServer({ keepAliveTimeout: 60_000 }, async (request, response) => {
    const { method = "", url: path = "", headers } = request;
    arrivals.push({ path, time: performance.now() });
    const callback = { method, path, headers, rawBody: await buffer(request) };
    const statusCode = await handlePaymentCallback(getInstance(), callback).catch(() => 500);
    statusCodes.push(statusCode);
    response.writeHead(statusCode).end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The status code of each answer, in order. */
    statusCodes,
    /** When each request arrived, by `performance.now()`. */
    arrivals,
    close: () => server.close().closeAllConnections(),
  };
}
