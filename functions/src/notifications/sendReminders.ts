import {
  DAY_MS,
  MINUTE_MS,
  REMINDER_KINDS,
  REMINDER_LEAD_TIMES_MS,
  type Event,
  type ReminderKind,
} from "@tamani/domain";
import { Timestamp, type Firestore, type Query } from "firebase-admin/firestore";
import pMap from "p-map";
import { getUsers } from "../accounts/collections";
import type { Context } from "../context";
import { getEvents } from "../events/collections";
import { getCollection } from "../runtime/collection";
import { processPages } from "../runtime/processPages";
import { getTickets } from "../tickets/ticketDocument";
import { createEventEntry } from "./outbox";

/** A reminder that is later than this would misstate the time left, so it is skipped. */
const MAX_DELAY_MS = 30 * MINUTE_MS;
const EVENT_PAGE_SIZE = 10;
const RECIPIENT_PAGE_SIZE = 400;

/** The documents that name an event's recipients. A person in both gets the same entry id. */
const AUDIENCES = [
  {
    name: "holders",
    userField: "holderUserId",
    getDocuments: (firestore: Firestore): Query =>
      getTickets(firestore).where("status", "==", "valid"),
  },
  {
    name: "favorites",
    userField: "userId",
    getDocuments: (firestore: Firestore): Query => firestore.collectionGroup("favorites"),
  },
];
type Audience = (typeof AUDIENCES)[number];

/** `reminderProgress/{id}`. The id holds the start time, so a rescheduled event starts afresh. */
interface ReminderProgress {
  lastUserId: string;
  isComplete: boolean;
  deleteAt: Timestamp;
}

/** Leaves out deleted accounts and members who turned notifications off. */
async function filterRecipients({ firestore }: Context, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const references = [...new Set(userIds)].map((userId) => getUsers(firestore).doc(userId));
  const users = await firestore.getAll(...references, { fieldMask: ["notificationsEnabled"] });
  return users.filter((user) => user.get("notificationsEnabled") === true).map(({ id }) => id);
}

/** Each page commits with its position, so the next run continues where this one stopped. */
async function remindAudience(
  context: Context,
  event: Event,
  kind: ReminderKind,
  audience: Audience,
) {
  const { firestore } = context;
  const progressReference = getCollection<ReminderProgress>(firestore, "reminderProgress").doc(
    `${event.id}_${event.startsAt}_${kind}_${audience.name}`,
  );
  const progress = (await progressReference.get()).data();
  if (progress?.isComplete) return;

  const announcement = { kind, eventId: event.id, event, changedAt: event.startsAt };
  const query = audience
    .getDocuments(firestore)
    .where("eventId", "==", event.id)
    .select(audience.userField)
    .orderBy(audience.userField)
    // Null sorts before every string, so this also skips the tickets of guests.
    .startAfter(progress?.lastUserId ?? "");
  await processPages(query, RECIPIENT_PAGE_SIZE, async (documents) => {
    const userIds = documents.map((document): string => document[audience.userField]);
    const batch = firestore.batch();
    for (const userId of await filterRecipients(context, userIds)) {
      const { reference, data } = createEventEntry(context, userId, announcement);
      batch.set(reference, data);
    }
    batch.set(progressReference, {
      lastUserId: userIds.at(-1) ?? "",
      isComplete: documents.length < RECIPIENT_PAGE_SIZE,
      deleteAt: Timestamp.fromMillis(event.startsAt + DAY_MS),
    });
    await batch.commit();
  });
}

function remindDueEvents(context: Context, kind: ReminderKind): Promise<void> {
  const latestStart = context.getCurrentTime() + REMINDER_LEAD_TIMES_MS[kind];
  const query = getEvents(context.firestore)
    .where("status", "==", "published")
    .where("startsAt", ">", latestStart - MAX_DELAY_MS)
    .where("startsAt", "<=", latestStart)
    .orderBy("startsAt");
  return processPages(query, EVENT_PAGE_SIZE, (events) =>
    pMap(
      events.flatMap((event) => AUDIENCES.map((audience) => ({ event, audience }))),
      ({ event, audience }) => remindAudience(context, event, kind, audience),
      { stopOnError: false },
    ),
  );
}

/** Writes the reminders that are due to the inboxes of holders and of members with a favorite. */
export async function sendReminders(context: Context): Promise<void> {
  await pMap(REMINDER_KINDS, (kind) => remindDueEvents(context, kind), { stopOnError: false });
}
