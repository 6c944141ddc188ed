import { DomainError } from "@tamani/domain";
import type { Query } from "firebase-admin/firestore";
import { readPage } from "../runtime/page";

const PAGE_SIZE = 10;

/** An organizer's events or competitions, and how each becomes a row of the dashboard. */
interface DashboardSource<Item, Draft, Entry> {
  items: Query<Item>;
  drafts: Query<Draft>;
  readItemEntry: (item: Item) => Promise<Entry>;
  createDraftEntry: (draft: Draft) => Entry;
}

function createSection<T, Entry>(
  query: Query<T>,
  sortField: string,
  direction: "asc" | "desc",
  createEntry: (item: T) => Entry | Promise<Entry>,
) {
  return async (cursor: string | null) => {
    const page = await readPage(query, { sortField, direction, pageSize: PAGE_SIZE, cursor });
    return { entries: await Promise.all(page.items.map(createEntry)), nextCursor: page.nextCursor };
  };
}

/**
 * Lists what has not ended, by nearest end; then drafts and what has ended, latest first. A cursor
 * is the index of a section, as one digit, followed by the cursor within that section.
 */
export async function readDashboardPage<Item, Draft, Entry>(
  { items, drafts, readItemEntry, createDraftEntry }: DashboardSource<Item, Draft, Entry>,
  now: number,
  cursor: string | null,
) {
  const sections = [
    createSection(items.where("endsAt", ">", now), "endsAt", "asc", readItemEntry),
    createSection(drafts, "updatedAt", "desc", createDraftEntry),
    createSection(items.where("endsAt", "<=", now), "endsAt", "desc", readItemEntry),
  ];
  let sectionIndex = cursor === null ? 0 : Number(cursor[0]);
  let sectionCursor = cursor?.slice(1) || null;
  if (!sections[sectionIndex]) throw new DomainError("INVALID_REQUEST", { fields: "cursor" });

  const entries: Entry[] = [];
  for (const readSection of sections.slice(sectionIndex)) {
    const page = await readSection(sectionCursor);
    entries.push(...page.entries);
    if (page.nextCursor) return { entries, nextCursor: `${sectionIndex}${page.nextCursor}` };
    sectionIndex++;
    sectionCursor = null;
  }
  return { entries, nextCursor: null };
}
