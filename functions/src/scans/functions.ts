import {
  getDoorEventContract,
  getDoorListContract,
  listDoorEventsContract,
  listScanConflictsContract,
  scanTicketContract,
  uploadScansContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { getDoorEvent, listDoorEvents } from "./doorEvents";
import { getDoorList } from "./getDoorList";
import { listScanConflicts } from "./listScanConflicts";
import { scanTicket } from "./scanTicket";
import { uploadScans } from "./uploadScans";

export function createScanFunctions(triggers: Triggers) {
  return {
    scanTicket: triggers.createCallable(scanTicketContract, scanTicket),
    uploadScans: triggers.createCallable(uploadScansContract, uploadScans),
    getDoorEvent: triggers.createCallable(getDoorEventContract, getDoorEvent),
    getDoorList: triggers.createCallable(getDoorListContract, getDoorList),
    listDoorEvents: triggers.createCallable(listDoorEventsContract, listDoorEvents),
    listScanConflicts: triggers.createCallable(listScanConflictsContract, listScanConflicts),
  };
}
