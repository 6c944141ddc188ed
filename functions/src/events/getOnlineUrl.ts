import type { getOnlineUrlContract } from "@tamani/domain";
import type { Context } from "../context";
import type { Caller } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { getTickets } from "../tickets/ticketDocument";
import { getEvents, getEventSecrets } from "./collections";

/** Tickets that this device bought as a guest count too, whoever is signed in. */
async function hasTicket({ firestore }: Context, caller: Caller, eventId: string) {
  // A cancellation reaches the tickets later than the event.
  const event = await getEvents(firestore).doc(eventId).get();
  if (event.get("status") === "cancelled") return false;
  const tickets = await getTickets(firestore)
    .where("eventId", "==", eventId)
    .where("ownerKey", "in", [caller.ownerKey, caller.deviceOwnerKey])
    .where("status", "in", ["valid", "used"])
    .limit(1)
    .get();
  return !tickets.empty;
}

export const getOnlineUrl: Handler<typeof getOnlineUrlContract> = async (
  context,
  caller,
  { eventId },
) => {
  const secrets = (await getEventSecrets(context.firestore).doc(eventId).get()).data();
  if (!secrets?.onlineUrl) return { onlineUrl: null };
  const hasAccess =
    secrets.organizerId === caller.userId || (await hasTicket(context, caller, eventId));
  return { onlineUrl: hasAccess ? secrets.onlineUrl : null };
};
