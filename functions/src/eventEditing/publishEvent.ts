import { isDeepStrictEqual } from "node:util";
import {
  DAY_MS,
  DomainError,
  eventSummarySchema,
  getCity,
  hasScheduleChanged,
  HOUR_MS,
  validateEventForm,
  type Event,
  type EventForm,
  type EventInput,
  type publishEventContract,
  type TicketType,
  type User,
} from "@tamani/domain";
import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";
import { getCompetitions } from "../competitions/collections";
import { getEvents, getEventSecrets, getTicketTypes } from "../events/collections";
import { createEventDocument } from "../events/eventDocument";
import { enforceRateLimit, type RateLimit } from "../runtime/rateLimit";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "../workspace/access";
import { getEventDrafts, getEventJobs, type EventJob } from "./collections";
import { createEventJob, readEventState, requireOpenEvent, type EventState } from "./eventState";

const PUBLISH_LIMIT: RateLimit = { name: "publishEvent", maxCount: 60, windowMs: HOUR_MS };
/** Each change of time or venue costs one SMS per holder. */
export const MAX_DAILY_SCHEDULE_CHANGES = 5;

interface Listing {
  event: Event;
  ticketTypes: TicketType[];
}

function requireValidInput(form: EventForm, { ticketTypes }: EventState, now: number): EventInput {
  const { input, issues } = validateEventForm(form, { now, stocks: ticketTypes });
  if (input) return input;
  const fields = issues.map(({ field }) => field).join(", ");
  throw new DomainError(issues[0]?.code ?? "INVALID_REQUEST", { ...issues[0]?.details, fields });
}

/** Events and competitions share `salesTotals`, so they must never share an id. */
async function requireUnusedId(firestore: Firestore, transaction: Transaction, eventId: string) {
  const competition = await transaction.get(getCompetitions(firestore).doc(eventId));
  if (competition.exists) throw new DomainError("FORBIDDEN");
}

function buildListing(
  eventId: string,
  organizer: User,
  input: EventInput,
  state: EventState,
  now: number,
): Listing {
  const { ticketTypes, position, onlineUrl: _onlineUrl, ...publicFields } = input;
  return {
    event: {
      ...publicFields,
      id: eventId,
      organizerId: organizer.id,
      organizerName: organizer.displayName,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      timeZone: getCity(input.cityId).timeZone,
      status: "published",
      minPriceXof: Math.min(...ticketTypes.map(({ price }) => price)),
      createdAt: state.event?.createdAt ?? now,
    },
    ticketTypes: ticketTypes.map(({ id, name, price, capacity, salesEndAt }, sortIndex) => ({
      id,
      eventId,
      name,
      sortIndex,
      priceXof: price,
      capacity,
      allocatedCount: state.ticketTypes.find((stored) => stored.id === id)?.allocatedCount ?? 0,
      salesEndAt: salesEndAt ?? input.endsAt,
      isSalesClosed: false,
    })),
  };
}

/** Returns null when the change leaves every issued ticket right. */
function planTicketUpdate(state: EventState, { event, ticketTypes }: Listing, now: number) {
  if (!state.event) return null;
  const job = createEventJob(event, ticketTypes, state.job, now);
  const isRenamed = state.ticketTypes.some(
    ({ id, name, allocatedCount }) => allocatedCount > 0 && job.ticketTypeNames[id] !== name,
  );
  const isSummaryChanged = !isDeepStrictEqual(eventSummarySchema.parse(state.event), job.event);
  if (job.ticketCount === 0 || !(isRenamed || isSummaryChanged)) return null;
  return hasScheduleChanged(state.event, event) ? countScheduleChange(job, now) : job;
}

function countScheduleChange(job: EventJob, now: number): EventJob {
  const recentTimes = job.scheduleChangeTimes.filter((time) => time > now - DAY_MS);
  if (recentTimes.length >= MAX_DAILY_SCHEDULE_CHANGES)
    throw new DomainError("TOO_MANY_SCHEDULE_CHANGES", { maximum: MAX_DAILY_SCHEDULE_CHANGES });
  return { ...job, scheduleChangeTimes: [...recentTimes, now] };
}

/**
 * The transaction holds a lock on each ticket type, so `allocatedCount` is current. `revision`
 * makes every write a change, which fails the precondition of a stock batch that read the old
 * event; the batch then runs again with the new one.
 */
function writeTicketTypes(
  firestore: Firestore,
  transaction: Transaction,
  state: EventState,
  { event, ticketTypes }: Listing,
): void {
  const collection = getTicketTypes(firestore, event.id);
  for (const ticketType of ticketTypes) {
    const data = { ...ticketType, revision: FieldValue.increment(1) };
    transaction.set(collection.doc(ticketType.id), data, { merge: true });
  }
  for (const { id } of state.ticketTypes)
    if (!ticketTypes.some((kept) => kept.id === id)) transaction.delete(collection.doc(id));
}

/** A repeat finds the event published with the same values, and so queues no second job. */
export const publishEvent: Handler<typeof publishEventContract> = async (
  context,
  caller,
  { eventId, form },
) => {
  const { firestore } = context;
  const organizer = await requireOrganizer(context, caller);
  const organizerId = organizer.id;
  await enforceRateLimit(context, PUBLISH_LIMIT, organizerId);

  await firestore.runTransaction(async (transaction) => {
    const state = await readEventState(firestore, transaction, { eventId, organizerId });
    const now = context.getCurrentTime();
    if (state.event) requireOpenEvent(state.event, now);
    else await requireUnusedId(firestore, transaction, eventId);
    const input = requireValidInput(form, state, now);
    const listing = buildListing(eventId, organizer, input, state, now);
    const job = planTicketUpdate(state, listing, now);

    transaction.set(getEvents(firestore).doc(eventId), createEventDocument(listing.event));
    transaction.set(getEventSecrets(firestore).doc(eventId), {
      organizerId,
      onlineUrl: input.onlineUrl,
    });
    writeTicketTypes(firestore, transaction, state, listing);
    if (state.draft) transaction.delete(getEventDrafts(firestore).doc(eventId));
    if (job) transaction.set(getEventJobs(firestore).doc(eventId), job);
  });
  return {};
};
