import {
  DomainError,
  type Contract,
  type ErrorCode,
  type ErrorDetails,
  type RequestOf,
  type ResponseOf,
} from "@tamani/domain";
import { httpsCallable, type FunctionsError } from "firebase/functions";
import type { Runtime } from "@/contexts/runtime";
import { STORED_MEMBER } from "@/contexts/session";
import { getCallTimeoutMs } from "./callTimeout";

interface CallOptions {
  /** The member to call as, or null for the device's guest. Defaults to whoever is signed in. */
  userId?: string | null;
}

/** The SDK reports a lost connection and a server fault alike; either may have taken effect. */
function createDomainError(cause: FunctionsError): DomainError {
  const refusal = cause.details as { code: ErrorCode; details: ErrorDetails } | undefined;
  if (refusal) return new DomainError(refusal.code, refusal.details, { cause });
  const code = cause.code === "functions/unauthenticated" ? "SIGN_IN_REQUIRED" : "NETWORK";
  return new DomainError(code, {}, { cause });
}

/** Calls a Cloud Function. Rejects with a `DomainError`; "NETWORK" means an unknown outcome. */
export async function callFunction<C extends Contract>(
  { firebase, deviceId, deviceStore }: Runtime,
  contract: C,
  request: RequestOf<C>,
  { userId = deviceStore.get(STORED_MEMBER)?.id ?? null }: CallOptions = {},
): Promise<ResponseOf<C>> {
  const timeout = getCallTimeoutMs(contract.name);
  const call = httpsCallable(firebase.functions, contract.name, { timeout });
  const { data } = await call({ deviceId, userId, request }).catch((error: FunctionsError) => {
    throw createDomainError(error);
  });
  return contract.response.parse(data) as ResponseOf<C>;
}
