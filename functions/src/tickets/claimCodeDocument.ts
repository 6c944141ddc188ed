import type { ClaimPurpose } from "@tamani/domain";
import type { Timestamp } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection } from "../runtime/collection";
import { createKeyedHash } from "../runtime/keyedHash";

const MAX_ATTEMPT_COUNT = 5;

/** `claimCodes/{keyed hash of purpose and phone}`: the latest code. Only the server reads it. */
export interface ClaimCodeDocument {
  purpose: ClaimPurpose;
  codeHash: string;
  expiresAt: number;
  failedAttemptCount: number;
  /** Set by the code's one use, so that a retry after a lost response gets the same answer. */
  claim: { ownerKey: string; ticketCount: number } | null;
  deleteAt: Timestamp;
}

export function getClaimCodeReference(
  { firestore, hashKey }: Context,
  phone: string,
  purpose: ClaimPurpose,
) {
  return getCollection<ClaimCodeDocument>(firestore, "claimCodes").doc(
    createKeyedHash(hashKey, "claimCodeId", `${purpose}:${phone}`),
  );
}

export function hashClaimCode({ hashKey }: Context, phone: string, code: string): string {
  return createKeyedHash(hashKey, "claimCode", `${phone}:${code}`);
}

export function isCodeActive(
  { expiresAt, failedAttemptCount }: ClaimCodeDocument,
  now: number,
): boolean {
  return now < expiresAt && failedAttemptCount < MAX_ATTEMPT_COUNT;
}

/** Whether `phone` has an active, unused transfer code, which claims every ticket sent to it. */
export async function hasUsableTransferCode(context: Context, phone: string): Promise<boolean> {
  const code = (await getClaimCodeReference(context, phone, "transfer").get()).data();
  return code?.claim === null && isCodeActive(code, context.getCurrentTime());
}
