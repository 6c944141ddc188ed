import { getOnlineUrlContract, listEventsByIdContract, listEventsContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { endEvents } from "./endEvents";
import { getOnlineUrl } from "./getOnlineUrl";
import { listEvents, listEventsById } from "./listEvents";

export function createEventFunctions(triggers: Triggers) {
  return {
    endEvents: triggers.createJob("every 15 minutes", endEvents),
    getOnlineUrl: triggers.createCallable(getOnlineUrlContract, getOnlineUrl),
    listEvents: triggers.createCallable(listEventsContract, listEvents),
    listEventsById: triggers.createCallable(listEventsByIdContract, listEventsById),
  };
}
