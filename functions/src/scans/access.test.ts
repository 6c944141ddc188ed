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
import { createVenue } from "@test/functions/venue";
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
    ["another organizer", "rival", "FORBIDDEN"],
    ["revoked staff", "staff", "FORBIDDEN"],
  ])("refuses %s", async (_name, userId, code) => {
    const venue = await createVenue();
    await insertUser(venue.context, { id: "rival", isOrganizer: true });
    await insertEvent(venue.context, { organizerId: "rival" });
    await venue.revokeStaff();

    await expect(venue.connectAs(userId)(contract, buildRequest(venue))).rejects.toMatchObject({
      code,
    });
    expect(await venue.readTicket(venue.ticket.id)).toEqual(venue.ticket);
  });
});

describe.each(DOOR_CONTRACTS)("$name", (contract) => {
  test.each(["staff", "organizer"])("answers the %s without a secret or money", async (userId) => {
    const venue = await createVenue();
    const { qrSecret, entryCode, holderPhone } = venue.ticket;

    const response = JSON.stringify(await venue.connectAs(userId)(contract, buildRequest(venue)));

    for (const text of [qrSecret, entryCode, getQrCode(venue.ticket).value, holderPhone, "Xof"])
      expect(response).not.toContain(text);
  });
});

test("door staff cannot list conflicts", async () => {
  const venue = await createVenue();

  await expect(
    venue.callAsStaff(listScanConflictsContract, buildRequest(venue)),
  ).rejects.toMatchObject({ code: "FORBIDDEN" });
});

describe("listDoorEvents", () => {
  test("lists the events of the caller's grants", async () => {
    const { eventId, callAsStaff } = await createVenue();

    expect(await callAsStaff(listDoorEventsContract, {})).toMatchObject({
      events: [{ id: eventId }],
    });
  });

  test("omits an event that is over", async () => {
    const { event, clock, callAsStaff } = await createVenue();
    clock.now = event.endsAt + DAY_MS;

    expect(await callAsStaff(listDoorEventsContract, {})).toEqual({ events: [] });
  });

  test.each(["member", "organizer"])("is empty for the %s, who has no grant", async (userId) => {
    const { connectAs } = await createVenue();

    expect(await connectAs(userId)(listDoorEventsContract, {})).toEqual({ events: [] });
  });

  test("refuses a guest", async () => {
    const { connectAs } = await createVenue();

    await expect(connectAs(null)(listDoorEventsContract, {})).rejects.toMatchObject({
      code: "SIGN_IN_REQUIRED",
    });
  });
});
