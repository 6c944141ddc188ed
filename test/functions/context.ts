import { randomBytes } from "node:crypto";
import { deleteApp, initializeApp, type App } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { User } from "@tamani/domain";
import { PORTS } from "../../dev/addresses";
import { getUsers } from "../../functions/src/accounts/collections";
import { createContext, type Context, type Dependencies } from "../../functions/src/context";
import { createCaller } from "../../functions/src/runtime/caller";
import { buildUser, createId, START_TIME } from "../builders";
import { assertNoConfigurationErrors, findMissingCompositeIndexes } from "../firestoreIndexes";
import { takeConfigurationErrors } from "./configurationErrors";

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = "none";

const apps: App[] = [];

// A missing index or TTL policy fails the test file that needed it.
afterAll(async () => {
  const missingIndexes = await Promise.all(
    apps.map((app) => findMissingCompositeIndexes(app.name)),
  );
  await Promise.all(
    apps.map(async (app) => {
      await getFirestore(app).terminate();
      await deleteApp(app);
    }),
  );
  assertNoConfigurationErrors([...missingIndexes.flat(), ...takeConfigurationErrors()]);
});

/** Creates a context on an empty emulator project, with a manual clock and recorded SMS and logs. */
export function createTestContext(overrides: Partial<Dependencies> = {}) {
  const projectId = `demo-${createId()}`;
  const app = initializeApp({ projectId }, projectId);
  apps.push(app);
  const clock = { now: START_TIME };
  const sentSms: { phone: string; text: string }[] = [];
  const logEntries: Record<string, unknown>[] = [];
  const recordLog = (message: string, fields: object) =>
    void logEntries.push({ message, ...fields });
  const context = createContext({
    firestore: getFirestore(app),
    auth: getAuth(app),
    operators: {},
    sms: { sendSms: async (phone, text) => void sentSms.push({ phone, text }) },
    logger: { info: recordLog, warn: recordLog, error: recordLog },
    hashKey: "test-hash-key",
    getCurrentTime: () => clock.now,
    ...overrides,
  });
  return { context, clock, sentSms, logEntries };
}

/** Creates a caller on a new device: a guest, or the member `userId`. */
export function createTestCaller(userId: string | null = null) {
  return createCaller(userId, randomBytes(32).toString("hex"), "127.0.0.1");
}

export async function insertUser({ firestore }: Context, overrides: Partial<User> = {}) {
  const user = buildUser(overrides);
  await getUsers(firestore).doc(user.id).set(user);
  return { user, caller: createTestCaller(user.id) };
}

export { insertEvent } from "./insertEvent";
