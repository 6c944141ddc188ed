import { getEventStatus } from "@tamani/domain";
import type { Context } from "../context";
import { processPages } from "../runtime/processPages";
import { getEvents } from "./collections";

const PAGE_SIZE = 50;

/** Reads the event again, because the organizer may have postponed it since the query. */
function endEvent({ firestore, getCurrentTime }: Context, eventId: string): Promise<void> {
  const reference = getEvents(firestore).doc(eventId);
  return firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(reference)).data();
    if (event && getEventStatus(event, getCurrentTime()) === "ended")
      transaction.update(reference, { status: "ended" });
  });
}

/** Takes past events out of the index entries that every list scans. */
export function endEvents(context: Context): Promise<void> {
  const query = getEvents(context.firestore)
    .where("status", "==", "published")
    .where("endsAt", "<=", context.getCurrentTime())
    .orderBy("endsAt");
  return processPages(query, PAGE_SIZE, (events) =>
    Promise.all(events.map((event) => endEvent(context, event.id))),
  );
}
