import {
  DomainError,
  listTicketsContract,
  moveGuestPurchasesContract,
  orderSchema,
} from "@tamani/domain";
import { mockSignIn } from "@test/app/account";
import { mockFunction } from "@test/app/backend";
import { buildAttempt } from "@test/app/orders";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildOrder, buildUser } from "@test/builders";
import { act, screen, waitFor } from "@testing-library/react-native";
import { z } from "zod";
import { STORED_MEMBER } from "@/contexts/session";
import { getFavoriteIds, getStoredFavorites } from "@/lib/favorites/favoriteState";
import { getStoredAttempts } from "@/lib/orders/attempts";

const GUEST_PURCHASES = { ticketCount: 2, orderCount: 1 };

/** Opens the page from Profile and signs in. */
async function signIn(options) {
  const { runtime, navigation } = await renderScreen("Profile", options);
  await act(async () => navigation.navigate("SignIn"));
  await pressButton("Continue with Google");
  const waitForProfile = () =>
    waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Profile"));
  return { runtime, waitForProfile };
}

test("goes back once signed in, when the device holds no guest data", async () => {
  const { user, services } = mockSignIn();
  const { waitForProfile } = await signIn({ services });
  await waitForProfile();
  expect(screen.getByText(user.email)).toBeOnTheScreen();
});

test("a sign-in before onboarding leads to Home", async () => {
  const { navigation } = await renderScreen("Home", {
    services: mockSignIn().services,
    settings: { isOnboarded: false },
  });
  await act(async () => navigation.navigate("SignIn"));
  await pressButton("Continue with Google");
  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("lists the guest data that it offers to keep", async () => {
  await signIn({ services: mockSignIn(GUEST_PURCHASES).services });
  expect(await screen.findByText("2 tickets")).toBeOnTheScreen();
  expect(screen.getByText("1 purchase")).toBeOnTheScreen();
});

test("accepting the offer moves the purchases and downloads the wallet again", async () => {
  const movePurchases = mockFunction(moveGuestPurchasesContract, () => ({}));
  const listTickets = mockFunction(listTicketsContract, () => ({ tickets: [], nextCursor: null }));
  const { waitForProfile } = await signIn({ services: mockSignIn(GUEST_PURCHASES).services });
  await pressButton("Add to my account");
  await waitForProfile();
  expect(listTickets.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    movePurchases.mock.invocationCallOrder[0],
  );
});

test("accepting the offer moves the favorites", async () => {
  mockFunction(moveGuestPurchasesContract, () => ({}));
  const { user, services } = mockSignIn();
  const prepare = ({ deviceStore }) =>
    deviceStore.update(getStoredFavorites(null), (state) => ({ ...state, saved: { concert: 1 } }));
  const { runtime, waitForProfile } = await signIn({ services, prepare });
  await pressButton("Add to my account");
  await waitForProfile();
  const readIds = (userId) => getFavoriteIds(runtime.deviceStore.get(getStoredFavorites(userId)));
  expect([readIds(null), readIds(user.id)]).toEqual([[], ["concert"]]);
});

test("accepting the offer removes the guest's offline history", async () => {
  mockFunction(moveGuestPurchasesContract, () => ({}));
  const history = { key: "guest/history.v1", schema: z.array(orderSchema), defaultValue: [] };
  const { runtime, waitForProfile } = await signIn({
    services: mockSignIn(GUEST_PURCHASES).services,
    prepare: ({ deviceStore }) => deviceStore.set(history, [buildOrder()]),
  });
  await pressButton("Add to my account");
  await waitForProfile();
  expect(runtime.deviceStore.get(history)).toEqual([]);
});

test("accepting the offer moves the name and phones that prefill checkout", async () => {
  mockFunction(moveGuestPurchasesContract, () => ({}));
  const { user, services } = mockSignIn(GUEST_PURCHASES);
  const attempt = buildAttempt({ isOutcomeShown: true });
  const prepare = ({ deviceStore }) => deviceStore.set(getStoredAttempts(null), [attempt]);
  const { runtime, waitForProfile } = await signIn({ services, prepare });
  await pressButton("Add to my account");
  await waitForProfile();
  const readAttempts = (userId) => runtime.deviceStore.get(getStoredAttempts(userId));
  expect([readAttempts(null), readAttempts(user.id)]).toEqual([[], [attempt]]);
});

test("declining the offer moves nothing", async () => {
  const movePurchases = mockFunction(moveGuestPurchasesContract, () => ({}));
  const { waitForProfile } = await signIn({ services: mockSignIn(GUEST_PURCHASES).services });
  await pressButton("Not now");
  await waitForProfile();
  expect(movePurchases).not.toHaveBeenCalled();
});

test("a failed move is explained and can be tried again", async () => {
  mockFunction(moveGuestPurchasesContract, () => Promise.reject(new DomainError("NETWORK")));
  await signIn({ services: mockSignIn(GUEST_PURCHASES).services });
  await pressButton("Add to my account");
  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add to my account" })).toBeEnabled();
});

test("another account cannot replace the member whose session was lost", async () => {
  const member = buildUser();
  const { registerMember, services } = mockSignIn();
  const { runtime } = await signIn({ member, services });
  expect(await screen.findByText(/another account’s tickets/)).toBeOnTheScreen();
  expect(runtime.deviceStore.get(STORED_MEMBER).id).toBe(member.id);
  expect(registerMember).not.toHaveBeenCalled();
});
