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

interface Decision {
  result: ScanResult;
  /** False for a refusal from the list that the server could overrule. */
  isFinal: boolean;
  request: Promise<ScanVerdict> | null;
}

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
  /** By scan id. A retry gets these even if the server is slow again. */
  private readonly lateAdmissions = new Map<string, ScanVerdict>();
  private scanCount = 0;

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

  /**
   * When the list refuses a ticket that the server may have admitted, `onLateVerdict` receives the
   * server's answer, unless another scan has started since.
   */
  async scan(
    { code, gateName, qrDigest }: ScanInput,
    onLateVerdict?: (verdict: ScanVerdict) => void,
  ): Promise<ScanResult> {
    const scanNumber = ++this.scanCount;
    if (code.kind === "qr" && !parseQrPayload(code.value))
      return { outcome: "invalid", reason: "unknown", ticket: null };
    const digest = qrDigest ?? createCodeDigest(code.value);
    const ticket = this.list.findTicket(digest);
    const digests = ticket ? [ticket.qrDigest, ticket.entryCodeDigest] : [digest];
    const previousScanId = digests.map((key) => this.unansweredScanIds.get(key)).find(Boolean);
    const scan = { scanId: previousScanId ?? this.options.createScanId(), code, gateName };
    this.unansweredScanIds.set(digest, scan.scanId);
    const markAnswered = () => digests.forEach((key) => this.unansweredScanIds.delete(key));

    const receiveLateVerdict = (verdict: ScanVerdict) => {
      if (verdict.outcome === "admitted") this.lateAdmissions.set(scan.scanId, verdict);
      if (verdict.ticket) this.list.putTicket(verdict.ticket);
      this.publishSnapshot();
      if (!onLateVerdict || scanNumber !== this.scanCount) return;
      markAnswered();
      onLateVerdict(verdict);
    };

    try {
      const isRetry = previousScanId !== undefined;
      const { result, isFinal, request } = await this.decideScan(scan, ticket, isRetry);
      if (isFinal) markAnswered();
      // After a failed request, the list's result stands.
      else request?.then(receiveLateVerdict, () => {});
      return result;
    } finally {
      this.publishSnapshot();
    }
  }

  private async decideScan(
    scan: Scan,
    listedTicket: DoorTicket | null,
    isRetry: boolean,
  ): Promise<Decision> {
    const { isOnline, eventId } = this.options;
    const scannedAt = this.getServerTime();
    const ticket = listedTicket && this.applyQueuedScan(listedTicket);
    const downloadedAt = this.list.state?.downloadedAt ?? null;

    // The server would admit again a ticket whose first scan is still in the queue.
    const isListPreferred =
      ticket !== null && !isRetry && (ticket.status === "used" || !this.isServerReachable);
    const request =
      isOnline() && !isListPreferred
        ? this.callServer(scanTicketContract, { ...scan, eventId })
        : null;
    const answer =
      request && (await this.waitForVerdict(request, ticket !== null || downloadedAt !== null));
    const verdict = answer ?? this.lateAdmissions.get(scan.scanId);
    if (verdict?.ticket) this.recordTicket(verdict.ticket);
    if (verdict) return { result: verdict, isFinal: true, request };

    if (ticket) {
      const result = await this.decideOffline(scan, scannedAt, this.applyQueuedScan(ticket));
      // On a retry, the list may show the ticket as used by this very scan.
      return { result, isFinal: !isRetry || result.outcome === "admitted", request };
    }
    if (downloadedAt === null) throw new DomainError("DOOR_LIST_INCOMPLETE");
    return { result: { outcome: "notListed", downloadedAt }, isFinal: false, request };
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
  private async waitForVerdict(
    request: Promise<ScanVerdict>,
    canFallBack: boolean,
  ): Promise<ScanVerdict | null> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      if (canFallBack) timer = setTimeout(() => resolve(null), FALLBACK_TIMEOUT_MS);
    });
    const verdict = await Promise.race([request, timeout])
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
