import {
  becomeOrganizerContract,
  exportAttendeesContract,
  getEventStatisticsContract,
  grantStaffAccessContract,
  listAttendeesContract,
  listEventStaffContract,
  listOrganizerEventsContract,
  revokeStaffAccessContract,
} from "@tamani/domain";
import { EXPORT_OPTIONS, type Triggers } from "../runtime/triggers";
import { exportAttendees, listAttendees } from "./attendees";
import { becomeOrganizer } from "./becomeOrganizer";
import { getEventStatistics } from "./getEventStatistics";
import { listOrganizerEvents } from "./listOrganizerEvents";
import { grantStaffAccess, listEventStaff, revokeStaffAccess } from "./staff";

export function createWorkspaceFunctions(triggers: Triggers) {
  return {
    becomeOrganizer: triggers.createCallable(becomeOrganizerContract, becomeOrganizer),
    listOrganizerEvents: triggers.createCallable(listOrganizerEventsContract, listOrganizerEvents),
    getEventStatistics: triggers.createCallable(getEventStatisticsContract, getEventStatistics),
    listAttendees: triggers.createCallable(listAttendeesContract, listAttendees),
    exportAttendees: triggers.createCallable(
      exportAttendeesContract,
      exportAttendees,
      EXPORT_OPTIONS,
    ),
    listEventStaff: triggers.createCallable(listEventStaffContract, listEventStaff),
    grantStaffAccess: triggers.createCallable(grantStaffAccessContract, grantStaffAccess),
    revokeStaffAccess: triggers.createCallable(revokeStaffAccessContract, revokeStaffAccess),
  };
}
