import { DomainError } from "@tamani/domain";
import { mockSignIn, NO_PURCHASES } from "@test/app/account";
import { authDouble } from "@test/app/firebaseDoubles";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { act, screen, waitFor } from "@testing-library/react-native";
import { STORED_MEMBER } from "@/contexts/session";

async function renderOnboarding(services) {
  const { runtime } = await renderScreen("Home", { settings: { isOnboarded: false }, services });
  return () => runtime.deviceStore.get(STORED_MEMBER);
}

/** Makes the next call of `mock` wait, and returns the function that resolves it. */
function holdNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return (value) => act(async () => resolveCall(value));
}

test("continuing as a guest opens Home with no member", async () => {
  const getMember = await renderOnboarding();
  await pressButton("Continue as guest");
  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  expect(getMember()).toBeNull();
});

test("the chosen language applies at once", async () => {
  await renderOnboarding();
  await pressControl("Français", "radio");
  expect(await screen.findByText("Continuer en invité")).toBeOnTheScreen();
});

test("Apple is offered only where it is available", async () => {
  const { provider } = mockSignIn();
  const apple = { ...provider, isAvailable: async () => false };
  await renderOnboarding({ credentials: { google: provider, apple } });
  await screen.findByText("Continue with Google");
  expect(screen.queryByText("Continue with Apple")).toBeNull();
});

test("signing in stores the member and opens Home", async () => {
  const { user, services } = mockSignIn();
  const getMember = await renderOnboarding(services);
  await pressButton("Continue with Google");
  await screen.findByRole("tab", { name: "Home" });
  expect(getMember()).toMatchObject({ id: user.id, email: user.email });
  expect(authDouble.signOut).not.toHaveBeenCalled();
});

test("the name that Apple gives only once is saved in Auth", async () => {
  const { services } = mockSignIn();
  await renderOnboarding(services);
  await pressButton("Continue with Apple");
  await screen.findByRole("tab", { name: "Home" });
  expect(authDouble.updateProfile.mock.calls[0][1]).toEqual({ displayName: "Awa Koné" });
});

test("dismissing the provider's prompt shows no error", async () => {
  const { provider, services } = mockSignIn();
  const resolvePrompt = holdNextCall(provider.requestCredential);
  await renderOnboarding(services);
  await pressButton("Continue with Google");
  await screen.findByText("Signing in…");
  await resolvePrompt(null);
  await screen.findByText("Continue with Google");
  expect(screen.queryByText(/did not go through/)).toBeNull();
});

test.each([
  ["auth/invalid-credential", /did not go through/],
  ["auth/network-request-failed", /connection/],
  ["auth/user-disabled", /suspended/],
])("%s is explained, and the guest option stays", async (code, message) => {
  authDouble.signInWithCredential.mockRejectedValueOnce({ code });
  await renderOnboarding(mockSignIn().services);
  await pressButton("Continue with Google");
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue as guest" })).toBeEnabled();
});

test("a failed registration leaves no session in Auth", async () => {
  const { registerMember, services } = mockSignIn();
  registerMember.mockRejectedValue(new DomainError("NETWORK"));
  const getMember = await renderOnboarding(services);
  await pressButton("Continue with Google");
  await screen.findByText(/connection/);
  expect(authDouble.signOut).toHaveBeenCalled();
  expect(getMember()).toBeNull();
});

test("a registration that completes after cancel is undone", async () => {
  const { user, registerMember, services } = mockSignIn();
  const resolveRegistration = holdNextCall(registerMember);
  const getMember = await renderOnboarding(services);
  await pressButton("Continue with Google");
  await waitFor(() => expect(registerMember).toHaveBeenCalled());
  await pressButton("Cancel");
  await resolveRegistration({ user, guestPurchases: NO_PURCHASES });
  await waitFor(() => expect(authDouble.signOut).toHaveBeenCalled());
  expect(getMember()).toBeNull();
});

test("undoing a cancelled sign-in does not sign out the next one", async () => {
  const { user, services } = mockSignIn();
  const resolveExchange = holdNextCall(authDouble.signInWithCredential);
  const getMember = await renderOnboarding(services);
  await pressButton("Continue with Google");
  await pressButton("Cancel");
  await pressButton("Continue with Apple");
  await resolveExchange({ user: { uid: "cancelled" } });
  await screen.findByRole("tab", { name: "Home" });
  const [, secondExchangeOrder] = authDouble.signInWithCredential.mock.invocationCallOrder;
  expect(Math.max(...authDouble.signOut.mock.invocationCallOrder)).toBeLessThan(
    secondExchangeOrder,
  );
  expect(getMember().id).toBe(user.id);
});
