import { DAY_MS } from "@tamani/domain";
import { screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { STORED_CITY } from "@/lib/discovery/selectedCity";
import { findEventCard, mockEventList } from "@test/app/discovery";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const PLATEAU = { latitude: 5.33, longitude: -4.02 };

function mockLocation(status, requestedStatus = status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: requestedStatus });
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: PLATEAU });
}

function renderHome(selection = null) {
  return renderScreen("Home", {
    prepare: ({ deviceStore }) => deviceStore.set(STORED_CITY, selection),
  });
}

beforeEach(() => mockLocation("granted"));

test("gives the reason before the system asks for the location", async () => {
  mockLocation("undetermined");

  await renderHome();

  expect(await screen.findByText(/Your location is used to find nearby events/)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("shows the city picker when the user refuses the location", async () => {
  mockLocation("undetermined", "denied");
  await renderHome();

  await pressButton("Use my location");

  expect(await screen.findByRole("radio", { name: "Dakar" })).toBeOnTheScreen();
});

test("lists the events around the nearest city, with their distance", async () => {
  const listEvents = mockEventList([{}]);

  await renderHome();

  expect(await screen.findByText(/2\.5\skm/)).toBeOnTheScreen();
  expect(listEvents).toHaveBeenCalledWith(
    expect.objectContaining({ cityIds: ["abidjan", "grand-bassam"] }),
  );
});

test("shows the smallest distance for an event at the user's position", async () => {
  mockEventList([{ lat: PLATEAU.latitude, lng: PLATEAU.longitude }]);

  await renderHome();

  expect(await screen.findByText(/0\.1\skm/)).toBeOnTheScreen();
});

test.each([
  ["follows the user to another city", "location", "Abidjan"],
  ["keeps a city that the user picked", "picker", "Dakar"],
])("%s", async (_name, source, expectedCity) => {
  mockEventList([{}]);

  await renderHome({ cityId: "dakar", source });

  await screen.findByText(/\skm/);
  expect(
    await screen.findByRole("button", { name: `${expectedCity}, Change city` }),
  ).toBeOnTheScreen();
});

test.each([
  ["the next festival", "festival", "Baobab"],
  ["the next event when there is no festival", "show", "Zouglou"],
])("features %s", async (_name, category, expectedTitle) => {
  mockEventList([{ title: "Zouglou" }, { title: "Baobab", category }]);

  await renderHome();

  expect(await findEventCard(`Featured, ${expectedTitle}`)).toBeOnTheScreen();
});

test("hides a listed event that has ended since", async () => {
  mockEventList([{ startsAt: Date.now() - 2 * DAY_MS, endsAt: Date.now() - DAY_MS }]);

  await renderHome();

  expect(await screen.findByText("No events yet in this city.")).toBeOnTheScreen();
});

test("does not repeat the featured event in the card under the banner", async () => {
  mockEventList([{ title: "Zouglou" }, { title: "Baobab" }]);

  await renderHome();

  await findEventCard("Featured, Zouglou");
  expect(screen.getAllByText("Zouglou")).toHaveLength(1);
});
