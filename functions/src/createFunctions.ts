import { createAccountDeletionFunctions } from "./accountDeletion/functions";
import { createAccountFunctions } from "./accounts/functions";
import { createCompetitionEditingFunctions } from "./competitionEditing/functions";
import { createCompetitionFunctions } from "./competitions/functions";
import { createEventEditingFunctions } from "./eventEditing/functions";
import { createEventFunctions } from "./events/functions";
import { createImageFunctions } from "./images/functions";
import { createLinkFunctions } from "./links/functions";
import { createMapFunctions } from "./map/functions";
import { createNotificationFunctions } from "./notifications/functions";
import { createOperatorFunctions } from "./operators/functions";
import { createOrderFunctions } from "./orders/functions";
import { createPaymentFunctions } from "./payments/functions";
import type { Triggers } from "./runtime/triggers";
import { createScanFunctions } from "./scans/functions";
import { createTicketFunctions } from "./tickets/functions";
import { createTransferFunctions } from "./transfers/functions";
import { createWorkspaceFunctions } from "./workspace/functions";

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(triggers: Triggers) {
  return {
    ...createAccountFunctions(triggers),
    ...createEventFunctions(triggers),
    ...createImageFunctions(triggers),
    ...createLinkFunctions(triggers),
    ...createOperatorFunctions(triggers),
    ...createOrderFunctions(triggers),
    ...createPaymentFunctions(triggers),
    ...createTicketFunctions(triggers),
    ...createCompetitionEditingFunctions(triggers),
    ...createCompetitionFunctions(triggers),
    ...createScanFunctions(triggers),
    ...createWorkspaceFunctions(triggers),
    ...createEventEditingFunctions(triggers),
    ...createNotificationFunctions(triggers),
    ...createAccountDeletionFunctions(triggers),
    ...createTransferFunctions(triggers),
    ...createMapFunctions(triggers),
  };
}
