// The app's offline logic against the real handlers.
import { setImmediate } from "node:timers/promises";
import { DomainError, HOUR_MS, MINUTE_MS, SECOND_MS } from "@tamani/domain";
import { createId } from "@test/builders";
import { createVenue } from "@test/functions/venue";
import { createMemoryStorage } from "@test/memoryStorage";
import { getQrCode } from "@test/ticketDocuments";
import { Door } from "@/lib/door/door";
import { ScanQueue } from "@/lib/door/scanQueue";
import { removeStaleLists } from "@/lib/door/storedLists";

/** A phone of door staff that has downloaded the list. */
async function createDevice(venue, { gateName = "A", clockErrorMs = 0 } = {}) {
  const callHandler = venue.connectAs("staff");
  const device = {
    storage: createMemoryStorage(),
    isOnline: true,
    callHandler,
    callServer: jest.fn(callHandler),
    door: null,
    async restart() {
      const { storage, callServer } = device;
      const options = {
        userId: "staff",
        eventId: venue.eventId,
        storage,
        callServer,
        isOnline: () => device.isOnline,
        getDeviceTime: () => venue.clock.now + clockErrorMs,
        createScanId: createId,
      };
      device.door = await Door.open(options, await ScanQueue.load(storage));
    },
    onLateVerdict: jest.fn(),
    scanTicket: (ticket) =>
      device.door.scan({ code: getQrCode(ticket), gateName }, device.onLateVerdict),
    countQueued: () => device.door.queue.countScans(venue.eventId),
  };
  await device.restart();
  await device.door.refresh();
  return device;
}

async function createOfflineDevice(venue, options?) {
  return Object.assign(await createDevice(venue, options), { isOnline: false });
}

test("in airplane mode after a restart, a ticket is admitted, then already used", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  await device.restart();

  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "admitted" });
  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "alreadyUsed" });
  expect(device.countQueued()).toBe(1);
});

test("with a server that never answers, the list decides after 2 seconds", async () => {
  const venue = await createVenue();
  const device = await createDevice(venue);
  device.callServer.mockReturnValue(new Promise(() => {}));
  const startTimer = jest.spyOn(globalThis, "setTimeout");

  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "admitted" });

  expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 2 * SECOND_MS);
  startTimer.mockRestore();
  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "alreadyUsed" });
  expect(device.countQueued()).toBe(1);
});

test("after one unanswered scan, listed tickets do not wait for the server", async () => {
  const venue = await createVenue();
  const nextTicket = await venue.addTicket();
  const device = await createDevice(venue);
  device.callServer.mockRejectedValueOnce(new DomainError("NETWORK"));
  await device.scanTicket(venue.ticket);
  device.callServer.mockClear();

  expect(await device.scanTicket(nextTicket)).toMatchObject({ outcome: "admitted" });
  expect(device.callServer).not.toHaveBeenCalled();
});

/** The server handles the next call at once. The returned function delivers its answer. */
function delayNextAnswer(device) {
  let deliverAnswer;
  device.callServer.mockImplementationOnce((contract, request) => {
    const answer = device.callHandler(contract, request);
    return new Promise((resolve) => (deliverAnswer = async () => resolve(await answer)));
  });
  return async () => {
    await deliverAnswer();
    await setImmediate();
  };
}

test("after a late answer, a ticket used at another gate is refused", async () => {
  const venue = await createVenue();
  const nextTicket = await venue.addTicket();
  const device = await createDevice(venue);
  await (await createDevice(venue, { gateName: "B" })).scanTicket(nextTicket);
  const deliverAnswer = delayNextAnswer(device);
  await device.scanTicket(venue.ticket);

  await deliverAnswer();

  expect(await device.scanTicket(nextTicket)).toMatchObject({ outcome: "alreadyUsed" });
});

test("one answer of a refresh that then fails makes the server reachable", async () => {
  const venue = await createVenue();
  const device = await createDevice(venue);
  device.callServer.mockRejectedValueOnce(new DomainError("NETWORK"));
  await device.scanTicket(venue.ticket);
  device.callServer
    .mockImplementationOnce(device.callHandler)
    .mockRejectedValueOnce(new DomainError("NETWORK"));

  await expect(device.door.refresh()).rejects.toMatchObject({ code: "NETWORK" });

  expect(device.door.getSnapshot().isServerReachable).toBe(true);
});

function loseNextAnswer(device) {
  device.callServer.mockImplementationOnce(async (contract, request) => {
    await device.callHandler(contract, request);
    throw new DomainError("NETWORK");
  });
}

test("a scan whose answer was lost is uploaded without a conflict", async () => {
  const venue = await createVenue();
  const device = await createDevice(venue);
  loseNextAnswer(device);
  await device.scanTicket(venue.ticket);
  expect(device.countQueued()).toBe(1);

  await device.door.refresh();

  expect(device.countQueued()).toBe(0);
  expect(await venue.readConflicts()).toEqual([]);
});

test("an unlisted ticket whose answer was lost is admitted when scanned again", async () => {
  const venue = await createVenue();
  const device = await createDevice(venue);
  const lateTicket = await venue.addTicket();
  loseNextAnswer(device);
  expect(await device.scanTicket(lateTicket)).toMatchObject({ outcome: "notListed" });
  await device.door.refresh();

  expect(await device.scanTicket(lateTicket)).toMatchObject({ outcome: "admitted" });
});

