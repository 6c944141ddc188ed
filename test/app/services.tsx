import type { Services } from "@/services";

function createCredentialService() {
  return { isAvailable: jest.fn(async () => true), requestCredential: jest.fn(async () => null) };
}

export function createTestServices(): Services {
  return {
    firebase: { auth: { currentUser: null }, firestore: {}, functions: {} } as Services["firebase"],
    functionsUrl: "https://functions.test",
    supportUrl: "mailto:support@example.com?body={message}",
    credentials: { google: createCredentialService(), apple: createCredentialService() },
    fileSharing: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
  };
}
