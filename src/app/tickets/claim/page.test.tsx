import {
  claimTicketsContract,
  DomainError,
  listTicketsContract,
  requestClaimCodeContract,
} from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildTicket } from "@test/builders";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { STORED_CITY } from "@/lib/discovery/selectedCity";

const PHONE = "+2250501234567";

async function submitField(label, text, buttonName) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton(buttonName);
}

async function submitPhone({
  purpose = "recovery",
  phone = "05 01 23 45 67",
  buttonName = "Send me a code",
  respond = () => ({}),
} = {}) {
  const requestCode = mockFunction(requestClaimCodeContract, respond);
  await renderScreen("Claim", { params: { purpose } });
  await submitField("Phone number", phone, buttonName);
  return requestCode;
}

async function submitCode(code, respond) {
  const claimTickets = mockFunction(claimTicketsContract, respond);
  await submitPhone();
  await submitField("8-digit code", code, "Get my tickets");
  return claimTickets;
}

test("requests a code for the number as typed", async () => {
  const requestCode = await submitPhone();
  await screen.findByText("Enter the code");
  expect(requestCode.mock.calls).toEqual([[{ phone: PHONE, purpose: "recovery", locale: "en" }]]);
});

test("reads a national number in the country of the selected city", async () => {
  const requestCode = mockFunction(requestClaimCodeContract, () => ({}));
  await renderScreen("Claim", {
    params: { purpose: "recovery" },
    prepare: ({ deviceStore }) =>
      deviceStore.set(STORED_CITY, { cityId: "cotonou", source: "picker" }),
  });
  await submitField("Phone number", "01 97 12 34 56", "Send me a code");
  await screen.findByText("Enter the code");
  expect(requestCode.mock.calls).toMatchObject([[{ phone: "+2290197123456" }]]);
});

test("back returns from the code to the typed number", async () => {
  const { navigation } = await renderScreen("Home");
  act(() => navigation.navigate("Claim", { purpose: "transfer" }));
  await submitField("Phone number", "+221 77 123 45 67", "I already have a code");
  await screen.findByText("Enter the code");
  act(() => navigation.goBack());
  expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("77 123 45 67");
});

test("requests nothing for an invalid number", async () => {
  const requestCode = await submitPhone({ phone: "05 01" });
  expect(await screen.findByText(/This number isn’t valid/)).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

test("keeps the number when too many codes were requested", async () => {
  await submitPhone({ respond: () => Promise.reject(new DomainError("TOO_MANY_CLAIM_CODES")) });
  expect(await screen.findByText(/Too many codes requested/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("05 01 23 45 67");
});

test("delays a second request, which would replace the code on its way", async () => {
  await submitPhone();
  expect(await screen.findByRole("button", { name: /Send a new code in/ })).toBeDisabled();
});

test("sends a transfer's recipient a new code only on request", async () => {
  const requestCode = await submitPhone({
    purpose: "transfer",
    buttonName: "I already have a code",
  });
  await pressButton("Send a new code");
  await screen.findByText("New code requested");
  expect(requestCode.mock.calls).toEqual([[{ phone: PHONE, purpose: "transfer", locale: "en" }]]);
});

test("claims the tickets with a code typed in groups", async () => {
  const claimTickets = await submitCode("0123 4567", () => ({ ticketCount: 2 }));
  expect(await screen.findByText("2 tickets added")).toBeOnTheScreen();
  expect(claimTickets).toHaveBeenCalledWith({ phone: PHONE, code: "01234567" });
});

test("spends no attempt on a code that is too short", async () => {
  const claimTickets = await submitCode("0123", () => ({ ticketCount: 2 }));
  expect(await screen.findByText(/Enter the 8 digits/)).toBeOnTheScreen();
  expect(claimTickets).not.toHaveBeenCalled();
});

test.each([
  ["INVALID_CLAIM_CODE", /This code is wrong/],
  ["NETWORK", /connection/],
])("explains %s and keeps the typed code", async (errorCode, expectedText) => {
  await submitCode("01234567", () => Promise.reject(new DomainError(errorCode)));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText("8-digit code")).toHaveDisplayValue("01234567");
});

test("says so when the code has no ticket left to move", async () => {
  await submitCode("01234567", () => ({ ticketCount: 0 }));
  expect(await screen.findByText("No tickets to add")).toBeOnTheScreen();
});

test("shows the wallet as loading, not empty, until the claimed tickets arrive", async () => {
  mockFunction(listTicketsContract, () => ({ tickets: [], nextCursor: null }));
  mockFunction(claimTicketsContract, () => ({ ticketCount: 1 }));
  await renderScreen("Wallet");
  await pressButton("Receive a ticket");
  const responders = [];
  mockFunction(listTicketsContract, () => new Promise((resolve) => responders.push(resolve)));
  await submitField("Phone number", PHONE, "I already have a code");
  await submitField("8-digit code", "01234567", "Get my tickets");
  await pressButton("See my tickets");
  expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  responders.at(-1)({ tickets: [buildTicket()], nextCursor: null });
  expect(await screen.findByText("Nuit du Zouglou")).toBeOnTheScreen();
});
