import { DomainError, getReceiptContract } from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { storeTickets } from "@test/app/wallet";
import { buildOrder, buildTicket } from "@test/builders";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

function renderReceipt(overrides = {}, tickets = []) {
  const order = buildOrder({ id: "order", status: "paid", ...overrides });
  mockFunction(getReceiptContract, () => ({
    order,
    payerPhone: "+2250501234567",
    operatorReference: "4100223344",
  }));
  return renderScreen("Receipt", { params: { orderId: order.id }, prepare: storeTickets(tickets) });
}

test("shows the operator's reference", async () => {
  await renderReceipt();
  expect(await screen.findByText("4100223344")).toBeOnTheScreen();
});

test.each([
  [
    { status: "refund_pending", refundReason: "LATE_PAYMENT" },
    /too late\. Your refund is on its way/,
  ],
  [{ status: "refunded", refundReason: "CANCELLED" }, /cancelled\. The amount was sent back/],
  [{ status: "expired", refundReason: "CANCELLED" }, /cancelled\. Any payment .+ refunded/],
  [{ status: "expired", isUnderReview: true }, /Our team is checking it/],
  [{ amountXof: 0, operator: null }, /This order is free/],
])("explains an order with %j", async (overrides, expectedText) => {
  await renderReceipt(overrides);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("passes the order reference to support", async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderReceipt({ id: "A1b2C3" });
  await pressButton("Get help");
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:support@example\.com\?body=Hello%2C\S+A1b2C3/),
  );
});

test("opens the order's tickets", async () => {
  await renderReceipt({}, [buildTicket({ orderId: "order" })]);
  await pressButton(/my tickets/i);
  expect(await screen.findByText("Available offline")).toBeOnTheScreen();
});

test("says that someone else's receipt is not found", async () => {
  mockFunction(getReceiptContract, () => Promise.reject(new DomainError("NOT_FOUND")));
  await renderScreen("Receipt", { params: { orderId: "foreign" } });
  expect(await screen.findByText("Receipt not found")).toBeOnTheScreen();
});
