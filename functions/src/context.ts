import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { OperatorRegistry } from "./operators/operator";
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

/** The state of one function instance, passed to every handler. */
export type Context = Dependencies;

export function createContext(dependencies: Dependencies): Context {
  return dependencies;
}
