import type { DashboardEntry, Event, listOrganizerEventsContract } from "@tamani/domain";
import type { Context } from "../context";
import { getEventDrafts } from "../eventEditing/collections";
import { getEvents } from "../events/collections";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "./access";
import { readDashboardPage } from "./dashboardPage";
import { readEventSales } from "./eventSales";

async function addSales(context: Context, event: Event): Promise<DashboardEntry> {
  const { totals, capacity } = await readEventSales(context, event);
  const { soldCount, grossXof, refundedXof } = totals;
  return { ...event, capacity, soldCount, netXof: grossXof - refundedXof };
}

export const listOrganizerEvents: Handler<typeof listOrganizerEventsContract> = async (
  context,
  caller,
  { cursor },
) => {
  const { id: organizerId } = await requireOrganizer(context, caller);
  return readDashboardPage(
    {
      items: getEvents(context.firestore).where("organizerId", "==", organizerId),
      drafts: getEventDrafts(context.firestore).where("organizerId", "==", organizerId),
      readItemEntry: (event) => addSales(context, event),
      createDraftEntry: (draft): DashboardEntry => ({ ...draft, status: "draft" }),
    },
    context.getCurrentTime(),
    cursor,
  );
};
