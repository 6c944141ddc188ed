import { createId } from "@test/builders";
import { createTestCaller, createTestContext } from "@test/functions/context";
import { createPurchaseHarness } from "@test/functions/purchaseHarness";
import { getUsers } from "./collections";
import { registerMember } from "./registerMember";

const PREFERENCES = { locale: "fr", theme: "dark", notificationsEnabled: true };

async function createAuthUser({ auth }, { providerId = "google.com", ...overrides } = {}) {
  const uid = createId();
  await auth.importUsers([
    {
      uid,
      email: "awa@example.com",
      emailVerified: true,
      displayName: "Awa Koné",
      providerData: [{ providerId, uid }],
      ...overrides,
    },
  ]);
  return createTestCaller(uid);
}

async function readUsers({ firestore }) {
  return (await getUsers(firestore).get()).docs.map((user) => user.data());
}

async function registerAuthUser(overrides) {
  const { context } = createTestContext();
  const caller = await createAuthUser(context, overrides);
  return (await registerMember(context, caller, PREFERENCES)).user;
}

test("creates the user from the Auth record and the device's preferences", async () => {
  const { context, clock } = createTestContext();
  const caller = await createAuthUser(context, { providerId: "apple.com" });
  await registerMember(context, caller, PREFERENCES);
  expect(await readUsers(context)).toEqual([
    {
      ...PREFERENCES,
      id: caller.userId,
      provider: "apple",
      displayName: "Awa Koné",
      email: "awa@example.com",
      isOrganizer: false,
      createdAt: clock.now,
    },
  ]);
});

test("a later sign-in changes only the language and theme", async () => {
  const { context, clock } = createTestContext();
  const caller = await createAuthUser(context);
  const { user } = await registerMember(context, caller, PREFERENCES);
  const changes = { displayName: "Awa K.", isOrganizer: true, notificationsEnabled: false };
  await getUsers(context.firestore).doc(user.id).update(changes);
  clock.now += 1000;
  await registerMember(context, caller, { ...PREFERENCES, locale: "en", theme: "light" });
  expect(await readUsers(context)).toEqual([{ ...user, ...changes, locale: "en", theme: "light" }]);
});

test("stores the e-mail in lowercase", async () => {
  const { context } = createTestContext();
  const caller = await createAuthUser(context);
  // The emulator lowercases addresses itself, so the record is changed after it is read.
  const record = await context.auth.getUser(caller.userId);
  jest.spyOn(context.auth, "getUser").mockResolvedValue({ ...record, email: "Awa@Example.com" });
  expect((await registerMember(context, caller, PREFERENCES)).user.email).toBe("awa@example.com");
});

test("omits an e-mail that the provider has not verified", async () => {
  expect((await registerAuthUser({ emailVerified: false })).email).toBeNull();
});

test("leaves the name empty when the provider gives none", async () => {
  expect((await registerAuthUser({ displayName: undefined })).displayName).toBe("");
});

test("shortens a name to the length that the security rules accept", async () => {
  expect((await registerAuthUser({ displayName: "a".repeat(200) })).displayName).toHaveLength(80);
});

test("reports what was bought on the device as a guest", async () => {
  const harness = await createPurchaseHarness();
  const { caller: guest } = await harness.buyTickets({ quantity: 2 });
  const caller = {
    ...(await createAuthUser(harness.context)),
    deviceOwnerKey: guest.deviceOwnerKey,
  };
  const { guestPurchases } = await registerMember(harness.context, caller, PREFERENCES);
  expect(guestPurchases).toEqual({ ticketCount: 2, orderCount: 1 });
});

test.each([
  ["a guest", () => createTestCaller(), "SIGN_IN_REQUIRED"],
  ["a deleted account", () => createTestCaller("deleted"), "SIGN_IN_REQUIRED"],
  [
    "an account of another provider",
    (context) => createAuthUser(context, { providerId: "github.com" }),
    "FORBIDDEN",
  ],
])("refuses %s", async (_name, createCaller, code) => {
  const { context } = createTestContext();
  const caller = await createCaller(context);
  await expect(registerMember(context, caller, PREFERENCES)).rejects.toMatchObject({ code });
  expect(await readUsers(context)).toEqual([]);
});
