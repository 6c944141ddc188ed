import {
  cancelEventContract,
  DomainError,
  getEventJobProgressContract,
  previewEventCancellationContract,
} from "@tamani/domain";
import { mockFunction, setDocument } from "@test/app/backend";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildTicketType, buildUser, START_TIME } from "@test/builders";
import { screen } from "@testing-library/react-native";

function setEvent(overrides = {}) {
  setDocument("events/event", buildEvent({ id: "event", ...overrides }));
}

async function renderDetails(overrides = {}) {
  setEvent(overrides);
  setDocument("events/event/ticketTypes/standard", buildTicketType({ allocatedCount: 65 }));
  const member = buildUser({ id: "organizer", isOrganizer: true });
  await renderScreen("EventWorkspace", { member, params: { eventId: "event" } });
  await pressControl("Details", "radio");
}

async function openCancelSheet() {
  mockFunction(previewEventCancellationContract, () => ({
    holderCount: 60,
    refundXof: 300_000,
    pendingCount: 5,
  }));
  await renderDetails();
  await pressButton("Cancel event");
  await screen.findByText("Ticket holders affected");
}

test("a published event shows the stock of each ticket type", async () => {
  await renderDetails();

  expect(await screen.findByText("65 of 100 taken")).toBeVisible();
});

test("an event that has ended can be neither edited nor cancelled", async () => {
  await renderDetails({ endsAt: START_TIME - 1 });

  await screen.findByText("Ended");
  expect(screen.queryByRole("button", { name: /Edit event|Cancel event/ })).toBeNull();
});

test("the confirmation states the holders and the money affected", async () => {
  await openCancelSheet();

  expect(screen.getByText("60")).toBeOnTheScreen();
  expect(screen.getByText("300,000 F CFA")).toBeOnTheScreen();
});

test("cancelling waits for the figures", async () => {
  await renderDetails();

  await pressButton("Cancel event");

  expect(screen.getByRole("button", { name: "Cancel permanently" })).toBeDisabled();
});

test("a refused cancellation shows its cause in the sheet", async () => {
  mockFunction(cancelEventContract, () => Promise.reject(new DomainError("EVENT_ALREADY_ENDED")));
  await openCancelSheet();

  await pressButton("Cancel permanently");

  expect(await screen.findByText("This event has ended.")).toBeOnTheScreen();
});

test("a cancellation shows its progress until it is complete", async () => {
  mockFunction(cancelEventContract, () => {
    setEvent({ status: "cancelled" });
    return {};
  });
  mockFunction(getEventJobProgressContract, () => ({
    phase: "done",
    ticketCount: 65,
    processedCount: 60,
  })).mockResolvedValueOnce({ phase: "tickets", ticketCount: 65, processedCount: 13 });
  await openCancelSheet();

  await pressButton("Cancel permanently");

  expect(await screen.findByText("Cancellation in progress")).toBeVisible();
  expect(await screen.findByText("Cancellation complete")).toBeVisible();
});
