import type { ClaimPurpose } from "@tamani/domain";
import type { Timestamp } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection } from "../runtime/collection";
import { createKeyedHash } from "../runtime/keyedHash";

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
