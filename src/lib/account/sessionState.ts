import { onAuthStateChanged } from "firebase/auth";
import { useEffect, useState } from "react";
import { useRuntime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";

/** Sign-ins and sign-outs run one at a time, so that a late one cannot undo its successor. */
export const SESSION_MUTATION_OPTIONS = { mutationKey: ["session"], scope: { id: "session" } };

/** Returns undefined while Auth restores its session, and null when it has none. */
export function useAuthUserId(): string | null | undefined {
  const { auth } = useRuntime().firebase;
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => onAuthStateChanged(auth, (user) => setUserId(user?.uid ?? null)), [auth]);
  return userId;
}

/** True when Auth no longer knows the stored member. Being offline does not lose a session. */
export function useIsSessionLost(): boolean {
  const memberId = useMemberId();
  const authUserId = useAuthUserId();
  return memberId !== null && authUserId !== undefined && authUserId !== memberId;
}

/** The member whose documents Firestore can access: null for a guest and after a lost session. */
export function useSessionUserId(): string | null {
  const memberId = useMemberId();
  return useIsSessionLost() ? null : memberId;
}
