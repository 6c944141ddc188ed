import {
  getDoorEventContract,
  getDoorListContract,
  listDoorEventsContract,
  listScanConflictsContract,
  scanTicketContract,
  searchDoorAttendeesContract,
  uploadScansContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { getDoorEvent, listDoorEvents } from "./doorEvents";
import { getDoorList } from "./getDoorList";
import { listScanConflicts } from "./listScanConflicts";
import { scanTicket } from "./scanTicket";
import { searchDoorAttendees } from "./searchDoorAttendees";
import { uploadScans } from "./uploadScans";

export function createScanFunctions(triggers: Triggers) {
  return {
    scanTicket: triggers.createCallable(scanTicketContract, scanTicket),
    uploadScans: triggers.createCallable(uploadScansContract, uploadScans),
    searchDoorAttendees: triggers.createCallable(searchDoorAttendeesContract, searchDoorAttendees),
    getDoorEvent: triggers.createCallable(getDoorEventContract, getDoorEvent),
    getDoorList: triggers.createCallable(getDoorListContract, getDoorList),
    listDoorEvents: triggers.createCallable(listDoorEventsContract, listDoorEvents),
    listScanConflicts: triggers.createCallable(listScanConflictsContract, listScanConflicts),
  };
}
