import { Platform, TurboModuleRegistry } from "react-native";

const CLIENT_IDS = { webClientId: "web-client", iosClientId: "ios-client" };

const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: "12501" }),
  configure: jest.fn(async () => {}),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(async () => null),
};

/** The library looks its native module up on import, so the import follows the double. */
function requestCredential() {
  const { getEnforcing } = TurboModuleRegistry;
  const lookup = jest
    .spyOn(TurboModuleRegistry, "getEnforcing")
    .mockImplementation((name) => (name === "RNGoogleSignin" ? nativeModule : getEnforcing(name)));
  const { createCredentialServices } = jest.requireActual("./createCredentialServices");
  lookup.mockRestore();
  return createCredentialServices(CLIENT_IDS).google.requestCredential();
}

beforeEach(() => {
  nativeModule.playServicesAvailable.mockResolvedValue(true);
  nativeModule.signIn.mockResolvedValue({ idToken: "id-token", user: { name: "Awa Koné" } });
});

test("returns the token and the name", async () => {
  expect(await requestCredential()).toEqual({
    credential: { providerId: "google.com", idToken: "id-token" },
    displayName: "Awa Koné",
    authorizationCode: null,
  });
});

test("configures the native module with the client ids", async () => {
  await requestCredential();
  expect(nativeModule.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test("leaves no Google session, so that the next sign-in offers a choice of account", async () => {
  await requestCredential();
  expect(nativeModule.signOut).toHaveBeenCalled();
});

test("returns null when the prompt is dismissed", async () => {
  nativeModule.signIn.mockRejectedValue(Object.assign(new Error("Cancelled"), { code: "12501" }));
  expect(await requestCredential()).toBeNull();
});

test("names the setting to check when Google returns no token", async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: null, user: { name: null } });
  await expect(requestCredential()).rejects.toThrow("webClientId");
});

test("needs Play services on Android only", async () => {
  nativeModule.playServicesAvailable.mockRejectedValue(new Error("Not available"));
  const errorCode = await requestCredential().then(
    () => null,
    (error) => error.code,
  );
  expect(errorCode).toBe(Platform.select({ android: "PLAY_SERVICES_MISSING", ios: null }));
});
