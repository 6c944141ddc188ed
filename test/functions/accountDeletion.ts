import { DAY_MS } from "@tamani/domain";
import { START_TIME } from "../builders";
import { insertFavorite } from "./audience";
import { insertEvent, insertUser } from "./context";
import { insertCompetition } from "./insertCompetition";
import { insertTickets } from "./insertTickets";
import { searchDatabase } from "./searchDatabase";
import { createPurchaseHarness } from "./purchaseHarness";
import { BUYER_PHONE, FRIEND_EMAIL, FRIEND_PHONE } from "./transfers";
import { createSmsEntry } from "../../functions/src/notifications/smsOutbox";
import { transferTicket } from "../../functions/src/transfers/transferTicket";
import {
  deleteAccount,
  finishAccountDeletions,
} from "../../functions/src/accountDeletion/deleteAccount";
import { previewAccountDeletion } from "../../functions/src/accountDeletion/previewDeletion";
import { releaseRetainedPayments } from "../../functions/src/accountDeletion/retainedPayments";

/** The name, as stored and as a search token, the e-mail and the phone. */
const PERSONAL_DATA = /\bawa\b|\bkon[eé]["\s]|0501234567/i;
export const PAST = { startsAt: START_TIME - 2 * DAY_MS, endsAt: START_TIME - DAY_MS };

export async function createDeletionScenario() {
  const harness = await createPurchaseHarness();
  const { context, clock } = harness;
  const { user, caller } = await insertUser(context, { isOrganizer: true });
  const providerData = [{ providerId: "google.com", uid: user.id }];
  await context.auth.importUsers([{ uid: user.id, email: user.email, providerData }]);
  const previewDeletion = () => previewAccountDeletion(context, caller, {});
  return {
    ...harness,
    user,
    caller,
    previewDeletion,
    buyer: { caller, payerPhone: BUYER_PHONE },
    deleteOwnAccount: async () =>
      deleteAccount(context, caller, {
        displayedTicketCount: (await previewDeletion()).upcomingTicketCount,
      }),
    findPersonalData: () => searchDatabase(context.firestore, PERSONAL_DATA),
    async runJobsAfter(delayMs) {
      clock.now += delayMs;
      await finishAccountDeletions(context);
      await releaseRetainedPayments(context);
    },
  };
}

export function queueSms({ context, event }) {
  const announcement = { kind: "event_changed", eventId: event.id, event, changedAt: 1 };
  const entry = createSmsEntry(context, { phone: BUYER_PHONE, locale: "fr" }, announcement);
  return entry.reference.set(entry.data);
}

/** Leaves the member's data in every collection that can hold it. Returns the paid order's id. */
export async function insertPersonalData(scenario) {
  const { context, user, caller, buyer, event } = scenario;
  const { orderId } = await scenario.buyTickets({ ...buyer, quantity: 3 });
  const tickets = await scenario.readTickets();
  const friend = await insertUser(context, {
    displayName: "Moussa",
    email: FRIEND_EMAIL.identifier,
  });
  const sendTransfer = (sender, { id }, recipient) =>
    transferTicket(context, sender, { ticketId: id, recipient, locale: "fr" });
  await sendTransfer(caller, tickets[0], FRIEND_EMAIL);
  await sendTransfer(caller, tickets[1], FRIEND_PHONE);
  const [friendTicket] = await insertTickets(context, {
    eventId: event.id,
    ownerKey: friend.caller.ownerKey,
    holderName: "Moussa",
  });
  await sendTransfer(friend.caller, friendTicket, { kind: "email", identifier: user.email });
  await insertTickets(context, { holderName: "Koffi", status: "used", scannedBy: user.id });

  const organizer = { organizerId: user.id, organizerName: user.displayName };
  const { event: ownEvent } = await insertEvent(context, { ...organizer, ...PAST });
  await insertCompetition(context, { ...organizer, ...PAST });
  await insertFavorite(context, event, user.id);
  await queueSms(scenario);
  const documents = {
    [`pushTokens/${user.id}_ios`]: { userId: user.id, token: "token", platform: "ios" },
    [`staffGrants/${event.id}_${user.id}`]: { eventId: event.id, userId: user.id },
    [`eventSecrets/${ownEvent.id}`]: { organizerId: user.id, onlineUrl: "https://live.test/awa" },
    "eventDrafts/draft": { organizerId: user.id, title: "Anniversaire d’Awa" },
    "competitionDrafts/draft": { organizerId: user.id, name: "Prix Awa Koné" },
  };
  for (const [path, data] of Object.entries(documents)) await context.firestore.doc(path).set(data);
  return orderId;
}
