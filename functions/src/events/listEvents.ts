import {
  EVENT_PAGE_SIZE,
  getCity,
  getDayRangeTimes,
  idSchema,
  MAX_READS_PER_CALL,
  TIME_ZONES,
  tokenizeSearchText,
  type DayRange,
  type EventFilters,
  type listEventsByIdContract,
  type listEventsContract,
} from "@tamani/domain";
import { FieldPath, type Query } from "firebase-admin/firestore";
import { z } from "zod";
import type { Context } from "../context";
import { joinCursor, splitCursor } from "../runtime/cursor";
import type { Handler } from "../runtime/triggers";
import { getEvents } from "./collections";
import type { EventDocument } from "./eventDocument";

const cursorTimeSchema = z.coerce.number().int();
const cursorValuesSchema = z.tuple([cursorTimeSchema, cursorTimeSchema, idSchema]);

function createCursor({ startsAt, endsAt, id }: EventDocument): string {
  return joinCursor([startsAt, endsAt, id]);
}

/** Keeps what falls within `dayRange` in any time zone of `cityIds`; `isWithinDayRange` applies the exact one. */
function filterByTime(
  query: Query<EventDocument>,
  { dayRange, cityIds }: EventFilters,
  now: number,
) {
  if (!dayRange) return query.where("endsAt", ">", now);
  const timeZones = cityIds?.map((cityId) => getCity(cityId).timeZone) ?? Object.values(TIME_ZONES);
  const ranges = timeZones.map((timeZone) => getDayRangeTimes(dayRange, timeZone));
  const earliestStart = Math.min(...ranges.map((range) => range.startsAt));
  const latestEnd = Math.max(...ranges.map((range) => range.endsAt));
  return query.where("endsAt", ">", Math.max(now, earliestStart)).where("startsAt", "<", latestEnd);
}

function isWithinDayRange(event: EventDocument, dayRange: DayRange | null): boolean {
  if (!dayRange) return true;
  const range = getDayRangeTimes(dayRange, event.timeZone);
  return event.startsAt < range.endsAt && event.endsAt > range.startsAt;
}

function createQuery(context: Context, filters: EventFilters, searchToken: string | undefined) {
  const { cityIds, category, mode } = filters;
  let query = getEvents(context.firestore).where("status", "==", "published");
  if (searchToken) query = query.where("searchTokens", "array-contains", searchToken);
  if (cityIds) query = query.where("cityId", "in", cityIds);
  if (category) query = query.where("category", "==", category);
  if (mode) query = query.where("mode", "==", mode);
  // Firestore requires every field with a range filter to be ordered before the document id.
  return filterByTime(query, filters, context.getCurrentTime())
    .orderBy("startsAt")
    .orderBy("endsAt")
    .orderBy(FieldPath.documentId());
}

/** Firestore allows one `array-contains`, so it gets the longest word, and the rest is filtered here. */
export const listEvents: Handler<typeof listEventsContract> = async (context, _caller, request) => {
  const [longestWord, ...otherWords] = tokenizeSearchText(request.searchText).sort(
    (left, right) => right.length - left.length,
  );
  const readLimit = otherWords.length > 0 ? MAX_READS_PER_CALL : EVENT_PAGE_SIZE;
  const query = createQuery(context, request, longestWord).limit(readLimit);

  const { docs } = await (
    request.cursor ? query.startAfter(...splitCursor(request.cursor, cursorValuesSchema)) : query
  ).get();

  const candidates = docs.map((document) => document.data());
  const lastCandidate = candidates[readLimit - 1];
  return {
    events: candidates
      .filter((event) => otherWords.every((word) => event.searchTokens.includes(word)))
      .filter((event) => isWithinDayRange(event, request.dayRange)),
    nextCursor: lastCandidate ? createCursor(lastCandidate) : null,
  };
};

export const listEventsById: Handler<typeof listEventsByIdContract> = async (
  { firestore },
  _caller,
  { eventIds },
) => {
  const references = eventIds.map((eventId) => getEvents(firestore).doc(eventId));
  const snapshots = await firestore.getAll(...references);
  return {
    events: snapshots.flatMap((snapshot) => (snapshot.data() as EventDocument | undefined) ?? []),
  };
};
