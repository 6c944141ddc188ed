import AsyncStorage from "@react-native-async-storage/async-storage";
import { setDocument } from "@test/app/backend";
import { createPushDouble } from "@test/app/pushDouble";
import { createTestRuntime, renderScreen } from "@test/app/renderScreen";
import { createTestServices } from "@test/app/services";
import { storeTickets } from "@test/app/wallet";
import { buildEvent, buildTicket } from "@test/builders";
import { DAY_MS } from "@tamani/domain";
import { renderAsync, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createApp, loadRuntime } from "./App";

jest.mock("./discovery/favorites/page", () => ({
  FavoritesPage() {
    throw new Error("FavoritesPage failed to render");
  },
}));

function buildUpcomingTicket() {
  const ticket = buildTicket();
  return { ...ticket, event: { ...ticket.event, title: "Zouglou", endsAt: Date.now() + DAY_MS } };
}

function findTicketRow() {
  return screen.findByRole("button", { name: /^Zouglou,/ });
}

async function renderApp(runtimePromise) {
  const App = createApp(runtimePromise);
  await renderAsync(<App />);
}

describe("after an error", () => {
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test("a crashed screen leads to the stored tickets", async () => {
    await renderScreen("Favorites", { prepare: storeTickets([buildUpcomingTicket()]) });
    await userEvent.press(screen.getByRole("button", { name: "See my tickets" }));
    expect(await findTicketRow()).toBeOnTheScreen();
  });

  test("a crashed background task leaves the stored tickets on screen", async () => {
    const onOpen = jest.fn(() => {
      throw new Error("onOpen failed");
    });
    await renderScreen("Wallet", {
      services: { push: { ...createPushDouble(), onOpen } },
      prepare: storeTickets([buildUpcomingTicket()]),
    });
    expect(onOpen).toHaveBeenCalled();
    expect(await findTicketRow()).toBeOnTheScreen();
  });

  test("full storage at the first launch asks to free up space", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
    await renderApp(loadRuntime(createTestServices()));
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  });

  test("unreadable storage offers a retry, and overwrites nothing", async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("SQLITE_IOERR"));
    await renderApp(loadRuntime(createTestServices()));
    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

test("a document that this version cannot parse shows a load error", async () => {
  setDocument("events/event", buildEvent({ id: "event", category: "future" }));
  await renderScreen("Event", { params: { eventId: "event" } });
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test("a launch link that arrives late still opens its screen", async () => {
  setDocument("events/event", buildEvent({ id: "event", title: "Zouglou" }));
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 500, "tamani://events/event")),
    );
  await renderApp(createTestRuntime());
  expect(await screen.findByRole("heading", { name: "Zouglou" })).toBeOnTheScreen();
});
