import { buildTicket, createId } from "@test/builders";
import { createWalletRows } from "./walletRows";

const NOW = 100;

function buildEventTicket(eventId, startsAt, overrides = {}) {
  const event = { ...buildTicket().event, startsAt, endsAt: startsAt + 10 };
  return buildTicket({ eventId, event, orderId: createId(), ...overrides });
}

test.each([
  ["upcoming", ["running", "later"]],
  ["past", ["justEnded", "earlier"]],
])("lists the %s events nearest first", (period, expectedEventIds) => {
  const tickets = Object.entries({ later: 200, earlier: 10, running: 95, justEnded: 90 }).map(
    ([eventId, startsAt]) => buildEventTicket(eventId, startsAt),
  );
  expect(createWalletRows(tickets, period, NOW).map(({ ticket }) => ticket.eventId)).toEqual(
    expectedEventIds,
  );
});

test("keeps an event's orders together when another event starts at the same time", () => {
  const tickets = ["a", "b", "a"].map((eventId) => buildEventTicket(eventId, 200));
  expect(createWalletRows(tickets, "upcoming", NOW)).toMatchObject([
    { ticket: { eventId: "a" }, isFirstOfEvent: true, isLastOfEvent: false },
    { ticket: { eventId: "a" }, isFirstOfEvent: false, isLastOfEvent: true },
    { ticket: { eventId: "b" }, isFirstOfEvent: true, isLastOfEvent: true },
  ]);
});

test("opens an order on its first valid ticket", () => {
  const tickets = ["used", "valid", "valid"].map((status) =>
    buildEventTicket("a", 200, { orderId: "order", status }),
  );
  expect(createWalletRows(tickets, "upcoming", NOW)).toMatchObject([
    { ticket: tickets[1], ticketCount: 3 },
  ]);
});
