import {
  createEntryCode,
  createQrPayload,
  formatCode,
  getOnlineUrlContract,
  listTicketsContract,
} from "@tamani/domain";
import { focusManager } from "@tanstack/react-query";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { storeTickets } from "@test/app/wallet";
import { buildTicket } from "@test/builders";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { useKeepAwake } from "expo-keep-awake";
import { httpsCallable } from "firebase/functions";
import { Linking, Platform } from "react-native";
import QRCode from "react-native-qrcode-svg";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const TICKET = buildTicket({ id: "first" });
const SECOND_TICKET = buildTicket({ id: "second" });
const ONLINE_TICKET = buildTicket({ event: { ...TICKET.event, mode: "online", venue: null } });

function renderTicket(...tickets) {
  return renderScreen("Ticket", {
    params: { ticketId: tickets[0].id },
    prepare: storeTickets(tickets),
  });
}

function getEntryCode({ id, qrSecret }) {
  return formatCode(createEntryCode(id, qrSecret));
}

test("shows a stored ticket's codes without calling the server", async () => {
  await renderTicket(TICKET);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    createQrPayload(TICKET.id, TICKET.qrSecret),
  );
  expect(screen.getByText(getEntryCode(TICKET))).toBeOnTheScreen();
  expect(httpsCallable).not.toHaveBeenCalled();
});

test("shows the venue's address", async () => {
  await renderTicket(TICKET);
  expect(screen.getByText("Scène de la Lagune, Treichville, Abidjan")).toBeOnTheScreen();
});

test("reaches the order's next ticket with a button", async () => {
  await renderTicket(TICKET, SECOND_TICKET);
  await pressButton("Next ticket");
  expect(screen.getByText(getEntryCode(SECOND_TICKET))).toBeOnTheScreen();
});

test("reaches the order's next ticket with a swipe", async () => {
  await renderTicket(TICKET, SECOND_TICKET);
  fireEvent.scroll(screen.getByTestId("ticket-pager"), {
    nativeEvent: { contentOffset: { x: 390 }, layoutMeasurement: { width: 390 } },
  });
  expect(await screen.findByText("Ticket 2 of 2")).toBeOnTheScreen();
});

test("enlarges the QR code on a tap", async () => {
  await renderTicket(TICKET);
  await pressButton("Enlarge the QR code");
  const [code, enlargedCode] = screen.UNSAFE_getAllByType(QRCode);
  expect(enlargedCode.props.size).toBeGreaterThan(code.props.size);
});

test.each([
  ["used", "Already scanned"],
  ["cancelled", "Ticket cancelled"],
])("explains a %s ticket in place of its QR code", async (status, title) => {
  await renderTicket(buildTicket({ status }));
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
});

describe("the display", () => {
  afterEach(() => act(() => focusManager.setFocused(undefined)));

  test("stays awake at full brightness while the code shows", async () => {
    await renderTicket(TICKET);
    await waitFor(() => expect(setBrightnessAsync).toHaveBeenLastCalledWith(1));
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test.each([
    ["on another screen", (navigation) => navigation.navigate("Claim", { purpose: "recovery" })],
    ["in the background", () => focusManager.setFocused(false)],
  ])("returns to the user's brightness %s", async (_condition, leaveTicket) => {
    const { navigation } = await renderTicket(TICKET);
    await waitFor(() => expect(setBrightnessAsync).toHaveBeenLastCalledWith(1));
    jest.clearAllMocks();
    await act(async () => leaveTicket(navigation));
    if (Platform.OS === "android") expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
    else expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  });
});

test("opens the online link that the server returns", async () => {
  mockFunction(getOnlineUrlContract, () => ({ onlineUrl: "https://live.example.com/a" }));
  await renderTicket(ONLINE_TICKET);
  await pressButton("Join online");
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("https://live.example.com/a"));
});

test("shows why the online link is refused", async () => {
  mockFunction(getOnlineUrlContract, () => ({ onlineUrl: null }));
  await renderTicket(ONLINE_TICKET);
  await pressButton("Join online");
  expect(await screen.findByText("This ticket was transferred or cancelled.")).toBeOnTheScreen();
});

test("keeps users' text as text in the PDF", async () => {
  const markup = "<script>alert(1)</script>";
  const event = { ...TICKET.event, title: markup, venue: markup };
  const { runtime } = await renderTicket(
    buildTicket({ event, holderName: markup, ticketTypeName: markup }),
  );
  await pressButton("Share as PDF");
  await waitFor(() => expect(runtime.fileSharing.sharePdf).toHaveBeenCalled());
  const [, html] = runtime.fileSharing.sharePdf.mock.calls[0];
  expect(html).not.toContain("<script");
  expect(html).toContain("&#60;script&#62;");
});

test("says so when the PDF cannot be created", async () => {
  const { runtime } = await renderTicket(TICKET);
  runtime.fileSharing.sharePdf.mockRejectedValue(new Error("Printing failed"));
  await pressButton("Share as PDF");
  expect(await screen.findByText("The PDF could not be created. Try again.")).toBeOnTheScreen();
});

test.each([
  ["downloads a linked ticket that is not stored yet", [TICKET], "Available offline"],
  ["says that a ticket is not found once the server has answered", [], "Ticket not found"],
])("%s", async (_behaviour, tickets, expectedText) => {
  mockFunction(listTicketsContract, () => ({ tickets, nextCursor: null }));
  await renderScreen("Ticket", { params: { ticketId: TICKET.id } });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
