import { setImmediate } from "node:timers/promises";
import { DomainError } from "@tamani/domain";
import { createId } from "../builders";
import { createMemoryStorage } from "../memoryStorage";
import { getQrCode } from "../ticketDocuments";
import { Door } from "@/lib/door/door";
import { ScanQueue } from "@/lib/door/scanQueue";

/** A phone of door staff that has downloaded the list. */
export async function createDevice(harness, { gateName = "A", clockErrorMs = 0 } = {}) {
  const callHandler = harness.connectAs("staff");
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
        eventId: harness.eventId,
        storage,
        callServer,
        isOnline: () => device.isOnline,
        getDeviceTime: () => harness.clock.now + clockErrorMs,
        createScanId: createId,
      };
      device.door = await Door.open(options, await ScanQueue.load(storage));
    },
    onLateVerdict: jest.fn(),
    scanTicket: (ticket) =>
      device.door.scan({ code: getQrCode(ticket), gateName }, device.onLateVerdict),
    countQueued: () => device.door.queue.countScans(harness.eventId),
  };
  await device.restart();
  await device.door.refresh();
  return device;
}

export async function createOfflineDevice(harness, options?) {
  return Object.assign(await createDevice(harness, options), { isOnline: false });
}

/** The server handles the next call at once. The returned function delivers its answer. */
export function delayNextAnswer(device) {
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

export function loseNextAnswer(device) {
  device.callServer.mockImplementationOnce(async (contract, request) => {
    await device.callHandler(contract, request);
    throw new DomainError("NETWORK");
  });
}
