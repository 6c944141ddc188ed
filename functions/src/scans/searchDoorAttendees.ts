import type { searchDoorAttendeesContract } from "@tamani/domain";
import type { Handler } from "../runtime/triggers";
import { requireDoorAccess } from "../workspace/access";
import { findAttendees } from "../workspace/attendeeSearch";
import { createDoorTicket, readScannedTicket } from "./scannedTicket";

const PHONE_SUFFIX_LENGTH = 4;

export const searchDoorAttendees: Handler<typeof searchDoorAttendeesContract> = async (
  context,
  caller,
  { eventId, searchText, cursor },
) => {
  await requireDoorAccess(context, caller, eventId);
  const page = await findAttendees(context, eventId, { searchText, status: null, cursor });
  // An attendee lacks the secret from which the digests derive.
  const tickets = await Promise.all(page.attendees.map(({ id }) => readScannedTicket(context, id)));
  const attendees = tickets.map((ticket) => ({
    ...createDoorTicket(ticket),
    id: ticket.id,
    phoneSuffix: ticket.holderPhone?.slice(-PHONE_SUFFIX_LENGTH) ?? null,
  }));
  return { attendees, nextCursor: page.nextCursor };
};
