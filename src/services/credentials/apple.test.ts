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

describe("revocation", () => {
  const REQUEST = { apiKey: "key", idToken: "id-token", authorizationCode: "code" };

  test("declares the token as an authorization code", async () => {
    jest.spyOn(globalThis, "fetch").mockResolvedValueOnce({ ok: true });
    await appleCredentialService.revokeAuthorization(REQUEST);
    const [url, { body }] = fetch.mock.calls[0];
    expect(url).toBe("https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=key");
    expect(JSON.parse(body)).toEqual({
      providerId: "apple.com",
      tokenType: "CODE",
      token: "code",
      idToken: "id-token",
    });
  });

  test("rejects when it is refused", async () => {
    jest.spyOn(globalThis, "fetch").mockResolvedValueOnce({ ok: false, status: 400 });
    await expect(appleCredentialService.revokeAuthorization(REQUEST)).rejects.toThrow("400");
  });

  test("reports a lost connection as a network error", async () => {
    jest.spyOn(globalThis, "fetch").mockRejectedValueOnce(new TypeError("Network request failed"));
    await expect(appleCredentialService.revokeAuthorization(REQUEST)).rejects.toMatchObject({
      code: "NETWORK",
    });
  });
});
