import type { Triggers } from "../runtime/triggers";
import { sendReturnPage } from "./returnPage";

export function createOperatorFunctions(triggers: Triggers) {
  return {
    paymentReturn: triggers.createEndpoint((_context, request, response) =>
      sendReturnPage(request, response),
    ),
  };
}
