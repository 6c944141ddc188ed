import type { CredentialServices } from ".";
import { appleCredentialService } from "./apple";
import { createGoogleCredentialService, type GoogleClientIds } from "./google";

export function createCredentialServices(googleClientIds: GoogleClientIds): CredentialServices {
  return { google: createGoogleCredentialService(googleClientIds), apple: appleCredentialService };
}
