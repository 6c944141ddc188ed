import { formatTime, formatTimeZone, type EventSummary, type Locale } from "@tamani/domain";
import type { EventAnnouncement } from "./outbox";

/** With these limits, in characters, every text fits one SMS of 160. */
const MAX_TITLE_LENGTHS = { event_changed: 26, event_cancelled: 40 };
const MAX_VENUE_LENGTH = 24;
/** The venue and its address together. */
const MAX_LOCATION_LENGTH = 54;

const SMS_TEXTS = {
  fr: {
    event_changed: (title: string, schedule: string) =>
      `Tamani : "${title}" a changé : ${schedule}. Votre billet reste valable.`,
    event_cancelled: (title: string) =>
      `Tamani : "${title}" est annulé. Tout billet payé sera remboursé sur le compte mobile money de l'acheteur.`,
    online: "en ligne",
  },
  en: {
    event_changed: (title: string, schedule: string) =>
      `Tamani: "${title}" has changed: ${schedule}. Your ticket is still valid.`,
    event_cancelled: (title: string) =>
      `Tamani: "${title}" is cancelled. Every paid ticket will be refunded to the buyer's mobile money account.`,
    online: "online",
  },
};

/** One character outside the GSM alphabet cuts an SMS to 70 characters, and triples its cost. */
function simplifyCharacters(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/«\s*|\s*»|[“”]/g, '"')
    .replace(/[–—·]/g, "-")
    .replace(/œ/g, "oe")
    .replace(/[^èéùàÉÇ]/gu, (character) => character.normalize("NFKD").replace(/\p{M}/gu, ""));
}

function shortenText(text: string, maxLength: number): string {
  const characters = [...simplifyCharacters(text)];
  if (characters.length <= maxLength) return characters.join("");
  return `${characters.slice(0, maxLength - 3).join("")}...`;
}

function formatLocation({ venue, address }: EventSummary, locale: Locale): string {
  if (venue === null) return SMS_TEXTS[locale].online;
  return shortenText(`${shortenText(venue, MAX_VENUE_LENGTH)}, ${address}`, MAX_LOCATION_LENGTH);
}

function formatSchedule(event: EventSummary, locale: Locale): string {
  const { startsAt, timeZone } = event;
  const date = simplifyCharacters(formatTime(startsAt, timeZone, "shortDate", locale));
  const time = formatTime(startsAt, timeZone, "time", locale);
  const location = formatLocation(event, locale);
  return `${date} ${time} ${formatTimeZone(startsAt, timeZone)}, ${location}`;
}

export function createSmsText({ kind, event }: EventAnnouncement, locale: Locale): string {
  const title = shortenText(event.title, MAX_TITLE_LENGTHS[kind]);
  return SMS_TEXTS[locale][kind](title, formatSchedule(event, locale));
}
