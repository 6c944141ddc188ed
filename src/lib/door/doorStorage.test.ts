import { DAY_MS, DomainError, getDoorEventContract } from "@tamani/domain";
import { buildEvent, buildTicket, START_TIME } from "@test/builders";
import { buildDoorTicket, buildListPage } from "@test/doorBuilders";
import { createMemoryStorage } from "@test/memoryStorage";
import { DoorList } from "./doorList";
import { downloadList } from "./downloadList";
import { ScanQueue } from "./scanQueue";
import { getListPrefix, MAX_ROW_COUNT, readListHeaders, removeStaleLists } from "./storedLists";

const buildTickets = (count) => Array.from({ length: count }, () => buildTicket());

async function downloadEvent(storage, { event = buildEvent(), soldCount = 1, getPage }) {
  const list = await DoorList.load(storage, getListPrefix("staff", event.id));
  const callServer = async (contract, { cursor }) =>
    contract === getDoorEventContract
      ? { event, soldCount, serverTime: START_TIME }
      : getPage(cursor);
  const options = { userId: "staff", eventId: event.id, storage, callServer };
  await downloadList({ ...options, getDeviceTime: () => START_TIME }, list, () => {});
  return list;
}

const getOnePage = () => buildListPage(buildTickets(1));

function buildScan(index) {
  const code = { kind: "ticketId", value: `ticket${index}` };
  return { scanId: `scan${index}`, code, gateName: null, scannedAt: 1, qrDigest: `${index}` };
}

function countWrittenBytes(multiSet) {
  return JSON.stringify(multiSet.mock.lastCall).length;
}

describe("the list", () => {
  test("continues an interrupted download after a restart", async () => {
    const storage = createMemoryStorage();
    const event = buildEvent();
    const getPage = jest
      .fn()
      .mockResolvedValueOnce(buildListPage(buildTickets(250), "second", false))
      .mockRejectedValueOnce(new DomainError("NETWORK"))
      .mockResolvedValueOnce(buildListPage(buildTickets(10)));
    await expect(downloadEvent(storage, { event, getPage })).rejects.toThrow();

    const list = await downloadEvent(storage, { event, getPage });

    expect(getPage).toHaveBeenLastCalledWith("second");
    expect(list.rowCount).toBe(260);
  });

  test("writes one chunk when one ticket changes", async () => {
    const storage = createMemoryStorage();
    const tickets = buildTickets(1000);
    const list = await downloadEvent(storage, { getPage: () => buildListPage(tickets) });
    const multiSet = jest.spyOn(storage, "multiSet");

    list.putTicket(buildDoorTicket(tickets[500], { status: "used" }));
    await list.save();

    expect(countWrittenBytes(multiSet)).toBeLessThan(10_000);
  });

  test("never turns a used ticket back to valid", async () => {
    const ticket = buildTicket({ status: "used" });
    const getPage = () => buildListPage([ticket]);
    const list = await downloadEvent(createMemoryStorage(), { getPage });

    list.putTicket(buildDoorTicket(ticket, { status: "valid" }));

    expect(list.counts).toMatchObject({ used: 1, valid: 0 });
  });

  test("is downloaded again when a chunk is unreadable", async () => {
    const storage = createMemoryStorage();
    const event = buildEvent();
    const getPage = jest.fn(getOnePage);
    await downloadEvent(storage, { event, getPage });
    storage.entries.set(`${getListPrefix("staff", event.id)}0`, "{");

    await downloadEvent(storage, { event, getPage });

    expect(getPage).toHaveBeenLastCalledWith(null);
  });

  test("is removed once its event is over", async () => {
    const storage = createMemoryStorage();
    const pastEvent = buildEvent();
    const laterEvent = buildEvent({ endsAt: pastEvent.endsAt + DAY_MS });
    await downloadEvent(storage, { event: pastEvent, getPage: getOnePage });
    await downloadEvent(storage, { event: laterEvent, getPage: getOnePage });

    await removeStaleLists(storage, "staff", laterEvent.endsAt);

    expect(await readListHeaders(storage, "staff")).toMatchObject([
      { event: { id: laterEvent.id } },
    ]);
  });

  test("evicts another list when both would not fit", async () => {
    const storage = createMemoryStorage();
    const event = buildEvent();
    await downloadEvent(storage, { getPage: getOnePage });

    await downloadEvent(storage, { event, soldCount: MAX_ROW_COUNT, getPage: getOnePage });

    expect(await readListHeaders(storage, "staff")).toMatchObject([{ event: { id: event.id } }]);
  });

  test("is refused when it would leave no room for tickets", async () => {
    const storage = createMemoryStorage();

    await expect(
      downloadEvent(storage, { soldCount: MAX_ROW_COUNT + 1, getPage: getOnePage }),
    ).rejects.toMatchObject({ code: "DOOR_LIST_TOO_LARGE" });
    expect(storage.entries.size).toBe(0);
  });
});

describe("the queue", () => {
  test("writes as much for its 500th scan as for its 200th", async () => {
    const storage = createMemoryStorage();
    const multiSet = jest.spyOn(storage, "multiSet");
    const queue = await ScanQueue.load(storage);
    const writtenByteCounts = [];

    for (let index = 0; index < 500; index++) {
      await queue.addScan("event", buildScan(index));
      writtenByteCounts.push(countWrittenBytes(multiSet));
    }

    expect(writtenByteCounts[499]).toBe(writtenByteCounts[199]);
  });

  test("keeps a scan that is added during an upload", async () => {
    const storage = createMemoryStorage();
    const queue = await ScanQueue.load(storage);
    await queue.addScan("event", buildScan(1));

    await queue.upload(() => queue.addScan("event", buildScan(2)));

    const reloadedQueue = await ScanQueue.load(storage);
    expect(reloadedQueue.countScans("event")).toBe(1);
    expect(reloadedQueue.findScan("2")).toBeDefined();
  });

  test("uploads the scans of other events when one event refuses", async () => {
    const queue = await ScanQueue.load(createMemoryStorage());
    await queue.addScan("revoked", buildScan(1));
    await queue.addScan("event", buildScan(2));

    await queue.upload(jest.fn().mockRejectedValueOnce(new DomainError("FORBIDDEN")));

    expect([queue.countScans("revoked"), queue.countScans("event")]).toEqual([1, 0]);
  });
});
