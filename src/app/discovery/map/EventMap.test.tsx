import { DomainError, listEventsContract, listMapEventsContract } from "@tamani/domain";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { STORED_CITY } from "@/lib/discovery/selectedCity";
import { readLocation } from "@/services/location";
import { mockFunction, setDocument } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent } from "@test/builders";

jest.mock("@/services/location");

const CONCERT = buildEvent({ title: "Nuit du Zouglou" });
const EXHIBITION = buildEvent({ title: "Masques", lat: 5.4, lng: -4.1 });
const DAKAR_POSITION = { lat: 14.7, lng: -17.45 };

beforeEach(() => readLocation.mockResolvedValue({ status: "denied", position: null }));

function mockMapEvents(events) {
  return mockFunction(listMapEventsContract, () => ({ events, nextCursor: null }));
}

async function renderMap() {
  const result = await renderScreen("Explore", {
    prepare: ({ deviceStore }) =>
      deviceStore.set(STORED_CITY, { cityId: "abidjan", source: "picker" }),
  });
  fireEvent.press(await screen.findByRole("radio", { name: "Map" }));
  return result;
}

const getMap = () => screen.getByLabelText("Event map");

test("opens on the selected city while the user is in another", async () => {
  readLocation.mockResolvedValue({ status: "found", position: DAKAR_POSITION });
  const listMapEvents = mockMapEvents([CONCERT, EXHIBITION]);
  await renderMap();
  await screen.findByText("2 events in this area");
  expect(listMapEvents.mock.calls).toMatchObject([[{ bounds: { south: 4.845, east: -3.524 } }]]);
});

test("moves to a newly selected city", async () => {
  const { runtime } = await renderMap();
  await act(() => runtime.deviceStore.set(STORED_CITY, { cityId: "dakar", source: "picker" }));
  expect(getMap().props.camera.center).toMatchObject({ lat: 14.693, lng: -17.447 });
});

test("a pin opens a card that leads to the event", async () => {
  mockMapEvents([CONCERT, EXHIBITION]);
  setDocument(`events/${EXHIBITION.id}`, EXHIBITION);
  const { navigation } = await renderMap();
  await pressButton("Masques");
  fireEvent.press(screen.getByText("Masques"));
  await screen.findByRole("heading", { name: "Masques" });
  expect(navigation.getCurrentRoute()).toMatchObject({ params: { eventId: EXHIBITION.id } });
});

test("events a few metres apart share one pin, and each has a card", async () => {
  mockMapEvents([CONCERT, buildEvent({ title: "Afterwork", lat: CONCERT.lat + 0.0001 })]);
  await renderMap();
  await pressButton("Nuit du Zouglou, Afterwork");
  expect(screen.getByText("Nuit du Zouglou")).toBeOnTheScreen();
  expect(screen.getByText("Afterwork")).toBeOnTheScreen();
});

test("keeps the pins while the next area loads", async () => {
  const listMapEvents = mockMapEvents([CONCERT]);
  await renderMap();
  await screen.findByText("1 event in this area");
  listMapEvents.mockReturnValue(new Promise(() => {}));
  fireEvent(getMap(), "boundsChange", { south: 5, west: -5, north: 6, east: -4 });
  await waitFor(() => expect(listMapEvents).toHaveBeenCalledTimes(2));
  expect(screen.getByText("Looking for events…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Nuit du Zouglou" })).toBeOnTheScreen();
});

test("says that the area holds more events, and loads them on request", async () => {
  mockFunction(listMapEventsContract, ({ cursor }) =>
    cursor ? { events: [EXHIBITION], nextCursor: null } : { events: [CONCERT], nextCursor: "next" },
  );
  await renderMap();
  await screen.findByText("There are more here. Zoom in to see them.");
  await pressButton("Show more");
  expect(await screen.findByText("2 events in this area")).toBeOnTheScreen();
});

test("an empty area offers the whole region", async () => {
  const listMapEvents = mockMapEvents([]);
  await renderMap();
  await screen.findByText("No events in this area");
  listMapEvents.mockResolvedValue({ events: [CONCERT], nextCursor: null });
  await pressButton("See the whole region");
  expect(await screen.findByText("1 event in this area")).toBeOnTheScreen();
});

test("a failed search can be retried", async () => {
  mockMapEvents([CONCERT]).mockRejectedValueOnce(new DomainError("INTERNAL"));
  await renderMap();
  await pressButton("Try again");
  expect(await screen.findByText("1 event in this area")).toBeOnTheScreen();
});

test("recentres on the user", async () => {
  await renderMap();
  readLocation.mockResolvedValue({ status: "found", position: DAKAR_POSITION });
  await pressButton("Centre on my location");
  await waitFor(() => expect(getMap().props.camera.center).toEqual(DAKAR_POSITION));
});

test.each([
  [{ status: "denied", position: null }, "Location is turned off for Tamani."],
  [{ status: "found", position: { lat: 48.9, lng: 2.3 } }, /outside the area/],
])("recentres on the city and says why when the location is %j", async (location, message) => {
  readLocation.mockResolvedValue(location);
  await renderMap();
  await pressButton("Centre on my location");
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getMap().props.camera.center).toMatchObject({ lat: 5.345, lng: -4.024 });
});

describe("when tiles fail", () => {
  async function renderFailedMap() {
    const events = [CONCERT, buildEvent({ title: "Webinar", mode: "online" })];
    mockFunction(listEventsContract, () => ({ events, nextCursor: null }));
    await renderMap();
    fireEvent(getMap(), "loadError");
    await screen.findByText("Nuit du Zouglou");
  }

  test("lists the in-person events under a banner", async () => {
    await renderFailedMap();
    expect(screen.getByText("The map won’t load")).toBeOnTheScreen();
    expect(screen.queryByText("Webinar")).toBeNull();
  });

  test("the map can be retried", async () => {
    await renderFailedMap();
    await pressButton("Try again");
    expect(getMap()).toBeOnTheScreen();
  });

  test("the list stays while offline", async () => {
    await renderFailedMap();
    await act(async () => onlineManager.setOnline(false));
    expect(screen.getByText(/The map will return/)).toBeOnTheScreen();
    expect(screen.getByText("Nuit du Zouglou")).toBeOnTheScreen();
  });

  test("the map returns on reconnection", async () => {
    await renderFailedMap();
    await act(async () => onlineManager.setOnline(false));
    await act(async () => onlineManager.setOnline(true));
    expect(getMap()).toBeOnTheScreen();
  });
});
