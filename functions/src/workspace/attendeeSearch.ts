import {
  attendeeSchema,
  attendeeStatusSchema,
  countrySchema,
  normalizePhoneNumber,
  tokenizeSearchText,
  type Attendee,
  type AttendeeSearch,
} from "@tamani/domain";
import type { Context } from "../context";
import { readPage } from "../runtime/page";
import { getTickets } from "../tickets/ticketDocument";

const PAGE_SIZE = 30;
/** The reads of one call whose words are partly filtered in memory. */
const MAX_READ_COUNT = 300;

export const ATTENDEE_ORDER = { sortField: "createdAt", direction: "desc" } as const;

export function createAttendeeQuery(
  { firestore }: Context,
  eventId: string,
  status: AttendeeSearch["status"],
) {
  return getTickets(firestore)
    .where("eventId", "==", eventId)
    .where("status", "in", status ? [status] : attendeeStatusSchema.options);
}

/** Attendees travel, so a number without a calling code may belong to any of the countries. */
function getPhoneCandidates(searchText: string): string[] {
  const results = countrySchema.options.map((country) => normalizePhoneNumber(searchText, country));
  return [...new Set(results.flatMap((result) => ("e164" in result ? result.e164 : [])))];
}

/**
 * Returns one page of an event's attendees, latest ticket first. The caller checks access.
 * Firestore allows one `array-contains`, so a search of several words can return an empty page
 * with a cursor to follow.
 */
export async function findAttendees(
  context: Context,
  eventId: string,
  { searchText, status, cursor }: AttendeeSearch,
): Promise<{ attendees: Attendee[]; nextCursor: string | null }> {
  const phones = getPhoneCandidates(searchText);
  const words = phones.length > 0 ? [] : tokenizeSearchText(searchText);
  const [longestWord, ...otherWords] = words.sort((left, right) => right.length - left.length);

  let query = createAttendeeQuery(context, eventId, status);
  if (phones.length > 0) query = query.where("holderPhone", "in", phones);
  if (longestWord) query = query.where("searchTokens", "array-contains", longestWord);
  const pageSize = otherWords.length > 0 ? MAX_READ_COUNT : PAGE_SIZE;
  const { items, nextCursor } = await readPage(query, { ...ATTENDEE_ORDER, pageSize, cursor });

  const attendees = items
    .filter((ticket) => otherWords.every((word) => ticket.searchTokens.includes(word)))
    .map((ticket) => attendeeSchema.parse(ticket));
  return { attendees, nextCursor };
}
