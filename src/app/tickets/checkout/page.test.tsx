import { DomainError } from "@tamani/domain";
import { setDocument } from "@test/app/backend";
import { buildAttempt, mockOrderFunctions, setOrder, storeAttempt } from "@test/app/orders";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildOrder, buildTicketType, buildUser } from "@test/builders";
import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

const REVIEW_PARAMS = { eventId: "event", ticketTypeId: "standard", quantity: "2" };
const PROMPT_TITLE = "Approve on your phone";

let functions;

function setTicketType(overrides) {
  setDocument("events/event/ticketTypes/standard", buildTicketType(overrides));
}

async function renderReview(options) {
  const result = await renderScreen("Checkout", { params: REVIEW_PARAMS, ...options });
  await screen.findByRole("radio", { name: "MTN MoMo" });
  return result;
}

async function renderFilledReview(phone = "05 01 23 45 67") {
  const result = await renderReview();
  fireEvent.press(screen.getByRole("radio", { name: "MTN MoMo" }));
  fireEvent.changeText(screen.getByLabelText("MTN MoMo number"), phone);
  fireEvent.changeText(screen.getByLabelText("Name on the tickets"), " Awa  Koné ");
  return result;
}

function getSentKeys() {
  return functions.createOrder.mock.calls.map(([request]) => request.idempotencyKey);
}

beforeEach(() => {
  setDocument("events/event", buildEvent({ id: "event" }));
  setTicketType({});
  functions = mockOrderFunctions();
});

