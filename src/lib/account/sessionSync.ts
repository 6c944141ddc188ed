import { userSchema, type User } from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";
import { doc, onSnapshot, updateDoc } from "firebase/firestore";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { memberSchema, STORED_MEMBER, useMemberId } from "@/contexts/session";
import { STORED_SETTINGS } from "@/contexts/settings";
import { useToast } from "@/contexts/toast";
import type { DeviceStore } from "@/services/deviceStore";
import { getDeletionRequestDefinition } from "./deleteAccount";
import { getUnsentChangesDefinition } from "./profile";
import { SESSION_MUTATION_OPTIONS, useAuthUserId, useIsSessionLost } from "./sessionState";
import { useSignOut } from "./signOut";

/** Each synchronization runs again at the next launch or sign-in, and the stored copy stays usable. */
function ignoreFailure(): void {}

/** Language and theme are not copied: they belong to the device. */
async function storeUser(deviceStore: DeviceStore, serverUser: User): Promise<void> {
  const getUser = () => ({
    ...serverUser,
    ...deviceStore.get(getUnsentChangesDefinition(serverUser.id)),
  });
  await deviceStore.update(STORED_MEMBER, (member) =>
    member?.id === serverUser.id ? memberSchema.parse(getUser()) : member,
  );
  await deviceStore.update(STORED_SETTINGS, (settings) => ({
    ...settings,
    notificationsEnabled: getUser().notificationsEnabled,
  }));
}

/** Signs out when the document disappears: the account was deleted, here or on another device. */
function useUserDocumentListener(userId: string | null): void {
  const { firebase, deviceStore } = useRuntime();
  const { mutate: signOut } = useSignOut();

  useEffect(() => {
    if (userId === null) return;
    let hasExisted = false;
    return onSnapshot(
      doc(firebase.firestore, "users", userId),
      (snapshot) => {
        // An exception in a listener terminates a release build, so an unreadable document is skipped.
        const user = userSchema.safeParse(snapshot.data()).data;
        if (user) storeUser(deviceStore, user).catch(ignoreFailure);
        else if (!snapshot.exists() && hasExisted) signOut(userId);
        hasExisted = snapshot.exists();
      },
      ignoreFailure,
    );
  }, [deviceStore, firebase, signOut, userId]);
}

function useProfileUpload(userId: string | null): void {
  const { firebase, deviceStore } = useRuntime();
  const changes = useStoredValue(getUnsentChangesDefinition(userId));
  useEffect(() => {
    if (userId === null || changes === null) return;
    updateDoc(doc(firebase.firestore, "users", userId), changes)
      .then(() =>
        deviceStore.update(getUnsentChangesDefinition(userId), (latestChanges) =>
          latestChanges === changes ? null : latestChanges,
        ),
      )
      .catch(ignoreFailure);
  }, [changes, deviceStore, firebase, userId]);
}

/** Auth holds a user with no stored member when the app was closed during a sign-in or sign-out. */
function useOrphanSessionCleanup(): void {
  const { deviceStore } = useRuntime();
  const queryClient = useQueryClient();
  const authUserId = useAuthUserId();
  const { mutate: signOut } = useSignOut();
  useEffect(() => {
    const isSessionChanging = queryClient.isMutating(SESSION_MUTATION_OPTIONS) > 0;
    if (authUserId && !isSessionChanging && deviceStore.get(STORED_MEMBER) === null)
      signOut(authUserId);
  }, [authUserId, deviceStore, queryClient, signOut]);
}

/** The session ends without an answer when the app was closed during the account's deletion. */
function useDeletedAccountCleanup(deletedUserId: string | null): void {
  const { mutate: signOut } = useSignOut();
  useEffect(() => {
    if (deletedUserId !== null) signOut(deletedUserId);
  }, [deletedUserId, signOut]);
}

/** A toast, because nothing may stand between a member and a ticket at the door. */
function useLostSessionToast(isSessionLost: boolean): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const showLostSession = useEffectEvent(() => showToast(t("account.sessionLost.toast")));
  useEffect(() => {
    if (isSessionLost) showLostSession();
  }, [isSessionLost]);
}

/** Keeps the stored member, the user document and Auth in agreement. Only a deletion signs out. */
export function useSessionSync(): void {
  const memberId = useMemberId();
  const isSessionLost = useIsSessionLost();
  const userId = isSessionLost ? null : memberId;
  const lostUserId = isSessionLost ? memberId : null;
  const isDeleted = useStoredValue(getDeletionRequestDefinition(lostUserId));
  useUserDocumentListener(userId);
  useProfileUpload(userId);
  useOrphanSessionCleanup();
  useDeletedAccountCleanup(isDeleted ? lostUserId : null);
  useLostSessionToast(isSessionLost && !isDeleted);
}
