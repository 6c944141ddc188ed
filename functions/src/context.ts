import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { OperatorRegistry } from "./operators/operator";
import { createCommitQueue, type CommitQueue } from "./runtime/commitQueue";
import { createDocumentReader, type DocumentReader } from "./runtime/documentReader";
import type { SmsGateway } from "./sms/smsGateway";

/** Log fields must hold no phone number, code or secret. */
export type Logger = Record<
  "info" | "warn" | "error",
  (message: string, fields: Record<string, unknown>) => void
>;

/** The services that an entry point passes in. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  operators: OperatorRegistry;
  sms: SmsGateway;
  logger: Logger;
  /** The key of every keyed hash: voter keys, claim codes and rate limit keys. */
  hashKey: string;
  getCurrentTime: () => number;
}

export interface ThroughputSettings {
  /** Orders per commit. An order that receives tickets counts once per ticket. */
  maxBatchSize: number;
  /** The pause after a commit on a ticket type, in which other instances get their turn. */
  stockIntervalMs: number;
  /** The pause after a commit on the sales totals of one event or competition. */
  settlementIntervalMs: number;
  /** The spacing of a job's requests to one operator. */
  operatorRequestIntervalMs: number;
}

const DEFAULT_SETTINGS: ThroughputSettings = {
  // 500 tickets and their index entries stay below Firestore's 10 MiB per commit.
  maxBatchSize: 500,
  stockIntervalMs: 400,
  settlementIntervalMs: 1000,
  // MTN allows 10 status queries a second.
  operatorRequestIntervalMs: 125,
};

/** The state of one function instance, passed to every handler. */
export interface Context extends Dependencies {
  settings: ThroughputSettings;
  readDocument: DocumentReader;
  /** Named after the contended document. The choice of queue affects speed, never correctness. */
  commitQueues: Record<"stock" | "totals" | "order", CommitQueue>;
}

export function createContext(
  dependencies: Dependencies,
  settingOverrides: Partial<ThroughputSettings> = {},
): Context {
  const settings = { ...DEFAULT_SETTINGS, ...settingOverrides };
  const createQueue = (intervalMs: number) =>
    createCommitQueue(dependencies.firestore, { maxBatchSize: settings.maxBatchSize, intervalMs });
  return {
    ...dependencies,
    settings,
    readDocument: createDocumentReader(dependencies.firestore),
    commitQueues: {
      stock: createQueue(settings.stockIntervalMs),
      totals: createQueue(settings.settlementIntervalMs),
      order: createQueue(0),
    },
  };
}
