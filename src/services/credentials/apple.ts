import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from "expo-apple-authentication";
import { getRandomValues } from "expo-crypto";
import { OAuthProvider } from "firebase/auth";
import type { AppleCredentialService } from ".";
import { revokeAppleAuthorization } from "./revokeAppleAuthorization";

const NONCE_BYTE_COUNT = 32;

/** Apple signs the nonce's hash into the token, and Firebase compares it with the raw nonce. */
function requestAuthorization(rawNonce: string) {
  return signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: bytesToHex(sha256(utf8ToBytes(rawNonce))),
  }).catch((error: { code?: string }) => {
    if (error.code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  });
}

export const appleCredentialService: AppleCredentialService = {
  isAvailable: isAvailableAsync,
  revokeAuthorization: revokeAppleAuthorization,

  async requestCredential() {
    const rawNonce = bytesToHex(getRandomValues(new Uint8Array(NONCE_BYTE_COUNT)));
    const authorization = await requestAuthorization(rawNonce);
    if (!authorization) return null;
    const { identityToken, fullName, authorizationCode } = authorization;
    return {
      credential: new OAuthProvider("apple.com").credential({
        idToken: identityToken ?? undefined,
        rawNonce,
      }),
      displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ") || null,
      authorizationCode,
    };
  },
};
