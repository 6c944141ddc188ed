import { createAccountFunctions } from "./accounts/functions";
import { createContext, type Context, type Dependencies } from "./context";
import { createEventFunctions } from "./events/functions";
import { createImageFunctions } from "./images/functions";
import { createOperatorFunctions } from "./operators/functions";
import { createOrderFunctions } from "./orders/functions";
import { createPaymentFunctions } from "./payments/functions";
import { createTriggers } from "./runtime/triggers";
import { createTicketFunctions } from "./tickets/functions";

/** Returns every Cloud Function by its deployed name. Dependencies are created on first use. */
export function createFunctions(createDependencies: () => Dependencies) {
  let context: Context | undefined;
  const triggers = createTriggers(() => (context ??= createContext(createDependencies())));
  return {
    ...createAccountFunctions(triggers),
    ...createEventFunctions(triggers),
    ...createImageFunctions(triggers),
    ...createOperatorFunctions(triggers),
    ...createOrderFunctions(triggers),
    ...createPaymentFunctions(triggers),
    ...createTicketFunctions(triggers),
  };
}
