import AsyncStorage from "@react-native-async-storage/async-storage";
import { countGuestPurchasesContract, DomainError } from "@tamani/domain";
import { backend, mockFunction, setDocument } from "@test/app/backend";
import { authDouble, firestoreDouble, setAuthUser } from "@test/app/firebaseDoubles";
import { createPushDouble } from "@test/app/pushDouble";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildTicket, buildUser } from "@test/builders";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { STORED_MEMBER } from "@/contexts/session";
import { readWallet, updateWallet } from "@/lib/wallet/walletStore";

async function renderMemberProfile(options) {
  const member = buildUser();
  const ticket = buildTicket();
  const userPath = `users/${member.id}`;
  setDocument(userPath, member);
  const prepare = ({ deviceStore }) =>
    updateWallet(deviceStore, member.id, {
      baseline: readWallet(deviceStore, member.id),
      saved: [ticket],
    });
  const { runtime } = await renderScreen("Profile", { member, prepare, ...options });
  return { runtime, member, ticket, userPath };
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function renameMember(name) {
  await pressButton("Edit my name");
  await fireEventAsync.changeText(screen.getByLabelText("Name"), name);
  await pressButton("Save");
}

async function signOut() {
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await waitFor(() => expect(authDouble.signOut).toHaveBeenCalled());
}

describe("a guest", () => {
  test("is offered sign-in, and neither sign-out nor deletion", async () => {
    await renderScreen("Profile");
    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(screen.queryByText(/Sign out|Delete my account/)).toBeNull();
  });

  test("changes a setting on the device only", async () => {
    await renderScreen("Profile");
    await pressControl("Dark", "radio");
    await waitFor(() => expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked());
    expect(firestoreDouble.updateDoc).not.toHaveBeenCalled();
  });

  test("is told when a setting cannot be stored", async () => {
    const { runtime } = await renderScreen("Profile");
    jest.spyOn(runtime.deviceStore, "update").mockRejectedValue(new DomainError("STORAGE_FAILED"));
    await pressControl("Notifications", "switch");
    expect(await screen.findByText(/space/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Notifications" })).toBeChecked();
  });

  test("contacts support with a prepared message", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderScreen("Profile");
    await pressButton("Contact support");
    expect(openUrl.mock.calls[0][0]).toMatch(/^mailto:support@example.com\?body=Hello%2C%20I/);
  });

  test("is signed out of Auth when an interrupted sign-in left a user there", async () => {
    await renderScreen("Profile");
    await act(async () => setAuthUser({ uid: "interrupted" }));
    await waitFor(() => expect(authDouble.signOut).toHaveBeenCalled());
  });
});

describe("a member's profile", () => {
  test("sends a changed preference to the user document", async () => {
    const { userPath } = await renderMemberProfile();
    await pressControl("Notifications", "switch");
    await waitFor(() => expect(backend.documents.get(userPath).notificationsEnabled).toBe(false));
  });

  test("sends a new name without its stray spaces", async () => {
    const { userPath } = await renderMemberProfile();
    await renameMember(" Aïcha  Traoré ");
    await waitFor(() => expect(backend.documents.get(userPath).displayName).toBe("Aïcha Traoré"));
  });

  test("refuses a blank name", async () => {
    await renderMemberProfile();
    await renameMember("  ");
    expect(await screen.findByText(/required/)).toBeOnTheScreen();
    expect(firestoreDouble.updateDoc).not.toHaveBeenCalled();
  });

  test("keeps an unsent name when an older user document arrives", async () => {
    firestoreDouble.updateDoc.mockReturnValueOnce(new Promise(() => {}));
    const { runtime, member, userPath } = await renderMemberProfile();
    await renameMember("Aïcha");
    await screen.findByText("Aïcha");
    await act(async () => setDocument(userPath, { ...member, email: "new@example.com" }));
    await screen.findByText("new@example.com");
    expect(runtime.deviceStore.get(STORED_MEMBER).displayName).toBe("Aïcha");
  });

  test("follows the organizer role that the server grants", async () => {
    const { runtime, member, userPath } = await renderMemberProfile();
    await act(async () => setDocument(userPath, { ...member, isOrganizer: true }));
    await waitFor(() => expect(runtime.deviceStore.get(STORED_MEMBER).isOrganizer).toBe(true));
  });

  test("offers the guest purchases that remain on the device", async () => {
    mockFunction(countGuestPurchasesContract, () => ({ ticketCount: 3, orderCount: 2 }));
    await renderMemberProfile();
    expect(await screen.findByText("3 tickets")).toBeOnTheScreen();
  });

  test("asks for a new sign-in, and keeps the tickets, when Auth loses the session", async () => {
    const { ticket } = await renderMemberProfile();
    await act(async () => setAuthUser(null));
    expect(screen.getByRole("button", { name: "Sign in again" })).toBeOnTheScreen();
    expect(await readStorage()).toContain(ticket.qrSecret);
  });
});

describe("signing out", () => {
  test("does nothing until it is confirmed", async () => {
    const { ticket } = await renderMemberProfile();
    await pressButton("Sign out");
    await pressButton("Cancel");
    expect(authDouble.signOut).not.toHaveBeenCalled();
    expect(await readStorage()).toContain(ticket.qrSecret);
  });

  test("leaves nothing of the member on the device", async () => {
    const { member, ticket } = await renderMemberProfile();
    await signOut();
    expect(await readStorage()).not.toMatch(new RegExp(`${member.id}|${ticket.qrSecret}`));
  });

  test("deletes this platform's push token", async () => {
    const { member } = await renderMemberProfile();
    const tokenPath = `pushTokens/${member.id}_${createPushDouble().platform}`;
    setDocument(tokenPath, { token: "token" });
    await signOut();
    expect(backend.documents.has(tokenPath)).toBe(false);
  });

  test("does not wait for the network", async () => {
    firestoreDouble.deleteDoc.mockReturnValueOnce(new Promise(() => {}));
    await renderMemberProfile({ isOnline: false });
    await signOut();
    expect(screen.getByText("You are a guest")).toBeOnTheScreen();
  });
});
