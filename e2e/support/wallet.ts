import type { Page } from "@playwright/test";
import { createQrPayload, eventSummarySchema, type Event } from "@tamani/domain";
import { createCaller } from "../../functions/src/runtime/caller";
import { getTickets, type TicketDocument } from "../../functions/src/tickets/ticketDocument";
import { createId } from "../../test/builders";
import { insertTickets } from "../../test/functions/insertTickets";
import { serverContext } from "./backend";

/** Returns the `ownerKey` of the guest on the device of `page`, once the app has started. */
export async function getGuestOwnerKey(page: Page): Promise<string> {
  const storedJson = await page.waitForFunction(() =>
    localStorage.getItem("tamani.store.deviceId.v1"),
  );
  return createCaller(null, JSON.parse((await storedJson.jsonValue())!), "").ownerKey;
}

/** Issues one order's tickets for `event` without a purchase. */
export function issueTickets(event: Event, overrides: Partial<TicketDocument>, ticketCount = 1) {
  const orderFields = {
    orderId: createId(),
    eventId: event.id,
    event: eventSummarySchema.parse(event),
  };
  return insertTickets(serverContext, { ...orderFields, ...overrides }, ticketCount);
}

/** Returns the QR payloads of an event's tickets, in the order of the Ticket screen. */
export async function listQrPayloads(event: Event): Promise<string[]> {
  const { docs } = await getTickets(serverContext.firestore).where("eventId", "==", event.id).get();
  return docs.map((document) => createQrPayload(document.id, document.data().qrSecret));
}
