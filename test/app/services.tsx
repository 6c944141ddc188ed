import type { Services } from "@/services";
import { createDateTimePickerDouble } from "./dateTimePickerDouble";
import { createMapDouble } from "./mapDouble";
import { createPushDouble } from "./pushDouble";

function createCredentialService() {
  return { isAvailable: jest.fn(async () => true), requestCredential: jest.fn(async () => null) };
}

export function createTestServices(): Services {
  return {
    firebase: { auth: { currentUser: null }, firestore: {}, functions: {} } as Services["firebase"],
    functionsUrl: "https://functions.test",
    supportUrl: "mailto:support@example.com?body={message}",
    credentials: { google: createCredentialService(), apple: createCredentialService() },
    dateTimePicker: createDateTimePickerDouble(),
    map: createMapDouble(),
    push: createPushDouble(),
    fileSharing: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
  };
}
