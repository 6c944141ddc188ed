import { SECOND_MS } from "@tamani/domain";
import { onlineManager, useMutation, useQueryClient, type Query } from "@tanstack/react-query";
import { signOut } from "firebase/auth";
import { deleteDoc, doc } from "firebase/firestore";
import { useRuntime, type Runtime } from "@/contexts/runtime";
import { getOwnerKeyPrefix, STORED_MEMBER } from "@/contexts/session";
import { SESSION_MUTATION_OPTIONS } from "./sessionState";

const PUSH_TOKEN_TIMEOUT_MS = 2 * SECOND_MS;

/** Best effort: the write needs the session, but Firestore settles it only once it is online. */
function deletePushToken({ firebase, push }: Runtime, userId: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, onlineManager.isOnline() ? PUSH_TOKEN_TIMEOUT_MS : 0);
    function finishDeletion() {
      clearTimeout(timer);
      resolve();
    }
    deleteDoc(doc(firebase.firestore, "pushTokens", `${userId}_${push.platform}`)).then(
      finishDeletion,
      finishDeletion,
    );
  });
}

/** Not every private query names its member. One that does not is public if it is persisted or in a guest's use. */
function isMemberQuery(query: Query, userId: string): boolean {
  if (query.queryHash.includes(userId)) return true;
  return query.meta?.isPersisted !== true && query.getObserversCount() === 0;
}

/**
 * Ends the session and removes the member's data from the device. It also works offline, after a
 * lost session and after the account's deletion.
 */
export function useSignOut() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    ...SESSION_MUTATION_OPTIONS,
    async mutationFn(userId: string) {
      const { deviceStore, firebase } = runtime;
      await deletePushToken(runtime, userId);
      // The member goes first, so that a late response no longer stores anything for them.
      await deviceStore.set(STORED_MEMBER, null);
      await deviceStore.removeAll(getOwnerKeyPrefix(userId));
      queryClient.removeQueries({ predicate: (query) => isMemberQuery(query, userId) });
      await signOut(firebase.auth);
    },
  });
}
