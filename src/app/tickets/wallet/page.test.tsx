import { DomainError, listOrdersContract, listTicketsContract } from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { storeTickets } from "@test/app/wallet";
import { buildOrder, buildTicket, createId } from "@test/builders";
import { screen } from "@testing-library/react-native";

function renderHistory(orders) {
  mockFunction(listOrdersContract, () => ({ orders, nextCursor: null }));
  return renderScreen("Wallet", { params: { section: "history" } });
}

test("opens a stored ticket while offline", async () => {
  await renderScreen("Wallet", {
    isOnline: false,
    prepare: storeTickets([buildTicket(), buildTicket()]),
  });
  await pressButton("Nuit du Zouglou, 2 tickets, Standard, Valid");
  expect(await screen.findByText("Ticket 1 of 2")).toBeOnTheScreen();
});

test("offers recovery by SMS when there is no ticket", async () => {
  mockFunction(listTicketsContract, () => ({ tickets: [], nextCursor: null }));
  await renderScreen("Wallet");
  await pressButton("Recover my tickets by SMS");
  expect(await screen.findByText("New phone?")).toBeOnTheScreen();
});

test("does not call the wallet empty before the server has answered", async () => {
  await renderScreen("Wallet");
  expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  expect(screen.queryByText("No upcoming tickets")).toBeNull();
});

test("keeps the stored tickets and says so when the sync fails", async () => {
  mockFunction(listTicketsContract, () => Promise.reject(new DomainError("NETWORK")));
  await renderScreen("Wallet", { prepare: storeTickets([buildTicket()]) });
  expect(await screen.findByText(/This list could not be updated/)).toBeOnTheScreen();
  expect(screen.getByText("Nuit du Zouglou")).toBeOnTheScreen();
});

test("renders only the visible rows of 1,000 tickets", async () => {
  const tickets = Array.from({ length: 1000 }, () => buildTicket({ orderId: createId() }));
  await renderScreen("Wallet", { prepare: storeTickets(tickets) });
  expect((await screen.findAllByText("1 ticket")).length).toBeLessThan(30);
});

test("shows an order's date, event, amount, operator and status in History", async () => {
  await renderHistory([buildOrder({ status: "paid", createdAt: Date.UTC(2027, 2, 6, 12) })]);
  expect(
    await screen.findByRole("button", {
      name: /^Nuit du Zouglou, 2 × Standard, 6 Mar 2027 · MTN MoMo, 10,000\sF\sCFA, Paid$/,
    }),
  ).toBeOnTheScreen();
});

test("shows a vote order in History", async () => {
  const voteFields = { competitionId: "c", contestantId: "a", votePackId: "p", receiptCode: null };
  await renderHistory([buildOrder({ kind: "vote", itemName: "Aya", quantity: 10, ...voteFields })]);
  expect(await screen.findByText("10 votes for Aya")).toBeOnTheScreen();
});

test.each([
  ["pending", "Payment"],
  ["paid", "Receipt"],
])("opens a %s order on the %s screen", async (status, routeName) => {
  const order = buildOrder({ status });
  const { navigation } = await renderHistory([order]);
  await pressButton(/Nuit du Zouglou/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: routeName,
    params: { orderId: order.id },
  });
});

test("shows History again after a restart without a connection", async () => {
  await renderHistory([buildOrder({ status: "refunded" })]);
  await screen.findByText("Refunded");
  await screen.unmountAsync();
  await renderScreen("Wallet", { params: { section: "history" }, isOnline: false });
  expect(await screen.findByText("Refunded")).toBeOnTheScreen();
});
