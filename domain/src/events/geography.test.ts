import { CITIES } from "../common";
import {
  EMPTY_EVENT_FILTERS,
  findNearestCity,
  getEventPosition,
  getNearbyCityIds,
  listEventsContract,
} from ".";

test("a position in Yopougon is nearest to Abidjan", () => {
  expect(findNearestCity({ lat: 5.336, lng: -4.075 }).id).toBe("abidjan");
});

test("a position in Paris is near no city", () => {
  expect(findNearestCity({ lat: 48.857, lng: 2.352 })).toBeNull();
});

test("a city's area includes its neighbours and no distant city", () => {
  expect(getNearbyCityIds("abidjan")).toEqual(["abidjan", "grand-bassam"]);
});

test("the area of every city fits in one list request", () => {
  const requests = CITIES.map(({ id }) => ({
    ...EMPTY_EVENT_FILTERS,
    cityIds: getNearbyCityIds(id),
    cursor: null,
  }));

  expect(
    requests.filter((request) => !listEventsContract.request.safeParse(request).success),
  ).toEqual([]);
});

test("a list request with 14 cities is refused", () => {
  const cityIds = CITIES.slice(0, 14).map(({ id }) => id);
  const request = { ...EMPTY_EVENT_FILTERS, cityIds, cursor: null };

  expect(listEventsContract.request.safeParse(request).success).toBe(false);
});

test("an online event has no position, even with coordinates", () => {
  expect(getEventPosition({ mode: "online", lat: 5.3, lng: -4 })).toBeNull();
});
