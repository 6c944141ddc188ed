import {
  DomainError,
  type DashboardEntry,
  type DashboardEvent,
  type Event,
  type listOrganizerEventsContract,
} from "@tamani/domain";
import type { Context } from "../context";
import { getEventDrafts } from "../eventEditing/collections";
import { getEvents } from "../events/collections";
import { readPage } from "../runtime/page";
import type { Handler } from "../runtime/triggers";
import { requireOrganizer } from "./access";
import { readEventSales } from "./eventSales";

const PAGE_SIZE = 10;

type SectionReader = (
  context: Context,
  organizerId: string,
  cursor: string | null,
) => Promise<{ entries: DashboardEntry[]; nextCursor: string | null }>;

async function addSales(context: Context, event: Event): Promise<DashboardEvent> {
  const { totals, capacity } = await readEventSales(context, event);
  const { soldCount, grossXof, refundedXof } = totals;
  return { ...event, capacity, soldCount, netXof: grossXof - refundedXof };
}

function createEventReader(comparison: ">" | "<=", direction: "asc" | "desc"): SectionReader {
  return async (context, organizerId, cursor) => {
    const query = getEvents(context.firestore)
      .where("organizerId", "==", organizerId)
      .where("endsAt", comparison, context.getCurrentTime());
    const options = { sortField: "endsAt", direction, pageSize: PAGE_SIZE, cursor };
    const { items, nextCursor } = await readPage(query, options);
    const entries = await Promise.all(items.map((event) => addSales(context, event)));
    return { entries, nextCursor };
  };
}

const readDrafts: SectionReader = async ({ firestore }, organizerId, cursor) => {
  const { items, nextCursor } = await readPage(
    getEventDrafts(firestore).where("organizerId", "==", organizerId),
    { sortField: "updatedAt", direction: "desc", pageSize: PAGE_SIZE, cursor },
  );
  return { entries: items.map((draft) => ({ ...draft, status: "draft" })), nextCursor };
};

const SECTION_READERS = [
  createEventReader(">", "asc"),
  readDrafts,
  createEventReader("<=", "desc"),
];

/** A cursor is the index of a section, as one digit, followed by the cursor within that section. */
function parseCursor(cursor: string) {
  const sectionIndex = Number(cursor[0]);
  if (!SECTION_READERS[sectionIndex])
    throw new DomainError("INVALID_REQUEST", { fields: "cursor" });
  return { sectionIndex, sectionCursor: cursor.slice(1) || null };
}

export const listOrganizerEvents: Handler<typeof listOrganizerEventsContract> = async (
  context,
  caller,
  { cursor },
) => {
  const organizer = await requireOrganizer(context, caller);
  let { sectionIndex, sectionCursor } = parseCursor(cursor ?? "0");
  const entries: DashboardEntry[] = [];
  for (const readSection of SECTION_READERS.slice(sectionIndex)) {
    const page = await readSection(context, organizer.id, sectionCursor);
    entries.push(...page.entries);
    if (page.nextCursor) return { entries, nextCursor: `${sectionIndex}${page.nextCursor}` };
    sectionIndex++;
    sectionCursor = null;
  }
  return { entries, nextCursor: null };
};
