import {
  createEntryCode,
  createQrPayload,
  DomainError,
  formatCode,
  getDoorEventContract,
  getDoorListContract,
  scanTicketContract,
  searchDoorAttendeesContract,
} from "@tamani/domain";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { Linking } from "react-native";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildTicket, buildUser } from "@test/builders";
import { buildDoorTicket, buildListPage } from "@test/doorBuilders";

jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(),
  };
});
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const event = buildEvent({ timeZone: "Africa/Porto-Novo" });
const ticket = buildTicket({ eventId: event.id });
const qrPayload = createQrPayload(ticket.id, ticket.qrSecret);
const entryCode = createEntryCode(ticket.id, ticket.qrSecret);
const usedTicket = buildDoorTicket(ticket, {
  status: "used",
  usedAt: Date.UTC(2026, 2, 6, 18, 42),
  gateName: "Gate B",
});
const requestPermission = jest.fn();

function setPermission(status, canAskAgain = true) {
  const permission = { status, granted: status === "granted", canAskAgain };
  useCameraPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
}

function renderScanner(options = {}) {
  return renderScreen("Scanner", {
    params: { eventId: event.id },
    member: buildUser(),
    ...options,
  });
}

async function openScanner() {
  const rendered = await renderScanner();
  await screen.findByText("Offline list updated just now");
  return rendered;
}

const queryCamera = () => screen.queryByTestId("camera", { includeHiddenElements: true });
const showCode = (data) => act(async () => queryCamera().props.onBarcodeScanned({ data }));
const disconnectNetwork = () => act(async () => onlineManager.setOnline(false));

async function enterCode(code) {
  await pressButton("Enter code");
  fireEvent.changeText(screen.getByLabelText("Ticket code"), code);
  await pressButton("Check ticket");
}

function mockAdmission() {
  return mockFunction(scanTicketContract, () => ({ outcome: "admitted", ticket: usedTicket }));
}

beforeEach(() => {
  setPermission("granted");
  mockFunction(getDoorEventContract, () => ({ event, soldCount: 1, serverTime: Date.now() }));
  mockFunction(getDoorListContract, () => buildListPage([ticket]));
});

test("a menu's code is invalid, and a ticket in view for 20 frames is admitted once", async () => {
  const scanTicket = mockAdmission();
  await openScanner();

  await showCode("https://example.com/menu");
  expect(await screen.findByText("Invalid")).toBeOnTheScreen();
  for (let frameIndex = 0; frameIndex < 20; frameIndex++) await showCode(qrPayload);

  expect(await screen.findByText("Admitted")).toBeOnTheScreen();
  expect(scanTicket).toHaveBeenCalledTimes(1);
  expect(notificationAsync.mock.calls).toEqual([["error"], ["success"]]);
});

test("a used ticket shows its gate, and its time in the event's time zone", async () => {
  mockFunction(scanTicketContract, () => ({ outcome: "alreadyUsed", ticket: usedTicket }));
  await openScanner();

  await showCode(qrPayload);

  expect(await screen.findByText("Already used at 19:42")).toBeOnTheScreen();
  expect(screen.getByText("First scan: Gate B · Fri 6 Mar")).toBeOnTheScreen();
});

test("an invalid ticket shows the reason", async () => {
  mockFunction(scanTicketContract, () => ({
    outcome: "invalid",
    reason: "otherEvent",
    ticket: null,
  }));
  await openScanner();

  await showCode(qrPayload);

  expect(await screen.findByText("This ticket is for another event.")).toBeOnTheScreen();
});

test("offline, a code typed in lower case is admitted from the list and queued", async () => {
  await openScanner();
  await disconnectNetwork();

  await enterCode(formatCode(entryCode).toLowerCase());

  expect(await screen.findByText("Admitted")).toBeOnTheScreen();
  expect(screen.getByText("1 to sync")).toBeOnTheScreen();
  expect(screen.getByText(/can still pass at another gate/)).toBeOnTheScreen();
});

test("offline, a code that is not listed says when the list was downloaded", async () => {
  await openScanner();
  await disconnectNetwork();

  await enterCode("000000000000");

  expect(
    await screen.findByText(/not in the list downloaded on .+ at \d\d:\d\d/),
  ).toBeOnTheScreen();
});

test("a late admission replaces the refusal of a code that is not listed", async () => {
  let deliverVerdict;
  mockFunction(scanTicketContract, () => new Promise((resolve) => (deliverVerdict = resolve)));
  await openScanner();
  await enterCode("000000000000");
  await screen.findByText(/not in the list downloaded/, {}, { timeout: 10_000 });

  await act(async () => deliverVerdict({ outcome: "admitted", ticket: usedTicket }));

  expect(await screen.findByText("Admitted")).toBeOnTheScreen();
});

test("a code of the wrong length is explained and not sent", async () => {
  const scanTicket = mockAdmission();
  await openScanner();

  await enterCode("7KQ2");

  expect(await screen.findByText(/has 12 letters and digits/)).toBeOnTheScreen();
  expect(scanTicket).not.toHaveBeenCalled();
});

