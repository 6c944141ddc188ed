import { DomainError, HOUR_MS, listTicketsContract, MINUTE_MS } from "@tamani/domain";
import { mockFunction, setDocument } from "@test/app/backend";
import { buildAttempt, mockOrderFunctions, setOrder, storeAttempt } from "@test/app/orders";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildOrder, buildTicket, buildTicketType, buildUser } from "@test/builders";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getStoredAttempts } from "@/lib/orders/attempts";

const PAYMENT_URL = "https://pay.wave.com/c/1";

let functions;

function renderPayment(orderOverrides, options) {
  setOrder(buildOrder({ id: "order", ...orderOverrides }));
  return renderScreen("Payment", {
    params: { orderId: "order" },
    prepare: storeAttempt(),
    ...options,
  });
}

beforeEach(() => {
  functions = mockOrderFunctions({ paymentUrl: PAYMENT_URL });
});

describe("a pending order", () => {
  test("the countdown follows the server's clock", async () => {
    const serverTime = Date.now() - 5 * HOUR_MS;
    const times = { createdAt: serverTime - MINUTE_MS, expiresAt: serverTime + 8.9 * MINUTE_MS };
    functions.refreshOrder.mockResolvedValue({ order: buildOrder(times), serverTime });
    await renderPayment(times);
    expect(await screen.findByText(/^8:\d\d$/)).toBeOnTheScreen();
  });

  test("the Wave page can be reopened", async () => {
    await renderPayment({ operator: "wave" });
    await pressButton("Open Wave");
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL));
  });

  test("an unstarted payment waits for a press", async () => {
    await renderPayment({ isPaymentStarted: false });
    await screen.findByText("Payment not started");
    expect(functions.startPayment).not.toHaveBeenCalled();
    await pressButton("Pay now");
    expect(await screen.findByText("Approve on your phone")).toBeOnTheScreen();
  });

  test("a check finds the outcome that the listener missed", async () => {
    await renderPayment({});
    await screen.findByText("left");
    const order = buildOrder({ id: "order", status: "failed", failureCode: "DECLINED" });
    functions.refreshOrder.mockResolvedValue({ order, serverTime: Date.now() });
    await pressButton("I already paid");
    expect(await screen.findByText("Payment declined")).toBeOnTheScreen();
  });

  test("a check that finds nothing says so", async () => {
    await renderPayment({});
    await pressButton("I already paid");
    expect(await screen.findByText(/hasn’t confirmed yet/)).toBeOnTheScreen();
  });
});

describe("an outcome", () => {
  test.each([
    ["Payment declined", { status: "failed", failureCode: "DECLINED" }],
    ["Insufficient funds", { status: "failed", failureCode: "INSUFFICIENT_FUNDS" }],
    ["MTN MoMo is unavailable", { status: "failed", failureCode: "OPERATOR_UNAVAILABLE" }],
    ["Order expired", { status: "expired" }],
  ])("%s offers a retry", async (title, order) => {
    await renderPayment(order);
    await screen.findByText(title);
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  test.each([
    ["Payment under review", { status: "expired", isUnderReview: true }],
    ["Refund in progress", { status: "refund_pending", refundReason: "LATE_PAYMENT" }],
    ["Order cancelled", { status: "expired", refundReason: "CANCELLED" }],
    ["Order refunded", { status: "refunded" }],
  ])("%s offers no retry", async (title, order) => {
    await renderPayment(order);
    await screen.findByText(title);
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  test("an unusable account offers to change the order first", async () => {
    const order = { status: "failed", failureCode: "ACCOUNT_NOT_USABLE" };
    await renderPayment(order, { prepare: storeAttempt() });
    const [firstButton] = await screen.findAllByRole("button", { name: /Try again|Change the/ });
    expect(firstButton).toHaveAccessibleName("Change the order");
  });

  test("a retry sends the same values under a new key", async () => {
    const attempt = buildAttempt();
    await renderPayment({ status: "expired" }, { prepare: storeAttempt(attempt) });
    await pressButton("Try again");
    await screen.findByText("Approve on your phone");
    const [request] = functions.createOrder.mock.calls[0];
    expect(request).toMatchObject(attempt.values);
    expect(request.idempotencyKey).not.toBe(attempt.idempotencyKey);
  });

  test("an outcome that was shown is recorded on the device", async () => {
    const { runtime } = await renderPayment({ status: "expired" });
    await waitFor(() =>
      expect(runtime.deviceStore.get(getStoredAttempts(null))[0].isOutcomeShown).toBe(true),
    );
  });

  test("an order of another device is not found", async () => {
    functions.refreshOrder.mockRejectedValue(new DomainError("NOT_FOUND"));
    await renderPayment({});
    expect(await screen.findByText("Order not found")).toBeOnTheScreen();
  });

  test("Ticket replaces a paid order only once its tickets are stored", async () => {
    let respond;
    const response = new Promise((resolve) => (respond = resolve));
    mockFunction(listTicketsContract, () => response);
    const { navigation } = await renderPayment({ status: "paid" });
    await screen.findByText("Your tickets are on their way");
    await act(async () => respond({ tickets: [buildTicket({ id: "ticket" })], nextCursor: null }));
    await waitFor(() =>
      expect(navigation.getRootState().routes).toMatchObject([
        { name: "Ticket", params: { ticketId: "ticket" } },
      ]),
    );
  });
});

test("a paid order opened above Checkout and Ticket leaves one Ticket above the tabs", async () => {
  setDocument("events/event", buildEvent({ id: "event" }));
  setDocument("events/event/ticketTypes/standard", buildTicketType());
  setOrder(buildOrder({ id: "order", status: "paid" }));
  mockFunction(listTicketsContract, () => ({ tickets: [buildTicket()], nextCursor: null }));
  const { navigation } = await renderScreen("Home");
  act(() => navigation.navigate("Ticket", { ticketId: "earlier" }));
  act(() => navigation.navigate("Checkout", { eventId: "event" }));
  await pressButton("Continue");
  act(() => navigation.navigate("Payment", { orderId: "order" }));
  await waitFor(() =>
    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(["Tabs", "Ticket"]),
  );
});

describe("at launch", () => {
  test("a pending order resumes without starting its payment", async () => {
    setOrder(buildOrder({ id: "order", isPaymentStarted: false }));
    await renderScreen("Home", { prepare: storeAttempt() });
    await screen.findByText("Payment not started");
    expect(functions.startPayment).not.toHaveBeenCalled();
  });

  test("a guest's pending order resumes after signing in", async () => {
    setOrder(buildOrder({ id: "order" }));
    const { navigation } = await renderScreen("Home", {
      member: buildUser(),
      prepare: storeAttempt(),
    });
    expect(navigation.getCurrentRoute().name).toBe("Payment");
  });

  test.each([
    ["whose outcome was shown", { isOutcomeShown: true }],
    ["that the server never answered", { orderId: null }],
    ["older than a day", { createdAt: Date.now() - 25 * HOUR_MS }],
  ])("an attempt %s does not resume", async (_condition, overrides) => {
    const prepare = storeAttempt(buildAttempt(overrides));
    const { navigation } = await renderScreen("Home", { prepare });
    expect(navigation.getCurrentRoute().name).toBe("Home");
    expect(functions.createOrder).not.toHaveBeenCalled();
  });
});
