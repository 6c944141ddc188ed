import {
  getStaffGrantId,
  listScanConflictsContract,
  scanTicketContract,
  uploadScansContract,
} from "@tamani/domain";
import { getEvents } from "../../functions/src/events/collections";
import { readAdmittedCount } from "../../functions/src/scans/admissionTotals";
import { getScannedTickets } from "../../functions/src/scans/scannedTicket";
import { getStaffGrants } from "../../functions/src/workspace/access";
import { createId } from "../builders";
import { insertTicket } from "../ticketDocuments";
import { createTestCaller, createTestContext, insertEvent } from "./context";
import { connectToHandlers } from "./doorHandlers";

/** Creates an event with one ticket and one member of door staff, and the helpers of door tests. */
export async function createDoorHarness() {
  const { context, clock } = createTestContext();
  const { firestore } = context;
  const { event } = await insertEvent(context);
  const eventId = event.id;
  const grantReference = getStaffGrants(firestore).doc(getStaffGrantId(eventId, "staff"));
  await grantReference.set({ id: grantReference.id, eventId, userId: "staff", createdAt: 0 });

  const addTicket = (overrides = {}) =>
    insertTicket(context, { eventId, createdAt: clock.now, ...overrides });
  /** Each connection is a device of its own. */
  const connectAs = (userId) => connectToHandlers(context, createTestCaller(userId));
  const callAsStaff = connectAs("staff");

  return {
    context,
    clock,
    event,
    eventId,
    ticket: await addTicket(),
    addTicket,
    connectAs,
    callAsStaff,
    scanCode: (code, overrides = {}, callServer = callAsStaff) =>
      callServer(scanTicketContract, {
        eventId,
        code,
        scanId: createId(),
        gateName: "Porte A",
        ...overrides,
      }),
    uploadScans: (...scans) => connectAs("staff")(uploadScansContract, { eventId, scans }),
    revokeStaff: () => grantReference.delete(),
    cancelEvent: () => getEvents(firestore).doc(eventId).update({ status: "cancelled" }),
    updateTicket: (id, fields) =>
      getScannedTickets(firestore)
        .doc(id)
        .update({ updatedAt: clock.now, ...fields }),
    readTicket: async (id) => (await getScannedTickets(firestore).doc(id).get()).data()!,
    readAdmittedCount: () => readAdmittedCount(context, eventId),
    readConflicts: async () =>
      (await connectAs(event.organizerId)(listScanConflictsContract, { eventId, cursor: null }))
        .conflicts,
  };
}
