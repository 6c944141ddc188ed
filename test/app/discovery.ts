import { listedEventSchema, listEventsContract, type Event } from "@tamani/domain";
import { screen } from "@testing-library/react-native";
import { buildEvent } from "../builders";
import { mockFunction } from "./backend";

export function buildListedEvent(overrides: Partial<Event> = {}) {
  return listedEventSchema.parse(buildEvent(overrides));
}

/** Answers `listEvents` with one page, filtered by category only. */
export function mockEventList(events: Partial<Event>[]) {
  const listedEvents = events.map(buildListedEvent);
  return mockFunction(listEventsContract, ({ category }) => ({
    events: listedEvents.filter((event) => category === null || event.category === category),
    nextCursor: null,
  }));
}

export function findEventCard(title: string) {
  return screen.findByRole("button", { name: new RegExp(`^${title},`) });
}