test("without a complete list, a failed scan is retried with the same scan id", async () => {
  mockFunction(getDoorListContract, () => new Promise(() => {}));
  const scanTicket = mockAdmission().mockRejectedValueOnce(new DomainError("NETWORK"));
  await renderScanner();
  await screen.findByText("Downloading the list · 0 / 1");
  await showCode(qrPayload);

  await pressButton("Try again");

  expect(await screen.findByText("Admitted")).toBeOnTheScreen();
  expect(scanTicket.mock.calls[1]).toEqual(scanTicket.mock.calls[0]);
});

test("a list with no sold ticket to count shows no progress", async () => {
  mockFunction(getDoorEventContract, () => ({ event, soldCount: 0, serverTime: Date.now() }));
  mockFunction(getDoorListContract, () => new Promise(() => {}));

  await renderScanner();

  expect(await screen.findByText("Downloading the list")).toBeOnTheScreen();
});

test("a network that carries no data counts as offline", async () => {
  await openScanner();
  await disconnectNetwork();
  mockFunction(getDoorEventContract, () => Promise.reject(new DomainError("NETWORK")));

  await act(async () => onlineManager.setOnline(true));

  expect(await screen.findByText(/can still pass at another gate/)).toBeOnTheScreen();
});

test("the gate's name goes with each scan", async () => {
  const scanTicket = mockAdmission();
  await openScanner();
  await pressButton("Name this gate");
  fireEvent.changeText(screen.getByLabelText("Gate name"), " Gate  C ");
  await pressButton("Save");
  await screen.findByText("Gate C");

  await enterCode(entryCode);

  await screen.findByText("Admitted");
  expect(scanTicket).toHaveBeenCalledWith(expect.objectContaining({ gateName: "Gate C" }));
});

test("a holder found by search can be admitted", async () => {
  const scanTicket = mockAdmission();
  const attendee = { ...buildDoorTicket(ticket), id: ticket.id, phoneSuffix: "0001" };
  mockFunction(searchDoorAttendeesContract, ({ cursor }) =>
    cursor ? { attendees: [attendee], nextCursor: null } : { attendees: [], nextCursor: "next" },
  );
  await openScanner();
  await pressButton("Search");
  fireEvent.changeText(screen.getByLabelText("Name or phone"), "kone");

  await pressButton("Admit Awa Koné");

  expect(await screen.findByText("Admitted")).toBeOnTheScreen();
  expect(scanTicket.mock.lastCall[0].code).toEqual({ kind: "ticketId", value: ticket.id });
});

test("a search says when its next page fails", async () => {
  const attendee = { ...buildDoorTicket(ticket), id: ticket.id, phoneSuffix: "0001" };
  mockFunction(searchDoorAttendeesContract, ({ cursor }) => {
    if (cursor) throw new DomainError("INTERNAL");
    return { attendees: [attendee], nextCursor: "next" };
  });
  await openScanner();
  await pressButton("Search");
  fireEvent.changeText(screen.getByLabelText("Name or phone"), "kone");

  await pressButton("Show more");

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
});

test("the torch button lights the torch", async () => {
  await openScanner();

  await pressButton("Turn the torch on");

  expect(queryCamera().props.enableTorch).toBe(true);
});

test("the camera stops while another screen is on top", async () => {
  const { navigation } = await openScanner();

  await act(async () => navigation.navigate("Favorites"));

  expect(queryCamera()).toBeNull();
});

test.each(["undetermined", "denied"])("a permission that is %s can be asked", async (status) => {
  setPermission(status);
  await openScanner();

  await pressButton("Allow the camera");

  expect(requestPermission).toHaveBeenCalled();
});

test("a permission denied for good leads to the settings and leaves manual entry", async () => {
  setPermission("denied", false);
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openScanner();

  await pressButton("Open settings");

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Enter code" })).toBeOnTheScreen();
});

test("a result replaces the camera's explanation and keeps its button", async () => {
  setPermission("denied");
  mockAdmission();
  await openScanner();

  await enterCode(entryCode);

  await screen.findByText("Admitted");
  expect(screen.queryByText("Camera not allowed")).toBeNull();
  expect(screen.getByRole("button", { name: "Allow the camera" })).toBeOnTheScreen();
});

test("a camera that fails to start can be restarted", async () => {
  await openScanner();
  await act(async () => queryCamera().props.onMountError());

  await pressButton("Restart the camera");

  expect(queryCamera()).not.toBeNull();
});

test("access that is revoked while scanning closes the scanner", async () => {
  mockAdmission().mockRejectedValue(new DomainError("FORBIDDEN"));
  await openScanner();

  await showCode(qrPayload);

  expect(await screen.findByText("No access to this scanner")).toBeOnTheScreen();
});

test("offline without a list, the scanner says how to get one", async () => {
  await renderScanner({ isOnline: false });

  expect(await screen.findByText("List not downloaded")).toBeOnTheScreen();
});

test("a guest is asked to sign in", async () => {
  await renderScanner({ member: undefined });

  expect(await screen.findByText("Sign in to scan")).toBeOnTheScreen();
});
