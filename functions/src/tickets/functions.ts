import { listTicketsContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { listTickets } from "./listTickets";

export function createTicketFunctions(triggers: Triggers) {
  return {
    listTickets: triggers.createCallable(listTicketsContract, listTickets),
  };
}
