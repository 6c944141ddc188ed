import { DomainError } from "@tamani/domain";
import { reauthenticateWithCredential, type Auth } from "firebase/auth";
import type { Runtime } from "@/contexts/runtime";

/** "impossible": the member has to remove the app in their Apple Account's settings. */
type AppleRevocation = "done" | "dismissed" | "impossible";

const NETWORK_ERROR_CODES: unknown[] = ["NETWORK", "auth/network-request-failed", "auth/timeout"];

/** Auth links both providers to one account when they report the same e-mail. */
export function isAppleLinked({ currentUser }: Auth): boolean {
  return currentUser?.providerData.some(({ providerId }) => providerId === "apple.com") ?? false;
}

async function requestRevocation({
  firebase: { auth },
  credentials: { apple },
}: Runtime): Promise<AppleRevocation> {
  if (!auth.currentUser || !(await apple.isAvailable())) return "impossible";
  const signIn = await apple.requestCredential();
  if (!signIn) return "dismissed";
  if (!signIn.authorizationCode) return "impossible";
  // Rejects another person's Apple Account, whose authorization must not be revoked.
  const { user } = await reauthenticateWithCredential(auth.currentUser, signIn.credential);
  await apple.revokeAuthorization({
    apiKey: auth.config.apiKey,
    idToken: await user.getIdToken(),
    authorizationCode: signIn.authorizationCode,
  });
  return "done";
}

/** Rejects only when the network fails: a refusal must not keep a member from leaving. */
export function revokeAppleAccess(runtime: Runtime): Promise<AppleRevocation> {
  return requestRevocation(runtime).catch((cause: { code?: string }) => {
    if (NETWORK_ERROR_CODES.includes(cause.code)) throw new DomainError("NETWORK", {}, { cause });
    return "impossible";
  });
}
