import type { EventForm, TicketType } from "@tamani/domain";
import { createContext, type Context } from "../../functions/src/context";
import { cancelEvent } from "../../functions/src/eventEditing/cancelEvent";
import { getEventJobs } from "../../functions/src/eventEditing/collections";
import { runEventJobs } from "../../functions/src/eventEditing/eventJobs";
import { publishEvent } from "../../functions/src/eventEditing/publishEvent";
import { getEvents } from "../../functions/src/events/collections";
import { buildEventForm } from "../eventForm";
import { insertUser } from "./context";
import { createShop } from "./shop";

export async function readCollection({ firestore }: Context, path: string) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}

/** A shop with its organizer. Its jobs use pages of 2, so that a few tickets span several. */
export async function createEditableShop(ticketTypeOverrides: Partial<TicketType> = {}) {
  const shop = await createShop(ticketTypeOverrides);
  const { context, event } = shop;
  const eventId = event.id;
  const { caller } = await insertUser(context, { id: event.organizerId, isOrganizer: true });
  const jobContext = createContext(context, { ...context.settings, maxBatchSize: 2 });
  return {
    ...shop,
    eventId,
    organizer: caller,
    jobContext,
    editEvent: (changes: Partial<EventForm>) =>
      publishEvent(context, caller, { eventId, form: buildEventForm(changes) }),
    cancelEvent: () => cancelEvent(context, caller, { eventId }),
    runJobs: () => runEventJobs(jobContext),
    readEvent: async () => (await getEvents(context.firestore).doc(eventId).get()).data()!,
    readJob: async () => (await getEventJobs(context.firestore).doc(eventId).get()).data(),
    readSms: () => readCollection(context, "smsOutbox"),
    readNotifications: async (kind: string) =>
      (await readCollection(context, "notifications")).filter((entry) => entry.kind === kind),
  };
}

/** Holds the next batch commit, after its reads, until `release` is called. */
export function holdNextCommit({ firestore }: Context) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const reached = new Promise<void>((resolve) => {
    const batch = firestore.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      resolve();
      await released;
      return commit();
    };
    jest.spyOn(firestore, "batch").mockReturnValueOnce(batch);
  });
  return { reached, release };
}
