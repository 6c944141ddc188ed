import { readFileSync } from "node:fs";
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel } from "firebase/firestore";
import { PORTS } from "../../dev/addresses";
import { createId } from "../builders";

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs each refusal, and refusals are what these tests expect.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: `demo-${createId()}`,
    firestore: {
      host: "127.0.0.1",
      port: PORTS.firestore,
      rules: readFileSync("firestore.rules", "utf8"),
    },
  });
});

afterAll(() => environment.cleanup());

export const CLIENT_NAMES = ["guest", "owner", "otherMember"];

/** Returns the Firestore client of a guest, or of the member whose id is `clientName`. */
export function getClient(clientName: string) {
  const context =
    clientName === "guest"
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(clientName);
  return context.firestore();
}

export function insertDocument(path: string, data: object): Promise<void> {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === "permission-denied") return false;
    throw error;
  }
}
