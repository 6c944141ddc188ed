import {
  DomainError,
  preferencesSchema,
  registerMemberContract,
  type ErrorCode,
  type GuestPurchases,
  type Provider,
} from "@tamani/domain";
import { useMutation, useQuery } from "@tanstack/react-query";
import { signInWithCredential, signOut, updateProfile } from "firebase/auth";
import { useEffect, useRef } from "react";
import { useRuntime, type Runtime } from "@/contexts/runtime";
import { memberSchema, STORED_MEMBER } from "@/contexts/session";
import { STORED_SETTINGS } from "@/contexts/settings";
import type { ProviderSignIn } from "@/services/credentials";
import { callFunction } from "../callFunction";
import { SESSION_MUTATION_OPTIONS } from "./sessionState";

const PROVIDERS: Provider[] = ["google", "apple"];

const AUTH_ERROR_CODES: Record<string, ErrorCode> = {
  "auth/network-request-failed": "NETWORK",
  "auth/timeout": "NETWORK",
  "auth/too-many-requests": "RATE_LIMITED",
  "auth/user-disabled": "ACCOUNT_DISABLED",
  "auth/account-exists-with-different-credential": "ACCOUNT_USES_OTHER_PROVIDER",
};

function throwSignInError(cause: Error & { code?: string }): never {
  if (cause instanceof DomainError) throw cause;
  throw new DomainError(AUTH_ERROR_CODES[cause.code ?? ""] ?? "SIGN_IN_FAILED", {}, { cause });
}

function throwIfAborted(signal: AbortSignal): void {
  // React Native's AbortSignal has no `throwIfAborted`.
  if (signal.aborted) throw new Error("The sign-in was cancelled");
}

/** The stored member is written last: until then, the app is a guest's whatever Auth holds. */
async function createSession(
  runtime: Runtime,
  { credential, displayName }: ProviderSignIn,
  signal: AbortSignal,
): Promise<GuestPurchases> {
  const { firebase, deviceStore } = runtime;
  throwIfAborted(signal);
  const { user: authUser } = await signInWithCredential(firebase.auth, credential);
  try {
    // The member whose session was lost still has tickets here, which only signing out removes.
    const previousMember = deviceStore.get(STORED_MEMBER);
    if (previousMember && previousMember.id !== authUser.uid)
      throw new DomainError("ACCOUNT_MISMATCH");
    if (displayName && !authUser.displayName) await updateProfile(authUser, { displayName });
    throwIfAborted(signal);
    const { user, guestPurchases } = await callFunction(
      runtime,
      registerMemberContract,
      preferencesSchema.parse(deviceStore.get(STORED_SETTINGS)),
      { userId: authUser.uid },
    );
    throwIfAborted(signal);
    await deviceStore.set(STORED_MEMBER, memberSchema.parse(user));
    return guestPurchases;
  } catch (error) {
    await signOut(firebase.auth);
    throw error;
  }
}

/** Resolves to null when the user dismisses the provider's prompt. */
async function signIn(runtime: Runtime, provider: Provider, signal: AbortSignal) {
  throwIfAborted(signal);
  const providerSignIn = await runtime.credentials[provider].requestCredential();
  if (!providerSignIn) return null;
  const guestPurchases = await createSession(runtime, providerSignIn, signal);
  // A link can lead to a sign-in before onboarding, which must not ask the member again.
  await runtime.deviceStore.update(STORED_SETTINGS, (settings) => ({
    ...settings,
    isOnboarded: true,
  }));
  return guestPurchases;
}

/** Cancelling, or leaving the screen, undoes a sign-in that completes afterwards. */
export function useSignIn(onSignedIn?: (guestPurchases: GuestPurchases) => void) {
  const runtime = useRuntime();
  const controllerRef = useRef<AbortController>(null);
  const { mutate, reset, isPending, error } = useMutation({
    ...SESSION_MUTATION_OPTIONS,
    mutationFn: ({ provider, signal }: { provider: Provider; signal: AbortSignal }) =>
      signIn(runtime, provider, signal).catch(throwSignInError),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startSignIn(provider: Provider): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    mutate(
      { provider, signal: controllerRef.current.signal },
      { onSuccess: (guestPurchases) => guestPurchases && onSignedIn?.(guestPurchases) },
    );
  }

  function cancelSignIn(): void {
    controllerRef.current?.abort();
    reset();
  }

  return { startSignIn, cancelSignIn, isPending, error };
}

export function useAvailableProviders(): Provider[] {
  const { credentials } = useRuntime();
  const { data = [] } = useQuery({
    queryKey: ["availableProviders"],
    async queryFn() {
      const availabilities = await Promise.all(
        PROVIDERS.map((provider) => credentials[provider].isAvailable()),
      );
      return PROVIDERS.filter((_provider, index) => availabilities[index]);
    },
    networkMode: "always",
    staleTime: Infinity,
  });
  return data;
}
