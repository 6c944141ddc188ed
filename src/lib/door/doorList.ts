import { decodeDoorRow, decodeDoorRowKeys, encodeDoorRow, type DoorTicket } from "@tamani/domain";
import { z } from "zod";
import { readValues, writeValues, type DoorStorage } from "./storage";
import { getHeaderKey, listHeaderSchema, removeList, type ListHeader } from "./storedLists";

/** About 9 kB: what a change to one ticket writes. */
const ROWS_PER_CHUNK = 200;
const ROW_SEPARATOR = "\n";

export type ListState = Omit<ListHeader, "labels" | "rowCount">;

/** The tickets of one event, indexed in memory and stored in chunks. Rows never change position. */
export class DoorList {
  /** Null until the event has been downloaded. */
  state: ListState | null = null;
  readonly counts: Record<DoorTicket["status"], number> = {
    valid: 0,
    used: 0,
    transferred: 0,
    cancelled: 0,
  };
  private labels: string[] = [];
  private readonly rows: string[] = [];
  private readonly indexesByDigest = new Map<string, number>();
  private readonly changedChunkIndexes = new Set<number>();

  private constructor(
    private readonly storage: DoorStorage,
    private readonly keyPrefix: string,
  ) {}

  /** A list with an unreadable chunk loads as empty, and so is downloaded again. */
  static async load(storage: DoorStorage, keyPrefix: string): Promise<DoorList> {
    const list = new DoorList(storage, keyPrefix);
    const [header] = await readValues(storage, [getHeaderKey(keyPrefix)], listHeaderSchema);
    if (!header) return list;
    const { labels, rowCount, ...state } = header;
    const chunkCount = Math.ceil(rowCount / ROWS_PER_CHUNK);
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => keyPrefix + index);
    const chunks = await readValues(storage, chunkKeys, z.string());
    const rows = chunks.flatMap((chunk) => chunk?.split(ROW_SEPARATOR) ?? []);
    if (rows.length < rowCount) return list;
    list.state = state;
    list.labels = labels;
    rows.forEach((row, index) => list.setRow(index, row));
    return list;
  }

  get rowCount(): number {
    return this.rows.length;
  }

  /** `digest` is that of a QR payload or of an entry code. */
  findTicket(digest: string): DoorTicket | null {
    const row = this.rows[this.indexesByDigest.get(digest) ?? -1];
    return row === undefined ? null : decodeDoorRow(row, this.labels);
  }

  /** Adds or replaces a ticket in memory. `save` stores it. */
  putTicket(ticket: DoorTicket): void {
    const index = this.indexesByDigest.get(ticket.qrDigest) ?? this.rows.length;
    const previousRow = this.rows[index];
    const row = encodeDoorRow(ticket, this.labels);
    if (row === previousRow) return;
    if (previousRow !== undefined) {
      const previousStatus = decodeDoorRowKeys(previousRow).status;
      // The server reports a ticket as valid until this device's scan of it has arrived.
      if (previousStatus === "used" && ticket.status === "valid") return;
      this.counts[previousStatus] -= 1;
    }
    this.setRow(index, row);
    this.changedChunkIndexes.add(Math.floor(index / ROWS_PER_CHUNK));
  }

  /** Writes the header last, so that its cursor is never ahead of the stored rows. */
  async save(): Promise<void> {
    if (!this.state) return;
    const chunkIndexes = [...this.changedChunkIndexes];
    this.changedChunkIndexes.clear();
    const chunks = chunkIndexes.map((index): [string, string] => [
      this.keyPrefix + index,
      this.rows.slice(index * ROWS_PER_CHUNK, (index + 1) * ROWS_PER_CHUNK).join(ROW_SEPARATOR),
    ]);
    const header: ListHeader = { ...this.state, labels: this.labels, rowCount: this.rowCount };
    try {
      await writeValues(this.storage, [...chunks, [getHeaderKey(this.keyPrefix), header]]);
    } catch (error) {
      chunkIndexes.forEach((index) => this.changedChunkIndexes.add(index));
      throw error;
    }
  }

  async remove(): Promise<void> {
    this.state = null;
    await removeList(this.storage, this.keyPrefix);
  }

  private setRow(index: number, row: string): void {
    const { qrDigest, entryCodeDigest, status } = decodeDoorRowKeys(row);
    this.rows[index] = row;
    this.indexesByDigest.set(qrDigest, index).set(entryCodeDigest, index);
    this.counts[status] += 1;
  }
}
