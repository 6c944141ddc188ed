import {
  claimTicketsContract,
  listTicketsContract,
  requestClaimCodeContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { claimTickets } from "./claimTickets";
import { listTickets } from "./listTickets";
import { requestClaimCode } from "./requestClaimCode";

export function createTicketFunctions(triggers: Triggers) {
  return {
    listTickets: triggers.createCallable(listTicketsContract, listTickets),
    requestClaimCode: triggers.createCallable(requestClaimCodeContract, requestClaimCode),
    claimTickets: triggers.createCallable(claimTicketsContract, claimTickets),
  };
}
