import { DAY_MS, HOUR_MS, type EventForm, type TicketTypeForm } from "@tamani/domain";
import { START_TIME } from "./builders";

export function buildTicketTypeForm(overrides: Partial<TicketTypeForm> = {}): TicketTypeForm {
  return {
    id: "standard",
    name: "Standard",
    price: "5 000",
    capacity: "100",
    salesEndAt: null,
    ...overrides,
  };
}

/** A complete form, with the values of `buildEvent` and `buildTicketType`. */
export function buildEventForm(overrides: Partial<EventForm> = {}): EventForm {
  return {
    coverImageId: null,
    title: "Nuit du Zouglou",
    category: "concert",
    description: "Trois heures de zouglou en direct.",
    artists: [{ name: "DJ Kolo" }],
    mode: "in_person",
    cityId: "abidjan",
    venue: "Scène de la Lagune",
    address: "Treichville",
    position: { lat: 5.31, lng: -4.01 },
    onlineUrl: "",
    startsAt: START_TIME + 7 * DAY_MS,
    endsAt: START_TIME + 7 * DAY_MS + 3 * HOUR_MS,
    ticketTypes: [buildTicketTypeForm()],
    ...overrides,
  };
}
