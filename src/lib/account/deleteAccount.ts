import {
  deleteAccountContract,
  getErrorCode,
  previewAccountDeletionContract,
} from "@tamani/domain";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { z } from "zod";
import { useRuntime, type Runtime } from "@/contexts/runtime";
import { getOwnerKeyPrefix } from "@/contexts/session";
import type { StoredValue } from "@/services/deviceStore";
import { useCallableQuery } from "../callableHooks";
import { callFunction } from "../callFunction";
import { isAppleLinked, revokeAppleAccess } from "./appleRevocation";
import { useSignOut } from "./signOut";

interface DeletionInput {
  userId: string;
  displayedTicketCount: number;
}

/** True from the request until its answer, so a lost session can be recognized as the deletion. */
export function getDeletionRequestDefinition(userId: string | null): StoredValue<boolean> {
  return {
    key: `${getOwnerKeyPrefix(userId)}isDeletionRequested.v1`,
    schema: z.boolean(),
    defaultValue: false,
  };
}

export function useDeletionPreview() {
  return useCallableQuery(previewAccountDeletionContract, {}, { staleTime: 0, gcTime: 0 });
}

async function requestDeletion(runtime: Runtime, { userId, displayedTicketCount }: DeletionInput) {
  const definition = getDeletionRequestDefinition(userId);
  await runtime.deviceStore.set(definition, true);
  try {
    await callFunction(runtime, deleteAccountContract, { displayedTicketCount }, { userId });
  } catch (error) {
    const isRefusal = !["NETWORK", "SIGN_IN_REQUIRED"].includes(getErrorCode(error));
    if (isRefusal) await runtime.deviceStore.set(definition, false);
    throw error;
  }
}

/** Ends with a sign-out, or does nothing if the member dismisses Apple's prompt. */
export function useDeleteAccount() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { mutateAsync: signOut } = useSignOut();
  const [isAppleRemovalNeeded, setIsAppleRemovalNeeded] = useState(false);

  const mutation = useMutation({
    async mutationFn(input: DeletionInput) {
      // A retry skips Apple: the revocation preceded the first request, and needs the Auth user.
      const isRetry = runtime.deviceStore.get(getDeletionRequestDefinition(input.userId));
      if (!isRetry && isAppleLinked(runtime.firebase.auth)) {
        const revocation = await revokeAppleAccess(runtime);
        if (revocation === "dismissed") return;
        setIsAppleRemovalNeeded(revocation === "impossible");
      }
      await requestDeletion(runtime, input);
      await signOut(input.userId);
    },
    onError() {
      void queryClient.invalidateQueries({ queryKey: [previewAccountDeletionContract.name] });
    },
  });
  return { ...mutation, isAppleRemovalNeeded, isAppleLinked: isAppleLinked(runtime.firebase.auth) };
}
