import type { CredentialServices } from ".";

export function createCredentialServices(_googleClientIds: {
  webClientId: string;
  iosClientId: string;
}): CredentialServices {
  const service = { isAvailable: async () => false, requestCredential: async () => null };
  return { google: service, apple: service };
}
