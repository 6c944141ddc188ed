import { DomainError, SECOND_MS } from "@tamani/domain";
import Constants from "expo-constants";
import type { RevocationRequest } from ".";

const REVOCATION_URL = "https://identitytoolkit.googleapis.com/v2/accounts:revokeToken";
const TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Calls Identity Toolkit directly. `revokeAccessToken` in `firebase/auth` declares every token as
 * "ACCESS_TOKEN", but the native prompt gives only an authorization code.
 */
export async function revokeAppleAuthorization({
  apiKey,
  idToken,
  authorizationCode,
}: RevocationRequest): Promise<void> {
  const response = await fetch(`${REVOCATION_URL}?key=${encodeURIComponent(apiKey)}`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      // Apple issued the code to this bundle id. Firebase's iOS SDK sends the same header.
      "X-Ios-Bundle-Identifier": Constants.expoConfig?.ios?.bundleIdentifier ?? "",
    },
    body: JSON.stringify({
      providerId: "apple.com",
      tokenType: "CODE",
      token: authorizationCode,
      idToken,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new DomainError("NETWORK", {}, { cause });
  });
  if (!response.ok) throw new Error(`accounts:revokeToken answered ${response.status}`);
}
