import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import express, { type ErrorRequestHandler } from "express";
import { z } from "zod";
import { createControlRouter } from "./control";
import { createKannelRouter, type SmsMessage } from "./kannel";
import { createLedger } from "./ledger";
import { createMoovRouter } from "./moov";
import { createMtnRouter } from "./mtn";
import { createOrangeRouter } from "./orange";
import { createPageRouter } from "./pages";
import { createWaveRouter } from "./wave";

interface SimulatorOptions {
  /** 0 selects a free port. */
  port: number;
  host?: string;
  /** How long a simulated payer takes to answer. */
  approvalDelayMs?: number;
  /** Whether MTN answers 429 past 10 status queries a second. */
  isThrottling?: boolean;
}

const rejectInvalidRequest: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof z.ZodError)) return next(error);
  return response
    .status(400)
    .json({ code: "request-validation-error", message: z.prettifyError(error) });
};

/** Starts one HTTP server that speaks the protocol of each operator and of the SMS gateway. */
export async function startSimulator({
  port,
  host = "127.0.0.1",
  approvalDelayMs = 4000,
  isThrottling = false,
}: SimulatorOptions) {
  const ledger = createLedger(approvalDelayMs);
  const smsMessages: SmsMessage[] = [];
  const app = express()
    .disable("etag")
    .use("/mtn", createMtnRouter(ledger, isThrottling))
    .use("/wave", createWaveRouter(ledger))
    .use("/orange", createOrangeRouter(ledger))
    .use("/moov", createMoovRouter(ledger))
    .use("/sms", createKannelRouter(smsMessages))
    .use("/control", createControlRouter(ledger, smsMessages))
    .use(createPageRouter(ledger, smsMessages))
    .use(rejectInvalidRequest);
  // Clients close idle connections first, so that no request meets a closing socket.
  const server = createServer({ keepAliveTimeout: 60_000 }, app).listen(port, host);
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    ledger,
    smsMessages,
    async close() {
      ledger.stopTimers();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
