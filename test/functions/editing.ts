import type { EventForm, TicketType } from "@tamani/domain";
import { createContext, type Context } from "../../functions/src/context";
import { cancelEvent } from "../../functions/src/eventEditing/cancelEvent";
import { getEventJobs } from "../../functions/src/eventEditing/collections";
import { runEventJobs } from "../../functions/src/eventEditing/eventJobs";
import { publishEvent } from "../../functions/src/eventEditing/publishEvent";
import { getEvents } from "../../functions/src/events/collections";
import { buildEventForm } from "../eventForm";
import { insertUser } from "./context";
import { createPurchaseHarness } from "./purchaseHarness";

export async function readCollection({ firestore }: Context, path: string) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}

/** Adds the organizer to a purchase harness. Jobs use pages of 2, so a few tickets span several. */
export async function createEventEditingHarness(ticketTypeOverrides: Partial<TicketType> = {}) {
  const harness = await createPurchaseHarness(ticketTypeOverrides);
  const { context, event } = harness;
  const eventId = event.id;
  const { caller } = await insertUser(context, { id: event.organizerId, isOrganizer: true });
  const jobContext = createContext(context, { ...context.settings, maxBatchSize: 2 });
  return {
    ...harness,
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
