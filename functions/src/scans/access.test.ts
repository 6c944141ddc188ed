import {
  DAY_MS,
  getDoorEventContract,
  getDoorListContract,
  listDoorEventsContract,
  listScanConflictsContract,
  scanTicketContract,
  searchDoorAttendeesContract,
  uploadScansContract,
} from "@tamani/domain";
import { insertEvent, insertUser } from "@test/functions/context";
import { createDoorHarness } from "@test/functions/doorHarness";
import { getQrCode } from "@test/ticketDocuments";

const DOOR_CONTRACTS = [
  scanTicketContract,
  uploadScansContract,
  getDoorEventContract,
  getDoorListContract,
  searchDoorAttendeesContract,
];

/** Holds the fields of every door request. */
function buildRequest({ eventId, ticket }) {
  const scan = { scanId: "scan", code: getQrCode(ticket), gateName: null, scannedAt: 1 };
  return { ...scan, eventId, scans: [scan], cursor: null, searchText: "awa" };
}

describe.each([...DOOR_CONTRACTS, listScanConflictsContract])("$name", (contract) => {
  test.each([
    ["a guest", null, "SIGN_IN_REQUIRED"],
    ["a member", "member", "FORBIDDEN"],
    ["another organizer", "otherOrganizer", "FORBIDDEN"],
    ["revoked staff", "staff", "FORBIDDEN"],
  ])("refuses %s", async (_name, userId, code) => {
    const harness = await createDoorHarness();
    await insertUser(harness.context, { id: "otherOrganizer", isOrganizer: true });
    await insertEvent(harness.context, { organizerId: "otherOrganizer" });
    await harness.revokeStaff();

    await expect(harness.connectAs(userId)(contract, buildRequest(harness))).rejects.toMatchObject({
      code,
    });
    expect(await harness.readTicket(harness.ticket.id)).toEqual(harness.ticket);
  });
});

describe.each(DOOR_CONTRACTS)("$name", (contract) => {
  test.each(["staff", "organizer"])("answers the %s without a secret or money", async (userId) => {
    const harness = await createDoorHarness();
    const { qrSecret, entryCode, holderPhone } = harness.ticket;

    const response = JSON.stringify(
      await harness.connectAs(userId)(contract, buildRequest(harness)),
    );

    for (const text of [qrSecret, entryCode, getQrCode(harness.ticket).value, holderPhone, "Xof"])
      expect(response).not.toContain(text);
  });
});

test("door staff cannot list conflicts", async () => {
  const harness = await createDoorHarness();

  await expect(
    harness.callAsStaff(listScanConflictsContract, buildRequest(harness)),
  ).rejects.toMatchObject({ code: "FORBIDDEN" });
});

describe("listDoorEvents", () => {
  test("lists the events of the caller's grants", async () => {
    const { eventId, callAsStaff } = await createDoorHarness();

    expect(await callAsStaff(listDoorEventsContract, {})).toMatchObject({
      events: [{ id: eventId }],
    });
  });

  test("omits an event that is over", async () => {
    const { event, clock, callAsStaff } = await createDoorHarness();
    clock.now = event.endsAt + DAY_MS;

    expect(await callAsStaff(listDoorEventsContract, {})).toEqual({ events: [] });
  });

  test.each(["member", "organizer"])("is empty for the %s, who has no grant", async (userId) => {
    const { connectAs } = await createDoorHarness();

    expect(await connectAs(userId)(listDoorEventsContract, {})).toEqual({ events: [] });
  });

  test("refuses a guest", async () => {
    const { connectAs } = await createDoorHarness();

    await expect(connectAs(null)(listDoorEventsContract, {})).rejects.toMatchObject({
      code: "SIGN_IN_REQUIRED",
    });
  });
});
