import {
  getCoveringCells,
  idSchema,
  MAP_PAGE_SIZE,
  type Bounds,
  type listMapEventsContract,
} from "@tamani/domain";
import { FieldPath } from "firebase-admin/firestore";
import { z } from "zod";
import type { Context } from "../context";
import { getEvents } from "../events/collections";
import type { EventDocument } from "../events/eventDocument";
import { joinCursor, splitCursor } from "../runtime/cursor";
import type { Handler } from "../runtime/triggers";

const numberSchema = z.coerce.number();
const cursorValuesSchema = z.tuple([
  numberSchema,
  numberSchema,
  numberSchema,
  numberSchema,
  idSchema,
]);

function createCursor({ startsAt, endsAt, lat, lng, id }: EventDocument): string {
  return joinCursor([startsAt, endsAt, lat, lng, id]);
}

/** The cells bound the index scan; the exact filters keep events outside `bounds` from being read. */
function createQuery({ firestore, getCurrentTime }: Context, bounds: Bounds) {
  return getEvents(firestore)
    .where("status", "==", "published")
    .where("geohashCells", "array-contains-any", getCoveringCells(bounds))
    .where("endsAt", ">", getCurrentTime())
    .where("lat", ">=", bounds.south)
    .where("lat", "<=", bounds.north)
    .where("lng", ">=", bounds.west)
    .where("lng", "<=", bounds.east)
    .orderBy("startsAt")
    .orderBy("endsAt")
    .orderBy("lat")
    .orderBy("lng")
    .orderBy(FieldPath.documentId());
}

export const listMapEvents: Handler<typeof listMapEventsContract> = async (
  context,
  _caller,
  { bounds, cursor },
) => {
  // The event after the page tells whether the map may claim that there are more.
  const query = createQuery(context, bounds).limit(MAP_PAGE_SIZE + 1);
  const { docs } = await (
    cursor ? query.startAt(...splitCursor(cursor, cursorValuesSchema)) : query
  ).get();
  const events = docs.map((document) => document.data());
  const nextEvent = events[MAP_PAGE_SIZE];
  return {
    events: events.slice(0, MAP_PAGE_SIZE),
    nextCursor: nextEvent ? createCursor(nextEvent) : null,
  };
};
