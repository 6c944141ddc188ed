import { listEventsByIdContract, listEventsContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { listEvents, listEventsById } from "./listEvents";

export function createEventFunctions(triggers: Triggers) {
  return {
    listEvents: triggers.createCallable(listEventsContract, listEvents),
    listEventsById: triggers.createCallable(listEventsByIdContract, listEventsById),
  };
}
