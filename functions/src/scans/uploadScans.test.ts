import { createQrPayload, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { START_TIME } from "@test/builders";
import { createDoorHarness } from "@test/functions/doorHarness";
import { getQrCode } from "@test/ticketDocuments";

function buildScan(ticket, gateName, minutesAgo) {
  const scannedAt = START_TIME - minutesAgo * MINUTE_MS;
  return { scanId: `scan${gateName}`, code: getQrCode(ticket), gateName, scannedAt };
}

test("an offline scan uses the ticket at the time of the scan", async () => {
  const { ticket, uploadScans, readTicket, readConflicts, readAdmittedCount } =
    await createDoorHarness();
  const scan = buildScan(ticket, "A", 5);

  await uploadScans(scan);

  expect(await readTicket(ticket.id)).toMatchObject({ status: "used", usedAt: scan.scannedAt });
  expect(await readAdmittedCount()).toBe(1);
  expect(await readConflicts()).toEqual([]);
});

test.each(["ABC", "ACB", "BAC", "BCA", "CAB", "CBA"])(
  "the earliest scan wins when the gates upload twice in the order %s",
  async (order) => {
    const { ticket, uploadScans, readConflicts, readAdmittedCount } = await createDoorHarness();
    const minutesAgo = { A: 30, B: 20, C: 10 };

    for (const gate of order + order) await uploadScans(buildScan(ticket, gate, minutesAgo[gate]));

    expect(await readConflicts()).toMatchObject([
      { reason: "duplicate", gateName: "C", ticket: { gateName: "A" } },
      { reason: "duplicate", gateName: "B", ticket: { gateName: "A" } },
    ]);
    expect(await readAdmittedCount()).toBe(1);
  },
);

test.each(["AB", "BA"])("simultaneous scans uploaded as %s have one winner", async (order) => {
  const { ticket, uploadScans, readTicket } = await createDoorHarness();

  for (const gate of order) await uploadScans(buildScan(ticket, gate, 5));

  expect(await readTicket(ticket.id)).toMatchObject({ gateName: "A" });
});

test("an earlier offline scan supersedes an online one", async () => {
  const { ticket, scanCode, uploadScans, readConflicts } = await createDoorHarness();
  await scanCode(getQrCode(ticket), { gateName: "B" });

  await uploadScans(buildScan(ticket, "A", 5));

  expect(await readConflicts()).toMatchObject([{ gateName: "B", ticket: { gateName: "A" } }]);
});

test("a scan that also reached the server online is no conflict", async () => {
  const { ticket, scanCode, uploadScans, readConflicts, readAdmittedCount } =
    await createDoorHarness();
  const scan = buildScan(ticket, "A", 1);
  await scanCode(scan.code, { scanId: scan.scanId });

  await uploadScans(scan);

  expect(await readConflicts()).toEqual([]);
  expect(await readAdmittedCount()).toBe(1);
});

test("a scan is never dated in the future", async () => {
  const { ticket, clock, uploadScans, readTicket } = await createDoorHarness();

  await uploadScans({ ...buildScan(ticket, "A", 0), scannedAt: clock.now + HOUR_MS });

  expect(await readTicket(ticket.id)).toMatchObject({ usedAt: clock.now });
});

test("a scan for a cancelled event is a conflict and leaves the ticket alone", async () => {
  const { ticket, cancelEvent, uploadScans, readTicket, readConflicts } = await createDoorHarness();
  await cancelEvent();

  await uploadScans(buildScan(ticket, "A", 5));

  expect(await readConflicts()).toMatchObject([{ reason: "cancelled" }]);
  expect(await readTicket(ticket.id)).toEqual(ticket);
});

test("scans of a wrong code or another event change nothing and block no other scan", async () => {
  const { ticket, addTicket, uploadScans, readTicket, readAdmittedCount } =
    await createDoorHarness();
  const foreignTicket = await addTicket({ eventId: "other" });
  const wrongCode = { kind: "qr", value: createQrPayload(ticket.id, "other") };

  await uploadScans(
    { ...buildScan(ticket, "A", 5), code: wrongCode },
    buildScan(foreignTicket, "B", 5),
    buildScan(await addTicket(), "C", 5),
  );

  expect(await readTicket(ticket.id)).toEqual(ticket);
  expect(await readTicket(foreignTicket.id)).toEqual(foreignTicket);
  expect(await readAdmittedCount()).toBe(1);
});
