import { deleteAccountContract, DomainError, previewAccountDeletionContract } from "@tamani/domain";
import { mockFunction, setDocument } from "@test/app/backend";
import { setAuthUser } from "@test/app/firebaseDoubles";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { storeTickets } from "@test/app/wallet";
import { buildEvent, buildTicket, buildUser } from "@test/builders";
import { act, screen } from "@testing-library/react-native";
import { reauthenticateWithCredential } from "firebase/auth";
import { STORED_MEMBER } from "@/contexts/session";
import { getDeletionRequestDefinition } from "@/lib/account/deleteAccount";
import { listWalletTickets, readWallet } from "@/lib/wallet/walletStore";

const MEMBER = buildUser();

async function renderPage({ preview = {}, services } = {}) {
  mockFunction(previewAccountDeletionContract, () => ({
    upcomingTicketCount: 2,
    hasPendingTicketOrder: false,
    openSales: [],
    ...preview,
  }));
  const deleteAccount = mockFunction(deleteAccountContract, () => ({}));
  const prepare = storeTickets([buildTicket()], MEMBER.id);
  return {
    deleteAccount,
    ...(await renderScreen("DeleteAccount", { member: MEMBER, services, prepare })),
  };
}

async function confirmDeletion() {
  await pressButton("Delete my account");
  await pressButton("Delete permanently");
}

test("counts the upcoming tickets, and deletes nothing before the confirmation", async () => {
  const { deleteAccount } = await renderPage();
  expect(await screen.findByText("You will lose 2 upcoming tickets")).toBeOnTheScreen();
  await pressButton("Delete my account");
  await pressButton("Keep my account");
  expect(deleteAccount).not.toHaveBeenCalled();
});

test("removes the member and their tickets from the device", async () => {
  const { runtime, deleteAccount } = await renderPage();
  await confirmDeletion();
  await screen.findByText("Account deleted");
  expect(deleteAccount).toHaveBeenCalledWith({ displayedTicketCount: 2 });
  expect(listWalletTickets(readWallet(runtime.deviceStore, MEMBER.id))).toEqual([]);
});

test("explains a refusal and keeps the member", async () => {
  const { runtime, deleteAccount } = await renderPage();
  deleteAccount.mockRejectedValue(new DomainError("TICKET_COUNT_CHANGED"));
  await confirmDeletion();
  expect(await screen.findByText(/A new ticket has just reached/)).toBeOnTheScreen();
  expect(runtime.deviceStore.get(STORED_MEMBER)).not.toBeNull();
  expect(runtime.deviceStore.get(getDeletionRequestDefinition(MEMBER.id))).toBe(false);
});

test("leads an organizer to an open sale, and offers no deletion", async () => {
  const { navigation } = await renderPage({
    preview: { openSales: [{ ...buildEvent(), kind: "event" }] },
  });
  await screen.findByText("Your sales are still open");
  expect(screen.queryByRole("button", { name: "Delete my account" })).toBeNull();
  await pressButton(/Nuit du Zouglou/);
  expect(navigation.getCurrentRoute().name).toBe("EventWorkspace");
});

test("renders only the visible rows of 1,000 open sales", async () => {
  const openSales = Array.from({ length: 1000 }, () => ({ ...buildEvent(), kind: "event" }));
  await renderPage({ preview: { openSales } });
  const rows = await screen.findAllByRole("button", { name: /Event · ends/ });
  expect(rows.length).toBeLessThan(30);
});

describe("an account linked to Apple", () => {
  async function renderApplePage() {
    const apple = {
      isAvailable: jest.fn(async () => true),
      requestCredential: jest.fn(async () => ({ credential: {}, authorizationCode: "code" })),
      revokeAuthorization: jest.fn(async () => {}),
    };
    const currentUser = {
      providerData: [{ providerId: "apple.com" }],
      getIdToken: async () => "id-token",
    };
    const firebase = { auth: { currentUser, config: { apiKey: "key" } } };
    return { apple, ...(await renderPage({ services: { firebase, credentials: { apple } } })) };
  }

  test("has its authorization revoked once, also when the deletion is retried", async () => {
    const { apple, deleteAccount } = await renderApplePage();
    deleteAccount.mockRejectedValueOnce(new DomainError("NETWORK"));
    await confirmDeletion();
    await screen.findByText(/could not be confirmed/);
    await pressButton("Delete permanently");
    await screen.findByText("Account deleted");
    expect(apple.revokeAuthorization.mock.calls).toEqual([
      [{ apiKey: "key", idToken: "id-token", authorizationCode: "code" }],
    ]);
  });

  test("stays when Apple's prompt is dismissed", async () => {
    const { apple, deleteAccount } = await renderApplePage();
    apple.requestCredential.mockResolvedValue(null);
    await confirmDeletion();
    await screen.findByRole("button", { name: "Delete permanently", disabled: false });
    expect(apple.requestCredential).toHaveBeenCalled();
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test("stays when the revocation loses the connection", async () => {
    const { apple, deleteAccount } = await renderApplePage();
    apple.revokeAuthorization.mockRejectedValue(new DomainError("NETWORK"));
    await confirmDeletion();
    await screen.findByText(/could not be confirmed/);
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test.each([
    ["without Apple sign-in", (apple) => apple.isAvailable.mockResolvedValue(false)],
    [
      "with another Apple Account",
      () => reauthenticateWithCredential.mockRejectedValueOnce({ code: "auth/user-mismatch" }),
    ],
  ])("is deleted on a device %s, with the manual step", async (_condition, arrange) => {
    const { apple } = await renderApplePage();
    arrange(apple);
    await confirmDeletion();
    expect(await screen.findByText(/remove Tamani from/)).toBeOnTheScreen();
    expect(apple.revokeAuthorization).not.toHaveBeenCalled();
  });
});

describe("a device that got no answer signs out", () => {
  test("when the user document disappears", async () => {
    setDocument(`users/${MEMBER.id}`, MEMBER);
    await renderScreen("Profile", { member: MEMBER });
    await act(async () => setDocument(`users/${MEMBER.id}`, null));
    expect(await screen.findByText("You are a guest")).toBeOnTheScreen();
  });

  test("when its session is lost at the next launch", async () => {
    const prepare = ({ deviceStore }) =>
      deviceStore.set(getDeletionRequestDefinition(MEMBER.id), true);
    await renderScreen("Profile", { member: MEMBER, prepare });
    await act(async () => setAuthUser(null));
    expect(await screen.findByText("You are a guest")).toBeOnTheScreen();
  });
});
