import { START_TIME } from "@test/builders";
import { buildEventForm, buildTicketTypeForm } from "@test/eventForm";
import { DAY_MS } from "../common";
import { eventFormSchema } from "./eventForm";
import { validateEventForm } from "./validateEventForm";

function validateForm(changes, stocks = []) {
  return validateEventForm(buildEventForm(changes), { now: START_TIME, stocks });
}

function validateTicketType(changes, stocks = []) {
  return validateForm({ ticketTypes: [buildTicketTypeForm(changes)] }, stocks);
}

test("an empty form names every missing field", () => {
  const { issues } = validateForm({
    title: " ",
    category: null,
    description: "\n",
    cityId: null,
    venue: "",
    address: "",
    position: null,
    startsAt: null,
    endsAt: null,
    ticketTypes: [buildTicketTypeForm({ name: "", price: "", capacity: "" })],
  });

  expect(issues).toEqual(
    [
      ...["title", "category", "description", "cityId", "venue", "address", "position"],
      ...[
        "startsAt",
        "endsAt",
        "ticketTypes.0.name",
        "ticketTypes.0.price",
        "ticketTypes.0.capacity",
      ],
    ].map((field) => ({ field, code: "REQUIRED" })),
  );
});

test.each(["5 000", "5.000", "5000 FCFA"])("the price %p is 5000", (price) => {
  expect(validateTicketType({ price }).input.ticketTypes[0].price).toBe(5000);
});

test.each([
  [{ price: "2500,50" }, "price", "AMOUNT_HAS_DECIMALS"],
  [{ capacity: "0" }, "capacity", "INVALID_CAPACITY"],
  [{ capacity: "12,5" }, "capacity", "INVALID_CAPACITY"],
  [{ capacity: "200 001" }, "capacity", "INVALID_CAPACITY"],
  [{ salesEndAt: START_TIME + 30 * DAY_MS }, "salesEndAt", "SALES_END_AFTER_EVENT"],
  [{ salesEndAt: START_TIME - 1 }, "salesEndAt", "SALES_END_IN_PAST"],
])("a ticket type with %j is refused", (changes, name, code) => {
  expect(validateTicketType(changes).issues).toEqual([{ field: `ticketTypes.0.${name}`, code }]);
});

test("a published ticket type may have a past sales end", () => {
  const stocks = [{ id: "standard", name: "Standard", allocatedCount: 0 }];
  expect(validateTicketType({ salesEndAt: START_TIME - 1 }, stocks).issues).toEqual([]);
});

test.each([
  [{ endsAt: START_TIME + DAY_MS }, "EVENT_ENDS_BEFORE_START"],
  [{ startsAt: START_TIME - DAY_MS, endsAt: START_TIME }, "EVENT_ENDS_IN_PAST"],
  [{ endsAt: START_TIME + 400 * DAY_MS }, "EVENT_TOO_LONG"],
  [{ ticketTypes: [] }, "NO_TICKET_TYPE"],
  [
    {
      ticketTypes: [buildTicketTypeForm(), buildTicketTypeForm({ id: "other", name: "standard " })],
    },
    "DUPLICATE_TICKET_TYPE_NAME",
  ],
])("rule case %# is refused", (changes, code) => {
  expect(validateForm(changes).issues).toMatchObject([{ code }]);
});

test.each([
  "https://live.example.com/a?b=1",
  " Https://live.example.com/a?b=1",
  "live.example.com/a?b=1",
])("the link %p is stored as an https URL", (onlineUrl) => {
  expect(validateForm({ mode: "online", onlineUrl }).input.onlineUrl).toBe(
    "https://live.example.com/a?b=1",
  );
});

test.each(["http://example.com", "javascript:alert(1)", "awa@example.com", "on Zoom", "zoom"])(
  "the link %p is refused",
  (onlineUrl) => {
    expect(validateForm({ mode: "online", onlineUrl }).issues).toEqual([
      { field: "onlineUrl", code: "INVALID_ONLINE_URL" },
    ]);
  },
);

test("an online event keeps no venue from the form", () => {
  const { input } = validateForm({ mode: "online", onlineUrl: "example.com" });
  expect(input).toMatchObject({ venue: null, address: null, position: null });
});

test("blank and repeated artists are dropped", () => {
  const artists = [" DJ  Kolo", "", "DJ Kolo", "Awa"].map((name) => ({ name }));
  expect(validateForm({ artists }).input.artists).toEqual(["DJ Kolo", "Awa"]);
});

test.each([
  ["a long description", { description: "a".repeat(5001) }],
  ["31 artists", { artists: Array(31).fill({ name: "Awa" }) }],
  ["11 ticket types", { ticketTypes: [..."abcdefghijk"].map((id) => buildTicketTypeForm({ id })) }],
  ["a repeated ticket type id", { ticketTypes: [buildTicketTypeForm(), buildTicketTypeForm()] }],
])("even a draft refuses %s", (_name, changes) => {
  expect(eventFormSchema.safeParse(buildEventForm(changes)).success).toBe(false);
});
