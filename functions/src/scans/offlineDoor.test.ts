// The app's offline logic against the real handlers.
import { DomainError, HOUR_MS, MINUTE_MS, SECOND_MS } from "@tamani/domain";
import {
  createDevice,
  createOfflineDevice,
  delayNextAnswer,
  loseNextAnswer,
} from "@test/functions/doorDevice";
import { createDoorHarness } from "@test/functions/doorHarness";
import { removeStaleLists } from "@/lib/door/storedLists";

test("in airplane mode after a restart, a ticket is admitted, then already used", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  await device.restart();

  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "admitted" });
  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "alreadyUsed" });
  expect(device.countQueued()).toBe(1);
});

test("with a server that never answers, the list decides after 2 seconds", async () => {
  const harness = await createDoorHarness();
  const device = await createDevice(harness);
  device.callServer.mockReturnValue(new Promise(() => {}));
  const startTimer = jest.spyOn(globalThis, "setTimeout");

  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "admitted" });

  expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 2 * SECOND_MS);
  startTimer.mockRestore();
  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "alreadyUsed" });
  expect(device.countQueued()).toBe(1);
});

test("after one unanswered scan, listed tickets do not wait for the server", async () => {
  const harness = await createDoorHarness();
  const nextTicket = await harness.addTicket();
  const device = await createDevice(harness);
  device.callServer.mockRejectedValueOnce(new DomainError("NETWORK"));
  await device.scanTicket(harness.ticket);
  device.callServer.mockClear();

  expect(await device.scanTicket(nextTicket)).toMatchObject({ outcome: "admitted" });
  expect(device.callServer).not.toHaveBeenCalled();
});

test("after a late answer, a ticket used at another gate is refused", async () => {
  const harness = await createDoorHarness();
  const nextTicket = await harness.addTicket();
  const device = await createDevice(harness);
  await (await createDevice(harness, { gateName: "B" })).scanTicket(nextTicket);
  const deliverAnswer = delayNextAnswer(device);
  await device.scanTicket(harness.ticket);

  await deliverAnswer();

  expect(await device.scanTicket(nextTicket)).toMatchObject({ outcome: "alreadyUsed" });
});

test("one answer of a refresh that then fails makes the server reachable", async () => {
  const harness = await createDoorHarness();
  const device = await createDevice(harness);
  device.callServer.mockRejectedValueOnce(new DomainError("NETWORK"));
  await device.scanTicket(harness.ticket);
  device.callServer
    .mockImplementationOnce(device.callHandler)
    .mockRejectedValueOnce(new DomainError("NETWORK"));

  await expect(device.door.refresh()).rejects.toMatchObject({ code: "NETWORK" });

  expect(device.door.getSnapshot().isServerReachable).toBe(true);
});

test("a scan whose answer was lost is uploaded without a conflict", async () => {
  const harness = await createDoorHarness();
  const device = await createDevice(harness);
  loseNextAnswer(device);
  await device.scanTicket(harness.ticket);
  expect(device.countQueued()).toBe(1);

  await device.door.refresh();

  expect(device.countQueued()).toBe(0);
  expect(await harness.readConflicts()).toEqual([]);
});

test("an unlisted ticket whose answer was lost is admitted when scanned again", async () => {
  const harness = await createDoorHarness();
  const device = await createDevice(harness);
  const lateTicket = await harness.addTicket();
  loseNextAnswer(device);
  expect(await device.scanTicket(lateTicket)).toMatchObject({ outcome: "notListed" });
  await device.door.refresh();

  expect(await device.scanTicket(lateTicket)).toMatchObject({ outcome: "admitted" });
});

describe("a ticket bought at the gate, whose answer is late,", () => {
  async function scanUnlistedTicket() {
    const harness = await createDoorHarness();
    const device = await createDevice(harness);
    const ticket = await harness.addTicket();
    const deliverAnswer = delayNextAnswer(device);
    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "notListed" });
    return { harness, device, ticket, deliverAnswer };
  }

  test("is already used once the late admission has been shown", async () => {
    const { device, ticket, deliverAnswer } = await scanUnlistedTicket();
    await deliverAnswer();

    expect(device.onLateVerdict.mock.calls).toMatchObject([[{ outcome: "admitted" }]]);
    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "alreadyUsed" });
  });

  test("does not replace the next person's result", async () => {
    const { harness, device, deliverAnswer } = await scanUnlistedTicket();
    await device.scanTicket(harness.ticket);

    await deliverAnswer();

    expect(device.onLateVerdict).not.toHaveBeenCalled();
  });

  test("is admitted once on a retry, even offline, if the admission was not shown", async () => {
    const { harness, device, ticket, deliverAnswer } = await scanUnlistedTicket();
    await device.scanTicket(harness.ticket);
    await deliverAnswer();
    device.isOnline = false;

    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "admitted" });
    expect(await device.scanTicket(ticket)).toMatchObject({ outcome: "alreadyUsed" });
  });

  test("is admitted by its entry code after a retry that failed too", async () => {
    const { harness, device, ticket } = await scanUnlistedTicket();
    await device.door.refresh();
    device.callServer.mockRejectedValueOnce(new DomainError("NETWORK"));
    await device.scanTicket(ticket);
    const code = { kind: "entryCode", value: (await harness.readTicket(ticket.id)).entryCode };

    expect(await device.door.scan({ code, gateName: "A" })).toMatchObject({ outcome: "admitted" });
  });
});