describe("choosing tickets", () => {
  test("the quantity stops at the remaining stock", async () => {
    setTicketType({ capacity: 2 });
    await renderScreen("Checkout", { params: { eventId: "event" } });
    await pressButton("Add a ticket");
    expect(screen.getByText("10,000 F CFA")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add a ticket" })).toBeDisabled();
  });

  test("a ticket type that sells out during the review disables payment", async () => {
    await renderReview();
    act(() => setTicketType({ allocatedCount: 100 }));
    await screen.findByText(/This ticket is sold out/);
    expect(screen.getByRole("button", { name: "Pay" })).toBeDisabled();
  });

  test("a price change is announced with the new total", async () => {
    await renderReview();
    act(() => setTicketType({ priceXof: 6000 }));
    expect(await screen.findByText(/The new total is 12,000/)).toBeOnTheScreen();
  });

  test.each([
    ["Event cancelled", buildEvent({ id: "event", status: "cancelled" })],
    ["Sales have ended", buildEvent({ id: "event", endsAt: 1 })],
    ["Event not found", null],
  ])("%s replaces the form", async (title, event) => {
    setDocument("events/event", event);
    await renderScreen("Checkout", { params: REVIEW_PARAMS });
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test("buying is disabled offline, with the reason", async () => {
    await renderScreen("Checkout", { params: REVIEW_PARAMS, isOnline: false });
    await screen.findByText("Buying needs an internet connection.");
    expect(screen.getByRole("button", { name: "Pay" })).toBeDisabled();
  });

  test("the operators show no endless skeleton offline", async () => {
    await renderScreen("Checkout", { params: REVIEW_PARAMS, isOnline: false });
    await screen.findByLabelText("Mobile money number");
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  test("a pending order for the same event shows a warning", async () => {
    setOrder(buildOrder({ id: "order" }));
    await renderReview({ prepare: storeAttempt() });
    expect(screen.getByText("A payment is already pending")).toBeOnTheScreen();
  });
});

describe("the form", () => {
  test("back returns to the first step and keeps the typed values", async () => {
    const { navigation } = await renderScreen("Home");
    act(() => navigation.navigate("Checkout", REVIEW_PARAMS));
    fireEvent.changeText(await screen.findByLabelText("Name on the tickets"), "Awa");
    act(() => navigation.goBack());
    await pressButton("Continue");
    expect(await screen.findByDisplayValue("Awa")).toBeOnTheScreen();
  });

  test("an invalid number is explained and nothing is sent", async () => {
    await renderFilledReview("01 23 45 67");
    await pressButton("Pay");
    await screen.findByText(/10 digits/);
    expect(functions.createOrder).not.toHaveBeenCalled();
  });

  test("an international number selects its country and that country's operators", async () => {
    await renderFilledReview("+221 77 123 45 67");
    await screen.findByText(/\+221$/);
    expect(screen.queryByRole("radio", { name: "MTN MoMo" })).toBeNull();
    expect(screen.getByRole("radio", { name: "Wave" })).not.toBeChecked();
  });

  test("an international number takes its national form when the field loses the focus", async () => {
    await renderFilledReview("00221771234567");
    const input = await screen.findByLabelText("Mobile money number");
    await fireEventAsync(input, "blur");
    expect(input).toHaveDisplayValue("77 123 45 67");
  });

  test("the last operator, phone and name are filled in", async () => {
    await renderReview({ prepare: storeAttempt(buildAttempt({ isOutcomeShown: true })) });
    expect(screen.getByLabelText("MTN MoMo number")).toHaveDisplayValue("05 01 23 45 67");
    expect(screen.getByLabelText("Name on the tickets")).toHaveDisplayValue("Awa Koné");
  });

  test("the holder's phone is sent when someone else pays", async () => {
    await renderFilledReview();
    fireEvent.press(screen.getByRole("switch", { name: "Someone else is paying" }));
    fireEvent.changeText(screen.getByLabelText("Your own number"), "0707070707");
    await pressButton("Pay");
    await screen.findByText(PROMPT_TITLE);
    expect(functions.createOrder.mock.calls[0][0]).toMatchObject({
      item: { holderName: "Awa Koné", holderPhone: "+2250707070707" },
      payment: { operator: "mtn", payerPhone: "+2250501234567" },
    });
  });
});

describe("submitting", () => {
  test("a double tap sends one key and starts one payment", async () => {
    await renderFilledReview();
    const button = screen.getByRole("button", { name: "Pay" });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText(PROMPT_TITLE);
    expect(new Set(getSentKeys()).size).toBe(1);
    expect(functions.startPayment).toHaveBeenCalledTimes(1);
  });

  test("after a lost response the key repeats, even if the order took the last tickets", async () => {
    functions.createOrder.mockImplementationOnce(async () => {
      setTicketType({ allocatedCount: 100 });
      throw new DomainError("NETWORK");
    });
    await renderFilledReview();
    await pressButton("Pay");
    await screen.findByText(/connection/);
    await pressButton("Pay");
    await screen.findByText(PROMPT_TITLE);
    expect(getSentKeys()).toEqual([getSentKeys()[0], getSentKeys()[0]]);
  });

  test("the key of an unanswered attempt survives a restart", async () => {
    const attempt = buildAttempt({ orderId: null });
    await renderReview({ prepare: storeAttempt(attempt) });
    await pressButton("Pay");
    await screen.findByText(PROMPT_TITLE);
    expect(getSentKeys()).toEqual([attempt.idempotencyKey]);
  });

  test("a repeated key whose order expired unstarted is replaced", async () => {
    const order = buildOrder({ status: "expired", isPaymentStarted: false });
    functions.createOrder.mockResolvedValueOnce({ order, serverTime: Date.now() });
    await renderReview({ prepare: storeAttempt(buildAttempt({ orderId: null })) });
    await pressButton("Pay");
    await screen.findByText(PROMPT_TITLE);
    expect(new Set(getSentKeys()).size).toBe(2);
  });

  test("no order is sent when the key cannot be stored", async () => {
    const { runtime } = await renderFilledReview();
    jest.spyOn(runtime.deviceStore, "update").mockRejectedValue(new DomainError("STORAGE_FAILED"));
    await pressButton("Pay");
    await screen.findByText(/space/);
    expect(functions.createOrder).not.toHaveBeenCalled();
  });

  test("a buyer who goes back before the order is created is not debited", async () => {
    let respond;
    functions.createOrder.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
    await renderFilledReview();
    await pressButton("Pay");
    await waitFor(() => expect(functions.createOrder).toHaveBeenCalled());
    await pressButton("Edit the order");
    const order = buildOrder({ isPaymentStarted: false });
    await act(async () => respond({ order, serverTime: Date.now() }));
    await screen.findByText("A payment is already pending");
    expect(functions.startPayment).not.toHaveBeenCalled();
  });

  test("the server's new price is charged only after a second press", async () => {
    functions.createOrder.mockRejectedValueOnce(
      new DomainError("PRICE_CHANGED", { amountXof: 12_000 }),
    );
    await renderFilledReview();
    await pressButton("Pay");
    await screen.findByText(/The new total is 12,000/);
    await pressButton("Pay");
    await screen.findByText(PROMPT_TITLE);
    const amounts = functions.createOrder.mock.calls.map(([request]) => request.displayedAmountXof);
    expect(amounts).toEqual([10_000, 12_000]);
  });
});

describe("free tickets", () => {
  beforeEach(() => setTicketType({ priceXof: 0 }));

  test("a guest is sent to sign in", async () => {
    const { navigation } = await renderScreen("Checkout", { params: REVIEW_PARAMS });
    await pressButton("Sign in");
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("SignIn"));
  });

  test("a member reserves under the account's name, with no payment", async () => {
    await renderScreen("Checkout", { params: REVIEW_PARAMS, member: buildUser() });
    await pressButton("Reserve");
    await screen.findByText("Your tickets are on their way");
    expect(functions.createOrder.mock.calls[0][0]).toMatchObject({
      item: { holderName: "Awa Koné" },
      payment: null,
    });
    expect(functions.startPayment).not.toHaveBeenCalled();
  });
});
