import {
  createCodeDigest,
  DomainError,
  getRefusal,
  parseQrPayload,
  scanTicketContract,
  SECOND_MS,
  type DoorTicket,
  type Scan,
  type ScannedCode,
  type ScanVerdict,
} from "@tamani/domain";
import { DoorList, type ListState } from "./doorList";
import { isAccessRefused, type CallServer } from "./doorServer";
import { downloadList, type DoorOptions } from "./downloadList";
import type { ScanQueue } from "./scanQueue";
import { getListPrefix } from "./storedLists";

const FALLBACK_TIMEOUT_MS = 2 * SECOND_MS;

export interface ScanInput {
  /** An entry code must be normalized. */
  code: ScannedCode;
  gateName: string | null;
  /** Of a ticket picked by search, whose id the list does not hold. */
  qrDigest?: string;
}

export type ScanResult = ScanVerdict | { outcome: "notListed"; downloadedAt: number };

export interface DoorSnapshot {
  listState: ListState | null;
  rowCount: number;
  admittedCount: number;
  /** Valid and used tickets. */
  ticketCount: number;
  isServerReachable: boolean;
  isRefused: boolean;
}

/** Decides the scans of one event: on the server when it answers in time, else from the list. */
export class Door {
  private isServerReachable = true;
  private isRefused = false;
  private snapshot: DoorSnapshot;
  private readonly listeners = new Set<() => void>();
  /** By code digest. The server may have admitted these, and repeats that only for the same id. */
  private readonly unansweredScanIds = new Map<string, string>();

  private constructor(
    private readonly options: DoorOptions,
    private readonly list: DoorList,
    readonly queue: ScanQueue,
  ) {
    this.snapshot = this.createSnapshot();
  }

  static async open(options: DoorOptions, queue: ScanQueue): Promise<Door> {
    const keyPrefix = getListPrefix(options.userId, options.eventId);
    return new Door(options, await DoorList.load(options.storage, keyPrefix), queue);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSnapshot = (): DoorSnapshot => this.snapshot;

  /** Brings the list up to date, then uploads the queue. */
  async refresh(signal?: AbortSignal): Promise<void> {
    try {
      const options = { ...this.options, callServer: this.callServer };
      await downloadList(options, this.list, () => this.publishSnapshot(), signal);
      await this.queue.upload(this.callServer);
    } catch (error) {
      await this.closeIfRefused(error);
      throw error;
    } finally {
      this.publishSnapshot();
    }
  }

  async scan({ code, gateName, qrDigest }: ScanInput): Promise<ScanResult> {
    if (code.kind === "qr" && !parseQrPayload(code.value))
      return { outcome: "invalid", reason: "unknown", ticket: null };
    const digest = qrDigest ?? createCodeDigest(code.value);
    const isRetry = this.unansweredScanIds.has(digest);
    const scanId = this.unansweredScanIds.get(digest) ?? this.options.createScanId();
    this.unansweredScanIds.set(digest, scanId);
    try {
      const result = await this.decideScan({ scanId, code, gateName }, digest, isRetry);
      if (result.outcome !== "notListed") this.unansweredScanIds.delete(digest);
      return result;
    } finally {
      this.publishSnapshot();
    }
  }

  private async decideScan(scan: Scan, digest: string, isRetry: boolean): Promise<ScanResult> {
    const scannedAt = this.getServerTime();
    const listedTicket = this.list.findTicket(digest);
    const ticket = listedTicket && this.applyQueuedScan(listedTicket);
    const downloadedAt = this.list.state?.downloadedAt ?? null;

    // The server would admit again a ticket whose first scan is still in the queue.
    const isKnownUsed = ticket?.status === "used" && !isRetry;
    const isListPreferred = isKnownUsed || (ticket !== null && !this.isServerReachable);
    if (this.options.isOnline() && !isListPreferred) {
      const verdict = await this.askServer(scan, ticket !== null || downloadedAt !== null);
      if (verdict?.ticket) this.recordTicket(verdict.ticket);
      if (verdict) return verdict;
    }

    if (ticket) return this.decideOffline(scan, scannedAt, this.applyQueuedScan(ticket));
    if (downloadedAt === null) throw new DomainError("DOOR_LIST_INCOMPLETE");
    return { outcome: "notListed", downloadedAt };
  }

  /** Any answer, however late, sends the next scans to the server again. */
  private readonly callServer: CallServer = async (contract, request) => {
    const response = await this.options.callServer(contract, request);
    if (!this.isServerReachable) {
      this.isServerReachable = true;
      this.publishSnapshot();
    }
    return response;
  };

  /** With `canFallBack`, returns null when the server fails or does not answer in time. */
  private async askServer(scan: Scan, canFallBack: boolean): Promise<ScanVerdict | null> {
    const { eventId } = this.options;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      if (canFallBack) timer = setTimeout(() => resolve(null), FALLBACK_TIMEOUT_MS);
    });
    const verdict = await Promise.race([
      this.callServer(scanTicketContract, { ...scan, eventId }),
      timeout,
    ])
      .finally(() => clearTimeout(timer))
      .catch(async (error: unknown) => {
        await this.closeIfRefused(error);
        if (this.isRefused || !canFallBack) throw error;
        return null;
      });
    if (!verdict) this.isServerReachable = false;
    return verdict;
  }

  private async decideOffline(
    scan: Scan,
    scannedAt: number,
    ticket: DoorTicket,
  ): Promise<ScanVerdict> {
    const refusal = getRefusal(ticket, this.list.state?.event.status === "cancelled");
    if (refusal) return refusal;
    const { qrDigest } = ticket;
    await this.queue.addScan(this.options.eventId, { ...scan, scannedAt, qrDigest });
    const usedTicket = markUsed(ticket, scannedAt, scan.gateName);
    this.recordTicket(usedTicket);
    return { outcome: "admitted", ticket: usedTicket };
  }

  /** The queue outlives the list, which sign-out removes. */
  private applyQueuedScan(ticket: DoorTicket): DoorTicket {
    const queuedScan = this.queue.findScan(ticket.qrDigest);
    if (!queuedScan || ticket.status !== "valid") return ticket;
    return markUsed(ticket, queuedScan.scannedAt, queuedScan.gateName);
  }

  /** The verdict is already on the server or in the queue, so it does not wait for this write. */
  private recordTicket(ticket: DoorTicket): void {
    this.list.putTicket(ticket);
    // The next refresh repeats a failed write, and reports it.
    this.list.save().catch(() => {});
  }

  private async closeIfRefused(error: unknown): Promise<void> {
    if (!isAccessRefused(error)) return;
    this.isRefused = true;
    await this.list.remove();
  }

  /** A clock that was reset, as by an empty battery, cannot date a scan before the download. */
  private getServerTime(): number {
    const { clockOffsetMs = 0, downloadedAt } = this.list.state ?? {};
    return Math.max(this.options.getDeviceTime() + clockOffsetMs, downloadedAt ?? 0);
  }

  private createSnapshot(): DoorSnapshot {
    const { state, rowCount, counts } = this.list;
    return {
      listState: state,
      rowCount,
      admittedCount: counts.used,
      ticketCount: counts.used + counts.valid,
      isServerReachable: this.isServerReachable,
      isRefused: this.isRefused,
    };
  }

  private publishSnapshot(): void {
    this.snapshot = this.createSnapshot();
    this.listeners.forEach((listener) => listener());
  }
}

function markUsed(ticket: DoorTicket, usedAt: number, gateName: string | null): DoorTicket {
  return { ...ticket, status: "used", usedAt, gateName };
}
