import { buildEvent } from "@test/builders";
import { createSmsText } from "./smsText";

function createText(kind, locale, eventOverrides = {}) {
  const event = buildEvent({ startsAt: Date.UTC(2027, 7, 14, 19), ...eventOverrides });
  return createSmsText({ kind, eventId: event.id, event, changedAt: 1 }, locale);
}

test("a change states the new time in the event's time zone, the venue and its address", () => {
  expect(createText("event_changed", "fr", { timeZone: "Africa/Porto-Novo" })).toBe(
    'Tamani : "Nuit du Zouglou" a changé : sam. 14 aout 20:00 GMT+1, Scène de la Lagune, Treichville. Votre billet reste valable.',
  );
});

test("an online event has no venue", () => {
  expect(createText("event_changed", "en", { venue: null })).toContain("19:00 GMT, online.");
});

test("a title keeps only the accents of the GSM alphabet", () => {
  expect(createText("event_cancelled", "en", { title: "Fête d’été – Chœur" })).toContain(
    `"Fete d'été - Choeur"`,
  );
});

test.each([
  ["event_changed", "fr"],
  ["event_changed", "en"],
  ["event_cancelled", "fr"],
  ["event_cancelled", "en"],
])("%s in %s fits one SMS with a long title, venue and address", (kind, locale) => {
  const text = createText(kind, locale, {
    title: "T".repeat(120),
    venue: "V".repeat(120),
    address: "A".repeat(200),
    startsAt: Date.UTC(2027, 8, 25, 19),
    timeZone: "Africa/Porto-Novo",
  });
  expect(text.length).toBeLessThanOrEqual(160);
});
