import { listMapEventsContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { listMapEvents } from "./listMapEvents";

export function createMapFunctions(triggers: Triggers) {
  return { listMapEvents: triggers.createCallable(listMapEventsContract, listMapEvents) };
}
