import {
  formatTimeZone,
  type exportAttendeesContract,
  type listAttendeesContract,
  type Locale,
} from "@tamani/domain";
import { readCsvPage } from "../runtime/csv";
import type { Handler } from "../runtime/triggers";
import { requireOwnEvent } from "./access";
import { ATTENDEE_ORDER, createAttendeeQuery, findAttendees } from "./attendeeSearch";

const EXPORT_LABELS = {
  fr: {
    columns: ["Nom", "Téléphone", "Billet", "Statut"],
    timeColumns: ["Émis le", "Entrée le"],
    statuses: { valid: "Attendu", used: "Entré", cancelled: "Annulé", transferred: "Transféré" },
  },
  en: {
    columns: ["Name", "Phone", "Ticket", "Status"],
    timeColumns: ["Issued at", "Checked in at"],
    statuses: {
      valid: "Expected",
      used: "Checked in",
      cancelled: "Cancelled",
      transferred: "Transferred",
    },
  },
} satisfies Record<Locale, object>;

export const listAttendees: Handler<typeof listAttendeesContract> = async (
  context,
  caller,
  { eventId, ...search },
) => {
  await requireOwnEvent(context, caller, eventId);
  return findAttendees(context, eventId, search);
};

export const exportAttendees: Handler<typeof exportAttendeesContract> = async (
  context,
  caller,
  { eventId, locale, cursor },
) => {
  const { startsAt, timeZone } = await requireOwnEvent(context, caller, eventId);
  const { columns, timeColumns, statuses } = EXPORT_LABELS[locale];
  const timeZoneName = formatTimeZone(startsAt, timeZone);
  return readCsvPage(createAttendeeQuery(context, eventId, null), {
    ...ATTENDEE_ORDER,
    cursor,
    header: [...columns, ...timeColumns.map((column) => `${column} (${timeZoneName})`)],
    fields: ["holderName", "holderPhone", "ticketTypeName", "status", "usedAt"],
    createRow: (ticket) => [
      ticket.holderName,
      ticket.holderPhone,
      ticket.ticketTypeName,
      statuses[ticket.status],
      { time: ticket.createdAt, timeZone },
      ticket.usedAt === null ? null : { time: ticket.usedAt, timeZone },
    ],
  });
};
