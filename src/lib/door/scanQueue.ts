import {
  MAX_UPLOADED_SCAN_COUNT,
  offlineScanSchema,
  uploadScansContract,
  type OfflineScan,
} from "@tamani/domain";
import { z } from "zod";
import { isAccessRefused, type CallServer } from "./doorServer";
import { listKeys, readValues, removeKeys, writeValues, type DoorStorage } from "./storage";

const KEY_PREFIX = "tamani.door.queue.v1/";

const chunkSchema = z.object({
  key: z.string(),
  eventId: z.string(),
  scans: z.array(offlineScanSchema.extend({ qrDigest: z.string() })),
});
type Chunk = z.infer<typeof chunkSchema>;
type QueuedScan = Chunk["scans"][number];

/**
 * The offline admissions that the server has not confirmed. They belong to the device, not to a
 * member, and are stored in chunks of one upload each, so that adding one writes a bounded amount.
 */
export class ScanQueue {
  private readonly scansByDigest = new Map<string, OfflineScan>();
  private readonly listeners = new Set<() => void>();
  private lastUpload: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly storage: DoorStorage,
    private chunks: Chunk[],
  ) {
    for (const { scans } of chunks)
      scans.forEach((scan) => this.scansByDigest.set(scan.qrDigest, scan));
  }

  static async load(storage: DoorStorage): Promise<ScanQueue> {
    const chunks = await readValues(storage, await listKeys(storage, KEY_PREFIX), chunkSchema);
    return new ScanQueue(
      storage,
      chunks.flatMap((chunk) => chunk ?? []),
    );
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  countScans(eventId: string): number {
    return this.chunks
      .filter((chunk) => chunk.eventId === eventId)
      .reduce((count, { scans }) => count + scans.length, 0);
  }

  findScan(qrDigest: string): OfflineScan | undefined {
    return this.scansByDigest.get(qrDigest);
  }

  /** Resolves once the scan is on disk. If it rejects, the scan is not queued. */
  async addScan(eventId: string, scan: QueuedScan): Promise<void> {
    const chunk = this.getOpenChunk(eventId, scan.scanId);
    chunk.scans.push(scan);
    this.scansByDigest.set(scan.qrDigest, scan);
    try {
      await writeValues(this.storage, [[chunk.key, chunk]]);
    } catch (error) {
      this.dropScans(chunk, [scan]);
      throw error;
    }
    this.notifyListeners();
  }

  /**
   * Uploads every scan, after earlier uploads. The scans of an event that refuses the caller stay
   * queued; the event is added to `refusedEventIds`, and skipped while it is there.
   */
  upload(callServer: CallServer, refusedEventIds = new Set<string>()): Promise<void> {
    const result = this.lastUpload.then(async () => {
      for (const chunk of [...this.chunks]) {
        if (refusedEventIds.has(chunk.eventId)) continue;
        await this.uploadChunk(callServer, chunk).catch((error: unknown) => {
          if (!isAccessRefused(error)) throw error;
          refusedEventIds.add(chunk.eventId);
        });
      }
    });
    // The caller receives the rejection; the next upload only needs to wait.
    this.lastUpload = result.catch(() => {});
    return result;
  }

  private async uploadChunk(callServer: CallServer, chunk: Chunk): Promise<void> {
    const scans = [...chunk.scans];
    await callServer(uploadScansContract, { eventId: chunk.eventId, scans });
    // The chunk may have gained scans during the call.
    this.dropScans(chunk, scans);
    if (chunk.scans.length > 0) await writeValues(this.storage, [[chunk.key, chunk]]);
    else await removeKeys(this.storage, [chunk.key]);
    this.notifyListeners();
  }

  private getOpenChunk(eventId: string, scanId: string): Chunk {
    const lastChunk = this.chunks.at(-1);
    if (lastChunk?.eventId === eventId && lastChunk.scans.length < MAX_UPLOADED_SCAN_COUNT)
      return lastChunk;
    const chunk = { key: KEY_PREFIX + scanId, eventId, scans: [] };
    this.chunks.push(chunk);
    return chunk;
  }

  private dropScans(chunk: Chunk, scans: QueuedScan[]): void {
    chunk.scans = chunk.scans.filter((scan) => !scans.includes(scan));
    scans.forEach(({ qrDigest }) => this.scansByDigest.delete(qrDigest));
    this.chunks = this.chunks.filter((otherChunk) => otherChunk.scans.length > 0);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
