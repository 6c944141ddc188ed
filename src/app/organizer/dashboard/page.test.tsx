import { becomeOrganizerContract, DomainError, listOrganizerEventsContract } from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildUser } from "@test/builders";
import { screen, waitFor } from "@testing-library/react-native";

const ORGANIZER = buildUser({ isOrganizer: true });
const EVENT = { ...buildEvent({ id: "event" }), soldCount: 780, capacity: 1200, netXof: 4_395_000 };
const DRAFT = { id: "draft", status: "draft", title: "", coverImageId: null, updatedAt: 0 };

function renderDashboard(entries) {
  mockFunction(listOrganizerEventsContract, () => ({ entries, nextCursor: null }));
  return renderScreen("Dashboard", { member: ORGANIZER });
}

describe("the dashboard", () => {
  test("shows an event's status, sales and revenue", async () => {
    await renderDashboard([EVENT]);
    const name = /Published, 780 of 1,200 sold, 4,395,000\sF$/;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("shows an event as ended before its stored status changes", async () => {
    await renderDashboard([{ ...EVENT, endsAt: Date.now() - 1 }]);
    expect(await screen.findByText("Ended")).toBeOnTheScreen();
  });

  test.each([
    [/^Nuit du Zouglou/, [EVENT], { name: "EventWorkspace", params: { eventId: "event" } }],
    [/^Untitled event/, [DRAFT], { name: "EventEditor", params: { eventId: "draft" } }],
    ["Create an event", [], { name: "EventEditor", params: {} }],
  ])("opens the screen behind %s", async (name, entries, expectedRoute) => {
    const { navigation } = await renderDashboard(entries);
    await screen.findByText(/^(Published|Draft|Your first event)$/);
    await pressButton(name);
    await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute));
  });
});

describe("becoming an organizer", () => {
  async function submitSheet(displayName) {
    const rendered = await renderScreen("Profile", { member: buildUser({ displayName }) });
    await pressButton(/^Become an organizer/);
    await pressButton("Open my space");
    return rendered;
  }

  test("sends a guest to sign in", async () => {
    const { navigation } = await renderScreen("Profile");
    await pressButton(/^Become an organizer/);
    expect(navigation.getCurrentRoute().name).toBe("SignIn");
  });

  test("requires a name of a member who has none", async () => {
    const becomeOrganizer = mockFunction(becomeOrganizerContract, () => ({}));
    await submitSheet("");
    expect(await screen.findByRole("alert")).toHaveTextContent(/required/);
    expect(becomeOrganizer).not.toHaveBeenCalled();
  });

  test("opens the dashboard once the server has given the role", async () => {
    mockFunction(becomeOrganizerContract, () => ({}));
    await submitSheet("Lagune Live");
    expect(await screen.findByRole("button", { name: "Create an event" })).toBeOnTheScreen();
  });

  test("shows a failure and stays on the sheet", async () => {
    mockFunction(becomeOrganizerContract, () => Promise.reject(new DomainError("NETWORK")));
    const { navigation } = await submitSheet("Lagune Live");
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe("Profile");
  });
});