test("a ticket transferred after the download and uploaded twice is one conflict", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  harness.clock.now += 30 * MINUTE_MS;
  await harness.updateTicket(harness.ticket.id, { status: "transferred" });
  const recipientTicket = await harness.addTicket();
  harness.clock.now += 35 * MINUTE_MS;
  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "admitted" });

  loseNextAnswer(device);
  await expect(device.door.queue.upload(device.callServer)).rejects.toThrow();
  await device.door.queue.upload(device.callServer);

  expect(await harness.readConflicts()).toMatchObject([{ reason: "transferred" }]);
  expect(await harness.readTicket(recipientTicket.id)).toMatchObject({ status: "valid" });
});

test("the first scan wins although its device's clock is two hours fast", async () => {
  const harness = await createDoorHarness();
  const first = await createOfflineDevice(harness, { gateName: "A", clockErrorMs: 2 * HOUR_MS });
  const second = await createOfflineDevice(harness, { gateName: "B", clockErrorMs: -HOUR_MS });
  const usedAt = (harness.clock.now += MINUTE_MS);
  await first.scanTicket(harness.ticket);
  harness.clock.now += MINUTE_MS;
  await second.scanTicket(harness.ticket);

  await second.door.refresh();
  await first.door.refresh();

  expect(await harness.readTicket(harness.ticket.id)).toMatchObject({ gateName: "A", usedAt });
});

test("a queued ticket is not admitted again when the network returns", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  await device.scanTicket(harness.ticket);
  device.isOnline = true;

  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "alreadyUsed" });
});

test("an online verdict updates the stored list", async () => {
  const harness = await createDoorHarness();
  const device = await createDevice(harness);
  await device.scanTicket(harness.ticket);
  device.isOnline = false;
  await device.restart();

  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "alreadyUsed" });
});

test("a refresh brings a ticket that was stamped before the last one and committed after", async () => {
  const harness = await createDoorHarness();
  harness.clock.now += HOUR_MS;
  const device = await createOfflineDevice(harness);
  const lateTicket = await harness.addTicket({ createdAt: harness.clock.now - 30 * SECOND_MS });

  await device.door.refresh();

  expect(await device.scanTicket(lateTicket)).toMatchObject({ outcome: "admitted" });
});

test("a refresh downloads only the tickets that changed", async () => {
  const harness = await createDoorHarness();
  await harness.addTicket();
  harness.clock.now += HOUR_MS;
  const device = await createOfflineDevice(harness);
  await harness.updateTicket(harness.ticket.id, { status: "cancelled" });

  await device.door.refresh();

  expect((await device.callServer.mock.results.at(-1).value).rows).toHaveLength(1);
  expect(await device.scanTicket(harness.ticket)).toMatchObject({ reason: "cancelled" });
});

test("a list of a cancelled event refuses its valid tickets", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  await harness.cancelEvent();
  await device.door.refresh();
  await device.restart();

  expect(await device.scanTicket(harness.ticket)).toMatchObject({ reason: "cancelled" });
});

test("a scan that cannot be stored is not admitted, and can be repeated", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  jest.spyOn(device.storage, "multiSet").mockRejectedValueOnce(new Error("disk is full"));

  await expect(device.scanTicket(harness.ticket)).rejects.toMatchObject({ code: "STORAGE_FAILED" });

  expect(device.countQueued()).toBe(0);
  expect(await device.scanTicket(harness.ticket)).toMatchObject({ outcome: "admitted" });
});

test("sign-out removes the list, and the queue still uploads after a restart", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  await device.scanTicket(harness.ticket);

  await removeStaleLists(device.storage, null, harness.clock.now);
  await device.restart();

  expect(device.door.getSnapshot().rowCount).toBe(0);
  await device.door.queue.upload(harness.connectAs("organizer"));
  expect(await harness.readTicket(harness.ticket.id)).toMatchObject({ status: "used" });
  expect(device.storage.entries.size).toBe(0);
});

test("revoked access removes the list and keeps the queue", async () => {
  const harness = await createDoorHarness();
  const device = await createOfflineDevice(harness);
  await device.scanTicket(harness.ticket);
  await harness.revokeStaff();

  await expect(device.door.refresh()).rejects.toMatchObject({ code: "FORBIDDEN" });
  await device.door.queue.upload(device.callServer);

  await device.restart();
  expect(device.door.getSnapshot().rowCount).toBe(0);
  expect(device.countQueued()).toBe(1);
});
