import { createQrPayload, formatCode, MINUTE_MS } from "@tamani/domain";
import { createTestCaller } from "@test/functions/context";
import { connectToHandlers } from "@test/functions/doorHandlers";
import { createDoorHarness } from "@test/functions/doorHarness";
import { getQrCode } from "@test/ticketDocuments";
import { createContext } from "../context";

test.each([
  ["QR payload", getQrCode],
  [
    "entry code as typed",
    ({ entryCode }) => ({
      kind: "entryCode",
      value: formatCode(entryCode).toLowerCase().replaceAll("0", "o"),
    }),
  ],
  ["id", ({ id }) => ({ kind: "ticketId", value: id })],
])("admits a valid ticket by its %s", async (_name, getCode) => {
  const { ticket, clock, scanCode, readTicket, readAdmittedCount } = await createDoorHarness();
  clock.now += MINUTE_MS;

  expect(await scanCode(getCode(ticket))).toMatchObject({ outcome: "admitted" });

  expect(await readTicket(ticket.id)).toMatchObject({
    status: "used",
    usedAt: clock.now,
    updatedAt: clock.now,
    scannedBy: "staff",
  });
  expect(await readAdmittedCount()).toBe(1);
});

test("a second scan reports the time and gate of the first", async () => {
  const { ticket, clock, scanCode } = await createDoorHarness();
  const usedAt = clock.now;
  await scanCode(getQrCode(ticket), { gateName: "Porte B" });
  clock.now += MINUTE_MS;

  expect(await scanCode(getQrCode(ticket))).toMatchObject({
    outcome: "alreadyUsed",
    ticket: { usedAt, gateName: "Porte B" },
  });
});

test("a retry with the same scan id is admitted again and counted once", async () => {
  const { ticket, scanCode, readAdmittedCount } = await createDoorHarness();
  const verdict = await scanCode(getQrCode(ticket), { scanId: "scan" });

  expect(await scanCode(getQrCode(ticket), { scanId: "scan" })).toEqual(verdict);
  expect(await readAdmittedCount()).toBe(1);
});

test("20 concurrent scans on 20 instances admit once", async () => {
  const { context, ticket, scanCode, readAdmittedCount } = await createDoorHarness();
  const createBatch = jest.spyOn(context.firestore, "batch");

  const verdicts = await Promise.all(
    Array.from({ length: 20 }, () =>
      scanCode(
        getQrCode(ticket),
        {},
        connectToHandlers(createContext(context), createTestCaller("staff")),
      ),
    ),
  );

  // More than one instance read the ticket as valid and tried to commit.
  expect(createBatch.mock.calls.length).toBeGreaterThan(1);
  expect(verdicts.filter(({ outcome }) => outcome === "admitted")).toHaveLength(1);
  expect(verdicts.filter(({ outcome }) => outcome === "alreadyUsed")).toHaveLength(19);
  expect(await readAdmittedCount()).toBe(1);
});

test("the admissions of several devices add up", async () => {
  const { addTicket, scanCode, connectAs, readAdmittedCount } = await createDoorHarness();
  for (let gateIndex = 0; gateIndex < 3; gateIndex++)
    await scanCode(getQrCode(await addTicket()), {}, connectAs("staff"));

  expect(await readAdmittedCount()).toBe(3);
});

test.each([
  ["a menu's QR code", () => ({ kind: "qr", value: "https://example.com/menu" })],
  ["another secret", ({ id }) => ({ kind: "qr", value: createQrPayload(id, "other") })],
  ["a ticket that does not exist", () => ({ kind: "qr", value: createQrPayload("none", "s") })],
  ["a wrong entry code", () => ({ kind: "entryCode", value: "000000000000" })],
])("%s is unknown", async (_name, getCode) => {
  const { ticket, scanCode, readTicket } = await createDoorHarness();

  expect(await scanCode(getCode(ticket))).toEqual({
    outcome: "invalid",
    reason: "unknown",
    ticket: null,
  });
  expect(await readTicket(ticket.id)).toEqual(ticket);
});

test("a ticket of another event is refused without naming its holder", async () => {
  const { addTicket, scanCode, readTicket } = await createDoorHarness();
  const ticket = await addTicket({ eventId: "other" });

  expect(await scanCode(getQrCode(ticket))).toEqual({
    outcome: "invalid",
    reason: "otherEvent",
    ticket: null,
  });
  expect(await readTicket(ticket.id)).toEqual(ticket);
});

test.each(["transferred", "cancelled"])("a %s ticket is refused", async (status) => {
  const { addTicket, scanCode, readTicket } = await createDoorHarness();
  const ticket = await addTicket({ status });

  expect(await scanCode(getQrCode(ticket))).toMatchObject({ outcome: "invalid", reason: status });
  expect(await readTicket(ticket.id)).toEqual(ticket);
});

test("a cancelled event refuses a ticket that is still marked valid", async () => {
  const { ticket, cancelEvent, scanCode, readTicket } = await createDoorHarness();
  await cancelEvent();

  expect(await scanCode(getQrCode(ticket))).toMatchObject({ reason: "cancelled" });
  expect(await readTicket(ticket.id)).toEqual(ticket);
});
