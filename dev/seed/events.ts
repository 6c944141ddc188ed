import {
  DAY_MS,
  getCity,
  getDayKey,
  HOUR_MS,
  tokenizeSearchText,
  type Event,
  type TicketType,
} from "@tamani/domain";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import type { Context } from "../../functions/src/context";
import { getEvents, getEventSecrets, getTicketTypes } from "../../functions/src/events/collections";
import { createEventDocument } from "../../functions/src/events/eventDocument";
import { IVORIAN_EVENTS } from "./ivorianEvents";
import { REGIONAL_EVENTS } from "./regionalEvents";
import type { SeedEvent } from "./seedEvent";
import { storeArtwork } from "./storeArtwork";

const EVENT_AGE_MS = 21 * DAY_MS;

function createEvent(seed: SeedEvent, coverImageId: string, now: number): Event {
  const { id, title, description, category, cityId, artists, organizer, venue, schedule } = seed;
  const { timeZone } = getCity(cityId);
  const dayKey = getDayKey(now + schedule.dayOffset * DAY_MS, timeZone);
  const startsAt = fromZonedTime(`${dayKey}T${schedule.startTime}`, timeZone).getTime();
  return {
    id,
    title,
    description,
    category,
    cityId,
    artists,
    coverImageId,
    organizerId: organizer.id,
    organizerName: organizer.displayName,
    mode: venue ? "in_person" : "online",
    venue: venue?.name ?? null,
    address: venue?.address ?? null,
    lat: venue?.lat ?? null,
    lng: venue?.lng ?? null,
    startsAt,
    endsAt: startsAt + schedule.durationHours * HOUR_MS,
    timeZone,
    status: "published",
    minPriceXof: Math.min(...seed.ticketTypes.map(({ priceXof }) => priceXof)),
    createdAt: now - EVENT_AGE_MS,
  };
}

function createTicketTypes(seed: SeedEvent, event: Event): TicketType[] {
  return seed.ticketTypes.map((ticketType, sortIndex) => ({
    id: tokenizeSearchText(ticketType.name).join("-"),
    eventId: event.id,
    sortIndex,
    allocatedCount: 0,
    salesEndAt: event.endsAt,
    isSalesClosed: false,
    ...ticketType,
  }));
}

async function writeEvent(context: Context, seed: SeedEvent): Promise<void> {
  const { firestore } = context;
  const coverImageId = await storeArtwork(context, seed.artwork);
  const event = createEvent(seed, coverImageId, context.getCurrentTime());
  const batch = firestore.batch();
  batch.set(getEvents(firestore).doc(event.id), createEventDocument(event));
  batch.set(getEventSecrets(firestore).doc(event.id), {
    organizerId: event.organizerId,
    onlineUrl: event.mode === "online" ? `https://live.example.com/${event.id}` : null,
  });
  for (const ticketType of createTicketTypes(seed, event))
    batch.set(getTicketTypes(firestore, event.id).doc(ticketType.id), ticketType);
  await batch.commit();
}

export async function seedEvents(context: Context): Promise<void> {
  await Promise.all(
    [...IVORIAN_EVENTS, ...REGIONAL_EVENTS].map((seed) => writeEvent(context, seed)),
  );
}
