import {
  decodeDoorRow,
  DomainError,
  getDoorEventContract,
  getDoorListContract,
  isDoorOver,
} from "@tamani/domain";
import type { DoorList, ListState } from "./doorList";
import type { CallServer } from "./doorServer";
import type { DoorStorage } from "./storage";
import { evictLists, MAX_ROW_COUNT } from "./storedLists";

export interface DoorOptions {
  userId: string;
  eventId: string;
  storage: DoorStorage;
  callServer: CallServer;
  isOnline: () => boolean;
  getDeviceTime: () => number;
  createScanId: () => string;
}

/**
 * Downloads what `list` lacks: everything at first, then the changes. Each page is stored as it
 * arrives, so an interrupted download continues where it stopped.
 */
export async function downloadList(
  { userId, eventId, storage, callServer, getDeviceTime }: DoorOptions,
  list: DoorList,
  onProgress: () => void,
  signal?: AbortSignal,
): Promise<void> {
  const { event, soldCount, serverTime } = await callServer(getDoorEventContract, { eventId });
  if (signal?.aborted) return;
  let state: ListState = {
    cursor: list.state?.cursor ?? null,
    downloadedAt: list.state?.downloadedAt ?? null,
    event,
    soldCount,
    clockOffsetMs: serverTime - getDeviceTime(),
  };
  list.state = state;
  onProgress();
  if (isDoorOver(event, serverTime)) return;
  if (event.status === "cancelled") return list.save();

  const rowCount = Math.max(soldCount, list.rowCount);
  if (rowCount > MAX_ROW_COUNT)
    throw new DomainError("DOOR_LIST_TOO_LARGE", { maxCount: MAX_ROW_COUNT });
  await evictLists(storage, userId, eventId, rowCount);

  for (let isComplete = false; !isComplete;) {
    const page = await callServer(getDoorListContract, { eventId, cursor: state.cursor });
    // Once the scanner is closed, the member may have signed out; once refused, the list is gone.
    if (signal?.aborted || !list.state) return;
    page.rows.forEach((row) => list.putTicket(decodeDoorRow(row, page.labels)));
    isComplete = page.isLastPage;
    const downloadedAt = isComplete ? serverTime : state.downloadedAt;
    state = { ...state, cursor: page.cursor, downloadedAt };
    list.state = state;
    await list.save();
    onProgress();
  }
}
