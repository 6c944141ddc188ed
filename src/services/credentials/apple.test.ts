import { createHash } from "node:crypto";
import nativeModule from "expo-apple-authentication/build/ExpoAppleAuthentication";
import { appleCredentialService } from "./apple";

jest.mock("expo-apple-authentication/build/ExpoAppleAuthentication", () => ({
  __esModule: true,
  default: { isAvailableAsync: jest.fn(), requestAsync: jest.fn() },
}));

function mockAuthorization(overrides = {}) {
  nativeModule.requestAsync.mockResolvedValue({
    user: "apple-user",
    identityToken: "identity-token",
    authorizationCode: "authorization-code",
    fullName: { givenName: "Awa", familyName: "Koné" },
    ...overrides,
  });
}

test("returns the token, the name and the authorization code", async () => {
  mockAuthorization();
  expect(await appleCredentialService.requestCredential()).toMatchObject({
    credential: { providerId: "apple.com", idToken: "identity-token" },
    displayName: "Awa Koné",
    authorizationCode: "authorization-code",
  });
});

test("gives Apple the hash of the nonce that Firebase receives", async () => {
  mockAuthorization();
  const { credential } = await appleCredentialService.requestCredential();
  const nonce = createHash("sha256").update(credential.rawNonce).digest("hex");
  expect(nativeModule.requestAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce }));
});

test("uses a new nonce for each request", async () => {
  mockAuthorization();
  const first = await appleCredentialService.requestCredential();
  const second = await appleCredentialService.requestCredential();
  expect(second.credential.rawNonce).not.toBe(first.credential.rawNonce);
});

test("has no name after the first authorization", async () => {
  mockAuthorization({ fullName: { givenName: null, familyName: null } });
  expect((await appleCredentialService.requestCredential()).displayName).toBeNull();
});

test("returns null when the prompt is dismissed", async () => {
  nativeModule.requestAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });
  expect(await appleCredentialService.requestCredential()).toBeNull();
});

test("rejects when Apple refuses", async () => {
  const error = { code: "ERR_REQUEST_FAILED" };
  nativeModule.requestAsync.mockRejectedValue(error);
  await expect(appleCredentialService.requestCredential()).rejects.toBe(error);
});

test("is unavailable where the device has no Apple sign-in", async () => {
  nativeModule.isAvailableAsync.mockResolvedValue(false);
  expect(await appleCredentialService.isAvailable()).toBe(false);
});
