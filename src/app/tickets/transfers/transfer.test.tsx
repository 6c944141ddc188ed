import {
  cancelTransferContract,
  DomainError,
  listUnclaimedTransfersContract,
  transferTicketContract,
} from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { storeTickets } from "@test/app/wallet";
import { buildTicket, buildUser, START_TIME } from "@test/builders";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { listWalletTickets, readWallet } from "@/lib/wallet/walletStore";

jest.mock("expo-brightness");
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const MEMBER = buildUser();
const TICKET = buildTicket();

function renderTicket({ ticket = TICKET, ownerId = MEMBER.id, ...options } = {}) {
  return renderScreen("Ticket", {
    member: MEMBER,
    params: { ticketId: ticket.id },
    prepare: storeTickets([ticket], ownerId),
    ...options,
  });
}

async function typeRecipient(text) {
  await pressButton("Transfer to a friend");
  await fireEventAsync.changeText(screen.getByLabelText("Phone or e-mail"), text);
}

async function submitTransfer(text) {
  await typeRecipient(text);
  await pressButton("Continue");
  await pressButton("Transfer the ticket");
}

function mockRefusal(contract, code) {
  return mockFunction(contract, () => Promise.reject(new DomainError(code)));
}

describe("the Ticket screen", () => {
  test.each([
    ["the member's ticket", MEMBER.id],
    ["the device's guest ticket", null],
  ])("removes %s from the store and shows the outcome", async (_condition, ownerId) => {
    mockFunction(transferTicketContract, () => ({}));
    const { runtime } = await renderTicket({ ownerId });
    await submitTransfer("moussa@example.com");
    expect(await screen.findByText("Ticket transferred")).toBeOnTheScreen();
    expect(listWalletTickets(readWallet(runtime.deviceStore, ownerId))).toEqual([]);
  });

  test("reads a national number in the event's country", async () => {
    const transferTicket = mockFunction(transferTicketContract, () => ({}));
    await renderTicket({ ticket: buildTicket({ event: { ...TICKET.event, cityId: "dakar" } }) });
    await submitTransfer("77 123 45 67");
    await screen.findByText("Ticket transferred");
    expect(transferTicket.mock.calls[0][0].recipient.identifier).toBe("+221771234567");
  });

  test("lets the sender change the country of a national number", async () => {
    await renderTicket();
    await typeRecipient("77 123 45 67");
    await pressButton(/^Country, .*\+225$/);
    await pressControl("Senegal", "radio");
    await pressButton("Continue");
    expect(await screen.findByText(/\+221\s77\s123\s45\s67/)).toBeOnTheScreen();
  });

  test("shows an unknown e-mail beside the field, and keeps the text and the ticket", async () => {
    mockRefusal(transferTicketContract, "RECIPIENT_NOT_FOUND");
    const { runtime } = await renderTicket();
    await submitTransfer("nobody@example.com");
    expect(await screen.findByText(/No Tamani account/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("nobody@example.com")).toBeOnTheScreen();
    expect(listWalletTickets(readWallet(runtime.deviceStore, MEMBER.id))).toEqual([TICKET]);
  });

  test("repeats the same request after a lost response", async () => {
    const transferTicket = mockFunction(transferTicketContract, () => ({}));
    transferTicket.mockRejectedValueOnce(new DomainError("NETWORK"));
    await renderTicket();
    await submitTransfer("moussa@example.com");
    await screen.findByText(/may have been sent/);
    await pressButton("Transfer the ticket");
    await screen.findByText("Ticket transferred");
    expect(transferTicket.mock.calls[1]).toEqual(transferTicket.mock.calls[0]);
  });

  test("cannot confirm offline", async () => {
    await renderTicket({ isOnline: false });
    await typeRecipient("moussa@example.com");
    await pressButton("Continue");
    expect(await screen.findByRole("button", { name: "Transfer the ticket" })).toBeDisabled();
  });

  test("invites a guest to sign in", async () => {
    await renderTicket({ member: undefined, ownerId: null });
    await pressButton("Transfer to a friend");
    await pressButton("Sign in");
    expect(await screen.findByRole("button", { name: "Continue with Google" })).toBeOnTheScreen();
  });

  test.each([
    ["a used ticket", { status: "used" }],
    ["an event that has started", { event: { ...TICKET.event, startsAt: START_TIME } }],
  ])("offers no transfer for %s", async (_condition, overrides) => {
    await renderTicket({ ticket: buildTicket(overrides) });
    expect(screen.getByText(TICKET.event.title)).toBeOnTheScreen();
    expect(screen.queryByText("Transfer to a friend")).toBeNull();
  });
});

describe("the Transfers screen", () => {
  async function askToCancel() {
    const transfer = { ...TICKET, recipientPhone: "+2250701020304" };
    const listTransfers = mockFunction(listUnclaimedTransfersContract, () => ({
      transfers: [],
      nextCursor: null,
    }));
    listTransfers.mockResolvedValueOnce({ transfers: [transfer], nextCursor: null });
    await renderScreen("Transfers", { member: MEMBER });
    await pressButton(/Cancel the transfer to/);
  }

  test("cancels after a confirmation, and updates the list", async () => {
    const cancelTransfer = mockFunction(cancelTransferContract, () => ({}));
    await askToCancel();
    expect(cancelTransfer).not.toHaveBeenCalled();
    await pressButton("Take my ticket back");
    expect(await screen.findByText("No pending transfers")).toBeOnTheScreen();
    expect(cancelTransfer).toHaveBeenCalledWith({ transferId: TICKET.id });
  });

  test("says so when the recipient claimed first", async () => {
    mockRefusal(cancelTransferContract, "TRANSFER_ALREADY_CLAIMED");
    await askToCancel();
    await pressButton("Take my ticket back");
    await waitFor(() => expect(screen.queryByText("Take my ticket back")).toBeNull());
    expect(screen.getByText(/already claimed/)).toBeOnTheScreen();
  });
});
