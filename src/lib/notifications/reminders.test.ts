import { DAY_MS, HOUR_MS } from "@tamani/domain";
import { buildEvent, buildTicket, START_TIME } from "@test/builders";
import { createI18n } from "@/locales/i18n";
import { createReminders } from "./reminders";

const event = buildEvent({ id: "event" });
const ticket = buildTicket();

function listReminders({ tickets = [], favorites = [], now = START_TIME }) {
  return createReminders({ t: createI18n("en").t, locale: "en" }, { tickets, favorites }, now);
}

test("a favorite is reminded 24 hours and 2 hours before, and opens its event", () => {
  const subject = { type: "event", id: event.id };
  expect(listReminders({ favorites: [event] })).toMatchObject([
    { displayAt: event.startsAt - DAY_MS, subject },
    { displayAt: event.startsAt - 2 * HOUR_MS, subject },
  ]);
});

test("two tickets and a favorite of one event share reminders that open a ticket", () => {
  const reminders = listReminders({ tickets: [ticket, buildTicket()], favorites: [event] });
  expect(reminders.map(({ subject }) => subject.type)).toEqual(["ticket", "ticket"]);
});

test("a time that has passed is skipped", () => {
  expect(listReminders({ tickets: [ticket], now: event.startsAt - 5 * HOUR_MS })).toMatchObject([
    { title: "Starts in 2 hours" },
  ]);
});

test.each(["used", "transferred", "cancelled"])("a %s ticket has no reminder", (status) => {
  expect(listReminders({ tickets: [buildTicket({ status })] })).toEqual([]);
});

test("a cancelled ticket overrides an outdated favorite", () => {
  expect(
    listReminders({ tickets: [buildTicket({ status: "cancelled" })], favorites: [event] }),
  ).toEqual([]);
});

test("a cancelled favorite overrides an outdated ticket", () => {
  expect(
    listReminders({ tickets: [ticket], favorites: [{ ...event, status: "cancelled" }] }),
  ).toEqual([]);
});
