import type { CredentialServices } from "@/services/credentials";

const service = { isAvailable: async () => true, requestCredential: async () => null };

export const testCredentials: CredentialServices = { google: service, apple: service };

export function CredentialPicker() {
  return null;
}
