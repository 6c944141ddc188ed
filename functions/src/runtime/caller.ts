import { createHash } from "node:crypto";
import { DomainError } from "@tamani/domain";

export interface Caller {
  /** Null for a guest. */
  userId: string | null;
  /** The `ownerKey` of this device's guest orders and tickets, whoever is signed in. */
  deviceOwnerKey: string;
  /** Identifies the owner of orders and tickets: the member, or else the device. */
  ownerKey: string;
  ipAddress: string;
}

export function getMemberOwnerKey(userId: string): string {
  return `user:${userId}`;
}

export function createCaller(userId: string | null, deviceId: string, ipAddress: string): Caller {
  const deviceOwnerKey = `device:${createHash("sha256").update(deviceId).digest("hex")}`;
  return {
    userId,
    deviceOwnerKey,
    ownerKey: userId ? getMemberOwnerKey(userId) : deviceOwnerKey,
    ipAddress,
  };
}

/** Returns the caller's user id, and refuses a guest. */
export function requireMember(caller: Caller): string {
  if (!caller.userId) throw new DomainError("SIGN_IN_REQUIRED");
  return caller.userId;
}
