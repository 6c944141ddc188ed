import { salesTotalsSchema, type Event } from "@tamani/domain";
import type { Context } from "../context";
import { getTicketTypes } from "../events/collections";
import { getSalesTotals } from "../orders/orderDocument";

/** Reads the totals of an event or a competition, which have no document before the first sale. */
export async function readTotals(
  { firestore, readDocument }: Context,
  { id, organizerId }: Pick<Event, "id" | "organizerId">,
) {
  const snapshot = await readDocument(getSalesTotals(firestore).doc(id));
  return salesTotalsSchema.parse(snapshot.data() ?? { organizerId });
}

export async function readEventSales(context: Context, event: Event) {
  const [totals, { docs }] = await Promise.all([
    readTotals(context, event),
    getTicketTypes(context.firestore, event.id).orderBy("sortIndex").get(),
  ]);
  const ticketTypes = docs.map((document) => document.data());
  const capacity = ticketTypes.reduce((sum, ticketType) => sum + ticketType.capacity, 0);
  return { totals, ticketTypes, capacity };
}
