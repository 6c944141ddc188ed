import { json, Router } from "express";
import { z } from "zod";
import { operatorSchema } from "@tamani/domain";
import type { SmsMessage } from "./kannel";
import type { Ledger } from "./ledger";
import { scenarioSchema } from "./scenarios";

export const actionSchema = z
  .enum(["approve", "decline"])
  .transform((action) => (action === "approve" ? "succeeded" : "declined"));

export const nextScenarioSchema = z.object({ operator: operatorSchema, scenario: scenarioSchema });

/** JSON endpoints for tests. */
export function createControlRouter(ledger: Ledger, messages: SmsMessage[]) {
  return Router()
    .get("/payments", (_request, response) => response.json(ledger.listPayments()))
    .get("/debits", (_request, response) => response.json(ledger.debits))
    .get("/refunds", (_request, response) => response.json(ledger.refunds))
    .get("/sms", (_request, response) => response.json(messages))
    .post("/payments/:id/:action", async (request, response) => {
      const { id, action } = request.params;
      const payment = ledger.findPayment(id);
      if (!payment) return response.status(404).json({ message: `No payment or order ${id}` });
      const isResolved = await ledger.resolvePayment(payment.id, actionSchema.parse(action));
      return response.status(isResolved ? 200 : 409).json(payment);
    })
    .post("/next-scenario", json(), (request, response) => {
      const { operator, scenario } = nextScenarioSchema.parse(request.body);
      ledger.setNextScenario(operator, scenario);
      response.sendStatus(204);
    });
}
