import { listOperatorsContract, startPaymentContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { listOperators } from "./listOperators";
import { handlePaymentCallback } from "./paymentCallback";
import { reconcilePayments } from "./reconcilePayments";
import { startPayment } from "./startPayment";

export function createPaymentFunctions(triggers: Triggers) {
  return {
    listOperators: triggers.createCallable(listOperatorsContract, listOperators),
    startPayment: triggers.createCallable(startPaymentContract, startPayment),
    paymentCallback: triggers.createEndpoint(async (context, request, response) => {
      const { method, path, headers } = request;
      // The framework leaves `rawBody` unset when the request has no body.
      const rawBody = request.rawBody ?? Buffer.alloc(0);
      response.sendStatus(await handlePaymentCallback(context, { method, path, headers, rawBody }));
    }),
    reconcilePayments: triggers.createJob("every 1 minutes", reconcilePayments),
  };
}
