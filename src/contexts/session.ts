import { userSchema } from "@tamani/domain";
import type { z } from "zod";
import type { StoredValue } from "@/services/deviceStore";
import { useStoredValue } from "./runtime";

export const memberSchema = userSchema.pick({
  id: true,
  provider: true,
  displayName: true,
  email: true,
  isOrganizer: true,
});
export type Member = z.infer<typeof memberSchema>;

/** A copy of the signed-in member, so that no screen waits for Auth or the network. */
export const STORED_MEMBER: StoredValue<Member | null> = {
  key: "member.v1",
  schema: memberSchema.nullable(),
  defaultValue: null,
};

/** Returns null for a guest. */
export function useMember(): Member | null {
  return useStoredValue(STORED_MEMBER);
}

/** Returns null for a guest. */
export function useMemberId(): string | null {
  return useMember()?.id ?? null;
}

/** Starts the key of each stored value that belongs to someone. Signing out removes a member's. */
export function getOwnerKeyPrefix(userId: string | null): string {
  return userId === null ? "guest/" : `member/${userId}/`;
}