describe("a ticket bought at the gate, whose answer is late,", () => {
  async function scanUnlistedTicket() {
    const venue = await createVenue();
    const device = await createDevice(venue);
    const ticket = await venue.addTicket();
    const deliverAnswer = delayNextAnswer(device);
    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "notListed" });
    return { venue, device, ticket, deliverAnswer };
  }

  test("is already used once the late admission has been shown", async () => {
    const { device, ticket, deliverAnswer } = await scanUnlistedTicket();
    await deliverAnswer();

    expect(device.onLateVerdict.mock.calls).toMatchObject([[{ outcome: "admitted" }]]);
    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "alreadyUsed" });
  });

  test("does not replace the next person's result", async () => {
    const { venue, device, deliverAnswer } = await scanUnlistedTicket();
    await device.scanTicket(venue.ticket);

    await deliverAnswer();

    expect(device.onLateVerdict).not.toHaveBeenCalled();
  });

  test("is admitted once on a retry, even offline, if the admission was not shown", async () => {
    const { venue, device, ticket, deliverAnswer } = await scanUnlistedTicket();
    await device.scanTicket(venue.ticket);
    await deliverAnswer();
    device.isOnline = false;

    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "admitted" });
    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "alreadyUsed" });
  });

  test("is admitted by its entry code after a retry that failed too", async () => {
    const { venue, device, ticket } = await scanUnlistedTicket();
    await device.door.refresh();
    device.callServer.mockRejectedValueOnce(new DomainError("NETWORK"));
    await device.scanTicket(ticket);
    const code = { kind: "entryCode", value: (await venue.readTicket(ticket.id)).entryCode };

    expect(await device.door.scan({ code, gateName: "A" })).toMatchObject({ outcome: "admitted" });
  });
});

test("a ticket transferred after the download and uploaded twice is one conflict", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  venue.clock.now += 30 * MINUTE_MS;
  await venue.updateTicket(venue.ticket.id, { status: "transferred" });
  const recipientTicket = await venue.addTicket();
  venue.clock.now += 35 * MINUTE_MS;
  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "admitted" });

  loseNextAnswer(device);
  await expect(device.door.queue.upload(device.callServer)).rejects.toThrow();
  await device.door.queue.upload(device.callServer);

  expect(await venue.readConflicts()).toMatchObject([{ reason: "transferred" }]);
  expect(await venue.readTicket(recipientTicket.id)).toMatchObject({ status: "valid" });
});

test("the first scan wins although its device's clock is two hours fast", async () => {
  const venue = await createVenue();
  const first = await createOfflineDevice(venue, { gateName: "A", clockErrorMs: 2 * HOUR_MS });
  const second = await createOfflineDevice(venue, { gateName: "B", clockErrorMs: -HOUR_MS });
  const usedAt = (venue.clock.now += MINUTE_MS);
  await first.scanTicket(venue.ticket);
  venue.clock.now += MINUTE_MS;
  await second.scanTicket(venue.ticket);

  await second.door.refresh();
  await first.door.refresh();

  expect(await venue.readTicket(venue.ticket.id)).toMatchObject({ gateName: "A", usedAt });
});

test("a queued ticket is not admitted again when the network returns", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  await device.scanTicket(venue.ticket);
  device.isOnline = true;

  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "alreadyUsed" });
});

test("an online verdict updates the stored list", async () => {
  const venue = await createVenue();
  const device = await createDevice(venue);
  await device.scanTicket(venue.ticket);
  device.isOnline = false;
  await device.restart();

  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "alreadyUsed" });
});

test("a refresh brings a ticket that was stamped before the last one and committed after", async () => {
  const venue = await createVenue();
  venue.clock.now += HOUR_MS;
  const device = await createOfflineDevice(venue);
  const lateTicket = await venue.addTicket({ createdAt: venue.clock.now - 30 * SECOND_MS });

  await device.door.refresh();

  expect(await device.scanTicket(lateTicket)).toMatchObject({ outcome: "admitted" });
});

test("a refresh downloads only the tickets that changed", async () => {
  const venue = await createVenue();
  await venue.addTicket();
  venue.clock.now += HOUR_MS;
  const device = await createOfflineDevice(venue);
  await venue.updateTicket(venue.ticket.id, { status: "cancelled" });

  await device.door.refresh();

  expect((await device.callServer.mock.results.at(-1).value).rows).toHaveLength(1);
  expect(await device.scanTicket(venue.ticket)).toMatchObject({ reason: "cancelled" });
});

test("a list of a cancelled event refuses its valid tickets", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  await venue.cancelEvent();
  await device.door.refresh();
  await device.restart();

  expect(await device.scanTicket(venue.ticket)).toMatchObject({ reason: "cancelled" });
});

test("a scan that cannot be stored is not admitted, and can be repeated", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  jest.spyOn(device.storage, "multiSet").mockRejectedValueOnce(new Error("disk is full"));

  await expect(device.scanTicket(venue.ticket)).rejects.toMatchObject({ code: "STORAGE_FAILED" });

  expect(device.countQueued()).toBe(0);
  expect(await device.scanTicket(venue.ticket)).toMatchObject({ outcome: "admitted" });
});

test("sign-out removes the list, and the queue still uploads after a restart", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  await device.scanTicket(venue.ticket);

  await removeStaleLists(device.storage, null, venue.clock.now);
  await device.restart();

  expect(device.door.getSnapshot().rowCount).toBe(0);
  await device.door.queue.upload(venue.connectAs("organizer"));
  expect(await venue.readTicket(venue.ticket.id)).toMatchObject({ status: "used" });
  expect(device.storage.entries.size).toBe(0);
});

test("revoked access removes the list and keeps the queue", async () => {
  const venue = await createVenue();
  const device = await createOfflineDevice(venue);
  await device.scanTicket(venue.ticket);
  await venue.revokeStaff();

  await expect(device.door.refresh()).rejects.toMatchObject({ code: "FORBIDDEN" });
  await device.door.queue.upload(device.callServer);

  await device.restart();
  expect(device.door.getSnapshot().rowCount).toBe(0);
  expect(device.countQueued()).toBe(1);
});
