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

export interface RevocationRequest {
  apiKey: string;
  /** The Firebase ID token of the member. */
  idToken: string;
  authorizationCode: string;
}

export interface AppleCredentialService extends CredentialService {
  /** Withdraws the app's access to the member's Apple Account. */
  revokeAuthorization(request: RevocationRequest): Promise<void>;
}

export interface CredentialServices {
  google: CredentialService;
  apple: AppleCredentialService;
}
