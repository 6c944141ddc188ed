import type { Provider } from "@tamani/domain";
import type { AuthCredential } from "firebase/auth";

export interface ProviderSignIn {
  credential: AuthCredential;
  /** Apple gives the name only on the first authorization, and never in the token. */
  displayName: string | null;
  /** Apple's single-use code, valid for 5 minutes, with which its token can be revoked. */
  authorizationCode: string | null;
}

/** Obtains a credential from Google or Apple, for Firebase Auth to exchange. */
export interface CredentialService {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user dismisses the provider's prompt. */
  requestCredential(): Promise<ProviderSignIn | null>;
}

export type CredentialServices = Record<Provider, CredentialService>;
