import { registerMemberContract } from "@tamani/domain";
import { buildUser } from "../builders";
import { mockFunction } from "./backend";

export const MEMBER = {
  id: "awa",
  provider: "google",
  displayName: "Awa Koné",
  email: "awa@example.com",
  isOrganizer: false,
} as const;

export const NO_PURCHASES = { ticketCount: 0, orderCount: 0 };

/** Lets a new user sign in with either provider. Pass `services` to `renderScreen`. */
export function mockSignIn(guestPurchases = NO_PURCHASES) {
  const user = buildUser();
  const provider = {
    isAvailable: async () => true,
    requestCredential: jest.fn(async () => ({
      credential: { idToken: user.id },
      displayName: user.displayName,
      authorizationCode: null,
    })),
  };
  const registerMember = mockFunction(registerMemberContract, () => ({ user, guestPurchases }));
  const services = { credentials: { google: provider, apple: provider } };
  return { user, provider, registerMember, services };
}
